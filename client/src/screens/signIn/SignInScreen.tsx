import {
  PROVIDER_NAMES,
  type Provider,
  providerSchema,
} from "@saved-places/common/wire/auth";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { editSettings } from "@/domain/settings/changes";
import { useCommit } from "@/hooks/useCommit";
import type { ScreenProps } from "@/navigation/routes";
import { auth } from "@/services/auth";
import type { SignInFailure } from "@/services/auth/auth";
import { keepToken } from "@/services/auth/tokenStore";
import { diagnostics } from "@/services/diagnostics";
import Button from "@/ui/components/Button";
import Page from "@/ui/components/Page";
import PageBody from "@/ui/components/PageBody";
import PageHeader from "@/ui/components/PageHeader";
import Text from "@/ui/components/Text";
import { showToast } from "@/ui/toast";
import { space } from "@/ui/tokens/spacing";

const FAILURES: Record<SignInFailure, (name: string) => string> = {
  cancelled: () => "Sign-in cancelled",
  unreachable: () => "Couldn't sign in: no connection to the server.",
  refused: name => `The sign-in with ${name} was refused.`,
  "not-set-up": name =>
    `Sign-in with ${name} is not set up on this app's server.`,
  blocked: () =>
    "Couldn't open the sign-in page. Allow pop-ups, and try again.",
};

export default function SignInScreen({ navigation }: ScreenProps<"SignIn">) {
  const commit = useCommit();
  const [busyWith, setBusyWith] = useState<Provider>();

  async function attempt(provider: Provider): Promise<string> {
    const result = await auth.signIn(provider);
    if (typeof result === "string")
      return FAILURES[result](PROVIDER_NAMES[provider]);
    const { sessionToken, userId, displayName } = result;
    try {
      await keepToken(sessionToken);
    } catch (error) {
      void diagnostics.capture(error, "storage-write");
      return "Couldn't keep the sign-in on this device.";
    }
    const saved = commit(editSettings({ userId, displayName }));
    return saved.ok ? `Signed in as ${displayName}` : saved.reason;
  }

  async function signIn(provider: Provider) {
    setBusyWith(provider);
    showToast(await attempt(provider));
    setBusyWith(undefined);
    if (navigation.isFocused())
      navigation.popTo("Tabs", { screen: "Settings" });
  }

  return (
    <Page>
      <PageHeader title="Sign in" onBack={navigation.goBack} />
      <PageBody contentContainerStyle={styles.body}>
        <View style={styles.words}>
          <Text
            variant="display"
            tone="accent"
            centered
            maxFontSizeMultiplier={1.2}
          >
            Saved Places
          </Text>
          <Text variant="bodyLarge" tone="secondary" centered>
            Signing in is optional. It only puts your user id on diagnostics, if
            you turn those on. Your places stay on this device.
          </Text>
        </View>
        {providerSchema.options.map(provider => (
          <Button
            key={provider}
            label={`Sign in with ${PROVIDER_NAMES[provider]}`}
            tone={provider === "apple" ? "strong" : "neutral"}
            isBusy={busyWith === provider}
            disabled={busyWith !== undefined && busyWith !== provider}
            onPress={() => signIn(provider)}
          />
        ))}
        <Button
          label="Cancel"
          tone="quiet"
          size="medium"
          onPress={navigation.goBack}
        />
      </PageBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: "center", gap: space.md },
  words: { gap: space.sm, marginBottom: space.xxl },
});

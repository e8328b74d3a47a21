import {
  PROVIDER_NAMES,
  type Provider,
  providerSchema,
} from "@saved-places/common/wire/auth";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { signIn } from "@/actions/signIn";
import { useAction } from "@/hooks/useAction";
import type { ScreenProps } from "@/navigation/routes";
import type { SignInFailure } from "@/services/auth/auth";
import Button from "@/ui/components/Button";
import Page from "@/ui/components/Page";
import PageBody from "@/ui/components/PageBody";
import PageHeader from "@/ui/components/PageHeader";
import Text from "@/ui/components/Text";
import { showToast } from "@/ui/toast";
import { space } from "@/ui/tokens/spacing";

const FAILURES: Record<SignInFailure | "not-kept", (name: string) => string> = {
  cancelled: () => "Sign-in cancelled",
  unreachable: () => "Couldn't sign in: no connection to the server.",
  "provider-down": name => `Couldn't reach ${name}. Try again later.`,
  "not-kept": () => "Couldn't keep the sign-in on this device.",
  refused: name => `The sign-in with ${name} was refused.`,
  "not-set-up": name =>
    `Sign-in with ${name} is not set up on this app's server.`,
  blocked: () =>
    "Couldn't open the sign-in page. Allow pop-ups, and try again.",
};

export default function SignInScreen({ navigation }: ScreenProps<"SignIn">) {
  const startSignIn = useAction({ signIn });
  const [busyWith, setBusyWith] = useState<Provider>();
  const [leaving] = useState(() => new AbortController());

  // Cancel, Back and a swipe all remove the screen.
  useEffect(
    () => navigation.addListener("beforeRemove", () => leaving.abort()),
    [navigation, leaving],
  );

  async function signInWith(provider: Provider) {
    setBusyWith(provider);
    const outcome = await startSignIn(provider, leaving.signal);
    showToast(
      outcome.ok
        ? `Signed in as ${outcome.displayName}`
        : FAILURES[outcome.failure](PROVIDER_NAMES[provider]),
    );
    setBusyWith(undefined);
    if (!leaving.signal.aborted && navigation.isFocused())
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
            onPress={() => signInWith(provider)}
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

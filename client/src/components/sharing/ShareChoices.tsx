import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { ActivityIndicator, View } from "react-native";
import type { ShareOutcome } from "@/actions/sharePlan";
import IconTile from "@/ui/components/IconTile";
import Text from "@/ui/components/Text";
import Touchable from "@/ui/components/Touchable";
import type { Icon } from "@/ui/icon";
import { themedStyles, useTheme } from "@/ui/theme";
import { showToast } from "@/ui/toast";
import { radius } from "@/ui/tokens/radii";
import { space } from "@/ui/tokens/spacing";

export interface ShareChoice {
  title: string;
  detail: string;
  icon: Icon;
  disabled?: boolean;
  share: () => Promise<ShareOutcome>;
}

/** Tells the user what they cannot see for themselves. */
export function announceShare(outcome: ShareOutcome) {
  if (outcome === "copied") showToast("Copied. Paste it into a message.");
  if (outcome === "failed") showToast("Couldn't share this. Try again.");
}

interface Props {
  choices: readonly ShareChoice[];
}

/** Its sheet stays open while sharing: iOS shows no share sheet over one that is closing. */
export default function ShareChoices({ choices }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [busy, setBusy] = useState<string>();

  async function choose({ title, share }: ShareChoice) {
    setBusy(title);
    announceShare(await share());
    setBusy(undefined);
  }

  return (
    <View style={styles.list}>
      {choices.map(choice => (
        <Touchable
          key={choice.title}
          disabled={choice.disabled || busy !== undefined}
          onPress={() => choose(choice)}
          style={styles.row}
        >
          <IconTile
            icon={choice.icon}
            size={36}
            hue={
              choice.disabled
                ? "neutral"
                : { ink: colors.onStrong, tint: colors.strong }
            }
          />
          <View style={styles.words}>
            <Text
              variant="subheading"
              tone={choice.disabled ? "secondary" : "main"}
            >
              {choice.title}
            </Text>
            <Text variant="meta" tone="secondary">
              {choice.detail}
            </Text>
          </View>
          {busy === choice.title ? (
            <ActivityIndicator color={colors.outline} aria-hidden />
          ) : (
            <ChevronRight size={18} color={colors.outline} />
          )}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  list: { gap: space.md },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: 72,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.field,
  },
  words: { flex: 1 },
}));

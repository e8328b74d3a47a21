import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import LivePanel from "@/components/LivePanel";
import StopDisc from "@/components/StopDisc";
import { cueOf } from "@/domain/trips/todayWords";
import { useDeviceClock } from "@/hooks/useDeviceClock";
import { useToday } from "@/hooks/useToday";
import Button from "@/ui/components/Button";
import ButtonRow from "@/ui/components/ButtonRow";
import Text from "@/ui/components/Text";
import WordsAndAside from "@/ui/components/WordsAndAside";
import { themedStyles } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import { space } from "@/ui/tokens/spacing";

interface Props {
  tripId: string;
}

export default function UnderWayCard({ tripId }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatTime } = useDeviceClock();
  const { today } = useToday(tripId);
  if (!today) return null;
  const { plan, day, done, next } = today;
  const cue = next && cueOf(today, next, formatTime);

  return (
    <LivePanel
      status={`Under way · Day ${day.dayIndex + 1} of ${plan.trip.dayCount}`}
    >
      <Text role="heading" variant="title" numberOfLines={2}>
        {plan.trip.name}
      </Text>
      <View style={styles.next}>
        {next && cue ? (
          <>
            <StopDisc entry={next.entry} />
            <WordsAndAside
              aside={
                cue.at === undefined ? (
                  <Text variant="subheading">{cue.words}</Text>
                ) : (
                  <View>
                    <Text variant="caption" tone="secondary">
                      {cue.words}
                    </Text>
                    <Text
                      variant="figure"
                      maxFontSizeMultiplier={1.3}
                      style={styles.time}
                    >
                      {formatTime(cue.at)}
                    </Text>
                  </View>
                )
              }
            >
              <Text variant="caption" tone="secondary">
                {next.entry ? "Next stop" : "Going home"}
              </Text>
              <Text variant="subheading" numberOfLines={3}>
                {next.place.name}
              </Text>
            </WordsAndAside>
          </>
        ) : (
          <Text variant="bodyStrong">
            {done.length > 0 ? "All done for today" : "Nothing planned today"}
          </Text>
        )}
      </View>
      <ButtonRow>
        <Button
          label="Edit plan"
          tone="floating"
          size="medium"
          onPress={() => navigation.navigate("TripEditor", { tripId })}
        />
        <Button
          label="Open today"
          size="medium"
          onPress={() => navigation.navigate("Today", { tripId })}
        />
      </ButtonRow>
    </LivePanel>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  next: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: 56,
    marginBottom: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  time: { fontSize: 20, lineHeight: 26 },
}));

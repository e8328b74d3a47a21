import Check from "lucide-react-native/icons/check";
import Lock from "lucide-react-native/icons/lock";
import Navigation from "lucide-react-native/icons/navigation";
import StickyNote from "lucide-react-native/icons/sticky-note";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import LivePanel from "@/components/LivePanel";
import { MODE_ICONS } from "@/components/modeIcons";
import { describeLeg, typedLegName } from "@/domain/schedule/planWords";
import { notesOf } from "@/domain/trips/stopNotes";
import type { NextStop } from "@/domain/trips/today";
import { cueOf } from "@/domain/trips/todayWords";
import { keepFiguresWhole } from "@/domain/wording";
import Badge from "@/ui/components/Badge";
import Button from "@/ui/components/Button";
import ButtonRow from "@/ui/components/ButtonRow";
import LinkedText from "@/ui/components/LinkedText";
import Text from "@/ui/components/Text";
import type { Icon } from "@/ui/icon";
import { useTheme } from "@/ui/theme";
import { space } from "@/ui/tokens/spacing";
import { useTodayTools } from "./todayContext";

/** A longer note goes under the buttons, which must stay in reach. */
const SHORT_NOTE = /^.{0,120}$/;

interface Props {
  next: NextStop;
}

export default function NextStopCard({ next }: Props) {
  const { colors } = useTheme();
  const { today, clock, setDone, openDirections } = useTodayTools();
  const { place, entry, leg, arrivesAt } = next;
  const cue = cueOf(today, next, clock.formatTime);
  const way = leg && describeLeg(leg);
  const departure = leg?.departureTime
    ? ` at ${clock.writeTime(leg.departureTime)}`
    : "";
  const onward =
    entry && (today.rest.stops[1]?.arrival ?? today.rest.returnHome);
  const notes = entry ? notesOf(entry) : [];
  const isNoteShort = SHORT_NOTE.test(notes.join(" "));

  const fact = (Glyph: Icon, words: ReactNode, key?: string) => (
    <View key={key} style={styles.fact}>
      <Glyph size={14} color={colors.textSecondary} style={styles.icon} />
      <View style={styles.words}>{words}</View>
    </View>
  );
  const noteFacts = notes.map(note =>
    fact(StickyNote, <LinkedText variant="meta">{note}</LinkedText>, note),
  );

  return (
    <LivePanel
      status={
        entry
          ? entry.stop.isOvernight
            ? "Tonight"
            : "Next stop"
          : "Going home"
      }
      trailing={
        cue.remark && (
          <Badge
            label={cue.remark}
            size="large"
            hue={{ ink: colors.text, tint: colors.card }}
          />
        )
      }
    >
      <View style={styles.facts}>
        <Text role="heading" variant="title" numberOfLines={3}>
          {place.name}
        </Text>
        {leg &&
          way &&
          fact(
            MODE_ICONS[leg.mode],
            <Text variant="meta" tone="secondary">
              {keepFiguresWhole(
                `${way.lead}${departure} · ${way.detail} · arrive ${clock.formatTime(arrivesAt)}`,
              )}
            </Text>,
          )}
        {entry?.stop.bookedTime &&
          fact(
            Lock,
            <Text variant="label">
              Booked for {clock.writeTime(entry.stop.bookedTime)}
            </Text>,
          )}
        {onward?.departureTime &&
          fact(
            MODE_ICONS.typed,
            <Text variant="label">
              {typedLegName(onward)} departs at{" "}
              {clock.writeTime(onward.departureTime)}
            </Text>,
          )}
        {place.isPinApproximate && (
          <Text variant="meta" tone="caution">
            Approximate pin
          </Text>
        )}
        {isNoteShort && noteFacts}
      </View>
      {cue.at === undefined ? (
        <Text variant="title" style={styles.now}>
          {cue.words}
        </Text>
      ) : (
        <View accessible style={styles.cue}>
          <Text variant="subheading">{cue.words} </Text>
          <Text variant="display" maxFontSizeMultiplier={1.4}>
            {clock.formatTime(cue.at)}
          </Text>
        </View>
      )}
      <ButtonRow>
        <Button
          label="Directions"
          icon={Navigation}
          tone="strong"
          onPress={() => openDirections(place, leg)}
        />
        {entry && (
          <Button
            label="Done"
            icon={Check}
            tone="floating"
            onPress={() => setDone(entry, true)}
          />
        )}
      </ButtonRow>
      {!isNoteShort && noteFacts}
    </LivePanel>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 2 },
  fact: { flexDirection: "row", gap: 6 },
  icon: { marginTop: 3 },
  words: { flex: 1 },
  cue: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    marginVertical: -space.xs,
  },
  now: { marginVertical: 6 },
});

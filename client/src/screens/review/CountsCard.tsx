import BookmarkCheck from "lucide-react-native/icons/bookmark-check";
import Check from "lucide-react-native/icons/check";
import CircleSlash from "lucide-react-native/icons/circle-slash";
import Copy from "lucide-react-native/icons/copy";
import Locate from "lucide-react-native/icons/locate";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { Fragment, useState } from "react";
import type { Outcome, Tally } from "@/domain/exchange/review";
import type { Reading } from "@/domain/exchange/row";
import { counted, formatCount } from "@/domain/wording";
import Card from "@/ui/components/Card";
import Divider from "@/ui/components/Divider";
import IconTile from "@/ui/components/IconTile";
import Row from "@/ui/components/Row";
import EntriesSheet from "./EntriesSheet";

const TILE = 36;
const TEXT_INSET = 64;

const OUTCOMES = [
  ["ready", "ready", "ready", "Each has its exact pin", Check, "accent"],
  [
    "approximate",
    "approximate",
    "approximate",
    "Added and marked, to check later",
    Locate,
    "caution",
  ],
  [
    "saved",
    "already saved",
    "already saved",
    "Not added twice",
    BookmarkCheck,
    "grey",
  ],
  [
    "waiting",
    "needs a pin",
    "need a pin",
    "Kept waiting on Places",
    MapPinOff,
    "grey",
  ],
] as const;

interface Props {
  counts: Tally;
  skipped: Reading["skipped"];
}

/** Accounts for every row that was read. */
export default function CountsCard({ counts, skipped }: Props) {
  const [open, setOpen] = useState<{ outcome: Outcome; title: string }>();
  const reasons = [
    [skipped.shape, "track, line or area", "tracks, lines or areas"],
    [skipped.unnamed, "row with no name", "rows with no name"],
    [skipped.heading, "heading or remark", "headings or remarks"],
    [counts.untickedCount, "on an unticked list", "on unticked lists"],
  ] as const;
  const leftOut = [
    {
      count: counts.repeatedCount,
      word: "repeated",
      detail: "Added once, with all their lists and notes",
      icon: Copy,
    },
    {
      count: reasons.reduce((sum, [count]) => sum + count, 0),
      word: "skipped",
      detail: reasons
        .flatMap(([count, one, many]) =>
          count ? counted(count, one, many) : [],
        )
        .join(" · "),
      icon: CircleSlash,
    },
  ].filter(({ count }) => count > 0);

  return (
    <Card flush>
      {OUTCOMES.map(([outcome, one, many, detail, icon, hue], at) => {
        const count = counts[outcome].length;
        const title = counted(count, one, many);
        return (
          <Fragment key={outcome}>
            {at > 0 && <Divider inset={TEXT_INSET} />}
            <Row
              title={title}
              detail={detail}
              leading={<IconTile icon={icon} hue={hue} size={TILE} />}
              onPress={count ? () => setOpen({ outcome, title }) : undefined}
            />
          </Fragment>
        );
      })}
      {leftOut.map(({ count, word, detail, icon }) => (
        <Fragment key={word}>
          <Divider inset={TEXT_INSET} />
          <Row
            title={`${formatCount(count)} ${word}`}
            detail={detail}
            leading={<IconTile icon={icon} hue="grey" size={TILE} />}
          />
        </Fragment>
      ))}
      {open && (
        <EntriesSheet
          title={open.title}
          entries={counts[open.outcome]}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Card>
  );
}

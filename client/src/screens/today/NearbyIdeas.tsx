import { useAtomValue } from "jotai";
import { Fragment, useMemo, useState } from "react";
import { placeIdea } from "@/domain/planning/placeIdea";
import type { PlannedStop } from "@/domain/schedule/plan";
import { describeStay } from "@/domain/schedule/planWords";
import { nearbyIdeas } from "@/domain/trips/today";
import { describeMisfit } from "@/domain/trips/todayWords";
import {
  formatDistance,
  keepFiguresWhole,
  markEstimate,
} from "@/domain/wording";
import { useCategoryLook } from "@/hooks/useCategoryLook";
import { useCommit } from "@/hooks/useCommit";
import { settingsAtom } from "@/store/atoms";
import Button from "@/ui/components/Button";
import Card from "@/ui/components/Card";
import Dialog from "@/ui/components/Dialog";
import Divider from "@/ui/components/Divider";
import IconTile from "@/ui/components/IconTile";
import Row from "@/ui/components/Row";
import { showToast } from "@/ui/toast";
import Section from "./Section";
import { useTodayTools } from "./todayContext";

const TEXT_INSET = 64;

interface Misfit {
  name: string;
  reason: string;
  addAnyway: () => void;
}

export default function NearbyIdeas() {
  const { today, clock } = useTodayTools();
  const { plan, day, freeAt } = today;
  const commit = useCommit();
  const lookOf = useCategoryLook();
  const limitHours = useAtomValue(settingsAtom).dailyLimitHours;
  const [misfit, setMisfit] = useState<Misfit>();
  const ideas = useMemo(() => nearbyIdeas({ plan, day }), [plan, day]);
  if (ideas.length === 0) return null;

  function add(idea: PlannedStop) {
    const { name } = idea.place;
    const spot = placeIdea(plan, day.dayIndex, idea, freeAt, limitHours);
    if (!spot) return showToast(`${name} does not fit today.`);
    const addThere = () => {
      setMisfit(undefined);
      commit(spot.change, {
        notice: `Added ${name} as stop ${spot.position + 1}`,
      });
    };
    const [warning] = spot.warnings;
    if (!warning) return addThere();
    const reason = describeMisfit(today, idea, warning, clock.formatTime);
    setMisfit({ name, reason, addAnyway: addThere });
  }

  return (
    <Section title="Nearby" remark="from your backup list">
      <Card flush>
        {ideas.map(({ idea, meters }, index) => {
          const { name, categoryId, isPinApproximate = false } = idea.place;
          const { icon, hue } = lookOf(categoryId);
          const away = markEstimate(formatDistance(meters), isPinApproximate);
          return (
            <Fragment key={idea.stop.id}>
              {index > 0 && <Divider inset={TEXT_INSET} />}
              <Row
                title={name}
                detail={keepFiguresWhole(
                  `${away} away · ${describeStay(idea, false)}`,
                )}
                leading={<IconTile icon={icon} hue={hue} size={36} />}
                trailing={
                  <Button
                    label="Add"
                    spokenLabel={`Add ${name}`}
                    tone="link"
                    size="medium"
                    onPress={() => add(idea)}
                  />
                }
              />
            </Fragment>
          );
        })}
      </Card>
      {misfit && (
        <Dialog
          title={`${misfit.name} does not fit today`}
          message={misfit.reason}
          confirmLabel="Add anyway"
          onConfirm={misfit.addAnyway}
          onCancel={() => setMisfit(undefined)}
        />
      )}
    </Section>
  );
}

import type { Pace } from "@saved-places/common/pace";
import { useAtomValue } from "jotai";
import { useMemo, useState } from "react";
import { View } from "react-native";
import type { ActionContext } from "@/actions/context";
import Progress from "@/components/importing/Progress";
import { MAX_PLACES } from "@/domain/data/limits";
import { type Review, tally } from "@/domain/exchange/review";
import { counted, formatCount } from "@/domain/wording";
import { useAction } from "@/hooks/useAction";
import { announceCommit } from "@/hooks/useCommit";
import { usePacedWork } from "@/hooks/usePacedWork";
import { placesAtom } from "@/store/atoms";
import Banner from "@/ui/components/Banner";
import Button from "@/ui/components/Button";
import ButtonRow from "@/ui/components/ButtonRow";
import PageBody from "@/ui/components/PageBody";
import PageFooter from "@/ui/components/PageFooter";
import Text from "@/ui/components/Text";
import CountsCard from "./CountsCard";
import ListsCard from "./ListsCard";
import LongNotes from "./LongNotes";

const addPlaces = async (
  context: ActionContext,
  review: Review,
  unticked: ReadonlySet<string>,
  pace: Pace,
) =>
  (await import("@/actions/addReviewedPlaces")).addReviewedPlaces(
    context,
    review,
    unticked,
    pace,
  );

function describeAdded(placeCount: number, waitingCount: number) {
  const added = `${counted(placeCount, "place")} added`;
  if (waitingCount > 0)
    return `${added}, ${counted(waitingCount, "needs", "need")} a pin`;
  return placeCount > 0 ? added : "No new places to add";
}

interface Props {
  review: Review;
  onCancel: () => void;
  onAdded: () => void;
}

export default function ReviewBody({ review, onCancel, onAdded }: Props) {
  const add = useAction({ addPlaces });
  const { percent, run } = usePacedWork();
  const room = MAX_PLACES - useAtomValue(placesAtom).length;
  const [unticked, setUnticked] = useState<ReadonlySet<string>>(new Set());
  const [failure, setFailure] = useState<string>();
  const counts = useMemo(() => tally(review, unticked), [review, unticked]);
  const isBusy = percent !== undefined;
  const isOverLimit =
    !isBusy && counts.ready.length + counts.approximate.length > room;

  const confirm = () =>
    run(async pace => {
      const added = await add(review, unticked, pace);
      if (!added.result.ok) return setFailure(added.result.reason);
      onAdded();
      announceCommit(added.result, {
        notice: describeAdded(added.placeCount, added.waitingCount),
      });
    });

  return (
    <>
      <PageBody>
        <View>
          <Text role="heading" variant="heading">
            {counted(review.entries.length, "place")} in{" "}
            {review.fileName ?? "your list"}
          </Text>
          <Text variant="meta" tone="secondary">
            Nothing is saved until you add them.
          </Text>
        </View>
        <CountsCard counts={counts} skipped={review.skipped} />
        <LongNotes entries={counts.overlong} />
        <ListsCard review={review} unticked={unticked} onChange={setUnticked} />
      </PageBody>
      <PageFooter>
        {failure && (
          <Banner hue="danger" title="Nothing was imported" message={failure} />
        )}
        {isOverLimit && (
          <Banner
            hue="danger"
            title={`There is room for ${counted(Math.max(0, room), "more place")}`}
            message={`You can keep up to ${formatCount(MAX_PLACES)}. Untick some lists, or delete some places first.`}
          />
        )}
        {isBusy && <Progress label="Adding" percent={percent} />}
        <ButtonRow>
          <Button label="Cancel" tone="neutral" onPress={onCancel} />
          <Button
            label="Add places"
            isBusy={isBusy}
            disabled={
              isOverLimit || counts.untickedCount === review.rows.length
            }
            onPress={confirm}
          />
        </ButtonRow>
      </PageFooter>
    </>
  );
}

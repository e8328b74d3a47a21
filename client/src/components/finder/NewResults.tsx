import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import { suggestCategory } from "@/domain/categories/suggestCategory";
import { describeHit, keyOfHit } from "@/domain/places/results";
import Text from "@/ui/components/Text";
import ResultGroup from "./ResultGroup";
import ResultRow from "./ResultRow";
import type { Results } from "./useResults";

interface Props {
  results: Results;
  /** Saved places are listed above, so an empty answer is not "no match". */
  hasSavedMatch: boolean;
  /** Gives a row a check box. */
  isTicked?: (hit: GeocodeHit) => boolean | undefined;
  onChoose: (hit: GeocodeHit) => void;
}

function statusOf(results: Results, hasMatch: boolean) {
  if (results.isSearching) return hasMatch ? undefined : "Searching…";
  if (results.isBackendOut)
    return hasMatch
      ? "Addresses can't be searched right now."
      : "No well-known place by this name, and addresses can't be searched right now.";
  return hasMatch ? undefined : "No match. Try adding the town, or drop a pin.";
}

/** The well-known places that a search found, and then the backend's. */
export default function NewResults({
  results,
  hasSavedMatch,
  isTicked,
  onChoose,
}: Props) {
  const { wellKnown, others } = results;
  const status = statusOf(
    results,
    hasSavedMatch || wellKnown.length + others.length > 0,
  );
  const rowOf = (hit: GeocodeHit) => (
    <ResultRow
      key={keyOfHit(hit)}
      name={hit.name}
      detail={describeHit(hit)}
      categoryId={suggestCategory(hit.kind)}
      isTicked={isTicked?.(hit)}
      onPress={() => onChoose(hit)}
    />
  );
  return (
    <>
      <ResultGroup title="Well-known places">
        {wellKnown.map(rowOf)}
      </ResultGroup>
      <ResultGroup title="Addresses and more places">
        {others.map(rowOf)}
      </ResultGroup>
      {status && (
        <Text role="status" variant="meta" tone="secondary">
          {status}
        </Text>
      )}
    </>
  );
}

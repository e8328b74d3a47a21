import { setFavorite, setVisited } from "@/domain/places/changes";
import type { Place } from "@/domain/places/schema";
import { useCommit } from "@/hooks/useCommit";
import Mark from "./Mark";

interface Props {
  place: Place;
}

export default function PlaceMarks({
  place: { id, name, isFavorite, visitedAt },
}: Props) {
  const commit = useCommit();
  return (
    <>
      <Mark
        shape="star"
        label={`Favorite: ${name}`}
        isOn={isFavorite}
        onChange={isOn => commit(setFavorite(id, isOn))}
      />
      <Mark
        shape="check"
        label={`Visited: ${name}`}
        isOn={!!visitedAt}
        onChange={isOn => commit(setVisited([id], isOn))}
      />
    </>
  );
}

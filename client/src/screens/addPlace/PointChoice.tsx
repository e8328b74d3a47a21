import { findPoints } from "@saved-places/common/gazetteer";
import { formatPoint, type LatLng } from "@saved-places/common/geo";
import ResultGroup from "@/components/finder/ResultGroup";
import ResultRow from "@/components/finder/ResultRow";
import { BUILT_IN } from "@/domain/categories/builtIn";
import { describeLocality } from "@/domain/places/countries";
import { useLatestAnswer } from "@/hooks/useLatestAnswer";
import { findLocality } from "@/services/locality";
import Text from "@/ui/components/Text";

interface Props {
  text: string;
  onChoose: (point: LatLng) => void;
}

async function locatePoints(text: string) {
  const points = await findPoints(text).catch(() => []);
  return Promise.all(
    points.map(async point => ({ point, ...(await findLocality(point)) })),
  );
}

/** For coordinates that are unfinished, or that need the user to say which point. */
export default function PointChoice({ text, onChoose }: Props) {
  const { answer } = useLatestAnswer(text, 0, locatePoints);
  if (!answer?.length)
    return (
      <Text variant="meta" tone="secondary">
        Type a latitude and a longitude, such as 48.8584, 2.2945, or a plus code
        with its town.
      </Text>
    );
  return (
    <ResultGroup title={answer.length > 1 ? "Which point is meant?" : "Point"}>
      {answer.map(({ point, ...locality }) => (
        <ResultRow
          key={formatPoint(point)}
          name={describeLocality(locality) || "At sea"}
          detail={formatPoint(point)}
          categoryId={BUILT_IN.other.id}
          onPress={() => onChoose(point)}
        />
      ))}
    </ResultGroup>
  );
}

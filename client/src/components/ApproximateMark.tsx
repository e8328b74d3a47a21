import Text from "@/ui/components/Text";

/** Leads the second line of a place's row, inside that line's text. */
export default function ApproximateMark() {
  return (
    <Text variant="meta" tone="secondary">
      <Text variant="meta" tone="caution">
        Approximate
      </Text>
      {" · "}
    </Text>
  );
}

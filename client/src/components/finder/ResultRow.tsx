import { useCategoryLook } from "@/hooks/useCategoryLook";
import IconTile from "@/ui/components/IconTile";
import Row from "@/ui/components/Row";
import Text from "@/ui/components/Text";
import TickBox from "@/ui/components/TickBox";
import { MOST_SCALE } from "@/ui/tokens/type";

interface Props {
  name: string;
  detail: string;
  categoryId: string;
  /** A word in place of the chevron. */
  actionLabel?: string;
  /** Makes the row a check box. */
  isTicked?: boolean;
  onPress: () => void;
}

export default function ResultRow({
  name,
  detail,
  categoryId,
  actionLabel,
  isTicked,
  onPress,
}: Props) {
  const look = useCategoryLook()(categoryId);
  return (
    <Row
      size="large"
      title={name}
      detail={detail}
      leading={<IconTile icon={look.icon} hue={look.hue} />}
      isTicked={isTicked}
      trailing={
        isTicked !== undefined ? (
          <TickBox isOn={isTicked} />
        ) : actionLabel ? (
          <Text
            variant="label"
            tone="accent"
            maxFontSizeMultiplier={MOST_SCALE.pinned}
          >
            {actionLabel}
          </Text>
        ) : undefined
      }
      onPress={onPress}
    />
  );
}

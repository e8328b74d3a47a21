import { useAtomValue } from "jotai";
import CircleCheck from "lucide-react-native/icons/circle-check";
import ListPlus from "lucide-react-native/icons/list-plus";
import Share from "lucide-react-native/icons/share";
import Tag from "lucide-react-native/icons/tag";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import AddToTripSheet from "@/components/AddToTripSheet";
import DeletePlacesDialog from "@/components/DeletePlacesDialog";
import PlaceListsSheet from "@/components/lists/PlaceListsSheet";
import SharePlacesSheet from "@/components/sharing/SharePlacesSheet";
import type { Change } from "@/domain/data/change";
import { editPlaces, setVisited } from "@/domain/places/changes";
import { counted } from "@/domain/wording";
import { useCategoryLook } from "@/hooks/useCategoryLook";
import { useCommit } from "@/hooks/useCommit";
import { categoriesAtom } from "@/store/atoms";
import Button from "@/ui/components/Button";
import IconButton from "@/ui/components/IconButton";
import MenuSheet from "@/ui/components/MenuSheet";
import { radius } from "@/ui/tokens/radii";
import { space } from "@/ui/tokens/spacing";

interface Props {
  placeIds: readonly string[];
  onDone: () => void;
}

export default function SelectionBar({ placeIds, onDone }: Props) {
  const commit = useCommit();
  const categories = useAtomValue(categoriesAtom);
  const lookOf = useCategoryLook();
  const [open, setOpen] = useState<
    "trip" | "category" | "lists" | "share" | "delete"
  >();
  const close = () => setOpen(undefined);
  const disabled = placeIds.length === 0;

  function apply(change: Change, outcome: string) {
    commit(change, {
      notice: `${counted(placeIds.length, "place")} ${outcome}`,
    });
    onDone();
  }

  return (
    <View style={styles.bar}>
      <Button
        label="Add to trip"
        size="medium"
        disabled={disabled}
        onPress={() => setOpen("trip")}
        style={styles.main}
      />
      <View style={styles.icons}>
        <IconButton
          icon={Tag}
          tone="neutral"
          label="Change category"
          disabled={disabled}
          onPress={() => setOpen("category")}
        />
        <IconButton
          icon={ListPlus}
          tone="neutral"
          label="Change lists"
          disabled={disabled}
          onPress={() => setOpen("lists")}
        />
        <IconButton
          icon={CircleCheck}
          tone="neutral"
          label="Mark visited"
          disabled={disabled}
          onPress={() => apply(setVisited(placeIds, true), "marked visited")}
        />
        <IconButton
          icon={Share}
          tone="neutral"
          label="Share selected"
          disabled={disabled}
          onPress={() => setOpen("share")}
        />
        <IconButton
          icon={Trash}
          tone="danger"
          label="Delete selected"
          disabled={disabled}
          onPress={() => setOpen("delete")}
        />
      </View>
      {open === "trip" && (
        <AddToTripSheet placeIds={placeIds} onClose={close} />
      )}
      {open === "lists" && (
        <PlaceListsSheet placeIds={placeIds} onClose={close} />
      )}
      {open === "share" && (
        <SharePlacesSheet placeIds={placeIds} onClose={close} />
      )}
      {open === "delete" && (
        <DeletePlacesDialog
          placeIds={placeIds}
          onDeleted={onDone}
          onCancel={close}
        />
      )}
      {open === "category" && (
        <MenuSheet
          title="Change category"
          onClose={close}
          items={categories.map(({ id, name }) => ({
            title: name,
            icon: lookOf(id).icon,
            onPress: () =>
              apply(
                editPlaces(placeIds, { categoryId: id }),
                `moved to ${name}`,
              ),
          }))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  main: { flexGrow: 100, borderRadius: radius.pill },
  icons: {
    flexGrow: 1,
    flexDirection: "row",
    justifyContent: "space-between",
    gap: space.xs,
  },
});

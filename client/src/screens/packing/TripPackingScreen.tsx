import { useAtomValue } from "jotai";
import Luggage from "lucide-react-native/icons/luggage";
import { View } from "react-native";
import {
  addPackingItems,
  removePackingItem,
  renamePackingItem,
  setPacked,
} from "@/domain/packing/changes";
import { missingItems } from "@/domain/packing/items";
import { counted } from "@/domain/wording";
import { useCommit } from "@/hooks/useCommit";
import type { ScreenProps } from "@/navigation/routes";
import {
  packingItemsAtom,
  packingTemplatesAtom,
  tripsByIdAtom,
} from "@/store/atoms";
import Button from "@/ui/components/Button";
import Card from "@/ui/components/Card";
import IconTile from "@/ui/components/IconTile";
import Page from "@/ui/components/Page";
import PageBody from "@/ui/components/PageBody";
import PageHeader from "@/ui/components/PageHeader";
import Row from "@/ui/components/Row";
import Text from "@/ui/components/Text";
import { themedStyles } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import ItemEntry from "./ItemEntry";
import ItemRow from "./ItemRow";

export default function TripPackingScreen({
  navigation,
  route,
}: ScreenProps<"TripPacking">) {
  const { tripId } = route.params;
  const styles = useStyles();
  const commit = useCommit();
  const trip = useAtomValue(tripsByIdAtom).get(tripId);
  const templates = useAtomValue(packingTemplatesAtom).filter(
    template => template.items.length > 0,
  );
  const items = useAtomValue(packingItemsAtom).filter(
    item => item.tripId === tripId,
  );
  const listed = items.map(item => item.text);
  const done = items.filter(item => item.checked).length;
  const left = items.length - done;
  return (
    <Page>
      <PageHeader
        title="Packing"
        subtitle={trip?.name ?? "This trip was deleted"}
        onBack={navigation.goBack}
      />
      {trip && (
        <PageBody>
          {items.length > 0 && (
            <Card>
              <View style={styles.figures}>
                <Text variant="figure" aria-live="polite">
                  {done} of {items.length}{" "}
                  <Text variant="bodyStrong">done</Text>
                </Text>
                <Text variant="caption" tone="secondary">
                  {left > 0 ? `${left} left to pack` : "All packed"}
                </Text>
              </View>
              <View style={styles.track}>
                <View
                  style={[
                    styles.bar,
                    { width: `${(100 * done) / items.length}%` },
                  ]}
                />
              </View>
            </Card>
          )}
          <Card flush>
            {items.map(({ id, text, checked }) => (
              <ItemRow
                key={id}
                text={text}
                listed={listed}
                onEdit={edited => commit(renamePackingItem(id, edited))}
                tick={{
                  isOn: checked,
                  onChange: isOn => commit(setPacked(id, isOn)),
                }}
                onRemove={() =>
                  commit(removePackingItem(id), { notice: `Removed ${text}` })
                }
              />
            ))}
            <ItemEntry
              onAdd={texts => commit(addPackingItems(tripId, texts)).ok}
            />
          </Card>
          <View>
            <Text role="heading" variant="subheading">
              Add from a template
            </Text>
            <Text variant="meta" tone="secondary">
              {templates.length > 0
                ? "Items you already have are skipped."
                : "Make templates in the Packing tab."}
            </Text>
          </View>
          {templates.map(template => (
            <Card key={template.id} flush>
              <Row
                leading={<IconTile icon={Luggage} hue="charcoal" size={36} />}
                title={template.name}
                detail={counted(template.items.length, "item")}
                trailing={
                  missingItems(listed, template.items).length > 0 ? (
                    <Button
                      label="Apply"
                      spokenLabel={`Apply ${template.name}`}
                      tone="link"
                      size="medium"
                      onPress={() =>
                        commit(addPackingItems(tripId, template.items))
                      }
                    />
                  ) : (
                    <Text variant="label" tone="secondary">
                      Added
                    </Text>
                  )
                }
              />
            </Card>
          ))}
        </PageBody>
      )}
    </Page>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
  },
  track: {
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  bar: { height: 4, borderRadius: radius.pill, backgroundColor: colors.strong },
}));

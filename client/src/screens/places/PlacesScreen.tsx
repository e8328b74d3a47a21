import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useAtomValue } from "jotai";
import MapPin from "lucide-react-native/icons/map-pin";
import Plus from "lucide-react-native/icons/plus";
import { placesAtom } from "@/store/atoms";
import Button from "@/ui/components/Button";
import EmptyState from "@/ui/components/EmptyState";
import IconButton from "@/ui/components/IconButton";
import Page from "@/ui/components/Page";
import PageBody from "@/ui/components/PageBody";
import PageHeader from "@/ui/components/PageHeader";
import Row from "@/ui/components/Row";

export default function PlacesScreen() {
  const navigation = useNavigation();
  const places = useAtomValue(placesAtom);
  const add = (mode?: "link" | "manual") =>
    navigation.navigate("AddPlace", { mode });
  return (
    <Page isMuted={places.length === 0}>
      <PageHeader title="Places">
        <IconButton
          icon={Plus}
          tone="primary"
          label="Add place"
          onPress={() => add()}
        />
      </PageHeader>
      {places.length === 0 ? (
        <PageBody>
          <EmptyState
            icon={MapPin}
            title="No places yet"
            message="Keep everywhere you want to go in one list, on your phone. No account needed."
          >
            <Button label="Paste link" onPress={() => add("link")} />
            <Button
              label="Add manually"
              tone="neutral"
              onPress={() => add("manual")}
            />
          </EmptyState>
        </PageBody>
      ) : (
        <FlashList
          data={places}
          renderItem={({ item }) => (
            <Row icon={MapPin} title={item.name} detail={item.city} />
          )}
        />
      )}
    </Page>
  );
}

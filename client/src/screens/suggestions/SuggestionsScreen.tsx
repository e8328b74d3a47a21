import Lightbulb from "lucide-react-native/icons/lightbulb";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import {
  CLUSTER_STEP_METERS,
  MIN_CLUSTER_PLACES,
} from "@/domain/planning/suggestions";
import { counted, formatDistance } from "@/domain/wording";
import { useProposals } from "@/hooks/useProposals";
import type { ScreenProps } from "@/navigation/routes";
import Badge from "@/ui/components/Badge";
import Button from "@/ui/components/Button";
import Card from "@/ui/components/Card";
import CardList from "@/ui/components/CardList";
import EmptyState from "@/ui/components/EmptyState";
import Page from "@/ui/components/Page";
import PageHeader from "@/ui/components/PageHeader";
import Text from "@/ui/components/Text";
import { space } from "@/ui/tokens/spacing";
import { useCreateTrip } from "./useCreateTrip";

const NAMED_PLACES = 6;

export default function SuggestionsScreen({
  navigation,
}: ScreenProps<"Suggestions">) {
  const proposals = useProposals();
  const { create, busyId } = useCreateTrip();
  return (
    <Page>
      <PageHeader
        title="Suggestions"
        subtitle="From places you have not visited"
        onBack={navigation.goBack}
      />
      <CardList
        items={proposals ?? []}
        empty={
          proposals ? (
            <EmptyState
              icon={Lightbulb}
              hue="idea"
              title="No suggestions yet"
              message={`Save at least ${MIN_CLUSTER_PLACES} unvisited places within ${formatDistance(CLUSTER_STEP_METERS)} of each other, and a trip appears here.`}
            />
          ) : (
            <ActivityIndicator aria-label="Looking for trips" />
          )
        }
        renderCard={proposal => (
          <Card>
            <View style={styles.badges}>
              <Badge
                size="large"
                hue="idea"
                label={`${counted(proposal.places.length, "place")} · ${counted(proposal.dayCount, "day")}`}
              />
              {proposal.isMultiRegion && (
                <Badge size="large" hue="water" label="Multi-region" />
              )}
            </View>
            <View>
              <Text role="heading" variant="heading">
                {proposal.title}
              </Text>
              <Text variant="meta" tone="secondary" numberOfLines={2}>
                {proposal.places
                  .slice(0, NAMED_PLACES)
                  .map(place => place.name)
                  .join(", ")}
                {proposal.places.length > NAMED_PLACES && " and more"}
              </Text>
            </View>
            <Button
              label="Create"
              tone="strong"
              size="medium"
              isBusy={busyId === proposal.id}
              onPress={() => create(proposal)}
            />
          </Card>
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});

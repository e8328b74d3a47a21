import { StackActions } from "@react-navigation/native";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import { useRef, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { createDraftTrip } from "@/actions/createDraftTrip";
import {
  CLUSTER_STEP_METERS,
  MIN_CLUSTER_PLACES,
  type Proposal,
} from "@/domain/planning/suggestions";
import { counted, formatDistance } from "@/domain/wording";
import { useAction } from "@/hooks/useAction";
import { announceCommit } from "@/hooks/useCommit";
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

const NAMED_PLACES = 6;

export default function SuggestionsScreen({
  navigation,
}: ScreenProps<"Suggestions">) {
  const proposals = useProposals();
  const createDraft = useAction({ createDraftTrip });
  const [busyId, setBusyId] = useState<string>();
  const isStarted = useRef(false);

  async function create(proposal: Proposal) {
    if (isStarted.current) return;
    isStarted.current = true;
    setBusyId(proposal.id);
    const draft = await createDraft(proposal, navigation.isFocused);
    if (draft && announceCommit(draft.result, draft).ok)
      return navigation.dispatch(
        StackActions.replace("TripEditor", { tripId: draft.tripId }),
      );
    isStarted.current = false;
    setBusyId(undefined);
  }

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
              <Text variant="meta" tone="secondary" numberOfLines={4}>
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

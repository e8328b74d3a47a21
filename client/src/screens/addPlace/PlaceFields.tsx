import CircleCheck from "lucide-react-native/icons/circle-check";
import Crosshair from "lucide-react-native/icons/crosshair";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { StyleSheet } from "react-native";
import type { DraftErrors } from "@/domain/places/draft";
import type { SharedPlace } from "@/services/shares/findSharedPlace";
import Banner from "@/ui/components/Banner";
import Button from "@/ui/components/Button";
import ButtonRow from "@/ui/components/ButtonRow";
import Field from "@/ui/components/Field";
import AddressSearch from "./AddressSearch";
import CategoryPicker from "./CategoryPicker";
import CountryField from "./CountryField";
import MatchList from "./MatchList";
import PinField from "./PinField";
import type { DraftState } from "./usePlaceDraft";

const LISTED_MATCHES = 4;

interface Props {
  state: DraftState;
  errors: DraftErrors;
  /** With a link's place, the map comes first. */
  shared?: SharedPlace;
}

export default function PlaceFields({ state, errors, shared }: Props) {
  const { draft, edit } = state;
  const [isSearching, setSearching] = useState(false);
  const matches = shared?.matches?.slice(0, LISTED_MATCHES) ?? [];
  const hasChoice = matches.length > (shared?.best ? 1 : 0);
  const isMapFirst = shared?.point !== undefined;
  const pin = <PinField state={state} matches={matches} />;
  return (
    <>
      {draft.isPinApproximate ? (
        <Banner
          hue="caution"
          icon={Crosshair}
          title="This pin is approximate"
          message={
            hasChoice
              ? "Move it, confirm it or choose a match."
              : "Move it, confirm it or save it as it is."
          }
        />
      ) : (
        shared &&
        (draft.point ? (
          <Banner
            hue="accent"
            icon={CircleCheck}
            title={draft.name ? "Ready to save" : "Give it a name"}
            message={
              shared.best
                ? "Found by a search, so check the pin."
                : "Filled in from your map app."
            }
          />
        ) : (
          <Banner
            hue="caution"
            icon={Crosshair}
            title="This link doesn't say where it is"
            message={
              hasChoice
                ? "Choose a match, search or drop a pin."
                : "Search for it, or drop a pin."
            }
          />
        ))
      )}
      {isMapFirst && pin}
      <Field
        label="Name"
        isRequired
        value={draft.name}
        error={errors.name}
        onChangeText={name => edit({ name })}
      />
      {hasChoice && (
        <MatchList
          matches={matches}
          hint={shared?.isApproximate ? shared.point : undefined}
          pin={draft.point}
          onChoose={state.chooseMatch}
        />
      )}
      {isSearching || !isMapFirst ? (
        <AddressSearch state={state} error={errors.point} />
      ) : (
        (shared.matches || shared.isApproximate) && (
          <Button
            label="Search another address"
            icon={Search}
            tone="link"
            size="medium"
            style={styles.link}
            onPress={() => setSearching(true)}
          />
        )
      )}
      {!isMapFirst && pin}
      <CategoryPicker
        value={draft.categoryId}
        onChange={categoryId => edit({ categoryId })}
      />
      <ButtonRow>
        <Field
          label="City"
          value={draft.city ?? ""}
          onChangeText={city => edit({ city })}
        />
        <CountryField
          code={draft.countryCode}
          onChange={countryCode => edit({ countryCode })}
        />
      </ButtonRow>
      <Field
        label="Address"
        value={draft.address ?? ""}
        onChangeText={address => edit({ address })}
      />
      <Field
        label="Note"
        multiline
        placeholder="Why do you want to go?"
        value={draft.note ?? ""}
        error={errors.note}
        onChangeText={note => edit({ note })}
      />
    </>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: "flex-start" } });

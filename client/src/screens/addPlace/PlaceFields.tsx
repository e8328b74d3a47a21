import type { LatLng } from "@saved-places/common/geo";
import Search from "lucide-react-native/icons/search";
import { StyleSheet } from "react-native";
import MatchList from "@/components/exactSpot/MatchList";
import PinButtons from "@/components/finder/PinButtons";
import PinField from "@/components/map/PinField";
import type { DraftErrors } from "@/domain/places/form/draft";
import { findingOfHit } from "@/domain/places/form/finding";
import type { TypedFields } from "@/domain/places/form/reducer";
import { lostAddressOf } from "@/domain/places/form/values";
import type { Spot } from "@/domain/shares/exactSpot";
import type { SharedPlace } from "@/domain/shares/sharedPlace";
import Button from "@/ui/components/Button";
import Field from "@/ui/components/Field";
import FieldRow from "@/ui/components/FieldRow";
import Text from "@/ui/components/Text";
import CategoryPicker from "./CategoryPicker";
import CountryField from "./CountryField";
import PinBanner from "./link/PinBanner";
import type { FormControl } from "./usePlaceForm";

export interface FieldsProps {
  control: FormControl;
  shared?: SharedPlace;
  onPin: (point: LatLng) => void;
  /** Without this, the exact spot is set like a pin by hand. */
  onSpot?: (spot: Spot) => void;
  /** Frees the box of its link, to look for the link's place. */
  onSearch?: () => void;
}

export default function PlaceFields({
  control: { form, draft, dispatch },
  errors,
  shared,
  onPin,
  onSpot = spot => onPin(spot.point),
  onSearch,
}: FieldsProps & { errors: DraftErrors }) {
  const type = (fields: TypedFields) => dispatch({ type: "type", fields });
  const matches = shared?.matches ?? [];
  const lostAddress = lostAddressOf(form);
  return (
    <>
      <PinBanner draft={draft} shared={shared} onSpot={onSpot} />
      {draft.point && (
        <PinField
          draft={draft}
          point={draft.point}
          matches={matches}
          onPin={onPin}
        />
      )}
      {onSearch && !draft.point && (
        <PinButtons categoryId={draft.categoryId} onPin={onPin} />
      )}
      {errors.point && (
        <Text role="alert" variant="caption" tone="danger">
          {errors.point}
        </Text>
      )}
      {matches.length > 0 && (
        <MatchList
          matches={matches}
          hint={shared?.isApproximate ? shared.point : undefined}
          pin={form.result && draft.point}
          onTakeBack={
            form.result && (() => dispatch({ type: "choose", isMatch: true }))
          }
          onChoose={hit =>
            dispatch({
              type: "choose",
              result: findingOfHit(hit),
              isMatch: true,
            })
          }
        />
      )}
      {onSearch && (
        <Button
          label="Search another address"
          icon={Search}
          tone="link"
          size="medium"
          style={styles.link}
          onPress={onSearch}
        />
      )}
      <Field
        label="Name"
        isRequired
        value={draft.name}
        error={errors.name}
        onChangeText={name => type({ name })}
      />
      <CategoryPicker
        value={draft.categoryId}
        onChange={categoryId => type({ categoryId })}
      />
      <FieldRow leastWidth={120}>
        <Field
          label="City"
          value={draft.city ?? ""}
          onChangeText={city => type({ city })}
        />
        <CountryField
          code={draft.countryCode}
          onChange={countryCode => type({ countryCode })}
        />
      </FieldRow>
      <Field
        label="Address"
        value={draft.address ?? ""}
        onChangeText={address => type({ address })}
      />
      {lostAddress ? (
        <Button
          label={`Keep “${lostAddress}”`}
          tone="link"
          size="medium"
          style={styles.link}
          onPress={() => type({ address: lostAddress })}
        />
      ) : null}
      <Field
        label="Note"
        multiline
        placeholder="Why do you want to go?"
        value={draft.note ?? ""}
        error={errors.note}
        onChangeText={note => type({ note })}
      />
    </>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: "flex-start" } });

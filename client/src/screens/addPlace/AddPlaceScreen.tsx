import { readLink } from "@saved-places/common/links";
import { useState } from "react";
import { BUILT_IN } from "@/domain/places/builtInCategories";
import { addPlace } from "@/domain/places/changes";
import { placeSchema } from "@/domain/places/schema";
import { useCommit } from "@/hooks/useCommit";
import type { ScreenProps } from "@/navigation/routes";
import { newId } from "@/services/ids";
import Button from "@/ui/components/Button";
import Field from "@/ui/components/Field";
import Page from "@/ui/components/Page";
import PageBody from "@/ui/components/PageBody";
import PageFooter from "@/ui/components/PageFooter";
import PageHeader from "@/ui/components/PageHeader";

const fieldsSchema = placeSchema.pick({ name: true, lat: true, lng: true });

export default function AddPlaceScreen({
  navigation,
  route,
}: ScreenProps<"AddPlace">) {
  const commit = useCommit();
  const [id] = useState(newId);
  const [name, setName] = useState("");
  const [location, setLocation] = useState("");
  const [linkError, setLinkError] = useState<string>();
  const [lat, lng] = location.split(",").map(Number.parseFloat);
  const fields = fieldsSchema.safeParse({ name: name.trim(), lat, lng }).data;

  async function read(text: string) {
    const reading = await readLink(text);
    setLinkError(
      reading.type === "place" ? undefined : "Couldn't read this link",
    );
    if (reading.type !== "place") return;
    setName(reading.name ?? "");
    setLocation(`${reading.lat}, ${reading.lng}`);
  }

  function save() {
    if (
      fields &&
      commit(addPlace(id, { ...fields, categoryId: BUILT_IN.other.id })).ok
    )
      navigation.goBack();
  }

  return (
    <Page>
      <PageHeader title="Add Place" onBack={navigation.goBack} />
      <PageBody>
        {route.params?.mode !== "manual" && (
          <Field label="Map link" onChangeText={read} error={linkError} />
        )}
        <Field label="Name" isRequired value={name} onChangeText={setName} />
        <Field
          label="Location"
          isRequired
          value={location}
          onChangeText={setLocation}
        />
      </PageBody>
      <PageFooter>
        <Button label="Save" disabled={!fields} onPress={save} />
      </PageFooter>
    </Page>
  );
}

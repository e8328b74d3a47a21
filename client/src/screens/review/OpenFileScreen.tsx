import X from "lucide-react-native/icons/x";
import { useEffect, useEffectEvent } from "react";
import ImportStatus from "@/components/importing/ImportStatus";
import { useImport } from "@/components/importing/useImport";
import type { ScreenProps } from "@/navigation/routes";
import { openCopy } from "@/services/files/watchOpenedFiles";
import Button from "@/ui/components/Button";
import IconButton from "@/ui/components/IconButton";
import Page from "@/ui/components/Page";
import PageBody from "@/ui/components/PageBody";
import PageHeader from "@/ui/components/PageHeader";

/** Where a file lands that another app has shared or opened with this one. */
export default function OpenFileScreen({
  navigation,
  route: { params },
}: ScreenProps<"OpenFile">) {
  const importing = useImport({ onEnd: navigation.goBack });
  const start = useEffectEvent((uri: string) =>
    importing.open(() => openCopy(uri)),
  );
  useEffect(() => void start(params.uri), [params.uri]);
  return (
    <Page>
      <PageHeader title="Import file">
        <IconButton icon={X} label="Close" onPress={navigation.goBack} />
      </PageHeader>
      <PageBody>
        <ImportStatus of={importing} />
        {importing.outcome?.type === "refused" && (
          <Button label="Choose another file" onPress={importing.pick} />
        )}
      </PageBody>
    </Page>
  );
}

import { useAtom } from "jotai";
import X from "lucide-react-native/icons/x";
import { useEffect, useState } from "react";
import type { ScreenProps } from "@/navigation/routes";
import { reviewAtom } from "@/store/importing";
import IconButton from "@/ui/components/IconButton";
import Page from "@/ui/components/Page";
import PageBody from "@/ui/components/PageBody";
import PageHeader from "@/ui/components/PageHeader";
import Text from "@/ui/components/Text";
import ReviewBody from "./ReviewBody";

export default function ReviewScreen({ navigation }: ScreenProps<"Review">) {
  const [handed, setHanded] = useAtom(reviewAtom);
  // The screen takes it over, so that the rows are let go when it closes.
  const [review] = useState(handed);
  useEffect(() => setHanded(undefined), [setHanded]);
  return (
    <Page>
      <PageHeader title="Review">
        <IconButton icon={X} label="Close" onPress={navigation.goBack} />
      </PageHeader>
      {review ? (
        <ReviewBody
          review={review}
          onCancel={navigation.goBack}
          onAdded={() => navigation.popTo("Tabs", { screen: "Places" })}
        />
      ) : (
        <PageBody>
          <Text tone="secondary">
            There is nothing to review. Import the file, or paste the list,
            again.
          </Text>
        </PageBody>
      )}
    </Page>
  );
}

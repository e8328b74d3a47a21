import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from "react-native-safe-area-context";
import { useExportData } from "@/hooks/useExportData";
import { useSetAside } from "@/hooks/useSetAside";
import { dataStoreAtom, hasUnsavedChangesAtom } from "@/store/connection";
import Banner from "@/ui/components/Banner";
import Button from "@/ui/components/Button";
import ButtonRow from "@/ui/components/ButtonRow";
import { space } from "@/ui/tokens/spacing";
import { useExportAdvice } from "./useExportAdvice";

interface Props {
  children: ReactNode;
}

/** Says, above every screen, when data is unsaved, was set aside or may outgrow the phone's backup. */
export default function StorageNotices({ children }: Props) {
  const insets = useSafeAreaInsets();
  const store = useAtomValue(dataStoreAtom);
  const isUnsaved = useAtomValue(hasUnsavedChangesAtom);
  const exportData = useExportData();
  const setAside = useSetAside();
  const [seenCount, setSeenCount] = useState(0);
  const advice = useExportAdvice();
  const hasNewSetAside = setAside.count > seenCount;
  const hasNotice = isUnsaved || hasNewSetAside || advice.isShown;
  return (
    <>
      {hasNotice && (
        <View style={[styles.notice, { paddingTop: insets.top + space.sm }]}>
          {isUnsaved ? (
            <Banner
              hue="danger"
              title="Your latest changes are not saved"
              message="Storage may be full. Free some space and keep the app open; it keeps trying."
            >
              <ButtonRow>
                <Button
                  label="Try again"
                  tone="floating"
                  size="medium"
                  onPress={store.flush}
                />
                <Button
                  label="Export data"
                  tone="floating"
                  size="medium"
                  onPress={exportData}
                />
              </ButtonRow>
            </Banner>
          ) : hasNewSetAside ? (
            <Banner
              hue="caution"
              title="Some stored data couldn't be read"
              message="It was set aside, and the rest is here. You can save it now, or later from Settings."
            >
              <ButtonRow>
                <Button
                  label="Later"
                  tone="floating"
                  size="medium"
                  onPress={() => setSeenCount(setAside.count)}
                />
                <Button
                  label="Save to a file"
                  tone="floating"
                  size="medium"
                  onPress={setAside.save}
                />
              </ButtonRow>
            </Banner>
          ) : (
            <Banner
              hue="caution"
              title="Your data is getting too large for Android's backup"
              message="Android stops backing up an app at 25 MB. Export your data, and keep the file somewhere safe."
            >
              <ButtonRow>
                <Button
                  label="Later"
                  tone="floating"
                  size="medium"
                  onPress={advice.dismiss}
                />
                <Button
                  label="Export data"
                  tone="floating"
                  size="medium"
                  onPress={async () => (await exportData()) && advice.dismiss()}
                />
              </ButtonRow>
            </Banner>
          )}
        </View>
      )}
      <SafeAreaInsetsContext value={hasNotice ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.lg },
});

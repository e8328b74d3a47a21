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

interface Notice {
  hue: "danger" | "caution";
  title: string;
  message: string;
  /** By label. */
  actions: Record<string, () => void>;
}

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

  function currentNotice(): Notice | undefined {
    if (isUnsaved)
      return {
        hue: "danger",
        title: "Your latest changes are not saved",
        message:
          "Storage may be full. Free some space and keep the app open; it keeps trying.",
        actions: { "Try again": store.flush, "Export data": exportData },
      };
    if (setAside.count > seenCount)
      return {
        hue: "caution",
        title: "Some stored data couldn't be read",
        message:
          "It was set aside, and the rest is here. You can save it now, or later from Settings.",
        actions: {
          Later: () => setSeenCount(setAside.count),
          "Save to a file": setAside.save,
        },
      };
    if (advice.isShown)
      return {
        hue: "caution",
        title: "Your data is getting too large for Android's backup",
        message:
          "Android stops backing up an app at 25 MB. Export your data, and keep the file somewhere safe.",
        actions: {
          Later: advice.dismiss,
          "Export data": async () => (await exportData()) && advice.dismiss(),
        },
      };
  }

  const notice = currentNotice();
  return (
    <>
      {notice && (
        <View style={[styles.notice, { paddingTop: insets.top + space.sm }]}>
          <Banner
            isPinned
            hue={notice.hue}
            title={notice.title}
            message={notice.message}
          >
            <ButtonRow>
              {Object.entries(notice.actions).map(([label, onPress]) => (
                <Button
                  key={label}
                  label={label}
                  tone="floating"
                  size="pill"
                  onPress={onPress}
                />
              ))}
            </ButtonRow>
          </Banner>
        </View>
      )}
      <SafeAreaInsetsContext value={notice ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.lg },
});

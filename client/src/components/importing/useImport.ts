import { StackActions, useNavigation } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { useState } from "react";
import {
  CANNOT_OPEN,
  type ImportOutcome,
  type ImportSource,
  readImport,
} from "@/actions/readImport";
import { useAction } from "@/hooks/useAction";
import { usePacedWork } from "@/hooks/usePacedWork";
import { services } from "@/services";
import type { OpenFile } from "@/services/files/pickFile";
import { reviewAtom } from "@/store/importing";

interface Options {
  /** Called when `ImportStatus` has nothing more to show. */
  onEnd?: () => void;
}

/** The one way in for files and pasted lists. `ImportStatus` shows how it goes. */
export function useImport({ onEnd }: Options = {}) {
  const navigation = useNavigation();
  const read = useAction({ readImport });
  const setReview = useSetAtom(reviewAtom);
  const { percent, run, cancel } = usePacedWork();
  const [outcome, setOutcome] = useState<ImportOutcome>();

  async function start(source: ImportSource) {
    setOutcome(undefined);
    const found = await run(pace => read(source, pace));
    if (found?.type !== "review") return setOutcome(found);
    setReview(found.review);
    onEnd?.();
    navigation.dispatch(StackActions.push("Review"));
  }

  const open = (getFile: () => Promise<OpenFile | undefined>) =>
    getFile().then(
      file => file && start(file),
      () => setOutcome(CANNOT_OPEN),
    );

  function dismiss() {
    cancel();
    setOutcome(undefined);
    onEnd?.();
  }

  return {
    percent,
    outcome,
    isBusy: percent !== undefined,
    start,
    open,
    pick: () => open(services.files.pickFile),
    dismiss,
  };
}
export type Import = ReturnType<typeof useImport>;

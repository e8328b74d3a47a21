import { useIsFocused } from "@react-navigation/native";
import { atom, useAtom, useAtomValue } from "jotai";
import { useEffect } from "react";
import { type Proposal, suggestTrips } from "@/domain/planning/suggestions";
import { runJob } from "@/services/jobs/runJob";
import { placesAtom, settingsAtom } from "@/store/atoms";

const limitHoursAtom = atom(get => get(settingsAtom).dailyLimitHours);
const questionAtom = atom(get => ({
  places: get(placesAtom),
  limitHours: get(limitHoursAtom),
}));
const answerAtom = atom<
  { question: object; proposals: Proposal[] } | undefined
>(undefined);

/** Undefined while they are worked out, which happens only for a screen in view. */
export function useProposals(): Proposal[] | undefined {
  const question = useAtomValue(questionAtom);
  const [answer, setAnswer] = useAtom(answerAtom);
  const isFresh = answer?.question === question;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFresh || !isFocused) return;
    const abandon = new AbortController();
    void runJob(
      suggestTrips(question.places, question.limitHours),
      abandon.signal,
    ).then(proposals => setAnswer({ question, proposals }));
    return () => abandon.abort();
  }, [question, isFresh, isFocused, setAnswer]);
  return isFresh ? answer.proposals : undefined;
}

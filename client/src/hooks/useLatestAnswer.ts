import { useEffect, useEffectEvent, useState } from "react";

/**
 * Asks about `question` once it has stood for `delayMs`, and gives the answer
 * only while that is still the question. An empty one is not asked.
 */
export function useLatestAnswer<Answer>(
  question: string,
  delayMs: number,
  ask: (question: string) => Promise<Answer>,
) {
  const [latest, setLatest] = useState<{ question: string; answer: Answer }>();
  const askNow = useEffectEvent(ask);
  const isAnswered = latest?.question === question;
  useEffect(() => {
    if (!question || isAnswered) return;
    let isWanted = true;
    const timer = setTimeout(async () => {
      const answer = await askNow(question);
      if (isWanted) setLatest({ question, answer });
    }, delayMs);
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [question, delayMs, isAnswered]);
  return {
    answer: isAnswered ? latest.answer : undefined,
    askAgain: () => setLatest(undefined),
  };
}

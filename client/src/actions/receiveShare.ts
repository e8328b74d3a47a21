import { MAX_SHARED_TEXT_LENGTH } from "@saved-places/common/wire/links";
import { storeLinks } from "@/domain/shares/keptLinks";
import { formatCount } from "@/domain/wording";
import type { ActionContext } from "./context";

export interface ShareOutcome {
  /** The system may forget the share: it is safe from a kill, or can never be taken. */
  isSettled: boolean;
  refusal?: string;
}

/** Stores what was shared in, before any of it is read. Its links then open in turn. */
export async function receiveShare(
  { commit, flush }: ActionContext,
  text: string,
): Promise<ShareOutcome> {
  if (text.length > MAX_SHARED_TEXT_LENGTH)
    return {
      isSettled: true,
      refusal: `Couldn't read this share: it is over ${formatCount(MAX_SHARED_TEXT_LENGTH)} characters.`,
    };
  const result = commit(storeLinks(text, "now"));
  return result.ok
    ? { isSettled: await flush() }
    : { isSettled: false, refusal: result.reason };
}

import { foldText } from "@saved-places/common/fold";
import { type Change, editRecords } from "@/domain/data/change";
import {
  itemTextSchema,
  MAX_ITEM_LENGTH,
  type PackingTemplate,
} from "./schema";

/** One item for each line of typed or pasted text, or why it can't be. */
export function readItems(
  text: string,
): { items: string[] } | { error: string } {
  const items = text
    .split(/[\r\n]+/)
    .map(line => line.trim())
    .filter(Boolean);
  if (items.length === 0) return { error: "Enter an item." };
  return items.every(item => itemTextSchema.safeParse(item).success)
    ? { items }
    : { error: `An item can have up to ${MAX_ITEM_LENGTH} characters.` };
}

/** The texts that are not on the list yet, each once. */
export function missingItems(
  listed: readonly string[],
  texts: readonly string[],
): string[] {
  const seen = new Set(listed.map(foldText));
  return texts.filter(
    text => !seen.has(foldText(text)) && seen.add(foldText(text)),
  );
}

export const createTemplate =
  (id: string, name: string): Change =>
  (data, { now }) =>
    data.packingTemplates.some(template => template.id === id)
      ? data
      : {
          ...data,
          packingTemplates: [
            ...data.packingTemplates,
            { id, name, items: [], updatedAt: now },
          ],
        };

export const editTemplate =
  (
    id: string,
    patch: Partial<Pick<PackingTemplate, "name" | "items">>,
  ): Change =>
  data => ({
    ...data,
    packingTemplates: editRecords(data.packingTemplates, [id], () => patch),
  });

export const deleteTemplate =
  (id: string): Change =>
  data => ({
    ...data,
    packingTemplates: data.packingTemplates.filter(
      template => template.id !== id,
    ),
  });

/** Items already on the trip's list are skipped, and keep their ticks. */
export const addPackingItems =
  (tripId: string, texts: readonly string[]): Change =>
  (data, { now, newId }) => {
    const listed = data.packingItems
      .filter(item => item.tripId === tripId)
      .map(item => item.text);
    const added = missingItems(listed, texts).map(text => ({
      id: newId(),
      tripId,
      text,
      checked: false,
      updatedAt: now,
    }));
    return { ...data, packingItems: [...data.packingItems, ...added] };
  };

export const setPacked =
  (id: string, checked: boolean): Change =>
  data => ({
    ...data,
    packingItems: editRecords(data.packingItems, [id], () => ({
      checked,
    })),
  });

export const removePackingItem =
  (id: string): Change =>
  data => ({
    ...data,
    packingItems: data.packingItems.filter(item => item.id !== id),
  });

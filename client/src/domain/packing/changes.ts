import { type Change, editRecords } from "@/domain/data/change";
import { missingItems } from "./items";
import type { PackingTemplate } from "./schema";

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

export const renamePackingItem =
  (id: string, text: string): Change =>
  data => ({
    ...data,
    packingItems: editRecords(data.packingItems, [id], () => ({ text })),
  });

export const removePackingItem =
  (id: string): Change =>
  data => ({
    ...data,
    packingItems: data.packingItems.filter(item => item.id !== id),
  });

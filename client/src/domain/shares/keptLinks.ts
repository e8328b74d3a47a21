import { splitShare } from "@saved-places/common/links/findLinks";
import { type Change, editRecords } from "@/domain/data/change";

/** Stores each link of a text once, to open in turn or to wait on Places. */
export const storeLinks =
  (shared: string, when: "now" | "later"): Change =>
  (data, { now, newId }) => {
    const isNew = when === "now" || undefined;
    const texts = new Set(splitShare(shared).filter(Boolean));
    const known = data.keptLinks
      .filter(link => texts.delete(link.text))
      .map(link => link.id);
    return {
      ...data,
      keptLinks: [
        ...editRecords(data.keptLinks, known, () => ({ isNew })),
        ...[...texts].map(text => ({
          id: newId(),
          text,
          isNew,
          createdAt: now,
          updatedAt: now,
        })),
      ],
    };
  };

export const keepAllForLater: Change = data => ({
  ...data,
  keptLinks: editRecords(
    data.keptLinks,
    data.keptLinks.filter(link => link.isNew).map(link => link.id),
    () => ({ isNew: undefined }),
  ),
});

export const removeKeptLink =
  (id?: string): Change =>
  data =>
    data.keptLinks.some(link => link.id === id)
      ? { ...data, keptLinks: data.keptLinks.filter(link => link.id !== id) }
      : data;

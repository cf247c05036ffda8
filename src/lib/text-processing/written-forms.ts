import type { Entry, Language } from "@/src/lib/api/generated";

import { normalizeText } from "./query-keys";

type IndexableEntry = Pick<Entry, "headword" | "lang" | "searchKeys">;

/** Returns the normalized headword with its traditional, variant and inflected spellings. */
export function listWrittenForms(entry: IndexableEntry): string[] {
  return entry.searchKeys.filter(({ isWrittenForm }) => isWrittenForm).map(({ key }) => key);
}

/**
 * Returns a function that finds the entry of a word as it is written in a `lang` text: its headword,
 * or a traditional or inflected form. Unlike a search, "ban" does not find bạn.
 */
export function indexWrittenForms<EntryType extends IndexableEntry>(
  entries: Iterable<EntryType>,
  lang: Language,
): (text: string, textKey?: string) => EntryType | undefined {
  const entriesByHeadword = new Map<string, EntryType>();
  const entriesByKey = new Map<string, EntryType>();

  for (const entry of entries) {
    if (entry.lang !== lang) {
      continue;
    }
    entriesByHeadword.set(entry.headword, entry);
    for (const { key, match, isWrittenForm } of entry.searchKeys) {
      // A headword outranks another entry's form: "left" before leave.
      if (match === "headword" || (isWrittenForm && !entriesByKey.has(key))) {
        entriesByKey.set(key, entry);
      }
    }
  }

  return (text, textKey = normalizeText(text)) =>
    entriesByHeadword.get(text) ?? entriesByKey.get(textKey);
}

import type { Card, Entry, Sense } from "@/src/lib/api/generated";

import { getTranslationLanguage, type LanguagePair } from "./languages";

/** A saved word with its whole entry, in the sense that it was saved with. */
export type StudyWord = {
  entry: Entry;
  sense: Sense;
  card: Card;
  reading: string | null;
  meaning: string;
};

export function createStudyWord(
  entry: Entry,
  sense: Sense,
  card: Card,
  pair: LanguagePair,
): StudyWord {
  const translationLang = getTranslationLanguage(entry.lang, pair);
  // A particle may have no equivalent.
  const meaning =
    sense.equivalents[translationLang].join(", ") || sense.definitions[pair.nativeLang];
  return { entry, sense, card, reading: sense.reading ?? entry.reading, meaning };
}

import type { SavedWord } from "@/src/lib/api/generated";
import type { LanguagePair } from "@/src/lib/languages";
import { createStudyWord, type StudyWord } from "@/src/lib/study-word";

import type { AccountStore } from "./account-store";
import { findSavedSense } from "./entry-summary";

/** Reads the entries of `savedWords` from the device, in the same order. */
export async function readStudyWords(
  store: AccountStore,
  savedWords: SavedWord[],
  pair: LanguagePair,
): Promise<StudyWord[]> {
  const entries = await store.readEntries(savedWords.map(({ entryId }) => entryId));
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));

  return savedWords.flatMap(({ entryId, senseId, card }) => {
    const entry = entriesById.get(entryId);
    const sense = entry && findSavedSense(entry.senses, senseId);
    return entry && sense ? createStudyWord(entry, sense, card, pair) : [];
  });
}

import { useCallback, useMemo, useState } from "react";

import type { CardState } from "@/src/lib/api/generated";
import type { AccountSnapshot } from "@/src/lib/data/account-store";
import type { EntrySummary } from "@/src/lib/data/entry-summary";
import { LANGUAGES } from "@/src/lib/languages";
import type { TextWord } from "@/src/lib/text-processing/text-words";
import { indexWrittenForms } from "@/src/lib/text-processing/written-forms";

import { useAccountSnapshot } from "./use-account-snapshot";

export type CardStateFinder = (word: TextWord) => CardState | undefined;

/** Returns a function that gives the card state of a word in a text, if that word is saved. */
export function useCardStateFinder(): CardStateFinder {
  const snapshot = useAccountSnapshot();
  const { savedWords } = snapshot;
  const savedEntries = useMemo(() => listSavedEntries(snapshot), [snapshot]);

  // Every lookup publishes a snapshot, so the index is kept until the set of saved words changes.
  const [indexedEntries, setIndexedEntries] = useState(savedEntries);
  if (!haveSameIds(savedEntries, indexedEntries)) {
    setIndexedEntries(savedEntries);
  }
  const entryFinders = useMemo(
    () => new Map(LANGUAGES.map((lang) => [lang, indexWrittenForms(indexedEntries, lang)])),
    [indexedEntries],
  );

  return useCallback(
    ({ text, lang }) => {
      const entry = entryFinders.get(lang)?.(text);
      return entry && savedWords.get(entry.id)?.card.state;
    },
    [entryFinders, savedWords],
  );
}

function listSavedEntries({ savedWords, entrySummaries }: AccountSnapshot): EntrySummary[] {
  return Array.from(entrySummaries.values()).filter(({ id }) => savedWords.has(id));
}

function haveSameIds(entries: EntrySummary[], otherEntries: EntrySummary[]): boolean {
  return (
    entries.length === otherEntries.length &&
    entries.every(({ id }, index) => id === otherEntries[index]?.id)
  );
}

import type { CardState, Language } from "@/src/lib/api/generated";
import { LANGUAGES } from "@/src/lib/languages";
import { indexWrittenForms } from "@/src/lib/text-processing/written-forms";

import type { AccountSnapshot } from "./account-store";
import type { EntrySummary } from "./entry-summary";

/** `key` is `normalizeText(text)`, which costs too much to repeat on each render. */
export type WrittenWord = { text: string; key: string; lang: Language };

type EntryIndex = {
  entryIds: Set<string>;
  findEntry: (word: WrittenWord) => EntrySummary | undefined;
};

/** The saved words by their written forms. Saving one more word rebuilds only `additions`. */
export type CardStateIndex = {
  savedWords: AccountSnapshot["savedWords"];
  base: EntryIndex;
  additions: EntryIndex;
  /** Whether the entry of some saved word is not on the device yet. */
  hasMissingEntries: boolean;
};

/** Above this many additions, `base` is rebuilt. */
const MAX_ADDITION_COUNT = 200;

const EMPTY_ENTRY_INDEX = indexEntries([]);

export const EMPTY_CARD_STATE_INDEX: CardStateIndex = {
  savedWords: new Map(),
  base: EMPTY_ENTRY_INDEX,
  additions: EMPTY_ENTRY_INDEX,
  hasMissingEntries: false,
};

/** Returns `index` itself if the saved words are unchanged, so that a lookup costs no scan of them. */
export function updateCardStateIndex(
  index: CardStateIndex,
  { savedWords, entrySummaries }: Pick<AccountSnapshot, "savedWords" | "entrySummaries">,
): CardStateIndex {
  if (savedWords === index.savedWords && !index.hasMissingEntries) {
    return index;
  }
  const findEntries = (entryIds: string[]) =>
    entryIds.flatMap((entryId) => entrySummaries.get(entryId) ?? []);
  const savedIds = Array.from(savedWords.keys());
  const addedIds = savedIds.filter((entryId) => !index.base.entryIds.has(entryId));
  const addedEntries = findEntries(addedIds);
  const isBaseOutdated = addedEntries.length > MAX_ADDITION_COUNT;

  return {
    savedWords,
    base: isBaseOutdated ? indexEntries(findEntries(savedIds)) : index.base,
    additions: isBaseOutdated ? EMPTY_ENTRY_INDEX : indexEntries(addedEntries),
    hasMissingEntries: addedEntries.length < addedIds.length,
  };
}

/** Returns undefined if `word` is no form of a saved word. */
export function findCardState(index: CardStateIndex, word: WrittenWord): CardState | undefined {
  const savedEntries = [index.base, index.additions]
    .flatMap(({ findEntry }) => findEntry(word) ?? [])
    .filter(({ id }) => index.savedWords.has(id));
  // A headword outranks another entry's form: "left" before leave.
  const entry =
    savedEntries.find(({ headword }) => headword.toLowerCase() === word.text.toLowerCase()) ??
    savedEntries[0];
  return entry && index.savedWords.get(entry.id)?.card.state;
}

function indexEntries(entries: EntrySummary[]): EntryIndex {
  const finders = new Map(LANGUAGES.map((lang) => [lang, indexWrittenForms(entries, lang)]));
  return {
    entryIds: new Set(entries.map(({ id }) => id)),
    findEntry: ({ text, key, lang }) => finders.get(lang)?.(text, key),
  };
}

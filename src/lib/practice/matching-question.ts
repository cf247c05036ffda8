import type { StudyWord } from "@/src/lib/study-word";

import { type Random, shuffleItems } from "./random";
import { areSynonyms } from "./synonyms";

export const MIN_PAIR_COUNT = 4;
const MAX_PAIR_COUNT = 5;

/** `meaningOrder` holds the same words as `words`, in the order in which their meanings are shown. */
export type MatchingQuestion = { mode: "matching"; words: StudyWord[]; meaningOrder: StudyWord[] };

/** Groups `words` so that no group has two synonyms, which would make a meaning fit two words. */
export function createMatchingQuestions(words: StudyWord[], random: Random): MatchingQuestion[] {
  const groups: StudyWord[][] = [];
  for (const word of words) {
    const openGroup = groups.find(
      (group) => group.length < MAX_PAIR_COUNT && !group.some((other) => areSynonyms(word, other)),
    );
    if (openGroup) {
      openGroup.push(word);
    } else {
      groups.push([word]);
    }
  }
  return groups
    .filter((group) => group.length >= MIN_PAIR_COUNT)
    .map((group) => ({
      mode: "matching",
      words: group,
      meaningOrder: shuffleItems(group, random),
    }));
}

export type MatchingColumn = "word" | "meaning";

type MatchingState = {
  /** A wrong pair stays selected until the next tap, so that the screen can show it. */
  selection: Partial<Record<MatchingColumn, StudyWord>>;
  matchedWords: StudyWord[];
  missedWords: StudyWord[];
};

export const INITIAL_MATCHING_STATE: MatchingState = {
  selection: {},
  matchedWords: [],
  missedWords: [],
};

export function hasWrongPair({ selection }: MatchingState): boolean {
  return selection.word !== undefined && selection.meaning !== undefined;
}

export function selectMatchingOption(
  state: MatchingState,
  column: MatchingColumn,
  option: StudyWord,
): MatchingState {
  const selection = { ...(hasWrongPair(state) ? {} : state.selection), [column]: option };
  const { word, meaning } = selection;
  if (word === undefined || meaning === undefined) {
    return { ...state, selection };
  }
  return word === meaning
    ? { ...state, selection: {}, matchedWords: [...state.matchedWords, word] }
    : { ...state, selection, missedWords: [...new Set([...state.missedWords, word])] };
}

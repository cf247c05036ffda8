import type { Language, SavedWord } from "@/src/lib/api/generated";
import { LANGUAGES } from "@/src/lib/languages";
import type { StudyWord } from "@/src/lib/study-word";

import { CLOZE_OPTION_COUNT, type ClozeQuestion, createClozeQuestion } from "./cloze-question";
import {
  createMatchingQuestions,
  type MatchingQuestion,
  MIN_PAIR_COUNT,
} from "./matching-question";
import { type Random, sampleItems } from "./random";
import { createToneQuestion, type ToneQuestion } from "./tone-question";
import type { TypingQuestion } from "./typing-question";

export const PRACTICE_MODES = ["tones", "typing", "cloze", "matching"] as const;

export type PracticeMode = (typeof PRACTICE_MODES)[number];
export type Question = ToneQuestion | TypingQuestion | ClozeQuestion | MatchingQuestion;

type Candidate = { word: SavedWord; summary: { lang: Language } };

const MAX_QUESTION_COUNT = 10;
const MAX_MATCHING_QUESTION_COUNT = 2;
/** More than a round asks, because some words become distractors or fit no question. */
const SAMPLE_SIZE = 24;

/** Returns how many more words the learner has to save before `mode` can be played. */
export function countWordsToUnlock(mode: PracticeMode, candidates: Candidate[]): number {
  const countWords = (lang: Language) =>
    candidates.filter(({ summary }) => summary.lang === lang).length;
  switch (mode) {
    case "tones":
      return candidates.some(hasTones) ? 0 : 1;
    case "typing":
      return candidates.length > 0 ? 0 : 1;
    case "cloze":
      return Math.max(0, CLOZE_OPTION_COUNT - Math.max(...LANGUAGES.map(countWords)));
    case "matching":
      return Math.max(0, MIN_PAIR_COUNT - candidates.length);
  }
}

/** Draws the words of a round. Each lapse makes a word more likely. */
export function selectRoundWords(
  mode: PracticeMode,
  candidates: Candidate[],
  random: Random,
): SavedWord[] {
  const words = (mode === "tones" ? candidates.filter(hasTones) : candidates).map(
    ({ word }) => word,
  );
  return sampleItems(words, SAMPLE_SIZE, random, ({ card }) => 1 + 2 * card.lapses);
}

export function createQuestions(
  mode: PracticeMode,
  words: StudyWord[],
  random: Random,
): Question[] {
  switch (mode) {
    case "tones":
      return words.slice(0, MAX_QUESTION_COUNT).map(createToneQuestion);
    case "typing":
      return words.slice(0, MAX_QUESTION_COUNT).map((word) => ({ mode, word }));
    case "cloze":
      return words
        .flatMap((word) => createClozeQuestion(word, words, random) ?? [])
        .slice(0, MAX_QUESTION_COUNT);
    case "matching":
      return createMatchingQuestions(words, random).slice(0, MAX_MATCHING_QUESTION_COUNT);
  }
}

export function listAskedWords(questions: Question[]): StudyWord[] {
  return questions.flatMap((question) =>
    question.mode === "matching" ? question.words : question.word,
  );
}

function hasTones({ summary }: Candidate): boolean {
  return summary.lang !== "en";
}

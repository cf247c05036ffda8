import seedrandom from "seedrandom";

import { ANIMALS_EN } from "@/test/entries";
import { createEntry, createTestStudyWord } from "@/test/factories";

import {
  createMatchingQuestions,
  INITIAL_MATCHING_STATE,
  selectMatchingOption,
} from "./matching-question";

const WORDS = ANIMALS_EN.map((entry) => createTestStudyWord(entry));
const [CAT, DOG] = WORDS;

function applyTaps(...taps) {
  return taps.reduce(
    (state, [column, word]) => selectMatchingOption(state, column, word),
    INITIAL_MATCHING_STATE,
  );
}

it("keeps synonyms out of one question", () => {
  const synonym = createTestStudyWord(createEntry("feline", { senses: CAT.entry.senses }));

  const questions = createMatchingQuestions([...WORDS, synonym], seedrandom("matching"));

  expect(questions.map(({ words }) => words)).toEqual([WORDS]);
});

it("matches a pair that starts with the meaning", () => {
  expect(applyTaps(["meaning", CAT], ["word", CAT])).toMatchObject({
    matchedWords: [CAT],
    missedWords: [],
  });
});

it("counts a word as missed although it is matched later", () => {
  const state = applyTaps(["word", CAT], ["meaning", DOG], ["word", CAT], ["meaning", CAT]);

  expect(state).toMatchObject({ matchedWords: [CAT], missedWords: [CAT] });
});

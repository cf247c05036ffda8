import type { Entry, Example } from "@/src/lib/api/generated";
import type { StudyWord } from "@/src/lib/study-word";
import { listWrittenForms } from "@/src/lib/text-processing/written-forms";

import { type Random, sampleItems, shuffleItems } from "./random";
import { areSynonyms } from "./synonyms";

export const CLOZE_OPTION_COUNT = 4;

export type ClozeQuestion = {
  mode: "cloze";
  word: StudyWord;
  example: Example;
  /** The example's text around each occurrence of the word. */
  textParts: string[];
  options: StudyWord[];
};

/** Returns undefined if no example has the word in one piece, or `pool` has too few distractors. */
export function createClozeQuestion(
  word: StudyWord,
  pool: StudyWord[],
  random: Random,
): ClozeQuestion | undefined {
  const wordPattern = createWordPattern(word.entry);
  const example = shuffleItems(word.sense.examples, random).find(({ text }) =>
    wordPattern.test(text),
  );
  const distractors = pool.filter(
    (other) => other.entry.lang === word.entry.lang && !areSynonyms(word, other),
  );
  if (example === undefined || distractors.length < CLOZE_OPTION_COUNT - 1) {
    return undefined;
  }
  return {
    mode: "cloze",
    word,
    example,
    textParts: example.text.split(wordPattern),
    options: shuffleItems(
      [word, ...sampleItems(distractors, CLOZE_OPTION_COUNT - 1, random)],
      random,
    ),
  };
}

/** Matches any written form of the entry, as whole words unless it is Chinese. */
function createWordPattern(entry: Entry): RegExp {
  // A normalized form has only letters, digits, and a space for each hyphen or apostrophe.
  const alternatives = listWrittenForms(entry)
    .sort((first, second) => second.length - first.length)
    .map((form) => form.replaceAll(" ", "[ '’-]"))
    .join("|");
  return new RegExp(
    entry.lang === "zh" ? alternatives : `(?<![\\p{L}'’])(?:${alternatives})(?![\\p{L}'’])`,
    "iu",
  );
}

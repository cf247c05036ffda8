import type { StudyWord } from "@/src/lib/study-word";
import {
  convertToNumberedPinyin,
  getPinyinKeys,
  normalizeText,
  removeDiacritics,
} from "@/src/lib/text-processing/query-keys";
import { removeToneMarks } from "@/src/lib/text-processing/tones";
import { listWrittenForms } from "@/src/lib/text-processing/written-forms";

import { listChineseSyllables } from "./tone-question";

export type TypingQuestion = { mode: "typing"; word: StudyWord };

export type Verdict = "correct" | "wrongTone" | "wrongDiacritic" | "wrong";

export function checkTypedAnswer(word: StudyWord, answer: string): Verdict {
  const { entry } = word;
  const typedText = normalizeText(answer);
  // Traditional characters and lí for lý are the word itself; an English inflection is not.
  const spellings = entry.lang === "en" ? [normalizeText(entry.headword)] : listWrittenForms(entry);
  const matchesAfter = (simplifyText: (text: string) => string) =>
    spellings.some((spelling) => simplifyText(spelling) === simplifyText(typedText));

  if (spellings.includes(typedText)) {
    return "correct";
  }
  if (entry.lang === "zh") {
    return checkPinyin(word, typedText);
  }
  if (entry.lang === "vi" && matchesAfter(removeToneMarks)) {
    return "wrongTone";
  }
  return matchesAfter(removeDiacritics) ? "wrongDiacritic" : "wrong";
}

/** Tones are optional, as on a pinyin keyboard, but those that are typed must be right. */
function checkPinyin(word: StudyWord, typedText: string): Verdict {
  const [typedKey, typedLetters = ""] = getPinyinKeys(typedText);
  const [, expectedLetters = ""] = getPinyinKeys(normalizeText(word.reading ?? ""));

  if (
    typedKey === undefined ||
    typedLetters.replaceAll("v", "u") !== expectedLetters.replaceAll("v", "u")
  ) {
    return "wrong";
  }
  if (typedLetters !== expectedLetters) {
    return "wrongDiacritic";
  }
  return hasOnlyAcceptedTones(word, convertToNumberedPinyin(typedText)) ? "correct" : "wrongTone";
}

/** A tone digit belongs to the syllable of the letter before it. */
function hasOnlyAcceptedTones(word: StudyWord, numberedText: string): boolean {
  const syllablePatterns = listChineseSyllables(word).map(
    ({ text, acceptedTones }) => `([a-z][${acceptedTones.join("")}]?){${text.length}}`,
  );
  return new RegExp(`^${syllablePatterns.join("")}$`).test(numberedText);
}

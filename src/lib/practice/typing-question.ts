import type { StudyWord } from "@/src/lib/study-word";
import {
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
  return typedKey === typedLetters || listAcceptedPinyinKeys(word).includes(typedKey)
    ? "correct"
    : "wrongTone";
}

function listAcceptedPinyinKeys(word: StudyWord): (string | undefined)[] {
  let numberedReadings = [""];
  for (const { text, acceptedTones } of listChineseSyllables(word)) {
    numberedReadings = numberedReadings.flatMap((prefix) =>
      acceptedTones.map((tone) => `${prefix}${text}${tone}`),
    );
  }
  return numberedReadings.map((reading) => getPinyinKeys(normalizeText(reading))[0]);
}

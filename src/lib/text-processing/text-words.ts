import type { Language } from "@/src/lib/api/generated";

import { detectLanguage } from "./query-keys";
import { segmentText } from "./segment-text";
import { mergeSegments, type Segment, tokenizeText } from "./tokenize-text";

/** A word of a text, with the language in which it is looked up. */
export type TextWord = Segment & { lang: Language };

const LETTER = /\p{L}/u;
/** Loan words such as café and résumé have an accent that Vietnamese has too. */
const ENGLISH_SPELLING = /^[a-zé'’-]+$/i;
const ENGLISH_CLITIC = /['’](s|d|m|re|ve|ll)$/i;
const HYPHENS = /[\u2010\u2011-]/g;

const DETECTION_SAMPLE_LENGTH = 300;
/** Many Vietnamese syllables have no diacritic, so this share of accented ones is enough. */
const MIN_VIETNAMESE_SHARE = 0.3;

/** Returns the segments of `text` that can be looked up, which leaves out numbers. */
export function listTextWords(text: string, textLang: Language): TextWord[] {
  return segmentText(text, textLang)
    .filter((segment) => hasLetter(segment.text))
    .map((segment) => ({ ...segment, lang: getWordLanguage(segment.text, textLang) }));
}

export function hasLetter(text: string): boolean {
  return LETTER.test(text);
}

/** Returns `textLang`, unless the spelling of `word` rules that language out. */
export function getWordLanguage(word: string, textLang: Language): Language {
  if (textLang === "en" && ENGLISH_SPELLING.test(word.normalize("NFC"))) {
    return "en";
  }
  const detectedLang = detectLanguage(word);
  return detectedLang === "en" && textLang === "vi" ? "vi" : detectedLang;
}

/** Returns the main language of the start of `text`, or undefined if that has no letter. */
export function detectTextLanguage(text: string): Language | undefined {
  const tokenLangs = tokenizeText(text.trimStart().slice(0, DETECTION_SAMPLE_LENGTH))
    .filter((token) => hasLetter(token.text))
    .map((token) => detectLanguage(token.text));
  const getShare = (lang: Language): number =>
    tokenLangs.filter((tokenLang) => tokenLang === lang).length / tokenLangs.length;

  if (tokenLangs.length === 0) {
    return undefined;
  }
  if (getShare("zh") >= 0.5) {
    return "zh";
  }
  return getShare("vi") >= MIN_VIETNAMESE_SHARE ? "vi" : "en";
}

/** Returns the shorter words in `word`, then its characters or syllables: 火车, 车站, 火, 车, 站. */
export function listWordParts(word: string, lang: Language): string[] {
  const text = word.replace(ENGLISH_CLITIC, "").replace(HYPHENS, " ");
  const tokens = tokenizeText(text);
  const compounds = [tokens, tokens.slice(0, -1), tokens.slice(1)]
    .filter((tokenRange) => tokenRange.length > 1)
    .flatMap((tokenRange) => segmentText(mergeSegments(text, tokenRange).text, lang))
    .filter((segment) => tokenizeText(segment.text).length > 1);
  const parts = new Set([...compounds, ...tokens].map((segment) => segment.text));
  return [...parts].filter((part) => part !== word && hasLetter(part));
}

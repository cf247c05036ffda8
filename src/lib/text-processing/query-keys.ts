import type { Language } from "@/src/lib/api/generated";

// The server has the same rules in kumquat/languages/query.py. Both pass test/cases/query-*.json.
const HAN_CHARACTER = /[\u3007\u3400-\u4DBF\u4E00-\u9FFF\u{20000}-\u{323AF}]/u;
const SPACES_BETWEEN_HAN_CHARACTERS = new RegExp(
  `(${HAN_CHARACTER.source}) (?=${HAN_CHARACTER.source})`,
  "gu",
);
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFE00-\uFE0F\uFEFF]/g;
const WORDS = /[\p{L}\p{N}]+/gu;
const COMBINING_MARKS = /[\u0300-\u036F]/g;
/** In NFD: the five tone marks, the circumflex, the breve, the horn and đ. */
const VIETNAMESE_DIACRITIC = /[\u0300\u0301\u0303\u0309\u0323\u0302\u0306\u031Bđ]/;

// Look-alikes that NFKC leaves alone: the eth of legacy Vietnamese fonts, the a, g and apostrophe
// of typeset pinyin, and the simplified radicals that text copied from a PDF has for characters.
const LOOK_ALIKES =
  "\u00D0\u00F0\u0251\u0261\u02BC⺟⺠⻁⻄⻅⻆⻉⻋⻓⻔⻘⻙⻚⻛⻜⻝⻢⻣⻤⻥⻦⻧⻨⻩⻬⻮⻰⻳";
const LOOK_ALIKE_REPLACEMENTS = "Đđag'母民虎西见角贝车长门青韦页风飞食马骨鬼鱼鸟卤麦黄齐齿龙龟";

// The infinitive marker, the articles and the common Vietnamese classifiers, which learners type
// before a word. The classifiers are also listed without their diacritics.
const LEADING_MARKER = /^(?:to|an?|the|con|c[áa]i|chi[ếe]c|qu[ảa]|tr[áa]i|quy[ểe]n|cu[ốo]n) (.+)/;

/** The marks of tones 1 to 4, and the other way to number the neutral tone. */
const PINYIN_TONE_SPELLINGS = "\u0304\u0301\u030C\u03000";

/** Returns the words of `text` in lowercase NFC, with diacritics, joined by single spaces. */
export function normalizeText(text: string): string {
  const visibleText = text.replace(INVISIBLE_CHARACTERS, "").normalize("NFKC");
  const words = replaceCharacters(visibleText, LOOK_ALIKES, LOOK_ALIKE_REPLACEMENTS)
    .toLowerCase()
    .replace(/([ln])u:(?=[a-z1-5])/g, "$1ü")
    .normalize("NFC")
    .match(WORDS);
  return (words ?? []).join(" ").replace(SPACES_BETWEEN_HAN_CHARACTERS, "$1");
}

export function removeDiacritics(normalizedText: string): string {
  return normalizedText
    .normalize("NFD")
    .replace(COMBINING_MARKS, "")
    .normalize("NFC")
    .replaceAll("đ", "d");
}

/** Writes ü as v and each tone mark as a digit after its letter: lǚ xíng gives lv3xi2ng. */
export function convertToNumberedPinyin(normalizedText: string): string {
  const compactText = normalizedText
    .normalize("NFD")
    .replaceAll("u\u0308", "v")
    .replaceAll(" ", "");
  return replaceCharacters(compactText, PINYIN_TONE_SPELLINGS, "12345");
}

/**
 * Returns the pinyin key with the typed tones and without, or [] if the text is not pinyin. A key is
 * all the letters and then all the tones (lǚ xíng and lv3xing2 give lvxing32).
 */
export function getPinyinKeys(normalizedText: string): string[] {
  const numberedText = convertToNumberedPinyin(normalizedText);
  if (!/^[a-z][a-z1-5]*$/.test(numberedText)) {
    return [];
  }
  const letters = numberedText.replace(/[1-5]/g, "").replace(/([jqxy])v/g, "$1u");
  const tones = numberedText.replace(/[a-z]/g, "");
  // A neutral tone is written only if no other tone is.
  return [letters + (tones.replaceAll("5", "") || tones.slice(0, 1)), letters];
}

/** Returns the keys to look up, most specific first: the text as typed, then derived keys. */
export function getQueryKeys(text: string): string[] {
  const typedKey = normalizeText(text);
  const [tonedPinyinKey = "", tonelessPinyinKey = ""] = getPinyinKeys(typedKey);
  const keys = new Set([typedKey, tonedPinyinKey, removeDiacritics(typedKey), tonelessPinyinKey]);
  return [...keys].filter((key) => key !== "");
}

/** Returns the queries to list the results of: "to eat" gives itself and then "eat". */
export function getQueryVariants(text: string): string[] {
  const unmarkedText = LEADING_MARKER.exec(normalizeText(text))?.[1];
  return unmarkedText === undefined ? [text] : [text, unmarkedText];
}

export function detectLanguage(text: string): Language {
  const normalizedText = normalizeText(text);
  if (HAN_CHARACTER.test(normalizedText)) {
    return "zh";
  }
  return VIETNAMESE_DIACRITIC.test(normalizedText.normalize("NFD")) ? "vi" : "en";
}

function replaceCharacters(text: string, characters: string, replacements: string): string {
  return Array.from(
    text,
    (character) => replacements[characters.indexOf(character)] ?? character,
  ).join("");
}

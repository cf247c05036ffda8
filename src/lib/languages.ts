import type { Language } from "@/src/lib/api/generated";

export const LANGUAGES: readonly Language[] = ["zh", "vi", "en"];

/** Each language's name for itself, which a learner can read whatever the interface language. */
export const LANGUAGE_AUTONYMS: Record<Language, string> = {
  zh: "中文",
  vi: "Tiếng Việt",
  en: "English",
};

export type LanguagePair = { nativeLang: Language; targetLang: Language };

export function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((lang) => lang === code);
}

/** Returns the language into which an entry in `entryLang` is translated for the learner. */
export function getTranslationLanguage(entryLang: Language, pair: LanguagePair): Language {
  return entryLang === pair.nativeLang ? pair.targetLang : pair.nativeLang;
}

export function includesVietnamese(pair: LanguagePair): boolean {
  return pair.nativeLang === "vi" || pair.targetLang === "vi";
}

/** Sets one side of `pair` to `lang`. If the other side has that language, the two swap. */
export function changePairLanguage(
  pair: LanguagePair,
  side: keyof LanguagePair,
  lang: Language,
): LanguagePair {
  const changedPair = { ...pair, [side]: lang };
  return changedPair.nativeLang === changedPair.targetLang
    ? { nativeLang: pair.targetLang, targetLang: pair.nativeLang }
    : changedPair;
}

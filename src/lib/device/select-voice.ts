import type { Language } from "@/src/lib/api/generated";

import type { Voice } from "./types";

/** The accents that the library's readings describe. */
const PREFERRED_REGIONS: Record<Language, string> = { zh: "cn", vi: "vn", en: "us" };

const CANTONESE_SUBTAGS = ["hk", "mo", "yue"];

/** Returns the best of `voices` for `lang`. A Cantonese voice never speaks Chinese entries. */
export function selectVoice(voices: Voice[], lang: Language): Voice | undefined {
  const candidates = voices.filter((voice) => {
    const subtags = getSubtags(voice);
    const isCantonese =
      lang === "zh" && subtags.some((subtag) => CANTONESE_SUBTAGS.includes(subtag));
    return subtags[0] === lang && !isCantonese;
  });
  return candidates.sort((first, second) => scoreVoice(second, lang) - scoreVoice(first, lang))[0];
}

function scoreVoice(voice: Voice, lang: Language): number {
  // Android's engine names the voices that need a connection "…-network".
  const worksOffline = !voice.id.endsWith("-network");
  const hasPreferredRegion = getSubtags(voice).includes(PREFERRED_REGIONS[lang]);
  // iOS lists novelty and robotic voices (Bells, Grandma) under these identifier prefixes.
  const isNatural = !/^com\.apple\.(speech\.synthesis|eloquence)\./.test(voice.id);
  return (
    8 * Number(isNatural) +
    4 * Number(worksOffline) +
    2 * Number(hasPreferredRegion) +
    Number(voice.isEnhanced)
  );
}

function getSubtags(voice: Voice): string[] {
  return voice.languageTag.toLowerCase().split(/[-_]/);
}

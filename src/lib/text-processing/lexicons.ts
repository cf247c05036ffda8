/* eslint-disable @typescript-eslint/no-require-imports -- A word list loads synchronously on first use. */
import { normalizeText } from "./query-keys";

/** The words of a language. A word's key is the keys of its tokens, joined by `separator`. */
export type Lexicon = {
  /** By word key. A more common word costs less. */
  wordCosts: Map<string, number>;
  unknownTokenCost: number;
  maxTokenCount: number;
  separator: string;
  /** Returns the same key for every spelling of a character or a syllable. */
  getTokenKey: (token: string) => string;
};

type ChineseWordData = {
  keysByVariant: Record<string, string>;
  wordKeysByCost: Record<number, string>;
};

/** The cost of an everyday word such as 明天, which is below that of any two words. */
const SUPPLEMENTARY_WORD_COST = 29;
const UNKNOWN_CHARACTER_COST = 40;
const UNIFIED_IDEOGRAPH = /^[\u4E00-\u9FFF]$/;

// These match a syllable in NFD.
const TONE_MARK_AND_REST = /([\u0300\u0301\u0303\u0309\u0323])(.+)/;
const SOLE_VOWEL_Y = /^(qu|[bcdđghklmnprstvx]*)y(?![a-z])/;

let chineseLexicon: Lexicon | undefined;
let vietnameseLexicon: Lexicon | undefined;

export function getChineseLexicon(): Lexicon {
  return (chineseLexicon ??= loadChineseLexicon());
}

export function getVietnameseLexicon(): Lexicon {
  return (vietnameseLexicon ??= loadVietnameseLexicon());
}

function loadChineseLexicon(): Lexicon {
  const { keysByVariant, wordKeysByCost }: ChineseWordData = require("./chinese-word-data");
  const supplementaryWords: string[] = require("../../../assets/word-lists/chinese-supplement.json");

  function getTokenKey(token: string): string {
    const character = UNIFIED_IDEOGRAPH.test(token) ? token : normalizeText(token) || token;
    return keysByVariant[character] ?? character;
  }

  const wordCosts = new Map<string, number>();
  for (const [cost, keys] of Object.entries(wordKeysByCost)) {
    keys.split(" ").forEach((key) => wordCosts.set(key, Number(cost)));
  }
  for (const word of supplementaryWords) {
    wordCosts.set(Array.from(word, getTokenKey).join(""), SUPPLEMENTARY_WORD_COST);
  }
  return {
    wordCosts,
    unknownTokenCost: UNKNOWN_CHARACTER_COST,
    maxTokenCount: 5,
    separator: "",
    getTokenKey,
  };
}

/** The list has no frequencies, so every word costs the same and the fewest words win. */
function loadVietnameseLexicon(): Lexicon {
  const compounds: string[] = require("../../../assets/word-lists/vietnamese-compounds.json");
  const keys = compounds.map((compound) => compound.split(" ").map(getSyllableKey).join(" "));
  return {
    wordCosts: new Map(keys.map((key) => [key, 1])),
    unknownTokenCost: 1,
    maxTokenCount: 4,
    separator: " ",
    getTokenKey: (token) => getSyllableKey(normalizeText(token)),
  };
}

/** Moves the tone mark to the end and writes a sole y as i, so hoà equals hòa and lý equals lí. */
function getSyllableKey(lowercaseSyllable: string): string {
  return lowercaseSyllable
    .normalize("NFD")
    .replace(TONE_MARK_AND_REST, "$2$1")
    .replace(SOLE_VOWEL_Y, "$1i");
}

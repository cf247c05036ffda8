import type { Language } from "@/src/lib/api/generated";

import { getChineseLexicon, getVietnameseLexicon, type Lexicon } from "./lexicons";
import { detectLanguage } from "./query-keys";
import {
  getEndIndex,
  hasHanCharacter,
  mergeSegments,
  type Segment,
  tokenizeText,
} from "./tokenize-text";

const GAP_BETWEEN_CHARACTERS = /^[\u200B\u2060\uFEFF]*$/;
const GAP_BETWEEN_SYLLABLES = /^[\p{Zs}\u200B]+$/u;

/**
 * Returns the words and numbers of `text` in order, without spaces and punctuation. Chinese, and
 * Vietnamese with diacritics, are split as such whatever `lang` is.
 */
export function segmentText(text: string, lang: Language): Segment[] {
  return listTokenRuns(text).flatMap((tokens) => {
    const lexicon = selectLexicon(mergeSegments(text, tokens).text, lang);
    return lexicon
      ? groupTokens(tokens, lexicon).map((wordTokens) => mergeSegments(text, wordTokens))
      : tokens;
  });
}

/** A run ends where no word can continue: at punctuation, a line break or a change of script. */
function listTokenRuns(text: string): Segment[][] {
  const runs: Segment[][] = [];
  let run: Segment[] = [];
  for (const token of tokenizeText(text)) {
    const previousToken = run.at(-1);
    if (previousToken === undefined || !canShareWord(text, previousToken, token)) {
      run = [];
      runs.push(run);
    }
    run.push(token);
  }
  return runs;
}

function canShareWord(text: string, token: Segment, nextToken: Segment): boolean {
  const isHan = hasHanCharacter(token.text);
  const gap = text.slice(getEndIndex(token), nextToken.startIndex);
  return (
    isHan === hasHanCharacter(nextToken.text) &&
    (isHan ? GAP_BETWEEN_CHARACTERS : GAP_BETWEEN_SYLLABLES).test(gap)
  );
}

function selectLexicon(runText: string, lang: Language): Lexicon | undefined {
  if (hasHanCharacter(runText)) {
    return getChineseLexicon();
  }
  return lang === "vi" || detectLanguage(runText) === "vi" ? getVietnameseLexicon() : undefined;
}

/** Groups `tokens` into the words with the lowest total cost. In a tie, the longer word goes first. */
function groupTokens(tokens: Segment[], lexicon: Lexicon): Segment[][] {
  const { wordCosts, unknownTokenCost, maxTokenCount, separator, getTokenKey } = lexicon;
  const tokenKeys = tokens.map((token) => getTokenKey(token.text));
  // At each index: the lowest cost of the tokens from there on, and the length of their first word.
  const totalCosts = new Array<number>(tokens.length).fill(Infinity);
  const wordLengths = new Array<number>(tokens.length).fill(1);

  for (let startIndex = tokens.length - 1; startIndex >= 0; startIndex--) {
    const maxLength = Math.min(maxTokenCount, tokens.length - startIndex);
    let lowestCost = Infinity;
    let wordKey = "";
    for (let length = 1; length <= maxLength; length++) {
      wordKey += tokenKeys[startIndex + length - 1];
      const wordCost = wordCosts.get(wordKey) ?? (length === 1 ? unknownTokenCost : Infinity);
      const totalCost = wordCost + (totalCosts[startIndex + length] ?? 0);
      if (totalCost <= lowestCost) {
        lowestCost = totalCost;
        wordLengths[startIndex] = length;
      }
      wordKey += separator;
    }
    totalCosts[startIndex] = lowestCost;
  }

  const groups: Segment[][] = [];
  let nextWordIndex = 0;
  wordLengths.forEach((length, index) => {
    if (index === nextWordIndex) {
      nextWordIndex += length;
      groups.push(tokens.slice(index, nextWordIndex));
    }
  });
  return groups;
}

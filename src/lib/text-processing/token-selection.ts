import {
  getEndIndex,
  hasHanCharacter,
  mergeSegments,
  type Segment,
  tokenizeText,
} from "./tokenize-text";

const NEIGHBOR_COUNT = 3;

/** Returns the tokens of `word` as `selectedTokens`, and with their neighbors in `text` as `tokens`. */
export function selectWordTokens(
  text: string,
  word: Segment,
): { tokens: Segment[]; selectedTokens: Segment[] } {
  const textTokens = tokenizeText(text);
  const startIndex = textTokens.filter((token) => token.startIndex < word.startIndex).length;
  const endIndex = textTokens.filter((token) => token.startIndex < getEndIndex(word)).length;
  return {
    tokens: textTokens.slice(Math.max(startIndex - NEIGHBOR_COUNT, 0), endIndex + NEIGHBOR_COUNT),
    selectedTokens: textTokens.slice(startIndex, endIndex),
  };
}

/**
 * Returns the selection after a tap on `token`; it stays contiguous and is never empty. A token
 * outside extends it, one at either end leaves it, and one in the middle becomes all of it.
 */
export function toggleToken(
  tokens: Segment[],
  selectedTokens: Segment[],
  token: Segment,
): Segment[] {
  if (!selectedTokens.includes(token)) {
    const indexes = [...selectedTokens, token].map((candidate) => tokens.indexOf(candidate));
    return tokens.slice(Math.min(...indexes), Math.max(...indexes) + 1);
  }
  const isAtEnd = token === selectedTokens[0] || token === selectedTokens.at(-1);
  return isAtEnd && selectedTokens.length > 1
    ? selectedTokens.filter((candidate) => candidate !== token)
    : [token];
}

/** Returns the part of `text` that `selectedTokens` cover, on one line. */
export function joinTokens(text: string, selectedTokens: Segment[]): string {
  const selectedText = mergeSegments(text, selectedTokens).text;
  return selectedText.replaceAll("\n", hasHanCharacter(selectedText) ? "" : " ");
}

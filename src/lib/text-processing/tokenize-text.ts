/** A part of a text. `startIndex` counts UTF-16 code units, as `String.prototype.slice` does. */
export type Segment = { text: string; startIndex: number };

const HAN_SCRIPT = /\p{Script=Han}/u;
const ALPHANUMERIC_RUN = String.raw`(?:(?!\p{Script=Han})[\p{L}\p{N}]\p{M}*)+`;
/** An apostrophe, a hyphen or a soft hyphen, or a separator between digits. */
const JOINER = String.raw`(?:['’\u00AD\u2010\u2011-]|(?<=\d)[.,:](?=\d))`;
const TOKEN = new RegExp(
  String.raw`\p{Script=Han}\p{M}*|${ALPHANUMERIC_RUN}(?:${JOINER}${ALPHANUMERIC_RUN})*`,
  "gu",
);

/** Returns the units that words are made of: Han characters, syllables, English words and numbers. */
export function tokenizeText(text: string): Segment[] {
  return Array.from(text.matchAll(TOKEN), (match) => ({ text: match[0], startIndex: match.index }));
}

export function hasHanCharacter(text: string): boolean {
  return HAN_SCRIPT.test(text);
}

export function getEndIndex({ text, startIndex }: Segment): number {
  return startIndex + text.length;
}

/** Returns the part of `text` from the first of `segments` to the last. */
export function mergeSegments(text: string, segments: Segment[]): Segment {
  const firstSegment = segments[0];
  const lastSegment = segments.at(-1);
  if (firstSegment === undefined || lastSegment === undefined) {
    throw new RangeError("segments must not be empty.");
  }
  const { startIndex } = firstSegment;
  return { text: text.slice(startIndex, getEndIndex(lastSegment)), startIndex };
}

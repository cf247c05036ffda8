import type { Language } from "@/src/lib/api/generated";

import { segmentText } from "./segment-text";
import type { Segment } from "./tokenize-text";

/** In code points. A list renders whole paragraphs, so this bounds the work for one screen. */
export const MAX_PARAGRAPH_LENGTH = 240;

/** The cut end of a text can change how its last few words are segmented. */
const UNRELIABLE_SEGMENT_COUNT = 4;
const WHOLE_SENTENCES = /^.*(?:[。！？；][”’」』）]*|[.!?…]["”’)]*(?=\s))/;

/** Returns the non-blank lines of `text`. A long line is cut after a sentence, or else between words. */
export function splitParagraphs(text: string, lang: Language): Segment[] {
  const paragraphs: Segment[] = [];
  const pattern = new RegExp(`\\S.{0,${MAX_PARAGRAPH_LENGTH - 1}}(?=(.?))`, "gu");

  for (let match = pattern.exec(text); match !== null; match = pattern.exec(text)) {
    const [linePrefix, nextCharacter] = match;
    const length = nextCharacter ? findBreakIndex(linePrefix, lang) : linePrefix.length;
    paragraphs.push({ text: linePrefix.slice(0, length).trimEnd(), startIndex: match.index });
    pattern.lastIndex = match.index + length;
  }
  return paragraphs;
}

/** The result is never 0. */
function findBreakIndex(text: string, lang: Language): number {
  return (
    WHOLE_SENTENCES.exec(text)?.[0].length ||
    segmentText(text, lang).at(-UNRELIABLE_SEGMENT_COUNT)?.startIndex ||
    text.length
  );
}

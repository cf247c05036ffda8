import type {
  Frame,
  TextBlock,
  TextElement,
  TextLine,
  TextRecognitionResult,
} from "@react-native-ml-kit/text-recognition";

import type { Language } from "@/src/lib/api/generated";

import {
  clampPoint,
  estimateTextWidth,
  getBoundingFrame,
  isFullWidth,
  locateTextRange,
} from "./text-frames";
import { listTextWords, type TextWord } from "./text-words";
import { getEndIndex, type Segment } from "./tokenize-text";

export type PhotoWord = TextWord & {
  /** The text that `startIndex` refers to. */
  blockText: string;
  /** In image pixels, one for each line that the word is on. */
  frames: Frame[];
};

export type PhotoText = { text: string; words: PhotoWord[] };

/** A line whose elements have their `startIndex` in the text of the block. */
type IndexedLine = { frame: Frame | undefined; elements: (TextElement & Segment)[] };

// A line below either limit is a heading or a list item, whose last word does not wrap.
const MIN_WRAPPED_LINE_WIDTH = 16;
const MIN_WRAPPED_LINE_FRACTION = 0.7;

const HYPHENATED_LINE_BREAK = /^[a-z]-[a-z]/;

/** Returns the text of a recognition result, and its words with their positions in the image. */
export function locateWords({ blocks }: TextRecognitionResult, lang: Language): PhotoText {
  const joinedBlocks = blocks.map(joinBlock);
  return {
    text: joinedBlocks.map(({ blockText }) => blockText).join("\n"),
    words: joinedBlocks.flatMap(({ blockText, lines }) =>
      listTextWords(blockText, lang).map((word) => ({
        ...word,
        blockText,
        frames: lines.flatMap((line) => locateWordInLine(word, line) ?? []),
      })),
    ),
  };
}

/** Joins the elements of `block` into one text, so that a word can span elements and lines. */
function joinBlock(block: TextBlock): { blockText: string; lines: IndexedLine[] } {
  const blockWidth = Math.max(...block.lines.map((line) => estimateTextWidth(line.text)));
  const minWrappedWidth = Math.max(MIN_WRAPPED_LINE_WIDTH, blockWidth * MIN_WRAPPED_LINE_FRACTION);
  const lines: IndexedLine[] = [];
  let blockText = "";

  for (const line of block.lines) {
    const elements: IndexedLine["elements"] = [];
    for (const element of listPositionedElements(line)) {
      const isHyphenated =
        elements.length === 0 && HYPHENATED_LINE_BREAK.test(blockText.slice(-2) + element.text);
      blockText = isHyphenated
        ? blockText.slice(0, -1)
        : blockText + getSeparator(blockText, element.text);
      elements.push({ ...element, startIndex: blockText.length });
      blockText += element.text;
    }
    lines.push({ frame: line.frame, elements });
    if (estimateTextWidth(line.text) < minWrappedWidth) {
      blockText += "\n";
    }
  }
  return { blockText: blockText.trimEnd(), lines };
}

/** If an element has no frame and the line has one, the line serves as its only element. */
function listPositionedElements(line: TextLine): TextElement[] {
  const isFrameMissing = line.elements.some((element) => element.frame === undefined);
  return line.elements.length === 0 || (isFrameMissing && line.frame) ? [line] : line.elements;
}

function getSeparator(precedingText: string, text: string): string {
  const precedingCharacter = precedingText.at(-1) ?? "\n";
  const isInsideChinese = isFullWidth(precedingCharacter) && isFullWidth(text.charAt(0));
  return precedingCharacter === "\n" || isInsideChinese ? "" : " ";
}

function locateWordInLine(word: Segment, { frame, elements }: IndexedLine): Frame | undefined {
  const points = elements.flatMap((element) => {
    const startIndex = Math.max(word.startIndex - element.startIndex, 0);
    const endIndex = Math.min(getEndIndex(word) - element.startIndex, element.text.length);
    return startIndex < endIndex ? locateTextRange(element, startIndex, endIndex) : [];
  });
  if (points.length === 0) {
    return undefined;
  }
  return getBoundingFrame(frame ? points.map((point) => clampPoint(point, frame)) : points);
}

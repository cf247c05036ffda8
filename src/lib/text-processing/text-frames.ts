import type {
  CornerPoints,
  Frame,
  Point,
  TextElement,
} from "@react-native-ml-kit/text-recognition";

import { hasHanCharacter } from "./tokenize-text";

const FULL_WIDTH_CHARACTER = /[\p{Script=Han}\u3000-\u303F\uFF01-\uFF60]/u;
const NARROW_CHARACTER = /[ .,:;!'()]/;
const ZERO_WIDTH_MARKS = /\p{M}/gu;

export function isFullWidth(character: string): boolean {
  return FULL_WIDTH_CHARACTER.test(character);
}

/** Estimates the width of `text` in Latin letters. */
export function estimateTextWidth(text: string): number {
  return Array.from(text.replace(ZERO_WIDTH_MARKS, "")).reduce(
    (width, character) => width + estimateCharacterWidth(character),
    0,
  );
}

function estimateCharacterWidth(character: string): number {
  if (isFullWidth(character)) {
    return 2;
  }
  return NARROW_CHARACTER.test(character) ? 0.5 : 1;
}

/**
 * Returns the corners of `element.text.slice(startIndex, endIndex)`, or [] if `element` has no
 * position. ML Kit reports no character boxes, so the element is divided by estimated widths.
 */
export function locateTextRange(
  element: TextElement,
  startIndex: number,
  endIndex: number,
): Point[] {
  const corners = getCorners(element);
  if (corners === undefined) {
    return [];
  }
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const isColumn =
    hasHanCharacter(element.text) &&
    getDistance(topLeft, bottomLeft) > getDistance(topLeft, topRight);

  return [startIndex, endIndex].flatMap((index) => {
    const fraction =
      estimateTextWidth(element.text.slice(0, index)) / estimateTextWidth(element.text);
    return isColumn
      ? [
          interpolatePoint(topLeft, bottomLeft, fraction),
          interpolatePoint(topRight, bottomRight, fraction),
        ]
      : [
          interpolatePoint(topLeft, topRight, fraction),
          interpolatePoint(bottomLeft, bottomRight, fraction),
        ];
  });
}

/** Returns the smallest upright frame around `points`, which must not be empty. */
export function getBoundingFrame(points: readonly Point[]): Frame {
  const left = Math.min(...points.map(({ x }) => x));
  const top = Math.min(...points.map(({ y }) => y));
  const right = Math.max(...points.map(({ x }) => x));
  const bottom = Math.max(...points.map(({ y }) => y));
  return { left, top, width: right - left, height: bottom - top };
}

export function clampPoint({ x, y }: Point, { left, top, width, height }: Frame): Point {
  return {
    x: Math.min(Math.max(x, left), left + width),
    y: Math.min(Math.max(y, top), top + height),
  };
}

/** Unlike `frame`, `cornerPoints` follow the direction of tilted or rotated text. */
function getCorners({ cornerPoints, frame }: TextElement): CornerPoints | undefined {
  if (cornerPoints?.length === 4) {
    return cornerPoints;
  }
  if (frame === undefined) {
    return undefined;
  }
  const { left, top, width, height } = frame;
  return [
    { x: left, y: top },
    { x: left + width, y: top },
    { x: left + width, y: top + height },
    { x: left, y: top + height },
  ];
}

function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

import type { PickedImage } from "@/src/lib/device/photo-types";
import { getBoundingFrame } from "@/src/lib/text-processing/text-frames";
import type { TextBlock, TextElement, TextLine } from "@react-native-ml-kit/text-recognition";

import type { Sample } from "./sample-images";

const MARGIN = 90;
const PANEL_PADDING = 36;
const LINE_SPACING = 1.5;
const FRAME_HEIGHT_FACTOR = 1.25;

export type DrawnSample = { sample: Sample; blocks: TextBlock[] };

/** By image URI. */
export const drawnSamples = new Map<string, DrawnSample>();

/** Draws `sample`, and records where its text is in the shape of ML Kit's result. */
export function drawSample(sample: Sample): PickedImage {
  const { width, height, fontSize } = sample;
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  const context = canvas.getContext("2d")!;
  drawBackground(context, sample);
  context.translate(width / 2, height / 2);
  context.rotate(((sample.rotationDegrees ?? 0) * Math.PI) / 180);
  context.translate(-width / 2, -height / 2);
  context.font = `${fontSize}px sans-serif`;
  context.textBaseline = "middle";

  const lineHeight = fontSize * LINE_SPACING;
  const gap = (height - sample.blocks.flat().length * lineHeight) / (sample.blocks.length + 1);
  context.translate(MARGIN, 0);
  const blocks = sample.blocks.map((texts) => {
    context.translate(0, gap);
    return drawBlock(context, sample, texts);
  });

  const uri = canvas.toDataURL();
  drawnSamples.set(uri, { sample, blocks });
  return { uri, width, height };
}

function drawBackground(context: CanvasRenderingContext2D, sample: Sample): void {
  const { width, height } = sample;
  context.fillStyle = sample.backgroundColor;
  context.fillRect(0, 0, width, height);
  context.fillStyle = "#00000014";
  for (const centerX of [width * 0.2, width * 0.8]) {
    context.beginPath();
    context.ellipse(centerX, height, width / 2, width / 4, 0, 0, 2 * Math.PI);
    context.fill();
  }
}

/** Draws at the origin of `context`, and moves the origin below the block. */
function drawBlock(context: CanvasRenderingContext2D, sample: Sample, texts: string[]): TextBlock {
  const lineHeight = sample.fontSize * LINE_SPACING;
  const textWidth = Math.max(...texts.map((text) => context.measureText(text).width));
  context.fillStyle = sample.panelColor;
  context.beginPath();
  context.roundRect(
    -PANEL_PADDING,
    -PANEL_PADDING,
    textWidth + 2 * PANEL_PADDING,
    texts.length * lineHeight + 2 * PANEL_PADDING,
    PANEL_PADDING,
  );
  context.fill();

  context.fillStyle = sample.textColor;
  const lines = texts.map((text) => {
    context.translate(0, lineHeight / 2);
    const line = drawLine(context, text, sample.fontSize * FRAME_HEIGHT_FACTOR);
    context.translate(0, lineHeight / 2);
    return line;
  });
  return { text: texts.join("\n"), lines, recognizedLanguages: [] };
}

/** As in ML Kit, elements end at spaces, so a Chinese line is one element. */
function drawLine(context: CanvasRenderingContext2D, lineText: string, height: number): TextLine {
  function locateElement(text: string, startIndex: number): TextElement {
    const left = context.measureText(lineText.slice(0, startIndex)).width;
    const right = left + context.measureText(text).width;
    const transform = context.getTransform();
    const cornerPoints = [
      transform.transformPoint({ x: left, y: -height / 2 }),
      transform.transformPoint({ x: right, y: -height / 2 }),
      transform.transformPoint({ x: right, y: height / 2 }),
      transform.transformPoint({ x: left, y: height / 2 }),
    ] as const;
    return { text, cornerPoints, frame: getBoundingFrame(cornerPoints) };
  }

  context.fillText(lineText, 0, 0);
  const elements = Array.from(lineText.matchAll(/\S+/g), (match) =>
    locateElement(match[0], match.index),
  );
  return { ...locateElement(lineText, 0), elements, recognizedLanguages: [] };
}

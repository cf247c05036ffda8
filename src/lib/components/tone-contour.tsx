import { View } from "react-native";
import { Line, Polyline, Svg } from "react-native-svg";

import { usePalette } from "@/src/lib/contexts/theme-context";
import {
  type PinyinTone,
  TONE_CONTOURS,
  type VietnameseTone,
} from "@/src/lib/text-processing/tones";

const SIZE = 20;
const PADDING = 2;
const EXTENT = SIZE - 2 * PADDING;

type Props = { tone: PinyinTone | VietnameseTone };

/** Draws a tone's pitch over time, between lines that mark the top and bottom of the voice's range. */
export function ToneContour({ tone }: Props) {
  const palette = usePalette();
  const pitches = TONE_CONTOURS[tone];
  const points = pitches.map(
    (pitch, index) => `${PADDING + (EXTENT * index) / (pitches.length - 1)},${getY(pitch)}`,
  );
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        {[1, 5].map((pitch) => (
          <Line
            key={pitch}
            x1={0}
            x2={SIZE}
            y1={getY(pitch)}
            y2={getY(pitch)}
            stroke={palette.separator}
          />
        ))}
        <Polyline
          points={points.join(" ")}
          fill="none"
          stroke={palette.accent}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

function getY(pitch: number): number {
  return PADDING + (EXTENT * (5 - pitch)) / 4;
}

import type { TextRecognizer } from "@/src/lib/device/photo-types";
import { hasHanCharacter } from "@/src/lib/text-processing/tokenize-text";

import { drawnSamples } from "./draw-sample";

export const sampleTextRecognizer: TextRecognizer = {
  async recognizeText(image, lang) {
    const drawnSample = drawnSamples.get(image.uri);
    if (drawnSample === undefined || drawnSample.sample.hasRecognitionError) {
      throw new Error("Text recognition failed");
    }
    // ML Kit's Chinese model also reads Latin script, but its Latin model reads no Chinese.
    const blocks = drawnSample.blocks.filter(({ text }) => lang === "zh" || !hasHanCharacter(text));
    return { text: blocks.map(({ text }) => text).join("\n"), blocks };
  },
};

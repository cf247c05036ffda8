import TextRecognition, { TextRecognitionScript } from "@react-native-ml-kit/text-recognition";

import type { TextRecognizer } from "./photo-types";

export const nativeTextRecognizer: TextRecognizer = {
  recognizeText(image, lang) {
    const script = lang === "zh" ? TextRecognitionScript.CHINESE : TextRecognitionScript.LATIN;
    return TextRecognition.recognize(image.uri, script);
  },
};

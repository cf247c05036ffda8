import type { TextRecognitionResult } from "@react-native-ml-kit/text-recognition";

import type { Language } from "@/src/lib/api/generated";

export type ImageSource = "camera" | "library";

/** An image on the device whose pixels are stored upright. */
export type PickedImage = { uri: string; width: number; height: number };

export type PickResult =
  | { status: "picked"; image: PickedImage }
  | { status: "denied"; canAskAgain: boolean }
  | { status: "canceled" };

export interface ImagePicker {
  pickImage(source: ImageSource): Promise<PickResult>;
  /** Returns, once, an image that was picked while Android had destroyed the app's activity. */
  recoverPendingImage(): Promise<PickedImage | undefined>;
}

export interface TextRecognizer {
  /** Runs on the device. Frames are in the pixels of `image`. */
  recognizeText(image: PickedImage, lang: Language): Promise<TextRecognitionResult>;
}

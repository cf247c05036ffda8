import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import type { ImagePicker, PickedImage } from "./photo-types";

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: "images", quality: 1 };
/** 48 MB when decoded. Android refuses to draw a bitmap above 100 MB. */
const MAX_PIXEL_COUNT = 12_000_000;
const JPEG_QUALITY = 0.95;

export const nativeImagePicker: ImagePicker = {
  async pickImage(source) {
    // The system's library picker needs no permission.
    if (source === "camera") {
      const { granted, canAskAgain } = await requestCameraPermissionsAsync();
      if (!granted) {
        return { status: "denied", canAskAgain };
      }
    }
    const launchPicker = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
    return asset
      ? { status: "picked", image: await reencodeImage(asset.uri) }
      : { status: "canceled" };
  },

  async recoverPendingImage() {
    const result = await getPendingResultAsync();
    const asset = result !== null && "assets" in result ? result.assets?.[0] : undefined;
    return asset && reencodeImage(asset.uri);
  },
};

/** Applies the EXIF orientation to the pixels, so that ML Kit's frames match the displayed image. */
async function reencodeImage(sourceUri: string): Promise<PickedImage> {
  const context = ImageManipulator.manipulate(sourceUri);
  let image = await context.renderAsync();
  const scale = Math.sqrt(MAX_PIXEL_COUNT / (image.width * image.height));
  if (scale < 1) {
    context.resize({ width: Math.floor(image.width * scale) });
    image.release();
    image = await context.renderAsync();
  }
  const { uri, width, height } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  // Frees the bitmaps now. After an error, garbage collection does.
  image.release();
  context.release();
  return { uri, width, height };
}

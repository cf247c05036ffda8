import { ImageManipulator } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import { nativeImagePicker } from "./native-image-picker";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ...jest.requireActual("expo-image-manipulator"),
  ImageManipulator: { manipulate: jest.fn() },
}));

const PICKER_RESULT = { canceled: false, assets: [{ uri: "file:///original.heic" }] };
const SAVED_IMAGE = { uri: "file:///upright.jpg", width: 3000, height: 4000 };

function mockManipulator(width = 3000, height = 4000) {
  const image = { width, height, saveAsync: jest.fn(async () => SAVED_IMAGE), release: jest.fn() };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

beforeEach(() => {
  mockManipulator();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
  launchCameraAsync.mockResolvedValue(PICKER_RESULT);
  launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
});

it.each([
  ["camera", launchCameraAsync],
  ["library", launchImageLibraryAsync],
])("asks the %s for an uncompressed image", async (source, launchPicker) => {
  await nativeImagePicker.pickImage(source);

  expect(launchPicker).toHaveBeenCalledWith({ mediaTypes: "images", quality: 1 });
});

it("returns a re-encoded copy at the original size", async () => {
  const { image, context } = mockManipulator();

  const result = await nativeImagePicker.pickImage("library");

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith("file:///original.heic");
  expect(context.resize).not.toHaveBeenCalled();
  expect(image.saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.95 });
  expect(result).toEqual({ status: "picked", image: SAVED_IMAGE });
});

it("scales a 48-megapixel photo down to 12", async () => {
  const { context } = mockManipulator(6000, 8000);

  await nativeImagePicker.pickImage("camera");

  expect(context.resize).toHaveBeenCalledWith({ width: 3000 });
});

it("requests no permission for the library", async () => {
  await nativeImagePicker.pickImage("library");

  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it.each([true, false])("reports a denied camera with canAskAgain %s", async (canAskAgain) => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

  expect(await nativeImagePicker.pickImage("camera")).toEqual({ status: "denied", canAskAgain });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

it("reports a canceled picker", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeImagePicker.pickImage("library")).toEqual({ status: "canceled" });
});

it.each([
  [PICKER_RESULT, SAVED_IMAGE],
  [{ canceled: true, assets: null }, undefined],
  [{ code: "E_FAILED", message: "Failed" }, undefined],
  [null, undefined],
])("recovers the pending result %j as %j", async (pendingResult, expected) => {
  getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await nativeImagePicker.recoverPendingImage()).toEqual(expected);
});

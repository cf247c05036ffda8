import TextRecognition from "@react-native-ml-kit/text-recognition";

import { nativeTextRecognizer } from "./native-text-recognizer";

it.each([
  ["zh", "Chinese"],
  ["vi", "Latin"],
  ["en", "Latin"],
])("recognizes %s with the %s script", async (lang, expectedScript) => {
  const recognize = jest.spyOn(TextRecognition, "recognize").mockResolvedValue({ blocks: [] });

  await nativeTextRecognizer.recognizeText({ uri: "file:///photo.jpg" }, lang);

  expect(recognize).toHaveBeenCalledWith("file:///photo.jpg", expectedScript);
});

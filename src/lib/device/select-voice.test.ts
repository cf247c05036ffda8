import { createVoice } from "@/test/fake-services";

import { selectVoice } from "./select-voice";

it.each(["zh-HK", "zh_HK", "zh-Hant-MO", "yue-HK", "zh-yue", "en-US"])(
  "does not speak Chinese with a %s voice",
  (languageTag) => {
    expect(selectVoice([createVoice(languageTag)], "zh")).toBeUndefined();
  },
);

it.each([
  ["the library's accent", createVoice("en-GB"), createVoice("en-US")],
  ["an enhanced voice", createVoice("en-US"), createVoice("en-US", { isEnhanced: true })],
  [
    "a voice that works offline",
    createVoice("en-US", { id: "en-us-x-sfg-network" }),
    createVoice("en-GB"),
  ],
  [
    "a natural voice",
    createVoice("en-US", { id: "com.apple.speech.synthesis.voice.Bells" }),
    createVoice("en-GB"),
  ],
])("prefers %s", (_description, otherVoice, expectedVoice) => {
  expect(selectVoice([otherVoice, expectedVoice], "en")).toBe(expectedVoice);
});

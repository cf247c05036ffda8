import { setAudioModeAsync } from "expo-audio";
import * as Speech from "expo-speech";

import { createVoice } from "@/test/fake-services";

import { nativeSpeechSynthesizer } from "./native-speech-synthesizer";

jest.mock("expo-audio", () => ({ setAudioModeAsync: jest.fn() }));
jest.mock("expo-speech", () => ({
  VoiceQuality: { Enhanced: "Enhanced" },
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

describe("listVoices", () => {
  it("maps the library's voices", async () => {
    Speech.getAvailableVoicesAsync.mockResolvedValue([
      { identifier: "Linh", language: "vi-VN", quality: "Enhanced" },
    ]);

    expect(await nativeSpeechSynthesizer.listVoices()).toEqual([
      { id: "Linh", languageTag: "vi-VN", isEnhanced: true },
    ]);
  });

  it("returns no voices if the library never answers", async () => {
    jest.useFakeTimers();
    Speech.getAvailableVoicesAsync.mockReturnValue(new Promise(() => {}));

    const voices = nativeSpeechSynthesizer.listVoices();
    jest.advanceTimersByTime(3000);

    expect(await voices).toEqual([]);
  });
});

describe("speakText", () => {
  beforeEach(() => nativeSpeechSynthesizer.speakText("银行", "zh", createVoice("zh-CN")));

  it("passes a language with no region and the listed voice", () => {
    expect(Speech.speak).toHaveBeenCalledWith("银行", { language: "zh", voice: "zh-CN-voice" });
  });

  it("stops the previous utterance first", () => {
    expect(Speech.stop.mock.invocationCallOrder[0]).toBeLessThan(
      Speech.speak.mock.invocationCallOrder[0],
    );
  });

  it("plays with the silent switch on", () => {
    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ playsInSilentMode: true }),
    );
  });
});

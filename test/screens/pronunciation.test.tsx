import { screen } from "@testing-library/react-native";

import { BANK_ZH, LONG_ZH } from "../entries";
import { FakeServer } from "../fake-server";
import { createVoice } from "../fake-services";
import { advanceTime, pressButton, renderApp } from "../render-app";

const ENTRY_URL = `/entry/${BANK_ZH.id}`;
const MANDARIN_VOICE = createVoice("zh-CN");

function createServerWithRecording() {
  return new FakeServer({ entries: [{ ...BANK_ZH, audioUrl: "/audio/1" }] });
}

describe("Pronunciation", () => {
  it.each(["银行", "银行五点关门。"])("speaks %s with a voice of its language", async (text) => {
    const { services } = await renderApp({ url: ENTRY_URL });

    await pressButton(`Play ${text}`);

    expect(services.speechSynthesizer.speakText).toHaveBeenCalledWith(text, "zh", MANDARIN_VOICE);
  });

  it("prefers the entry's recording", async () => {
    const { services } = await renderApp({ url: ENTRY_URL, server: createServerWithRecording() });

    await pressButton("Play 银行");

    expect(services.audioPlayer.playRecording).toHaveBeenCalledWith(
      "https://api.example.com/audio/1",
    );
    expect(services.speechSynthesizer.speakText).not.toHaveBeenCalled();
  });

  it("speaks when the recording fails to load", async () => {
    const { services } = await renderApp({ url: ENTRY_URL, server: createServerWithRecording() });
    services.audioPlayer.playRecording.mockRejectedValue(new Error("404"));

    await pressButton("Play 银行");

    expect(services.speechSynthesizer.speakText).toHaveBeenCalledWith("银行", "zh", MANDARIN_VOICE);
  });

  it("speaks an example for a sense with its own reading", async () => {
    await renderApp({ url: `/entry/${LONG_ZH.id}` });

    await pressButton("Next sense");

    expect(screen.queryByRole("button", { name: "Play 长" })).toBeNull();
    expect(screen.getAllByRole("button", { name: "Play 孩子长高了。" })).toHaveLength(2);
  });

  it("hides the button when the only Chinese voice is Cantonese", async () => {
    const speechSynthesizer = { listVoices: async () => [createVoice("zh-HK")] };

    await renderApp({ url: ENTRY_URL, services: { speechSynthesizer } });

    expect(screen.getByRole("heading", { name: "银行" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Play/ })).toBeNull();
  });

  it("shows the button when the voice list arrives late", async () => {
    const speechSynthesizer = { listVoices: jest.fn(async () => []) };
    await renderApp({ url: ENTRY_URL, services: { speechSynthesizer } });
    speechSynthesizer.listVoices.mockResolvedValue([MANDARIN_VOICE]);

    await advanceTime(2000);

    expect(screen.getByRole("button", { name: "Play 银行" })).toBeOnTheScreen();
  });
});

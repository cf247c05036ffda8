import { createAudioPlayer } from "expo-audio";

import { nativeAudioPlayer } from "./native-audio-player";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const RECORDING_URL = "https://api.example.com/audio/1";

/** Makes the next player report `status` when it starts, or nothing if `status` is undefined. */
function stubNextPlayer(status) {
  const player = {
    addListener: jest.fn(),
    play: jest.fn(() => status && player.addListener.mock.lastCall[1](status)),
    remove: jest.fn(),
    release: jest.fn(),
  };
  createAudioPlayer.mockReturnValueOnce(player);
  return player;
}

it("plays the recording at the address", async () => {
  const player = stubNextPlayer({ isLoaded: true });

  await nativeAudioPlayer.playRecording(RECORDING_URL);

  expect(createAudioPlayer).toHaveBeenCalledWith({ uri: RECORDING_URL });
  expect(player.play).toHaveBeenCalled();
});

it("releases the previous player", async () => {
  const firstPlayer = stubNextPlayer({ isLoaded: true });
  await nativeAudioPlayer.playRecording(RECORDING_URL);
  stubNextPlayer({ isLoaded: true });

  await nativeAudioPlayer.playRecording(RECORDING_URL);

  expect(firstPlayer.release).toHaveBeenCalledTimes(1);
});

it("rejects when the status reports an error", async () => {
  stubNextPlayer({ error: "Source error" });

  await expect(nativeAudioPlayer.playRecording(RECORDING_URL)).rejects.toThrow("Source error");
});

it("rejects when the recording never loads", async () => {
  jest.useFakeTimers();
  stubNextPlayer(undefined);

  const error = nativeAudioPlayer.playRecording(RECORDING_URL).catch((reason) => reason);
  await jest.advanceTimersByTimeAsync(4000);

  expect(await error).toMatchObject({ name: "TimeoutError" });
});

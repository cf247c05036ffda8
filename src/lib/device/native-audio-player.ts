import { createAudioPlayer, type AudioPlayer as ExpoAudioPlayer } from "expo-audio";
import withTimeout from "p-timeout";

import { enableAudioOutput } from "./enable-audio-output";
import type { AudioPlayer } from "./types";

const LOAD_TIMEOUT_MS = 4000;

let currentPlayer: ExpoAudioPlayer | undefined;

export const nativeAudioPlayer: AudioPlayer = {
  async playRecording(url) {
    await enableAudioOutput();
    releaseCurrentPlayer();
    const player = createAudioPlayer({ uri: url });
    currentPlayer = player;
    try {
      await withTimeout(startPlayback(player), { milliseconds: LOAD_TIMEOUT_MS });
    } catch (error) {
      // A recording that a later one has replaced did not fail.
      if (currentPlayer === player) {
        releaseCurrentPlayer();
        throw error;
      }
    }
  },
};

function startPlayback(player: ExpoAudioPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener("playbackStatusUpdate", (status) => {
      if (status.error) {
        reject(new Error(`Loading the recording failed: ${status.error}`));
      } else if (status.isLoaded) {
        resolve();
      }
    });
    player.play();
  });
}

function releaseCurrentPlayer(): void {
  // `remove` only unregisters the player; `release` frees it.
  currentPlayer?.remove();
  currentPlayer?.release();
  currentPlayer = undefined;
}

import * as Speech from "expo-speech";
import withTimeout from "p-timeout";

import { enableAudioOutput } from "./enable-audio-output";
import type { SpeechSynthesizer } from "./types";

/** Android answers only once its speech engine has started, which may never happen. */
const VOICE_LIST_TIMEOUT_MS = 3000;

export const nativeSpeechSynthesizer: SpeechSynthesizer = {
  async listVoices() {
    const voices = await withTimeout(Speech.getAvailableVoicesAsync(), {
      milliseconds: VOICE_LIST_TIMEOUT_MS,
      fallback: () => [],
    });
    return voices.map((voice) => ({
      id: voice.identifier,
      languageTag: voice.language,
      isEnhanced: voice.quality === Speech.VoiceQuality.Enhanced,
    }));
  },

  async speakText(text, lang, voice) {
    await enableAudioOutput();
    await Speech.stop();
    // Android passes `language` to `Locale(language)`, which accepts no region.
    Speech.speak(text, { language: lang, voice: voice.id });
  },
};

import { setAudioModeAsync } from "expo-audio";

/** Lets a pronunciation play with the iOS silent switch on, without stopping another app's music. */
export function enableAudioOutput(): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "mixWithOthers" });
}

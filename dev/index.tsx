import "@expo/metro-runtime";

import { AppRoot } from "@/src/app-root";
import type { Services } from "@/src/lib/contexts/services-context";
import { nativeAudioPlayer } from "@/src/lib/device/native-audio-player";
import { nativeHapticFeedback } from "@/src/lib/device/native-haptic-feedback";
import { nativeLocaleProvider } from "@/src/lib/device/native-locale-provider";
import { nativeSpeechSynthesizer } from "@/src/lib/device/native-speech-synthesizer";
import { registerRootComponent } from "expo";
import { getStringAsync } from "expo-clipboard";
import { randomUUID } from "expo-crypto";

import { browserFileGateway } from "./browser-file-gateway";
import { browserNetworkMonitor } from "./browser-network-monitor";
import { browserStorage } from "./browser-storage";
import { BrowserTimePicker } from "./browser-time-picker";
import { browserTokenStore } from "./browser-token-store";
import { RecordingPushGateway } from "./recording-push-gateway";
import { registerFonts } from "./register-fonts";
import { sampleImagePicker } from "./sample-image-picker";
import { sampleTextRecognizer } from "./sample-text-recognizer";
import { suppressClickAfterDrag } from "./suppress-click-after-drag";
import "./preview.css";

const services: Services = {
  server: { apiUrl: process.env.EXPO_PUBLIC_API_URL ?? "http://localhost:8000", WebSocket },
  storage: browserStorage,
  createUuid: randomUUID,
  tokenStore: browserTokenStore,
  networkMonitor: browserNetworkMonitor,
  localeProvider: nativeLocaleProvider,
  hapticFeedback: nativeHapticFeedback,
  fileGateway: browserFileGateway,
  speechSynthesizer: nativeSpeechSynthesizer,
  audioPlayer: nativeAudioPlayer,
  imagePicker: sampleImagePicker,
  textRecognizer: sampleTextRecognizer,
  readClipboardText: getStringAsync,
  pushGateway: new RecordingPushGateway(),
  openSystemSettings: async () =>
    alert("On a phone, this opens Kumquat's page in the system settings."),
  setNativeTheme(preference) {
    document.documentElement.style.colorScheme =
      preference === "system" ? "light dark" : preference;
  },
  TimePicker: BrowserTimePicker,
};

// The browser's console and the Playwright tests read the recorded calls here.
Object.assign(window, { pushGateway: services.pushGateway });

registerFonts();
suppressClickAfterDrag();
registerRootComponent(() => <AppRoot services={services} />);

import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { getStringAsync } from "expo-clipboard";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { openSettings } from "expo-linking";
import { Appearance } from "react-native";

import { AppRoot } from "@/src/app-root";
import type { Services } from "@/src/lib/contexts/services-context";
import { nativeAudioPlayer } from "@/src/lib/device/native-audio-player";
import { nativeFileGateway } from "@/src/lib/device/native-file-gateway";
import { nativeHapticFeedback } from "@/src/lib/device/native-haptic-feedback";
import { nativeImagePicker } from "@/src/lib/device/native-image-picker";
import { nativeLocaleProvider } from "@/src/lib/device/native-locale-provider";
import { nativeNetworkMonitor } from "@/src/lib/device/native-network-monitor";
import { nativePushGateway } from "@/src/lib/device/native-push-gateway";
import { nativeSpeechSynthesizer } from "@/src/lib/device/native-speech-synthesizer";
import { nativeTextRecognizer } from "@/src/lib/device/native-text-recognizer";
import { NativeTimePicker } from "@/src/lib/device/native-time-picker";
import { secureTokenStore } from "@/src/lib/device/secure-token-store";

const services: Services = {
  // app.config.ts validates EXPO_PUBLIC_API_URL and stores it here.
  server: { apiUrl: Constants.expoConfig?.extra?.apiUrl, WebSocket },
  storage: AsyncStorage,
  createUuid: randomUUID,
  tokenStore: secureTokenStore,
  networkMonitor: nativeNetworkMonitor,
  localeProvider: nativeLocaleProvider,
  hapticFeedback: nativeHapticFeedback,
  fileGateway: nativeFileGateway,
  speechSynthesizer: nativeSpeechSynthesizer,
  audioPlayer: nativeAudioPlayer,
  imagePicker: nativeImagePicker,
  textRecognizer: nativeTextRecognizer,
  readClipboardText: getStringAsync,
  pushGateway: nativePushGateway,
  openSystemSettings: openSettings,
  setNativeTheme: (preference) =>
    Appearance.setColorScheme(preference === "system" ? "unspecified" : preference),
  TimePicker: NativeTimePicker,
};

registerRootComponent(() => <AppRoot services={services} />);

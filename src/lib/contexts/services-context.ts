import type { ServerConnection } from "@/src/lib/api/create-api";
import type { KeyValueStorage } from "@/src/lib/data/record-storage";
import type { ImagePicker, TextRecognizer } from "@/src/lib/device/photo-types";
import type {
  AudioPlayer,
  FileGateway,
  HapticFeedback,
  LocaleProvider,
  NetworkMonitor,
  PushGateway,
  SpeechSynthesizer,
  TimePicker,
  TokenStore,
} from "@/src/lib/device/types";
import type { ThemePreference } from "@/src/lib/themes";

import { createRequiredContext } from "./create-required-context";

/** Everything outside the app's own code. Each entry point passes its own implementations. */
export type Services = {
  server: ServerConnection;
  storage: KeyValueStorage;
  createUuid: () => string;
  tokenStore: TokenStore;
  networkMonitor: NetworkMonitor;
  localeProvider: LocaleProvider;
  hapticFeedback: HapticFeedback;
  fileGateway: FileGateway;
  speechSynthesizer: SpeechSynthesizer;
  audioPlayer: AudioPlayer;
  imagePicker: ImagePicker;
  textRecognizer: TextRecognizer;
  /** Resolves to "" if the clipboard has no text or the learner refuses access. */
  readClipboardText: () => Promise<string>;
  pushGateway: PushGateway;
  openSystemSettings: () => Promise<void>;
  /** Themes what the system draws, such as the time picker. */
  setNativeTheme: (preference: ThemePreference) => void;
  TimePicker: TimePicker;
};

export const [ServicesContext, useServices] = createRequiredContext<Services>("ServicesContext");

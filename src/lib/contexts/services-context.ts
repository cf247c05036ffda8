import type { ServerConnection } from "@/src/lib/api/create-api";
import type { KeyValueStorage } from "@/src/lib/data/record-storage";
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
  pushGateway: PushGateway;
  openSystemSettings: () => Promise<void>;
  TimePicker: TimePicker;
};

export const [ServicesContext, useServices] = createRequiredContext<Services>("ServicesContext");

import type { ComponentType } from "react";

import type { Language, Rating } from "@/src/lib/api/generated";
import type { LocalTime } from "@/src/lib/scheduling/local-date";

type Unsubscribe = () => void;

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, and again on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface LocaleProvider {
  /** The learner's languages as ISO 639 codes, most preferred first. */
  listLanguageCodes(): (string | null)[];
  getTimeZone(): string;
}

export interface HapticFeedback {
  playRatingFeedback(rating: Rating): void;
}

export type Voice = { id: string; languageTag: string; isEnhanced: boolean };

export interface SpeechSynthesizer {
  listVoices(): Promise<Voice[]>;
  /** Interrupts any utterance in progress. */
  speakText(text: string, lang: Language, voice: Voice): Promise<void>;
}

export interface AudioPlayer {
  /** Resolves once the recording has loaded, and rejects if it cannot be loaded. */
  playRecording(url: string): Promise<void>;
}

/** The app may still ask for an "undetermined" permission; only the system settings undo "denied". */
export type NotificationPermission = "granted" | "denied" | "undetermined";

export type ReminderContent = { title: string; body: string };

export interface PushGateway {
  /** Prepares this installation, identified by `token`, to show reminders. Precedes `schedule`. */
  register(token: string, channelName: string): Promise<void>;
  schedule(at: Date, content: ReminderContent): Promise<void>;
  /** Cancels every scheduled reminder. */
  cancel(): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(channelName: string): Promise<NotificationPermission>;
  /** Calls `listener` when a reminder is tapped, including a tap that launched the app. */
  subscribeToTaps(listener: () => void): Unsubscribe;
}

export type TimePickerProps = {
  title: string;
  initialTime: LocalTime;
  onConfirm: (time: LocalTime) => void;
  onCancel: () => void;
};

/** A modal picker that is open while it is mounted. */
export type TimePicker = ComponentType<TimePickerProps>;

export type TextFile = { name: string; mimeType: string; text: string };

/** A file as `FormData` takes it: React Native reads a file's content from its `uri`. */
export type UploadFile = Blob | { uri: string; name: string; type: string; size: number };

export interface FileGateway {
  /** Resolves to null if the learner cancels. */
  pickFile(): Promise<UploadFile | null>;
  createFile(file: TextFile): UploadFile;
  /** Opens the system's share sheet. */
  shareFile(file: TextFile): Promise<void>;
  /** Deletes the copies of exports, picked files and photos that the app has made. */
  deleteCachedFiles(): void;
}

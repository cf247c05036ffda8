import { randomUUID } from "node:crypto";

import { TextInput } from "react-native";

import { RecordingPushGateway } from "@/dev/recording-push-gateway";

import { TIME_ZONE } from "./factories";
import type { FakeServer } from "./fake-server";
import { MemoryStorage } from "./memory-storage";

export function createVoice(languageTag: string, fields = {}) {
  return { id: `${languageTag}-voice`, languageTag, isEnhanced: false, ...fields };
}

function createTokenStore() {
  let storedToken = null;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

function createNetworkMonitor(isInitiallyOnline: boolean) {
  let currentListener;
  return {
    subscribe(listener) {
      currentListener = listener;
      listener(isInitiallyOnline);
      return () => {};
    },
    setOnline: (isOnline: boolean) => currentListener(isOnline),
  };
}

export function createFakeServices(server: FakeServer, isOnline: boolean) {
  return {
    server: server.connection,
    storage: new MemoryStorage(),
    createUuid: randomUUID,
    tokenStore: createTokenStore(),
    networkMonitor: createNetworkMonitor(isOnline),
    localeProvider: { listLanguageCodes: () => ["en"], getTimeZone: () => TIME_ZONE },
    hapticFeedback: { playRatingFeedback: jest.fn() },
    fileGateway: {
      pickFile: jest.fn(async () => new Blob(["银行"])),
      createFile: ({ text }) => new Blob([text]),
      deleteCachedFiles: jest.fn(),
      shareFile: jest.fn(async () => {}),
    },
    speechSynthesizer: {
      listVoices: async () =>
        ["zh-CN", "vi-VN", "en-US"].map((languageTag) => createVoice(languageTag)),
      speakText: jest.fn(async () => {}),
    },
    audioPlayer: { playRecording: jest.fn(async () => {}) },
    imagePicker: {
      pickImage: async () => ({ status: "canceled" }),
      recoverPendingImage: async () => undefined,
    },
    textRecognizer: { recognizeText: async () => ({ text: "", blocks: [] }) },
    readClipboardText: async () => "",
    pushGateway: new RecordingPushGateway(),
    openSystemSettings: jest.fn(async () => {}),
    setNativeTheme: jest.fn(),
    TimePicker: ({ title, onConfirm }) => (
      <TextInput aria-label={`${title} picker`} onChangeText={onConfirm} />
    ),
  };
}

import { randomUUID } from "node:crypto";

import { createFakeBilling, type FakeOutcome } from "../../dev/billing/fakeBilling";
import { createMemoryStorage } from "../../dev/memoryStorage";
import { openSqlJsDatabase } from "../../dev/node/sqlJsDatabase";
import { createSeededRandom } from "../../dev/seededRandom";
import type { StoredRecording } from "../../services/audioFiles";
import { DateTimePicker } from "../../services/DateTimePicker";
import type { Services } from "../../services/Services";
import { TabNavigator } from "../../services/TabNavigator";
import type { FakeServer } from "./FakeServer";

export const CAPTURED_IMAGE_URI = "file:///tmp/capture.png";
export const JAPANESE_VOICE = { identifier: "japanese-voice", language: "ja-JP" };

/** A phone whose storage outlives a launch. Its device services are Jest mocks. */
export class TestDevice {
  storedValues = new Map<string, string>();
  recordings = new Map<string, StoredRecording>();
  database = openSqlJsDatabase();
  purchaseOutcome: FakeOutcome = "Succeed";
  services: Services;
  private isConnected = true;
  private connectionListeners = new Set<(isConnected: boolean) => void>();

  constructor(server: FakeServer) {
    const secrets = new Map<string, string>();
    this.services = {
      apiBaseUrl: "http://localhost",
      network: {
        fetch: (request) =>
          this.isConnected
            ? server.fetch(request)
            : Promise.reject(new TypeError("Network request failed")),
        subscribe: (listener) => {
          this.connectionListeners.add(listener);
          listener(this.isConnected);
          return () => this.connectionListeners.delete(listener);
        },
      },
      keyValueStorage: createMemoryStorage(this.storedValues),
      secureStorage: {
        getItemAsync: async (key) => secrets.get(key) ?? null,
        setItemAsync: async (key, value) => void secrets.set(key, value),
        deleteItemAsync: async (key) => void secrets.delete(key),
      },
      openDatabase: () => this.database,
      random: createSeededRandom(1),
      createId: randomUUID,
      listLanguageTags: () => ["en-US"],
      identityProviders: [],
      billing: {
        ...createFakeBilling(createMemoryStorage(), async () => this.purchaseOutcome),
        openSubscriptionSettings: jest.fn(async () => {}),
      },
      errorReporter: { reportError: jest.fn(console.error) },
      audioFiles: {
        findRecording: async (audioUrl) => this.recordings.get(audioUrl) ?? null,
        downloadRecording: jest.fn(async (audioUrl) => {
          const recording = { uri: `file://${audioUrl}`, sizeBytes: 10_000 };
          this.recordings.set(audioUrl, recording);
          return recording;
        }),
        removeRecordings: async (audioUrls) =>
          audioUrls.forEach((audioUrl) => this.recordings.delete(audioUrl)),
        removeAllRecordings: async () => this.recordings.clear(),
        getAvailableBytes: jest.fn(async () => 2 ** 30),
      },
      audioPlayer: { playRecording: jest.fn(async () => {}) },
      speechSynthesizer: {
        listVoices: jest.fn(async () => []),
        speakText: jest.fn(async () => {}),
      },
      speechRecognizer: { recognizeSpeech: jest.fn(async () => ({ status: "denied" as const })) },
      reminders: {
        hasPermission: jest.fn(async () => true),
        requestPermission: jest.fn(async () => true),
        scheduleReminder: jest.fn(async () => {}),
        cancelReminder: jest.fn(async () => {}),
        subscribeToTaps: jest.fn(() => () => {}),
      },
      captureView: jest.fn(async () => CAPTURED_IMAGE_URI),
      sharing: { shareImage: jest.fn(async () => {}), shareJson: jest.fn(async () => {}) },
      photoLibrary: { saveImage: jest.fn(async () => "saved" as const) },
      openSystemSettings: jest.fn(async () => {}),
      dialogs: { requestConfirmation: jest.fn(async () => true) },
      screenReader: { announceMessage: jest.fn(), focusElement: jest.fn() },
      TabNavigator,
      DateTimePicker,
    };
  }

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    this.connectionListeners.forEach((listener) => listener(isConnected));
  }
}

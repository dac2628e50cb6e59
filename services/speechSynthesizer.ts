import * as Speech from "expo-speech";

import { activatePlaybackMode } from "./audioPlayer";

export type Voice = { identifier: string; language: string };

export type SpeechSynthesizer = {
  listVoices: () => Promise<Voice[]>;
  /** Resolves when speech starts. Aborting `signal` stops it. */
  speakText: (text: string, voice: Voice, signal: AbortSignal) => Promise<void>;
};

const SPEECH_RATE = 0.9;

export const speechSynthesizer: SpeechSynthesizer = {
  listVoices: Speech.getAvailableVoicesAsync,

  async speakText(text, voice, signal) {
    await activatePlaybackMode();
    if (signal.aborted) {
      return;
    }
    signal.addEventListener("abort", () => void Speech.stop());
    await new Promise<void>((resolve, reject) => {
      // Android does not parse a region subtag: "ja-JP" would select the device language.
      Speech.speak(text, {
        language: "ja",
        voice: voice.identifier,
        rate: SPEECH_RATE,
        onStart: resolve,
        onError: reject,
      });
    });
  },
};

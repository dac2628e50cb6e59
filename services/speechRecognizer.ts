import {
  ExpoSpeechRecognitionModule as Recognition,
  type SetCategoryOptions,
} from "expo-speech-recognition";

export type RecognitionResult =
  | { status: "recognized"; transcripts: string[] }
  | { status: "denied" | "failed" };

export type SpeechRecognizer = {
  /** Asks for permission and listens for one Japanese utterance. Aborting `signal` gives "failed". */
  recognizeSpeech: (signal: AbortSignal) => Promise<RecognitionResult>;
};

const MAX_ALTERNATIVES = 5;
/** The library's own mode, "measurement", outlasts recognition and makes all later playback quiet. */
const IOS_AUDIO_SESSION: SetCategoryOptions = {
  category: "playAndRecord",
  categoryOptions: ["defaultToSpeaker", "allowBluetooth"],
  mode: "default",
};

export const speechRecognizer: SpeechRecognizer = {
  async recognizeSpeech(signal) {
    const permission = await Recognition.requestPermissionsAsync();
    if (!permission.granted) {
      return { status: "denied" };
    }
    if (signal.aborted || !Recognition.isRecognitionAvailable()) {
      return { status: "failed" };
    }
    return new Promise((resolve) => {
      let transcripts: string[] = [];
      const resultSubscription = Recognition.addListener("result", ({ results }) => {
        transcripts = results.map((result) => result.transcript).filter(Boolean);
      });
      // "end" also follows an error and an abort.
      const endSubscription = Recognition.addListener("end", () => {
        resultSubscription.remove();
        endSubscription.remove();
        resolve(
          transcripts.length > 0 && !signal.aborted
            ? { status: "recognized", transcripts }
            : { status: "failed" }
        );
      });
      signal.addEventListener("abort", () => Recognition.abort());
      Recognition.start({
        lang: "ja-JP",
        maxAlternatives: MAX_ALTERNATIVES,
        iosCategory: IOS_AUDIO_SESSION,
      });
    });
  },
};

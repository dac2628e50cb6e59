import type { SpeechRecognizer } from "../../services/speechRecognizer";
import type { SpeechSynthesizer } from "../../services/speechSynthesizer";

// The first call starts loading the voices and returns none.
speechSynthesis.getVoices();

export const speechSynthesizer: SpeechSynthesizer = {
  listVoices: async () =>
    speechSynthesis
      .getVoices()
      .map((voice) => ({ identifier: voice.voiceURI, language: voice.lang })),
  speakText: (text, { identifier }, signal) =>
    new Promise((resolve, reject) => {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.voice =
        speechSynthesis.getVoices().find((voice) => voice.voiceURI === identifier) ?? null;
      utterance.addEventListener("start", () => resolve());
      utterance.addEventListener("error", reject);
      signal.addEventListener("abort", () => speechSynthesis.cancel());
      speechSynthesis.speak(utterance);
    }),
};

export const speechRecognizer: SpeechRecognizer = {
  async recognizeSpeech() {
    const transcript = prompt("Type what the microphone hears. Cancel denies the permission.");
    if (transcript === null) {
      return { status: "denied" };
    }
    return transcript ? { status: "recognized", transcripts: [transcript] } : { status: "failed" };
  },
};

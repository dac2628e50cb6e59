import type { Pronunciation } from "../domain/content";
import type { AudioSource } from "./audioPlayer";
import type { Services } from "./Services";
import type { Voice } from "./speechSynthesizer";

/** Just under 3 s, so that the text form is on the screen within 3 s. */
const PLAYBACK_TIMEOUT_MS = 2900;
/** Apple's Eloquence voices sound robotic, and Google's network voices fail offline. */
const FALLBACK_VOICE_PATTERN = /\.eloquence\.|-network$/;

type PlaybackContext = Pick<Services, "audioFiles" | "audioPlayer" | "speechSynthesizer"> & {
  /** Returns null when the server cannot be reached. */
  getRemoteSource: (audioUrl: string) => AudioSource | null;
};

function selectJapaneseVoice(voices: Voice[]): Voice | undefined {
  const japaneseVoices = voices.filter(({ language }) => /^ja([-_]|$)/i.test(language));
  return (
    japaneseVoices.find(({ identifier }) => !FALLBACK_VOICE_PATTERN.test(identifier)) ??
    japaneseVoices[0]
  );
}

async function startPlayback(
  { kana, audioUrl }: Pronunciation,
  context: PlaybackContext,
  signal: AbortSignal
): Promise<void> {
  const { audioFiles, audioPlayer, speechSynthesizer, getRemoteSource } = context;
  if (audioUrl) {
    const storedRecording = await audioFiles.findRecording(audioUrl);
    const source = storedRecording ? { uri: storedRecording.uri } : getRemoteSource(audioUrl);
    if (source) {
      return audioPlayer.playRecording(source, signal);
    }
  }
  // Without an explicit Japanese voice, both platforms silently read kana in the device language.
  const voice = selectJapaneseVoice(await speechSynthesizer.listVoices());
  if (!voice) {
    throw new Error("The device has no Japanese voice");
  }
  return speechSynthesizer.speakText(kana, voice, signal);
}

/**
 * Plays the recording, or else speaks the kana. Resolves to false when playback fails or does not
 * start within the timeout; the caller then aborts `signal`.
 */
export function playPronunciation(
  pronunciation: Pronunciation,
  context: PlaybackContext,
  signal: AbortSignal
): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), PLAYBACK_TIMEOUT_MS);
    void startPlayback(pronunciation, context, signal)
      .then(
        () => resolve(true),
        () => resolve(false)
      )
      .finally(() => clearTimeout(timer));
  });
}

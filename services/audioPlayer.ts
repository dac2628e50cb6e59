import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

export type AudioSource = { uri: string; headers?: Record<string, string> };

export type AudioPlayer = {
  /**
   * Resolves when playback starts and rejects when loading fails; a stalled request does neither.
   * Aborting `signal` stops playback and releases the player.
   */
  playRecording: (source: AudioSource, signal: AbortSignal) => Promise<void>;
};

const STATUS_INTERVAL_MS = 100;

/** Called before every sound, because speech recognition changes the audio session. */
export function activatePlaybackMode(): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "mixWithOthers" });
}

export const audioPlayer: AudioPlayer = {
  async playRecording(source, signal) {
    await activatePlaybackMode();
    if (signal.aborted) {
      return;
    }
    const player = createAudioPlayer(source, {
      updateInterval: STATUS_INTERVAL_MS,
      // By default iOS deactivates the session 100 ms after a player stops. That would end the
      // speech synthesis or recognition that has started in the meantime.
      keepAudioSessionActive: true,
    });
    await new Promise<void>((resolve, reject) => {
      const subscription = player.addListener("playbackStatusUpdate", (status) => {
        if (status.error) {
          reject(new Error("The audio player could not load the recording"));
        } else if (status.currentTime > 0 || status.didJustFinish) {
          resolve();
        }
      });
      signal.addEventListener("abort", () => {
        subscription.remove();
        player.pause();
        player.remove();
        player.release();
      });
      player.play();
    });
  },
};

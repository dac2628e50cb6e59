import type { AudioFiles, StoredRecording } from "../../services/audioFiles";
import type { AudioPlayer, AudioSource } from "../../services/audioPlayer";

const CACHE_NAME = "audio";

async function fetchRecording({ uri, headers }: AudioSource, signal: AbortSignal): Promise<Blob> {
  const response = await fetch(uri, { headers, signal });
  if (!response.ok) {
    throw new Error(`The recording request failed with status ${response.status}`);
  }
  return response.blob();
}

function describeRecording(blob: Blob): StoredRecording {
  return { uri: URL.createObjectURL(blob), sizeBytes: blob.size };
}

export const audioFiles: AudioFiles = {
  async findRecording(audioUrl) {
    const response = await caches.match(audioUrl);
    return response ? describeRecording(await response.blob()) : null;
  },
  async downloadRecording(audioUrl, source, signal) {
    const blob = await fetchRecording(source, signal);
    const cache = await caches.open(CACHE_NAME);
    await cache.put(audioUrl, new Response(blob));
    return describeRecording(blob);
  },
  async removeRecordings(audioUrls) {
    const cache = await caches.open(CACHE_NAME);
    await Promise.all(audioUrls.map((audioUrl) => cache.delete(audioUrl)));
  },
  async removeAllRecordings() {
    await caches.delete(CACHE_NAME);
  },
  async getAvailableBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};

/** An audio element cannot send the Authorization header, so the recording is fetched first. */
export const audioPlayer: AudioPlayer = {
  async playRecording(source, signal) {
    const element = new Audio(URL.createObjectURL(await fetchRecording(source, signal)));
    signal.addEventListener("abort", () => element.pause());
    await element.play();
  },
};

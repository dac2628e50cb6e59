import { Directory, File, Paths } from "expo-file-system";

import type { AudioSource } from "./audioPlayer";

export type StoredRecording = { uri: string; sizeBytes: number };

/** Downloaded recordings, addressed by a word's `audioUrl`. */
export type AudioFiles = {
  findRecording: (audioUrl: string) => Promise<StoredRecording | null>;
  /** Stores the whole recording or nothing. */
  downloadRecording: (
    audioUrl: string,
    source: AudioSource,
    signal: AbortSignal
  ) => Promise<StoredRecording>;
  removeRecordings: (audioUrls: string[]) => Promise<void>;
  removeAllRecordings: () => Promise<void>;
  getAvailableBytes: () => Promise<number>;
};

function getDirectory(): Directory {
  return new Directory(Paths.document, "audio");
}

function getFile(audioUrl: string): File {
  return new File(getDirectory(), Paths.basename(audioUrl));
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const audioFiles: AudioFiles = {
  async findRecording(audioUrl) {
    const file = getFile(audioUrl);
    return file.exists ? { uri: file.uri, sizeBytes: file.size } : null;
  },

  async downloadRecording(audioUrl, { uri, headers }, signal) {
    // Android leaves a partial file behind when a download fails.
    const temporaryFile = new File(Paths.cache, Paths.basename(audioUrl));
    await File.downloadFileAsync(uri, temporaryFile, { headers, signal, idempotent: true });
    getDirectory().create({ idempotent: true });
    const file = getFile(audioUrl);
    await temporaryFile.move(file, { overwrite: true });
    return { uri: file.uri, sizeBytes: file.size };
  },

  removeRecordings: async (audioUrls) => audioUrls.map(getFile).forEach(deleteIfPresent),
  removeAllRecordings: async () => deleteIfPresent(getDirectory()),
  getAvailableBytes: async () => Paths.availableDiskSpace,
};

import { hash } from "node:crypto";

/** 64 bits, because each word's payload carries a name and a hash does not compress. */
const HASH_DIGIT_COUNT = 16;

export const AUDIO_FILE_NAME = new RegExp(`^[0-9a-f]{${HASH_DIGIT_COUNT}}\\.mp3$`);

/** Hexadecimal, so that names stay distinct on a case-insensitive file system. */
export function computeAudioFileName(bytes: Buffer): string {
  return `${hash("sha256", bytes).slice(0, HASH_DIGIT_COUNT)}.mp3`;
}

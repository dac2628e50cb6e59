import { existsSync } from "node:fs";
import { mkdir, readFile, rename, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { type ContentIssue, InputError } from "../errors.ts";
import { computeAudioFileName } from "./fileNames.ts";

const MAX_RECORDING_SIZE_MB = 5;
/** An ID3 tag, or the sync word of an MPEG Layer III frame. */
const MP3_SIGNATURE = /^(494433|ff[ef][23ab])/;

export interface AudioFile {
  sourcePath: string;
  /** The content hash, so that a URL never changes its content. */
  fileName: string;
  sizeBytes: number;
}

export async function inspectAudioFile(sourcePath: string): Promise<AudioFile | ContentIssue> {
  if ((await stat(sourcePath)).size > MAX_RECORDING_SIZE_MB * 1_000_000) {
    return { source: sourcePath, message: `the file is larger than ${MAX_RECORDING_SIZE_MB} MB` };
  }
  const bytes = await readFile(sourcePath);
  if (!MP3_SIGNATURE.test(bytes.toString("hex", 0, 3))) {
    return { source: sourcePath, message: "the file is not MP3 audio" };
  }
  return { sourcePath, fileName: computeAudioFileName(bytes), sizeBytes: bytes.length };
}

/** Copies through a temporary name, so that an interrupted copy is never served. */
export async function storeAudioFile(
  { sourcePath, fileName }: AudioFile,
  audioDirectory: string
): Promise<void> {
  const targetPath = join(audioDirectory, fileName);
  const bytes = await readFile(sourcePath);
  if (existsSync(targetPath)) {
    if (!bytes.equals(await readFile(targetPath))) {
      throw new InputError(
        `${sourcePath}: hash collision with ${targetPath}; encode the recording again, or delete the stored file if it is corrupt`
      );
    }
    return;
  }
  await mkdir(audioDirectory, { recursive: true });
  await writeFile(`${targetPath}.partial`, bytes);
  await rename(`${targetPath}.partial`, targetPath);
}

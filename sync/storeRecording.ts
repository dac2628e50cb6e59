import { REQUEST_TIMEOUT_MS, type ApiClient } from "../api/client";
import { ConnectionError } from "../api/errors";
import type { AudioFiles } from "../services/audioFiles";

/** Downloads a recording unless it is stored. Rejects after the request timeout or when aborted. */
export async function storeRecording(
  { api, audioFiles }: { api: ApiClient; audioFiles: AudioFiles },
  audioUrl: string,
  signal: AbortSignal
): Promise<void> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signal.addEventListener("abort", abortRequest);
  try {
    if (!(await audioFiles.findRecording(audioUrl))) {
      await audioFiles.downloadRecording(audioUrl, api.getAudioSource(audioUrl), controller.signal);
    }
  } catch (cause) {
    throw new ConnectionError("The recording download failed", { cause });
  } finally {
    clearTimeout(timer);
    signal.removeEventListener("abort", abortRequest);
  }
}

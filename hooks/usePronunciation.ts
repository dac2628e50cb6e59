import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useLearner } from "../contexts/LearnerContext";
import { useServices } from "../contexts/ServicesContext";
import type { Pronunciation } from "../domain/content";
import type { AudioSource } from "../services/audioPlayer";
import { playPronunciation } from "../services/pronunciation";

export type PlaybackOptions = { autoplay?: boolean; onFailure?: () => void };
type Playback = { playAudio: () => void; hasFailed: boolean };

/** Plays `pronunciation` on demand, and releases the player when the component unmounts. */
export function usePronunciation(
  pronunciation: Pronunciation,
  { autoplay = false, onFailure }: PlaybackOptions
): Playback {
  const services = useServices();
  const { api, isOffline } = useLearner();
  const [hasFailed, setHasFailed] = useState(false);
  const controllerRef = useRef<AbortController>(null);

  function getRemoteSource(audioUrl: string): AudioSource | null {
    return isOffline.getSnapshot() ? null : api.getAudioSource(audioUrl);
  }

  function playAudio(): void {
    controllerRef.current?.abort();
    const controller = new AbortController();
    controllerRef.current = controller;
    void playPronunciation(pronunciation, { ...services, getRemoteSource }, controller.signal).then(
      (hasStarted) => {
        if (controller.signal.aborted) {
          return;
        }
        setHasFailed(!hasStarted);
        if (!hasStarted) {
          controller.abort();
          onFailure?.();
        }
      }
    );
  }

  const startAutoplay = useEffectEvent(playAudio);
  useEffect(() => {
    if (autoplay) {
      startAutoplay();
    }
  }, [autoplay]);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return { playAudio, hasFailed };
}

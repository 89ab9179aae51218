import type { Source } from '@cuebook/core/source';
import { SECOND_MS } from '@cuebook/core/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { useAccount } from '../../providers/AccountProvider';
import { createPlayback, type Playback } from './playback';

const SAVE_INTERVAL_MS = 5000;

/** Plays from `startMs` when it is given; otherwise waits where the user last stopped. */
export function useSourcePlayback(
  source: Pick<Source, 'id' | 'durationSec'>,
  startMs: number | undefined,
): Playback {
  const positionKey = `${useAccount().cacheFiles.directory}/positions/${source.id}`;
  const durationMs = source.durationSec * SECOND_MS;
  const [playback] = useState(() => {
    const newPlayback = createPlayback(durationMs);
    if (startMs !== undefined) newPlayback.seekTo(startMs);
    return newPlayback;
  });

  useEffect(() => playback.store.setState({ durationMs }), [playback, durationMs]);

  useEffect(() => {
    if (startMs !== undefined) return playback.play();
    void AsyncStorage.getItem(positionKey).then((savedPosition) => {
      if (savedPosition && !playback.store.getState().hasStarted)
        playback.seekTo(Number(savedPosition));
    });
  }, [playback, positionKey, startMs]);

  useEffect(() => {
    let savedMs = playback.store.getState().positionMs;
    return playback.store.subscribe(({ positionMs, isPlaying }, previous) => {
      const hasPaused = previous.isPlaying && !isPlaying;
      if (!hasPaused && Math.abs(positionMs - savedMs) < SAVE_INTERVAL_MS) return;
      savedMs = positionMs;
      void AsyncStorage.setItem(positionKey, String(Math.round(positionMs)));
    });
  }, [playback, positionKey]);

  return playback;
}

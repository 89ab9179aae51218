import { useEffect, useEffectEvent, useRef } from 'react';
import { getActiveIndex, usePlayback } from '../player/usePlayback';

const MANUAL_SCROLL_PAUSE_MS = 4000;

interface ManualScrollHandlers {
  onScrollBeginDrag(): void;
  onScrollEndDrag(): void;
}

/** Calls `scrollToIndex` when playback enters another segment, unless the user has just scrolled. */
export function useFollowPlayback(
  segments: readonly { startMs: number }[],
  isEnabled: boolean,
  scrollToIndex: (index: number) => void,
): ManualScrollHandlers {
  const { store } = usePlayback();
  const pausedUntil = useRef(0);
  const followIndex = useEffectEvent((index: number) => {
    if (isEnabled && index >= 0 && Date.now() >= pausedUntil.current) scrollToIndex(index);
  });
  useEffect(
    () =>
      store.subscribe((state, previous) => {
        const index = getActiveIndex(segments, state);
        if (index !== getActiveIndex(segments, previous)) followIndex(index);
      }),
    [segments, store],
  );
  return {
    onScrollBeginDrag() {
      pausedUntil.current = Infinity;
    },
    onScrollEndDrag() {
      pausedUntil.current = Date.now() + MANUAL_SCROLL_PAUSE_MS;
    },
  };
}

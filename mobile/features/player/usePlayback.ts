import { findIndexAtTime } from '@cuebook/core/time';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Playback, PlaybackState } from './playback';

export const PlaybackContext = createContext<Playback | null>(null);

/** The playback of the nearest provider: in Source Detail, that of the original media. */
export function usePlayback(): Playback {
  const playback = use(PlaybackContext);
  if (!playback) throw new Error('usePlayback requires a PlaybackContext provider');
  return playback;
}

/** Renders again only when the selected value changes. */
export function usePlaybackState<Value>(selectValue: (state: PlaybackState) => Value): Value {
  return useStore(usePlayback().store, selectValue);
}

/** A seek can land slightly before its target. */
const SEEK_TOLERANCE_MS = 150;

/** The index of the item at the playhead, or -1. `items` is sorted by `startMs`. */
export function getActiveIndex(
  items: readonly { startMs: number }[],
  state: PlaybackState,
): number {
  return state.hasStarted ? findIndexAtTime(items, state.positionMs + SEEK_TOLERANCE_MS) : -1;
}

export function useActiveIndex(items: readonly { startMs: number }[]): number {
  return usePlaybackState((state) => getActiveIndex(items, state));
}

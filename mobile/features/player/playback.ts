import { createStore, type StoreApi } from 'zustand';
import { showToast } from '../../components/Toast';
import { claimAudioFocus, useAudioFocus } from './audioFocus';

/** Implemented by the audio, video and embedded players. */
export interface PlayerControls {
  play(): void;
  pause(): void;
  seekTo(timeMs: number): void;
  setRate(rate: number): void;
}

export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface PlaybackState {
  positionMs: number;
  durationMs: number;
  isPlaying: boolean;
  rate: number;
  repeatRange: TimeRange | null;
  /** False until the user plays or seeks, so that nothing is highlighted at first. */
  hasStarted: boolean;
  /** The player cannot load the media. */
  hasFailed: boolean;
  /** The user asked to play and the failure prevented it. */
  isPlayRefused: boolean;
}

/** The state of one piece of media. Commands given before a player is attached apply when it is. */
export interface Playback {
  store: StoreApi<PlaybackState>;
  play(): void;
  pause(): void;
  playFrom(timeMs: number): void;
  seekTo(timeMs: number): void;
  skipBy(offsetMs: number): void;
  setRate(rate: number): void;
  setRepeatRange(range: TimeRange | null): void;
  /** Call when the player is ready. Returns the function that detaches it. */
  attachPlayer(controls: PlayerControls): () => void;
  reportPosition(positionMs: number): void;
  /** For changes that the app did not request, such as lock-screen controls or the end of the media. */
  reportPlaying(isPlaying: boolean): void;
  reportFailure(hasFailed: boolean): void;
}

/** Players report their old position for a moment after a seek. */
const SEEK_SETTLE_MS = 1500;
const END_TOLERANCE_MS = 500;

export function createPlayback(durationMs: number): Playback {
  const store = createStore<PlaybackState>(() => ({
    positionMs: 0,
    durationMs,
    isPlaying: false,
    rate: 1,
    repeatRange: null,
    hasStarted: false,
    hasFailed: false,
    isPlayRefused: false,
  }));
  let controls: PlayerControls | null = null;
  let lastSeekAt = -Infinity;

  function pause(): void {
    store.setState({ isPlaying: false });
    controls?.pause();
  }

  function seekTo(timeMs: number): void {
    const state = store.getState();
    const positionMs = Math.min(Math.max(0, timeMs), state.durationMs || Infinity);
    const isInRepeatRange =
      state.repeatRange &&
      positionMs >= state.repeatRange.startMs &&
      positionMs < state.repeatRange.endMs;
    store.setState({
      positionMs,
      hasStarted: true,
      repeatRange: isInRepeatRange ? state.repeatRange : null,
    });
    lastSeekAt = Date.now();
    controls?.seekTo(positionMs);
  }

  function play(): void {
    if (useAudioFocus.getState().isRecording)
      return showToast('Playback is off while you record.', 'error');
    const state = store.getState();
    if (state.durationMs > 0 && state.positionMs >= state.durationMs - END_TOLERANCE_MS) seekTo(0);
    claimAudioFocus(pause);
    store.setState({
      isPlaying: !state.hasFailed,
      isPlayRefused: state.hasFailed,
      hasStarted: true,
    });
    controls?.play();
  }

  return {
    store,
    play,
    pause,
    seekTo,
    playFrom(timeMs) {
      seekTo(timeMs);
      play();
    },
    skipBy: (offsetMs) => seekTo(store.getState().positionMs + offsetMs),
    setRate(rate) {
      store.setState({ rate });
      controls?.setRate(rate);
    },
    setRepeatRange: (repeatRange) => store.setState({ repeatRange }),
    attachPlayer(playerControls) {
      controls = playerControls;
      const { positionMs, rate, isPlaying } = store.getState();
      lastSeekAt = Date.now();
      if (positionMs > 0) controls.seekTo(positionMs);
      if (rate !== 1) controls.setRate(rate);
      if (isPlaying) controls.play();
      return () => {
        if (controls === playerControls) controls = null;
      };
    },
    reportPosition(positionMs) {
      const state = store.getState();
      const isStale =
        Date.now() - lastSeekAt < SEEK_SETTLE_MS &&
        Math.abs(positionMs - state.positionMs) > SEEK_SETTLE_MS;
      if (!controls || isStale) return;
      if (state.repeatRange && positionMs >= state.repeatRange.endMs)
        seekTo(state.repeatRange.startMs);
      else store.setState({ positionMs });
    },
    reportPlaying(isPlaying) {
      if (!controls) return;
      if (isPlaying) claimAudioFocus(pause);
      store.setState((state) => ({ isPlaying, hasStarted: state.hasStarted || isPlaying }));
    },
    reportFailure: (hasFailed) =>
      store.setState((state) => ({
        hasFailed,
        isPlaying: state.isPlaying && !hasFailed,
        isPlayRefused: state.isPlaying && hasFailed,
      })),
  };
}

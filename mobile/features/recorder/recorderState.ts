import type { RecordedAudio, RecordingDraft } from './recordingDraft';

export type StopCause = 'user' | 'limit' | 'error' | 'crash';

export interface LevelSample {
  timeMs: number;
  /** From 0 to 1. */
  level: number;
}

export interface ActiveRecording {
  /** `interrupted`: the system paused the recording, as for a phone call. */
  phase: 'recording' | 'paused' | 'interrupted';
  draft: RecordingDraft;
  elapsedMs: number;
  /** The most recent samples, oldest first. */
  levels: LevelSample[];
  continuesInBackground: boolean;
}

export interface StoppedRecording {
  phase: 'stopped';
  draft: RecordingDraft;
  audio: RecordedAudio;
  cause: StopCause;
}

export type RecorderState =
  /** `failed`: the microphone did not start or recorded nothing. */
  | { phase: 'idle' | 'starting' | 'stopping' | 'denied' | 'failed' }
  /** The recording reached the duration limit and was saved without asking. */
  | { phase: 'savedAtLimit'; title: string }
  | ActiveRecording
  | StoppedRecording;

export function isActiveRecording(state: RecorderState): state is ActiveRecording {
  return state.phase === 'recording' || state.phase === 'paused' || state.phase === 'interrupted';
}

const LEVEL_SAMPLE_COUNT = 60;
/** Room noise lies below this level, speech above it. */
const NOISE_FLOOR_DB = -55;

export function appendLevel(levels: LevelSample[], timeMs: number, levelDb: number): LevelSample[] {
  const level = Math.min(1, Math.max(0, 1 - levelDb / NOISE_FLOOR_DB));
  return [...levels.slice(1 - LEVEL_SAMPLE_COUNT), { timeMs, level }];
}

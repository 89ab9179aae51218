import { create } from 'zustand';

interface AudioFocusState {
  /** Pauses whatever played last. */
  pauseActivePlayer: (() => void) | null;
  isRecording: boolean;
}

export const useAudioFocus = create<AudioFocusState>(() => ({
  pauseActivePlayer: null,
  isRecording: false,
}));

/** Pauses any other player, so that only one thing plays at a time. */
export function claimAudioFocus(pause: () => void): void {
  const { pauseActivePlayer } = useAudioFocus.getState();
  if (pauseActivePlayer !== pause) pauseActivePlayer?.();
  useAudioFocus.setState({ pauseActivePlayer: pause });
}

/** Players are unmounted during a recording: on iOS, starting one reconfigures the audio session and ends the recording. */
export function setRecordingActive(isRecording: boolean): void {
  if (isRecording) useAudioFocus.getState().pauseActivePlayer?.();
  useAudioFocus.setState({ isRecording });
}

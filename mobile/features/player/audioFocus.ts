import { create } from 'zustand';

interface AudioFocusState {
  /** Pauses whatever played last. */
  pauseHolder: (() => void) | null;
  isRecording: boolean;
}

export const useAudioFocus = create<AudioFocusState>(() => ({
  pauseHolder: null,
  isRecording: false,
}));

/** Pauses any other player, so that only one thing plays at a time. */
export function claimAudioFocus(pause: () => void): void {
  const { pauseHolder } = useAudioFocus.getState();
  if (pauseHolder !== pause) pauseHolder?.();
  useAudioFocus.setState({ pauseHolder: pause });
}

/** Players are unmounted during a recording: on iOS, starting one reconfigures the audio session and ends the recording. */
export function setRecordingActive(isRecording: boolean): void {
  if (isRecording) useAudioFocus.getState().pauseHolder?.();
  useAudioFocus.setState({ isRecording });
}

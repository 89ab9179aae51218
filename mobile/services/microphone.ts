import { SECOND_MS } from '@cuebook/core/time';
import {
  AudioModule,
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type RecordingOptions,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

export interface MicrophoneStatus {
  /** False while paused, also when the system paused it for a call. */
  isRecording: boolean;
  durationMs: number;
  /** From -160 (silence) to 0 dBFS. */
  levelDb: number;
}

export interface MicrophoneSession {
  /** The `FileStore` path of the growing file. */
  path: string;
  /** False when recording pauses while the app is not on screen. */
  continuesInBackground: boolean;
  /** Starts or resumes. */
  record(remainingMs: number): void;
  pause(): void;
  getStatus(): MicrophoneStatus;
  /** Closes the file and releases the microphone. */
  stop(): Promise<void>;
}

export interface Microphone {
  isPermitted(): Promise<boolean>;
  /** Shows the system prompt unless the user has already answered it. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** `onEnded` reports that the system ended the session: an error, or Android's notification. */
  openSession(onEnded: (hasError: boolean) => void): Promise<MicrophoneSession>;
}

export const SILENCE_DB = -160;

/** AAC in ADTS frames stays playable up to the point of a crash; M4A would be unreadable. */
const RECORDING_OPTIONS: RecordingOptions = {
  directory: 'document',
  extension: '.aac',
  isMeteringEnabled: true,
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: 64_000,
  android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  web: {},
};

const KEEP_AWAKE_TAG = 'recording';

const PLAYBACK_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMix',
} as const;

/** From Android 13, the recording service needs permission to show its notification. */
export async function requestBackgroundPermission(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < 33) return true;
  return (await requestNotificationPermissionsAsync()).granted;
}

async function openSession(
  continuesInBackground: boolean,
  onEnded: (hasError: boolean) => void,
): Promise<MicrophoneSession> {
  await setAudioModeAsync({
    ...PLAYBACK_MODE,
    allowsRecording: true,
    allowsBackgroundRecording: continuesInBackground,
  });
  // `useAudioRecorder` would end the recording with its screen. The constructor takes flat options.
  const platformOptions = Platform.OS === 'ios' ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android;
  const recorder = new AudioModule.AudioRecorder({ ...RECORDING_OPTIONS, ...platformOptions });
  const subscription = recorder.addListener('recordingStatusUpdate', (status) => {
    if (status.isFinished) onEnded(status.hasError || status.mediaServicesDidReset === true);
  });

  async function stop(): Promise<void> {
    subscription.remove();
    try {
      await recorder.stop();
    } finally {
      recorder.release();
      if (!continuesInBackground) await deactivateKeepAwake(KEEP_AWAKE_TAG);
      await setAudioModeAsync(PLAYBACK_MODE);
    }
  }

  try {
    // Otherwise the screen timeout would pause the recording.
    if (!continuesInBackground) await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    await recorder.prepareToRecordAsync();
  } catch (error) {
    await stop();
    throw error;
  }

  return {
    // expo-audio writes to its own directory directly under the document directory.
    path: String(recorder.uri).split('/').slice(-2).join('/'),
    continuesInBackground,
    // Android suspends JavaScript timers in the background, so the native timer enforces the limit.
    record: (remainingMs) =>
      recorder.record(Platform.OS === 'android' ? { forDuration: remainingMs / SECOND_MS } : {}),
    pause: () => recorder.pause(),
    getStatus() {
      // On iOS the status can say "recording" after a call has taken the microphone. `record` would
      // then do nothing, so the status is corrected by pausing.
      if (!recorder.isRecording && recorder.getStatus().isRecording) recorder.pause();
      const { isRecording, durationMillis, metering = SILENCE_DB } = recorder.getStatus();
      return { isRecording, durationMs: durationMillis, levelDb: metering };
    },
    stop,
  };
}

export function createPhoneMicrophone(canRecordInBackground: () => Promise<boolean>): Microphone {
  return {
    isPermitted: async () => (await getRecordingPermissionsAsync()).granted,
    requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
    openSettings,
    openSession: async (onEnded) => openSession(await canRecordInBackground(), onEnded),
  };
}

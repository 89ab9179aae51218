import type { SourceOptions } from '@cuebook/core/api/sources';
import { MAX_DURATION_SEC } from '@cuebook/core/limits';
import { SECOND_MS } from '@cuebook/core/time';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';
import type { FileStore } from '../../services/fileStore';
import type { Microphone, MicrophoneSession } from '../../services/microphone';
import { setRecordingActive } from '../player/audioFocus';
import type { UploadQueue } from '../uploads/uploadQueue';
import {
  appendLevel,
  isActiveRecording,
  type RecorderState,
  type StopCause,
} from './recorderState';
import {
  collectAudio,
  formatDefaultTitle,
  readDraft,
  RECORDING_MIME_TYPE,
  removeDraft,
  writeDraft,
  type RecordingDraft,
} from './recordingDraft';

/** One account's recorder. It outlives its screen, so a recording continues while minimized. */
export interface Recorder {
  store: StoreApi<{ state: RecorderState }>;
  /** Does nothing while a recording is running or waits to be saved. */
  start(options: SourceOptions): Promise<void>;
  pause(): void;
  resume(): void;
  addMark(): Promise<void>;
  editDraft(fields: Partial<Pick<RecordingDraft, 'title' | 'options' | 'marks'>>): Promise<void>;
  stop(): Promise<void>;
  /** Hands the stopped recording to the upload queue. After a rejection the recording is still there. */
  save(): Promise<void>;
  discard(): Promise<void>;
  /** Returns to `idle` from a phase that only reports something. */
  dismiss(): void;
  /** Stops a running recording, which is offered again when the account next opens. */
  close(): Promise<void>;
}

interface RecorderOptions {
  userId: string;
  files: FileStore;
  microphone: Microphone;
  uploadQueue: UploadQueue;
}

const STATUS_INTERVAL_MS = 125;
const MAX_DURATION_MS = MAX_DURATION_SEC * SECOND_MS;
/** The audio is slightly shorter than the clock that ends it. */
const LIMIT_TOLERANCE_MS = 5 * SECOND_MS;

export async function openRecorder({
  userId,
  files,
  microphone,
  uploadQueue,
}: RecorderOptions): Promise<Recorder> {
  const store = createStore<{ state: RecorderState }>(() => ({ state: { phase: 'idle' } }));
  const getState = (): RecorderState => store.getState().state;
  const setState = (state: RecorderState): void => store.setState({ state });
  let session: MicrophoneSession | null = null;
  let starting = Promise.resolve();
  let statusTimer: ReturnType<typeof setInterval> | undefined;

  async function offerRecording(
    draft: RecordingDraft,
    cause: StopCause,
    elapsedMs: number,
  ): Promise<void> {
    const audio = await collectAudio(files, userId, draft);
    if (audio) {
      // The frames give no duration when the first one is damaged.
      const durationMs = audio.durationMs || elapsedMs;
      return setState({ phase: 'stopped', draft, audio: { ...audio, durationMs }, cause });
    }
    if (cause !== 'crash') setState({ phase: 'failed' });
    await removeDraft(userId);
  }

  async function save(): Promise<void> {
    const state = getState();
    if (state.phase !== 'stopped') return;
    const { capturePath, title, ...draft } = state.draft;
    const { durationMs, ...audio } = state.audio;
    await uploadQueue.addRecording({
      ...draft,
      ...audio,
      title: title.trim() || formatDefaultTitle(draft.createdAt),
      mimeType: RECORDING_MIME_TYPE,
      durationSec: durationMs > 0 ? Math.min(durationMs / SECOND_MS, MAX_DURATION_SEC) : null,
    });
    await removeDraft(userId);
    setState(state.cause === 'limit' ? { phase: 'savedAtLimit', title } : { phase: 'idle' });
  }

  /** Resolves to whether the microphone closed cleanly. The file is playable either way. */
  async function closeSession(): Promise<boolean> {
    const closingSession = session;
    session = null;
    clearInterval(statusTimer);
    const [result] = await Promise.allSettled([closingSession?.stop()]);
    setRecordingActive(false);
    return result.status === 'fulfilled';
  }

  async function finishRecording(cause: StopCause): Promise<void> {
    const state = getState();
    if (!isActiveRecording(state)) return;
    setState({ phase: 'stopping' });
    try {
      await offerRecording(state.draft, (await closeSession()) ? cause : 'error', state.elapsedMs);
      const stopped = getState();
      if (stopped.phase !== 'stopped') return;
      // Android ends the session itself at the limit, so the audio tells whether it was reached.
      if (cause === 'limit' || stopped.audio.durationMs >= MAX_DURATION_MS - LIMIT_TOLERANCE_MS) {
        setState({ ...stopped, cause: 'limit' });
        await save();
      }
    } catch (error) {
      // The phone's storage failed. The persisted draft is offered again by the next `start`.
      console.warn('Finishing the recording failed', error);
      if (getState().phase === 'stopping') setState({ phase: 'failed' });
    }
  }

  function readStatus(): void {
    const state = getState();
    if (!session || !isActiveRecording(state)) return;
    const { isRecording, durationMs, levelDb } = session.getStatus();
    if (durationMs >= MAX_DURATION_MS) return void finishRecording('limit');
    if (state.phase === 'paused') {
      // After an interruption the system resumes every recorder, also one that the user paused.
      if (isRecording) session.pause();
    } else if (isRecording) {
      const levels = appendLevel(state.levels, durationMs, levelDb);
      setState({ ...state, phase: 'recording', elapsedMs: durationMs, levels });
    } else if (state.phase === 'recording') {
      setState({ ...state, phase: 'interrupted' });
    }
  }

  async function recoverDraft(): Promise<boolean> {
    const draft = await readDraft(userId);
    if (!draft) return false;
    // A crash during `save` leaves the draft of a recording that the queue already holds.
    if (uploadQueue.store.getState().uploads.some(({ id }) => id === draft.id)) {
      await removeDraft(userId);
      return false;
    }
    await offerRecording(draft, 'crash', 0);
    return getState().phase === 'stopped';
  }

  async function openSession(options: SourceOptions): Promise<void> {
    setRecordingActive(true);
    session = await microphone.openSession((hasError) => {
      void finishRecording(hasError ? 'error' : 'user');
    });
    const { path: capturePath, continuesInBackground } = session;
    const createdAt = Date.now();
    const title = formatDefaultTitle(createdAt);
    const draft = { id: randomUUID(), capturePath, title, options, marks: [], createdAt };
    await writeDraft(userId, draft);
    session.record(MAX_DURATION_MS);
    setState({ phase: 'recording', draft, elapsedMs: 0, levels: [], continuesInBackground });
    statusTimer = setInterval(readStatus, STATUS_INTERVAL_MS);
  }

  async function startRecording(options: SourceOptions): Promise<void> {
    setState({ phase: 'starting' });
    try {
      // A new draft would replace one whose audio is not yet in the queue.
      if (await recoverDraft()) return;
      if (await microphone.requestPermission()) await openSession(options);
      else setState({ phase: 'denied' });
    } catch (error) {
      console.warn('Starting the recording failed', error);
      await closeSession();
      setState({ phase: 'failed' });
    }
  }

  const editDraft: Recorder['editDraft'] = async (fields) => {
    const state = getState();
    if (!('draft' in state)) return;
    const draft = { ...state.draft, ...fields };
    setState({ ...state, draft });
    await writeDraft(userId, draft);
  };

  await recoverDraft();

  return {
    store,
    save,
    editDraft,
    stop: () => finishRecording('user'),

    async start(options) {
      if ('draft' in getState() || ['starting', 'stopping'].includes(getState().phase)) return;
      starting = startRecording(options);
      await starting;
    },

    pause() {
      const state = getState();
      if (state.phase !== 'recording') return;
      if (session?.getStatus().isRecording) session.pause();
      setState({ ...state, phase: 'paused' });
    },

    resume() {
      const state = getState();
      if (!isActiveRecording(state)) return;
      try {
        if (!session?.getStatus().isRecording) session?.record(MAX_DURATION_MS - state.elapsedMs);
        setState({ ...state, phase: 'recording' });
      } catch (error) {
        // A call still holds the microphone.
        console.warn('Resuming the recording failed', error);
        setState({ ...state, phase: 'interrupted' });
      }
    },

    async addMark() {
      const state = getState();
      if (!isActiveRecording(state)) return;
      const mark = { id: randomUUID(), startMs: Math.round(state.elapsedMs), note: '' };
      await editDraft({ marks: [...state.draft.marks, mark] });
    },

    async discard() {
      const state = getState();
      if (state.phase !== 'stopped') return;
      await files.remove(state.audio.path);
      await removeDraft(userId);
      setState({ phase: 'idle' });
    },

    dismiss() {
      if (['denied', 'failed', 'savedAtLimit'].includes(getState().phase))
        setState({ phase: 'idle' });
    },

    async close() {
      await starting;
      await finishRecording('user');
    },
  };
}

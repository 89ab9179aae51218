import { HOUR_MS } from '@cuebook/core/time';
import { openRecorder } from '@cuebook/mobile/features/recorder/recorder';
import { openUploadQueue } from '@cuebook/mobile/features/uploads/uploadQueue';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createStore } from 'zustand';
import { createFakeMicrophone } from '../support/fakeMicrophone';
import { memoryAsyncStorage } from '../support/memoryAsyncStorage';
import { createMemoryFileStore } from '../support/memoryFileStore';

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('@react-native-async-storage/async-storage', async () => ({
  default: (await import('../support/memoryAsyncStorage')).memoryAsyncStorage,
}));

const OPTIONS = { sourceLang: 'en', targetLang: null, speakerCount: 2, collectionId: null };
/** A whole number of the fake microphone's frames. */
const CAPTURE_MS = 64_000;

let userId, files, microphone, uploadQueue, recorder;

/** Opens the account offline. Without a preceding `close`, this is the start after a crash. */
async function startApp() {
  vi.clearAllTimers();
  microphone = createFakeMicrophone(files);
  const connectivity = createStore(() => ({ isOnline: false }));
  uploadQueue = await openUploadQueue({ userId, files, connectivity });
  recorder = await openRecorder({ userId, files, microphone, uploadQueue });
}

const pollStatus = () => vi.advanceTimersToNextTimerAsync();
const getState = () => recorder.store.getState().state;
const getUploads = () => uploadQueue.store.getState().uploads;

async function capture(durationMs = CAPTURE_MS) {
  await microphone.capture(durationMs);
  await pollStatus();
}

async function startRecording() {
  await recorder.start(OPTIONS);
  await capture();
}

function fillDisk() {
  return vi.spyOn(memoryAsyncStorage, 'setItem').mockRejectedValue(new Error('Disk is full'));
}

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  userId = randomUUID();
  files = createMemoryFileStore();
  await startApp();
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

describe('recording', () => {
  test('queues a saved recording with its name, options and marks', async () => {
    await startRecording();
    await recorder.addMark();
    await capture();
    await recorder.stop();
    await recorder.editDraft({ title: ' Lecture 7 ' });
    await recorder.save();
    expect(getUploads()).toMatchObject([
      { title: 'Lecture 7', durationSec: 128, options: OPTIONS, marks: [{ startMs: CAPTURE_MS }] },
    ]);
    expect([...files.contents.keys()]).toEqual([getUploads()[0].path]);
  });

  test('names a recording after its time when the name is empty', async () => {
    await startRecording();
    await recorder.stop();
    await recorder.editDraft({ title: ' ' });
    await recorder.save();
    expect(getUploads()[0].title).toMatch(/^Recording, \w+ \d+ at \d+:\d\d [AP]M$/);
  });

  test('does not count paused time', async () => {
    await startRecording();
    recorder.pause();
    await capture();
    recorder.resume();
    await capture();
    expect(getState()).toMatchObject({ phase: 'recording', elapsedMs: 2 * CAPTURE_MS });
  });

  test('opens no session without permission', async () => {
    microphone.isGranted = false;
    await recorder.start(OPTIONS);
    expect([getState().phase, microphone.session]).toEqual(['denied', null]);
  });

  test('opens one session when started twice', async () => {
    const openSession = vi.spyOn(microphone, 'openSession');
    await Promise.all([recorder.start(OPTIONS), recorder.start(OPTIONS)]);
    expect(openSession).toHaveBeenCalledOnce();
  });

  test('reports a session that recorded nothing', async () => {
    await recorder.start(OPTIONS);
    await recorder.stop();
    expect(getState().phase).toBe('failed');
  });

  test('deletes a discarded recording for good', async () => {
    await startRecording();
    await recorder.stop();
    await recorder.discard();
    await startApp();
    expect([getState().phase, files.contents.size]).toEqual(['idle', 0]);
  });
});

describe('the duration limit', () => {
  test('stops and saves at five hours', async () => {
    await recorder.start(OPTIONS);
    await capture(5 * HOUR_MS + 1000);
    await vi.waitUntil(() => getState().phase === 'savedAtLimit');
    expect([getUploads()[0].durationSec, microphone.session]).toEqual([18_000, null]);
  });

  test('saves when the system ends the session at the limit while timers are suspended', async () => {
    await recorder.start(OPTIONS);
    await microphone.capture(5 * HOUR_MS);
    microphone.session.onEnded(false);
    await vi.waitUntil(() => getState().phase === 'savedAtLimit');
    expect(getUploads()).toHaveLength(1);
  });

  test('gives the microphone the remaining time on resume', async () => {
    await startRecording();
    recorder.pause();
    recorder.resume();
    expect(microphone.session.remainingMs).toBe(5 * HOUR_MS - CAPTURE_MS);
  });
});

describe('interruptions', () => {
  test('shows a phone call as an interruption and continues after it', async () => {
    await startRecording();
    microphone.session.isRecording = false;
    await pollStatus();
    expect(getState()).toMatchObject({ phase: 'interrupted', elapsedMs: CAPTURE_MS });

    microphone.session.isRecording = true;
    await pollStatus();
    expect(getState().phase).toBe('recording');
  });

  test('stays paused when the system resumes a recording that the user paused', async () => {
    await startRecording();
    recorder.pause();
    microphone.session.isRecording = true;
    await pollStatus();
    expect(microphone.session.isRecording).toBe(false);
  });

  test('stays interrupted when the microphone refuses to resume', async () => {
    const { openSession } = microphone;
    let session;
    microphone.openSession = async (onEnded) => (session = await openSession(onEnded));
    await startRecording();
    recorder.pause();
    session.record = () => {
      throw new Error('The microphone is in use');
    };
    recorder.resume();
    expect(getState().phase).toBe('interrupted');
  });

  test('keeps the audio when the system ends the session with an error', async () => {
    await startRecording();
    microphone.session.onEnded(true);
    await vi.waitUntil(() => getState().phase === 'stopped');
    expect(getState()).toMatchObject({ cause: 'error', audio: { durationMs: CAPTURE_MS } });
  });

  test('keeps the recording when a full disk fails the save', async () => {
    await startRecording();
    const fullDisk = fillDisk();
    await recorder.stop();
    await expect(recorder.save()).rejects.toThrow('Disk is full');
    fullDisk.mockRestore();
    await recorder.save();
    expect(getUploads()).toMatchObject([{ durationSec: 64 }]);
  });

  test('does not record when the draft cannot be persisted', async () => {
    fillDisk();
    await recorder.start(OPTIONS);
    expect([getState().phase, microphone.session]).toEqual(['failed', null]);
  });

  test('offers the audio from where it was recorded when it cannot be moved', async () => {
    await startRecording();
    const { path } = microphone.session;
    vi.spyOn(files, 'move').mockRejectedValue(new Error('Disk is full'));
    await startApp();
    expect(getState()).toMatchObject({ phase: 'stopped', audio: { path } });
  });
});

describe('recovery', () => {
  test('offers the audio and the marks after a crash during recording', async () => {
    await startRecording();
    await recorder.addMark();
    await microphone.capture(CAPTURE_MS);
    await startApp();
    expect(getState()).toMatchObject({
      phase: 'stopped',
      cause: 'crash',
      audio: { durationMs: 2 * CAPTURE_MS },
      draft: { marks: [{ startMs: CAPTURE_MS }] },
    });
  });

  test('offers a recording that sign-out stopped', async () => {
    await startRecording();
    await recorder.close();
    expect(microphone.session).toBeNull();
    await startApp();
    expect(getState().audio.durationMs).toBe(CAPTURE_MS);
  });

  test('releases the microphone when sign-out happens while it starts', async () => {
    await Promise.all([recorder.start(OPTIONS), recorder.close()]);
    expect(microphone.session).toBeNull();
  });

  test('keeps the audio when the account reopens while it is still closing', async () => {
    await startRecording();
    const options = { userId, files, microphone, uploadQueue };
    [, recorder] = await Promise.all([openRecorder(options), openRecorder(options)]);
    expect(getState().audio.durationMs).toBe(CAPTURE_MS);
  });

  test('offers nothing to another account', async () => {
    await startRecording();
    userId = randomUUID();
    await startApp();
    expect(getState().phase).toBe('idle');
  });

  test('starts no recording over one that is not saved', async () => {
    await startRecording();
    await startApp();
    await recorder.start(OPTIONS);
    expect([getState().phase, microphone.session]).toEqual(['stopped', null]);
  });

  test('queues a recording once after a crash during its save', async () => {
    await startRecording();
    await recorder.stop();
    vi.spyOn(memoryAsyncStorage, 'removeItem').mockRejectedValueOnce(new Error('Crash'));
    await expect(recorder.save()).rejects.toThrow('Crash');
    await startApp();
    expect([getState().phase, getUploads().length]).toEqual(['idle', 1]);
  });
});

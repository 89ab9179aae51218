import type { FileStore } from '@cuebook/mobile/services/fileStore';
import {
  SILENCE_DB,
  type Microphone,
  type MicrophoneSession,
} from '@cuebook/mobile/services/microphone';

function measureLevelDb(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return Math.max(SILENCE_DB, 20 * Math.log10(peak));
}

async function openSession(files: FileStore): Promise<MicrophoneSession> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const audioContext = new AudioContext();
  const analyser = audioContext.createAnalyser();
  audioContext.createMediaStreamSource(stream).connect(analyser);
  const recorder = new MediaRecorder(stream);
  const path = `browserAudio/${crypto.randomUUID()}`;
  let pausedDurationMs = 0;
  let resumedAt = 0;

  const getDurationMs = (): number =>
    pausedDurationMs + (recorder.state === 'recording' ? Date.now() - resumedAt : 0);

  return {
    path,
    continuesInBackground: true,
    record() {
      resumedAt = Date.now();
      if (recorder.state === 'paused') recorder.resume();
      else recorder.start();
    },
    pause() {
      pausedDurationMs = getDurationMs();
      recorder.pause();
    },
    getStatus: () => ({
      isRecording: recorder.state === 'recording',
      durationMs: getDurationMs(),
      levelDb: measureLevelDb(analyser),
    }),
    async stop() {
      if (recorder.state !== 'inactive') {
        const { data } = await new Promise<BlobEvent>((resolve) => {
          recorder.addEventListener('dataavailable', resolve);
          recorder.stop();
        });
        await files.write(path, new Uint8Array(await data.arrayBuffer()));
      }
      for (const track of stream.getTracks()) track.stop();
      await audioContext.close();
    },
  };
}

/** Records WebM, which the server recognizes by its content. */
export function createBrowserMicrophone(files: FileStore): Microphone {
  return {
    isPermitted: async () =>
      (await navigator.permissions.query({ name: 'microphone' })).state === 'granted',
    async requestPermission() {
      const [request] = await Promise.allSettled([
        navigator.mediaDevices.getUserMedia({ audio: true }),
      ]);
      if (request.status === 'rejected') return false;
      for (const track of request.value.getTracks()) track.stop();
      return true;
    },
    openSettings: async () => window.alert("Allow the microphone in the browser's site settings."),
    openSession: () => openSession(files),
  };
}

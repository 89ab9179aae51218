import { randomUUID } from 'node:crypto';

/** An ADTS header without payload: 8,000 Hz and four blocks, which last 512 ms. */
const ADTS_FRAME = Buffer.from([0xff, 0xf1, 0x6c, 0x40, 0x00, 0xff, 0xff]);
const ADTS_FRAME_DURATION_MS = 512;

/** A `Microphone` whose clock only `capture` advances. Tests assign to its fields. */
export function createFakeMicrophone(files) {
  const microphone = {
    isGranted: true,
    continuesInBackground: true,
    settingsOpenCount: 0,
    /** The open session's state, or null. */
    session: null,

    isPermitted: async () => microphone.isGranted,
    requestPermission: async () => microphone.isGranted,
    openSettings: async () => void (microphone.settingsOpenCount += 1),

    async openSession(onEnded) {
      const path = `Audio/recording-${randomUUID()}.aac`;
      const session = { path, isRecording: false, durationMs: 0, levelDb: -20, onEnded };
      microphone.session = session;
      return {
        path,
        continuesInBackground: microphone.continuesInBackground,
        record: (remainingMs) => Object.assign(session, { isRecording: true, remainingMs }),
        pause: () => Object.assign(session, { isRecording: false }),
        getStatus: () => session,
        stop: async () => void (microphone.session = null),
      };
    },

    /** Appends `durationMs` of audio to the session's file, unless it is paused. */
    async capture(durationMs) {
      const { session } = microphone;
      if (!session.isRecording) return;
      const totalMs = session.durationMs + durationMs;
      const frameCount = Math.floor(totalMs / ADTS_FRAME_DURATION_MS);
      await files.write(session.path, Buffer.alloc(frameCount * ADTS_FRAME.length, ADTS_FRAME));
      session.durationMs = totalMs;
    },
  };
  return microphone;
}

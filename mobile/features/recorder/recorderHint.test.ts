import { MINUTE_MS } from '@cuebook/core/time';
import { getRecorderHint } from './recorderHint';

describe('getRecorderHint', () => {
  const recording = { phase: 'recording', elapsedMs: MINUTE_MS, continuesInBackground: true };

  test.each([
    ['when your screen is locked', recording, true, 120],
    ["You're offline", recording, false, 120],
    ['allow its notifications', { ...recording, continuesInBackground: false }, true, 120],
    ['longer than your minutes left', recording, true, 0],
    ['Stops and saves in 5 minutes', { ...recording, elapsedMs: 295 * MINUTE_MS }, false, 0],
    ['A call or another app', { ...recording, phase: 'interrupted' }, false, 0],
  ])('says "%s"', (text, state, isOnline, availableMinutes) => {
    expect(getRecorderHint(state, isOnline, availableMinutes).text).toContain(text);
  });
});

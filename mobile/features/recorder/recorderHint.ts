import { MAX_DURATION_SEC } from '@cuebook/core/limits';
import { formatCount } from '@cuebook/core/plurals';
import type { IconName } from '../../components/Icon';
import type { RecorderState } from './recorderState';

export interface RecorderHint {
  icon: IconName;
  text: string;
  isWarning: boolean;
}

const LIMIT_WARNING_MINUTES = 10;

/** The one line under the timer: the applicable hint with the highest priority. */
export function getRecorderHint(
  state: RecorderState,
  isOnline: boolean,
  availableMinutes: number,
): RecorderHint {
  const createWarning = (icon: IconName, text: string): RecorderHint => ({
    icon,
    text,
    isWarning: true,
  });
  if (state.phase === 'failed') {
    return createWarning(
      'warning',
      "Nothing was recorded. End any call, check your phone's free space and try again.",
    );
  }
  if (state.phase === 'interrupted') {
    return createWarning(
      'warning',
      'A call or another app paused this. Everything so far is safe.',
    );
  }
  if (state.phase === 'paused')
    return { icon: 'checkCircle', text: 'Everything so far is safe', isWarning: false };
  if (state.phase === 'recording') {
    const elapsedMinutes = state.elapsedMs / 60_000;
    const minutesToLimit = Math.ceil(MAX_DURATION_SEC / 60 - elapsedMinutes);
    if (minutesToLimit <= LIMIT_WARNING_MINUTES) {
      return createWarning(
        'clock',
        `Stops and saves in ${formatCount(minutesToLimit, 'minute')}, at 5 hours.`,
      );
    }
    if (!state.continuesInBackground) {
      return createWarning(
        'bell',
        'Keep Cuebook on screen. To record while locked, allow its notifications.',
      );
    }
    if (elapsedMinutes > availableMinutes) {
      return createWarning(
        'phone',
        "This is longer than your minutes left. We'll keep it on your phone.",
      );
    }
  }
  if (!isOnline) return createWarning('offline', "You're offline. This will upload later.");
  return { icon: 'lock', text: 'Keeps recording when your screen is locked', isWarning: false };
}

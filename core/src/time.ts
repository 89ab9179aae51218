import { formatCount } from './plurals';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

function splitTime(timeMs: number): { hours: number; minutes: number; seconds: number } {
  const totalSeconds = Math.floor(Math.max(0, timeMs) / SECOND_MS);
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

/** `04:12`, or `1:04:12` from one hour on. */
export function formatTimestamp(timeMs: number): string {
  const { hours, minutes, seconds } = splitTime(timeMs);
  const minutesAndSeconds = [minutes, seconds].map((n) => String(n).padStart(2, '0')).join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** `4 minutes 12 seconds`, for screen readers. */
export function formatSpokenTime(timeMs: number): string {
  const { hours, minutes, seconds } = splitTime(timeMs);
  const parts = [
    hours > 0 && formatCount(hours, 'hour'),
    minutes > 0 && formatCount(minutes, 'minute'),
    (seconds > 0 || hours + minutes === 0) && formatCount(seconds, 'second'),
  ];
  return parts.filter(Boolean).join(' ');
}

/** `49 min` or `1 h 5 min`, rounded up to whole minutes. */
export function formatDuration(durationSec: number): string {
  const { hours, minutes } = splitTime(Math.ceil(durationSec / 60) * MINUTE_MS);
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Index of the last item that starts at or before `timeMs`, or -1. `items` is sorted by `startMs`. */
export function findIndexAtTime(items: readonly { startMs: number }[], timeMs: number): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((items[middle]?.startMs ?? Infinity) <= timeMs) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

import { CuebookError } from '@cuebook/core/errors';
import { MINUTE_MS } from '@cuebook/core/time';
import { execa, ExecaError } from 'execa';

const METADATA_TIMEOUT_MS = MINUTE_MS;
const DOWNLOAD_TIMEOUT_MS = 25 * MINUTE_MS;
const MAX_OUTPUT_BYTES = 32 * 1024 ** 2;

const COMMON_ARGUMENTS = [
  ...['--ignore-config', '--no-plugin-dirs', '--no-playlist', '--no-progress'],
  // Without the generic extractor, a redirect cannot lead yt-dlp to another site's page.
  ...['--use-extractors', 'youtube,BiliBili'],
  ...['--extractor-args', 'youtube:skip=translated_subs'],
  ...['--js-runtimes', `node:${process.execPath}`],
  ...['--socket-timeout', '20', '--retries', '3', '--abort-on-unavailable-fragments'],
];

/** Tested first: YouTube's rate limit message also contains "Video unavailable". */
const BLOCKED_PATTERN = /not a bot|try again later|captcha|HTTP Error (403|412|429)|rate.limit/i;
const UNAVAILABLE_PATTERN = new RegExp(
  [
    'private video|video is private|confirm your age|age-restricted|members.only|join this channel',
    'video unavailable|video is (unavailable|not available)|no longer available|has been removed',
    'available in your country|geo.restrict|supporter-only|only available for registered users',
    'HTTP Error 404|DRM protected',
  ].join('|'),
  'i',
);
const UPCOMING_PATTERN = /live event will begin|premieres in/i;

export function createUnfinishedStreamError(): CuebookError {
  return new CuebookError('source_unavailable', 'The video is a stream that has not ended', {
    userMessage: "This stream hasn't ended yet. Add it once its recording is available.",
  });
}

/** Maps the site's refusals to error codes. Other failures, such as a missing program, stay as they are. */
function classifyFailure(error: unknown): unknown {
  if (!(error instanceof ExecaError)) return error;
  const errorLines =
    String(error.stderr)
      .match(/^ERROR:.*/gm)
      ?.join('\n') ?? '';
  const message = `yt-dlp failed: ${errorLines}`;
  if (error.timedOut) return new CuebookError('site_blocked', 'yt-dlp timed out');
  if (BLOCKED_PATTERN.test(errorLines)) return new CuebookError('site_blocked', message);
  if (UPCOMING_PATTERN.test(errorLines)) return createUnfinishedStreamError();
  if (UNAVAILABLE_PATTERN.test(errorLines)) return new CuebookError('source_unavailable', message);
  return error;
}

export async function runYtDlp(
  ytDlpPath: string,
  commandArguments: string[],
  input = '',
): Promise<{ stdout: string; stderr: string }> {
  try {
    return await execa(ytDlpPath, [...COMMON_ARGUMENTS, ...commandArguments], {
      input,
      timeout: METADATA_TIMEOUT_MS,
      maxBuffer: MAX_OUTPUT_BYTES,
    });
  } catch (error) {
    throw classifyFailure(error);
  }
}

/** Yields standard output, and throws at its end when yt-dlp failed. Ending early stops the process. */
export async function* streamYtDlp(
  ytDlpPath: string,
  commandArguments: string[],
): AsyncGenerator<Uint8Array> {
  const subprocess = execa(ytDlpPath, [...COMMON_ARGUMENTS, ...commandArguments], {
    stdin: 'ignore',
    buffer: { stdout: false },
    timeout: DOWNLOAD_TIMEOUT_MS,
    reject: false,
  });
  try {
    yield* subprocess.stdout;
    const result = await subprocess;
    if (result.failed) throw classifyFailure(result);
  } finally {
    subprocess.kill();
  }
}

import { MINUTE_MS } from '@cuebook/core/time';
import { execa } from 'execa';
import { createInterface } from 'node:readline';
import { buffer } from 'node:stream/consumers';
import type { MediaPrograms } from '../context';
import { getInputArguments } from './inputArguments';

/** Below the 30-minute limit of a task function, so that the task can still report the failure. */
const DEFAULT_TIMEOUT_MS = 25 * MINUTE_MS;
const PROBE_TIMEOUT_MS = 2 * MINUTE_MS;
const RETAINED_LOG_LINE_COUNT = 10;

/**
 * ffmpeg takes a failed read for the end of the input and exits with 0, so only its log shows the
 * loss. Status 416 is excluded: it answers a seek past the end of a truncated file.
 */
const NETWORK_FAILURE_PATTERN =
  /^\[(https?|tcp) @ \w+\] (HTTP error (?!416)|Connection to .* failed)|^https?:\S+: (Input\/output error|Connection )/;

export interface FfmpegCommand {
  /** An HTTP or HTTPS URL, a file path, or the bytes to send to standard input. */
  input: string | Uint8Array | AsyncIterable<Uint8Array>;
  /** Arguments that precede `-i`, such as `-ss`. */
  inputOptions?: string[];
  /** Arguments that follow the input, ending with the output: `pipe:1` or a file path. */
  outputOptions: string[];
  timeoutMs?: number;
  /** Raises the log level to `info` and receives each line, such as those of `showinfo`. */
  onLogLine?: (line: string) => void;
}

/** `log` holds the last lines of standard error. */
export class MediaProgramError extends Error {
  readonly log: string;

  constructor(message: string, log: string) {
    super(`${message}: ${log}`);
    this.name = 'MediaProgramError';
    this.log = log;
  }
}

/** Storage failed, so the same command can succeed later. */
export class MediaReadError extends MediaProgramError {}

async function* streamProgram(
  programPath: string,
  programArguments: string[],
  command: Pick<FfmpegCommand, 'input' | 'timeoutMs' | 'onLogLine'>,
): AsyncGenerator<Uint8Array> {
  const subprocess = execa(programPath, programArguments, {
    stdin: typeof command.input === 'string' ? 'ignore' : [command.input],
    timeout: command.timeoutMs ?? DEFAULT_TIMEOUT_MS,
    killSignal: 'SIGKILL',
    encoding: 'buffer',
    buffer: false,
    reject: false,
  });
  const logLines: string[] = [];
  let networkFailure: string | undefined;
  createInterface({ input: subprocess.stderr }).on('line', (line) => {
    command.onLogLine?.(line);
    if (NETWORK_FAILURE_PATTERN.test(line)) networkFailure = line;
    if (logLines.push(line) > RETAINED_LOG_LINE_COUNT) logLines.shift();
  });
  try {
    yield* subprocess.stdout;
    const result = await subprocess;
    if (networkFailure) throw new MediaReadError('Input read failed', networkFailure);
    if (result.failed) throw new MediaProgramError(result.shortMessage ?? '', logLines.join('\n'));
  } finally {
    // Ends the process when the consumer stops early.
    subprocess.kill();
  }
}

/** Yields standard output with backpressure, then throws if ffmpeg failed or timed out. */
export function streamFfmpeg(
  programs: MediaPrograms,
  command: FfmpegCommand,
): AsyncGenerator<Uint8Array> {
  const programArguments = [
    ...['-hide_banner', '-nostdin', '-nostats', '-y'],
    ...['-loglevel', command.onLogLine ? 'info' : 'warning'],
    ...(command.inputOptions ?? []),
    ...getInputArguments(typeof command.input === 'string' ? command.input : 'pipe:0'),
    ...command.outputOptions,
  ];
  return streamProgram(programs.ffmpegPath, programArguments, command);
}

/** Resolves to standard output, which must fit in memory. */
export function runFfmpeg(programs: MediaPrograms, command: FfmpegCommand): Promise<Buffer> {
  return buffer(streamFfmpeg(programs, command));
}

/** Resolves to ffprobe's JSON output. `input` is an HTTP or HTTPS URL, or a file path. */
export async function runFfprobe(
  programs: MediaPrograms,
  input: string,
  options: string[],
): Promise<unknown> {
  const programArguments = [
    ...['-loglevel', 'warning', '-print_format', 'json'],
    ...options,
    ...getInputArguments(input),
  ];
  const output = await buffer(
    streamProgram(programs.ffprobePath, programArguments, { input, timeoutMs: PROBE_TIMEOUT_MS }),
  );
  return JSON.parse(output.toString());
}

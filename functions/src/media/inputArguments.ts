/**
 * Demuxers of self-contained audio and video. Those that open further files or addresses (hls,
 * dash, concat, image2) are absent. `s16le` is for raw PCM, which is never detected by content.
 */
const ALLOWED_DEMUXERS = [
  ...['mov', 'matroska', 'avi', 'asf', 'flv', 'mpeg', 'mpegts', 'ogg'],
  ...['aac', 'ac3', 'aiff', 'amr', 'caf', 'flac', 'mp3', 'w64', 'wav', 's16le'],
];

const READ_TIMEOUT_MICROSECONDS = 60_000_000;

/** Storage closes a connection that is idle while the consumer applies backpressure. */
const NETWORK_OPTIONS = [
  ...['-reconnect', '1', '-reconnect_delay_max', '2'],
  ...['-rw_timeout', String(READ_TIMEOUT_MICROSECONDS)],
];

function getProtocolOptions(input: string): string[] {
  if (input.startsWith('https://')) {
    return ['-protocol_whitelist', 'https,tls,tcp', '-tls_verify', '1', ...NETWORK_OPTIONS];
  }
  if (input.startsWith('http://')) return ['-protocol_whitelist', 'http,tcp', ...NETWORK_OPTIONS];
  return ['-protocol_whitelist', input === 'pipe:0' ? 'pipe' : 'file'];
}

/** Opens `input` with only its own protocol and the allowed demuxers. */
export function getInputArguments(input: string): string[] {
  return [...getProtocolOptions(input), '-format_whitelist', ALLOWED_DEMUXERS.join(), '-i', input];
}

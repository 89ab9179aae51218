import { SECOND_MS } from '@cuebook/core/time';
import type { FileStore } from '../../services/fileStore';

const HEADER_SIZE_BYTES = 7;
const SAMPLES_PER_BLOCK = 1024;
const READ_SIZE_BYTES = 1024 ** 2;
const SAMPLE_RATES = [
  96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8000,
];

/** Null unless an ADTS header (ISO/IEC 13818-7, 6.2) starts at `offset`. */
function readFrame(
  view: DataView,
  offset: number,
): { sizeBytes: number; durationMs: number } | null {
  const sampleRate = SAMPLE_RATES[(view.getUint8(offset + 2) >> 2) & 0xf];
  const sizeBytes = (view.getUint32(offset + 3) >>> 13) & 0x1fff;
  const hasSyncWord = (view.getUint16(offset) & 0xfff6) === 0xfff0;
  if (!hasSyncWord || !sampleRate || sizeBytes < HEADER_SIZE_BYTES) return null;
  const blockCount = (view.getUint8(offset + 6) & 0x3) + 1;
  return { sizeBytes, durationMs: (blockCount * SAMPLES_PER_BLOCK * SECOND_MS) / sampleRate };
}

/**
 * Sums the frames of an ADTS file up to its end or its first damaged frame. The format stores no
 * duration, and the recorder's own clock is lost in a crash.
 */
export async function measureAdtsDurationMs(files: FileStore, path: string): Promise<number> {
  const sizeBytes = (await files.getSize(path)) ?? 0;
  let durationMs = 0;
  let offset = 0;
  while (offset + HEADER_SIZE_BYTES <= sizeBytes) {
    const length = Math.min(READ_SIZE_BYTES, sizeBytes - offset);
    const bytes = await files.readBytes(path, { offset, length });
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    let frameOffset = 0;
    while (frameOffset + HEADER_SIZE_BYTES <= length) {
      const frame = readFrame(view, frameOffset);
      if (!frame) return durationMs;
      durationMs += frame.durationMs;
      frameOffset += frame.sizeBytes;
    }
    offset += frameOffset;
  }
  return durationMs;
}

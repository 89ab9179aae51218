const HEADER_SIZE_BYTES = 44;
const FORMAT_CHUNK_SIZE_BYTES = 16;
const PCM_FORMAT_TAG = 1;
const CHANNEL_COUNT = 1;

/** A mono 16-bit WAV file. */
export function encodeWav(samples: Int16Array, sampleRateHz: number): Buffer<ArrayBuffer> {
  const header = Buffer.alloc(HEADER_SIZE_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_SIZE_BYTES - 8 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(FORMAT_CHUNK_SIZE_BYTES, 16);
  header.writeUInt16LE(PCM_FORMAT_TAG, 20);
  header.writeUInt16LE(CHANNEL_COUNT, 22);
  header.writeUInt32LE(sampleRateHz, 24);
  header.writeUInt32LE(sampleRateHz * samples.BYTES_PER_ELEMENT, 28);
  header.writeUInt16LE(samples.BYTES_PER_ELEMENT, 32);
  header.writeUInt16LE(samples.BYTES_PER_ELEMENT * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  const data = new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
  return Buffer.concat([header, data]);
}

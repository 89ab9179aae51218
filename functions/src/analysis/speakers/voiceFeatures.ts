import { deserialize, serialize } from 'node:v8';
import { z } from 'zod';
import { SAMPLES_PER_MS, type Interval } from '../speech/samples';
import { computeSpectralFrame, WINDOW_SAMPLE_COUNT } from './cepstrum';

export const FRAME_MS = 16;
const BLOCK_FRAME_COUNT = 16;
/** Frames this far below the region's loud ones describe the room, not the voice. */
const DYNAMIC_RANGE_DB = 40;
const LOUD_FRAME_QUANTILE = 0.9;
/** Coefficients are stored as bytes, in steps of a quarter. */
const QUANTIZATION_SCALE = 4;

/** About a quarter second of speech: the smallest unit that gets a speaker. */
const voiceBlockSchema = z.object({
  startMs: z.number(),
  endMs: z.number(),
  followsPause: z.boolean(),
  /** `COEFFICIENT_COUNT` values per frame. Never empty. */
  coefficients: z.instanceof(Int8Array),
});
export type VoiceBlock = z.infer<typeof voiceBlockSchema>;

/** Divides `items` into consecutive groups of nearly equal size, close to `targetSize`. */
export function divideEvenly<Item>(items: Item[], targetSize: number): Item[][] {
  const groupCount = Math.max(1, Math.round(items.length / targetSize));
  const getOffset = (index: number): number => Math.round((index * items.length) / groupCount);
  return Array.from({ length: groupCount }, (_, index) =>
    items.slice(getOffset(index), getOffset(index + 1)),
  );
}

function quantizeCoefficient(value: number): number {
  return Math.max(-128, Math.min(127, Math.round(value * QUANTIZATION_SCALE)));
}

function extractRegionBlocks(samples: Int16Array, region: Interval): VoiceBlock[] {
  const frameCount = Math.floor((region.endMs - region.startMs) / FRAME_MS);
  const frames = Array.from({ length: frameCount }, (_, index) => {
    const startMs = region.startMs + index * FRAME_MS;
    const offset = (startMs + FRAME_MS / 2) * SAMPLES_PER_MS - WINDOW_SAMPLE_COUNT / 2;
    return { startMs, ...computeSpectralFrame(samples, offset) };
  });
  const energiesDb = Float64Array.from(frames, ({ energyDb }) => energyDb).sort();
  const loudDb = energiesDb[Math.floor(frameCount * LOUD_FRAME_QUANTILE)] ?? 0;
  return divideEvenly(frames, BLOCK_FRAME_COUNT)
    .map((blockFrames) => {
      const startMs = blockFrames[0]?.startMs ?? region.startMs;
      const values = blockFrames
        .filter(({ energyDb }) => energyDb > loudDb - DYNAMIC_RANGE_DB)
        .flatMap(({ coefficients }) => coefficients.map(quantizeCoefficient));
      return {
        startMs,
        endMs: startMs + blockFrames.length * FRAME_MS,
        coefficients: new Int8Array(values),
      };
    })
    .filter(({ coefficients }) => coefficients.length > 0)
    .map((block, index) => ({ ...block, followsPause: index === 0 }));
}

export function extractVoiceBlocks(samples: Int16Array, speechRegions: Interval[]): VoiceBlock[] {
  return speechRegions.flatMap((region) => extractRegionBlocks(samples, region));
}

export function encodeVoiceBlocks(blocks: VoiceBlock[]): Uint8Array {
  return serialize(blocks);
}

export function decodeVoiceBlocks(bytes: Uint8Array): VoiceBlock[] {
  return z.array(voiceBlockSchema).parse(deserialize(bytes));
}

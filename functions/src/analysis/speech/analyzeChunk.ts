import { encodeVoiceBlocks, extractVoiceBlocks } from '../speakers/voiceFeatures';
import { detectSpeechRegions } from './detectSpeech';
import { shiftInterval, type Interval } from './samples';

export interface ChunkAnalysis {
  /** Relative to the start of the source. */
  speechRegions: Interval[];
  /** Input for `assignSpeakers`; at most 500 kB for five minutes. */
  voiceFeatures: Uint8Array;
}

export async function analyzeAudioChunk(
  samples: Int16Array,
  startMs: number,
): Promise<ChunkAnalysis> {
  const regions = await detectSpeechRegions(samples);
  const blocks = extractVoiceBlocks(samples, regions);
  return {
    speechRegions: regions.map((region) => shiftInterval(region, startMs)),
    voiceFeatures: encodeVoiceBlocks(blocks.map((block) => shiftInterval(block, startMs))),
  };
}

import { getSourcePath, type SourceAddress } from '@cuebook/core/paths';
import type { RunAddress } from './runStore';

export function getSourcePrefix(address: SourceAddress): string {
  return `${getSourcePath(address)}/`;
}

export function getOriginalKey(address: SourceAddress): string {
  return `${getSourcePrefix(address)}original`;
}

export function getRenditionKey(address: SourceAddress): string {
  return `${getSourcePrefix(address)}rendition.m4a`;
}

export function getImageKey(address: SourceAddress, name: string): string {
  return `${getSourcePrefix(address)}images/${name}.jpg`;
}

/** Small results that a retry needs. Deleted when the source is ready. */
export function getWorkPrefix(address: SourceAddress): string {
  return `${getSourcePrefix(address)}work/`;
}

export function getVoiceFeaturesKey(address: SourceAddress, chunkStartMs: number): string {
  return `${getWorkPrefix(address)}voice-${chunkStartMs}`;
}

/** Downloaded tracks and decoded audio. Deleted when the run ends, whatever its outcome. */
export function getRunPrefix(address: RunAddress): string {
  return `${getSourcePrefix(address)}runs/${address.runId}/`;
}

export function getTrackKey(address: RunAddress, track: 'audio' | 'video'): string {
  return `${getRunPrefix(address)}${track}`;
}

export function getChunkAudioKey(address: RunAddress, chunkStartMs: number): string {
  return `${getRunPrefix(address)}chunk-${chunkStartMs}.pcm`;
}

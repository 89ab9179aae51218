import type { Matrix } from 'ml-matrix';
import { selectEvenly } from '../selectEvenly';
import {
  isRecurringSound,
  measureClusterDistance,
  areDifferentSpeakers,
  type VoiceCluster,
} from './clusterDistance';
import {
  computePriorCovariance,
  fitGaussian,
  sumStatistics,
  type FrameStatistics,
  type Gaussian,
} from './gaussian';
import { labelBlocks, type BlockStatistics } from './labelBlocks';
import { createSeedClusters } from './seedClusters';
import { divideEvenly } from './voiceFeatures';

/** Two seconds without a pause, which rarely hold more than one speaker. */
const PIECE_BLOCK_COUNT = 8;
/** Seeding is quadratic in the number of pieces. */
const MAX_SEED_PIECE_COUNT = 160;
const MAX_SEED_CLUSTER_COUNT = 16;
const MIN_BLOCKS_PER_SEED_CLUSTER = 12;

type Cluster = VoiceCluster & { statistics: FrameStatistics };

function createPieces(blocks: BlockStatistics[]): FrameStatistics[] {
  const regions: FrameStatistics[][] = [];
  for (const { followsPause, statistics } of blocks) {
    if (followsPause || regions.length === 0) regions.push([]);
    regions.at(-1)?.push(statistics);
  }
  return regions.flatMap((region) => divideEvenly(region, PIECE_BLOCK_COUNT)).map(sumStatistics);
}

/** Reassigns every block to its most likely cluster. A cluster that keeps no block disappears. */
function reassignBlocks(
  blocks: BlockStatistics[],
  clusters: FrameStatistics[],
  prior: Matrix,
): Cluster[] {
  const labels = labelBlocks(
    blocks,
    clusters.map((statistics) => fitGaussian(statistics, prior)),
  );
  const turnLabels = labels.filter((label, index) => label !== labels[index - 1]);
  return Array.from(new Set(turnLabels), (label) => {
    const members = blocks.filter((_, index) => labels[index] === label);
    const statistics = sumStatistics(members.map((block) => block.statistics));
    const turnCount = turnLabels.filter((turnLabel) => turnLabel === label).length;
    return { ...fitGaussian(statistics, prior), statistics, turnCount };
  });
}

function countFrames(clusters: Cluster[]): number {
  return clusters.reduce((sum, { frameCount }) => sum + frameCount, 0);
}

function findClosestPair(clusters: Cluster[]): { pair: Cluster[]; distance: number } {
  const totalFrameCount = countFrames(clusters);
  return clusters
    .flatMap((first, index) =>
      clusters.slice(index + 1).map((second) => ({
        pair: [first, second],
        distance: measureClusterDistance(first, second, totalFrameCount),
      })),
    )
    .reduce((closest, candidate) => (candidate.distance < closest.distance ? candidate : closest));
}

/**
 * One Gaussian per speaker of `blocks`, which must not be empty. It starts with too many clusters
 * and merges the closest pair, until `speakerCount` remain or, without one, until all are distinct.
 */
export function findVoices(blocks: BlockStatistics[], speakerCount: number | null): Gaussian[] {
  const pieces = createPieces(blocks);
  const prior = computePriorCovariance(pieces);
  const minCount = speakerCount ?? 1;
  const seedCount = Math.max(
    minCount,
    Math.min(MAX_SEED_CLUSTER_COUNT, Math.round(blocks.length / MIN_BLOCKS_PER_SEED_CLUSTER)),
  );
  const seeds = createSeedClusters(selectEvenly(pieces, MAX_SEED_PIECE_COUNT), prior, seedCount);

  let clusters = reassignBlocks(blocks, seeds, prior);
  const mergedDistances: number[] = [];
  while (clusters.length > minCount) {
    const { pair, distance } = findClosestPair(clusters);
    if (speakerCount === null && areDifferentSpeakers(distance, mergedDistances)) break;
    mergedDistances.push(distance);
    const others = clusters.filter((cluster) => !pair.includes(cluster));
    const merged = sumStatistics(pair.map(({ statistics }) => statistics));
    clusters = reassignBlocks(
      blocks,
      [merged, ...others.map(({ statistics }) => statistics)],
      prior,
    );
  }
  if (speakerCount !== null) return clusters;
  return clusters.filter((cluster) => !isRecurringSound(cluster, countFrames(clusters)));
}

import type { Matrix } from 'ml-matrix';
import {
  computeLogDeterminant,
  fitGaussian,
  PRIOR_FRAME_COUNT,
  sumStatistics,
  type FrameStatistics,
} from './gaussian';

interface Cluster {
  statistics: FrameStatistics;
  /** The negative log-likelihood of the frames under their own Gaussian, up to a constant. */
  cost: number;
}

interface Merge {
  first: Cluster;
  second: Cluster;
  addedCost: number;
}

/** Agglomerative clustering by likelihood ratio: merges the cheapest pair until `clusterCount` remain. */
export function createSeedClusters(
  pieces: FrameStatistics[],
  priorCovariance: Matrix,
  clusterCount: number,
): FrameStatistics[] {
  const priorCost = PRIOR_FRAME_COUNT * computeLogDeterminant(priorCovariance);

  function createCluster(parts: FrameStatistics[]): Cluster {
    const statistics = sumStatistics(parts);
    const { frameCount, logDeterminant } = fitGaussian(statistics, priorCovariance);
    return { statistics, cost: (frameCount + PRIOR_FRAME_COUNT) * logDeterminant - priorCost };
  }

  const clusters = new Set<Cluster>();
  let merges: Merge[] = [];
  function addCluster(first: Cluster): void {
    for (const second of clusters) {
      const { cost } = createCluster([first.statistics, second.statistics]);
      merges.push({ first, second, addedCost: cost - first.cost - second.cost });
    }
    clusters.add(first);
  }

  for (const piece of pieces) addCluster(createCluster([piece]));
  while (clusters.size > clusterCount) {
    const { first, second } = merges.reduce((best, merge) =>
      merge.addedCost < best.addedCost ? merge : best,
    );
    clusters.delete(first);
    clusters.delete(second);
    merges = merges.filter((merge) => clusters.has(merge.first) && clusters.has(merge.second));
    addCluster(createCluster([first.statistics, second.statistics]));
  }
  return Array.from(clusters, ({ statistics }) => statistics);
}

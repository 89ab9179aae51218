import { SECOND_MS } from '@cuebook/core/time';
import { CholeskyDecomposition, Matrix } from 'ml-matrix';
import { COEFFICIENT_COUNT } from './cepstrum';
import { computeLogDeterminant, type Gaussian } from './gaussian';
import { FRAME_MS } from './voiceFeatures';

const SAME_SPEAKER_DISTANCE = 0.95;
const REFERENCE_MERGE_COUNT = 2;

/** The lowest coefficients follow the microphone and its distance more than the voice. */
const CHANNEL_COEFFICIENT_COUNT = 3;
const MEAN_WEIGHT = 0.1;
/** The turn count at which the difference of means gets half its weight. */
const HALF_WEIGHT_TURN_COUNT = 6;
const SAMPLING_NOISE_SEC = 3;
const SELECTION_BIAS_SEC = 0.6;

const MIN_SPEAKER_SHARE = 0.02;
const MIN_MINOR_SPEAKER_TURN_MS = 3 * SECOND_MS;

export interface VoiceCluster extends Gaussian {
  turnCount: number;
}

/** The squared Mahalanobis distance between the means, without the channel coefficients. */
function measureMeanDistance(first: Gaussian, second: Gaussian, covariance: Matrix): number {
  const range = [CHANNEL_COEFFICIENT_COUNT, COEFFICIENT_COUNT - 1] as const;
  const difference = Matrix.sub(first.mean, second.mean).subMatrix(...range, 0, 0);
  const decomposition = new CholeskyDecomposition(covariance.subMatrix(...range, ...range));
  return decomposition.solve(difference).dot(difference);
}

/**
 * The expected deviation of a cluster from its speaker's voice. Little speech gives a noisy
 * estimate, and a few short turns picked from a long recording can share sounds, not a speaker.
 */
function estimateChanceDeviation(cluster: VoiceCluster, totalFrameCount: number): number {
  const durationSec = (cluster.frameCount * FRAME_MS) / SECOND_MS;
  const selectivity = Math.log(totalFrameCount / cluster.frameCount);
  return (SAMPLING_NOISE_SEC + SELECTION_BIAS_SEC * cluster.turnCount * selectivity) / durationSec;
}

/**
 * A reweighted Bhattacharyya distance. Unlike the BIC, it does not grow with the amount of speech,
 * so one threshold serves a minute and five hours. A change of microphone or position shifts the
 * mean but not the covariance, so the means count little unless the two clusters take turns.
 */
export function measureClusterDistance(
  first: VoiceCluster,
  second: VoiceCluster,
  totalFrameCount: number,
): number {
  const covariance = Matrix.add(first.covariance, second.covariance).div(2);
  const covarianceDistance =
    computeLogDeterminant(covariance) - (first.logDeterminant + second.logDeterminant) / 2;
  const turnCount = Math.min(first.turnCount, second.turnCount);
  const meanWeight = (MEAN_WEIGHT * turnCount) / (turnCount + HALF_WEIGHT_TURN_COUNT);
  const distance = covarianceDistance + meanWeight * measureMeanDistance(first, second, covariance);
  const chanceDeviation =
    estimateChanceDeviation(first, totalFrameCount) +
    estimateChanceDeviation(second, totalFrameCount);
  return distance / (1 + chanceDeviation);
}

/**
 * Whether the closest pair of clusters, at `distance`, is two speakers. Reverberation shrinks all
 * distances, so a jump above those of the latest merges counts as well as the distance itself.
 */
export function areDifferentSpeakers(distance: number, mergedDistances: number[]): boolean {
  const latestDistances = mergedDistances.slice(-REFERENCE_MERGE_COUNT);
  const referenceDistance =
    latestDistances.reduce((sum, value) => sum + value, 0) / latestDistances.length;
  const jump = latestDistances.length < REFERENCE_MERGE_COUNT ? 1 : distance / referenceDistance;
  return distance * jump > SAME_SPEAKER_DISTANCE;
}

/** A rare cluster that never lasts a sentence is a recurring sound, such as a laugh or a jingle. */
export function isRecurringSound(cluster: VoiceCluster, totalFrameCount: number): boolean {
  const meanTurnMs = (cluster.frameCount * FRAME_MS) / cluster.turnCount;
  return (
    cluster.frameCount < MIN_SPEAKER_SHARE * totalFrameCount &&
    meanTurnMs < MIN_MINOR_SPEAKER_TURN_MS
  );
}

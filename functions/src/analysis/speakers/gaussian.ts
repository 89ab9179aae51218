import { CholeskyDecomposition, Matrix } from 'ml-matrix';
import { COEFFICIENT_COUNT } from './cepstrum';

/**
 * The sufficient statistics of a set of frames: with each frame extended to `[1, ...frame]`, the
 * lower triangle of the sum of outer products, row by row. It holds the count, the sums and the
 * sums of products, and the statistics of a union are the sum of those of its parts.
 */
export type FrameStatistics = Float64Array;

export interface Gaussian {
  frameCount: number;
  mean: Matrix;
  covariance: Matrix;
  logDeterminant: number;
}

/** The weight of the prior covariance, in frames. It stabilizes the estimate for a few seconds of speech. */
export const PRIOR_FRAME_COUNT = 150;

function getTriangleIndex(row: number, column: number): number {
  return (row * (row + 1)) / 2 + column;
}

const STATISTICS_LENGTH = getTriangleIndex(COEFFICIENT_COUNT + 1, 0);

const frame = new Float64Array(COEFFICIENT_COUNT + 1).fill(1);

export function computeStatistics(coefficients: Int8Array): FrameStatistics {
  const statistics = new Float64Array(STATISTICS_LENGTH);
  for (let offset = 0; offset < coefficients.length; offset += COEFFICIENT_COUNT) {
    frame.set(coefficients.subarray(offset, offset + COEFFICIENT_COUNT), 1);
    let index = 0;
    for (let row = 0; row <= COEFFICIENT_COUNT; row += 1) {
      for (let column = 0; column <= row; column += 1, index += 1) {
        statistics[index] = (statistics[index] ?? 0) + (frame[row] ?? 0) * (frame[column] ?? 0);
      }
    }
  }
  return statistics;
}

export function sumStatistics(parts: FrameStatistics[]): FrameStatistics {
  const sum = new Float64Array(STATISTICS_LENGTH);
  for (const part of parts) {
    for (let index = 0; index < STATISTICS_LENGTH; index += 1) {
      sum[index] = (sum[index] ?? 0) + (part[index] ?? 0);
    }
  }
  return sum;
}

function computeMoments(statistics: FrameStatistics): {
  frameCount: number;
  mean: Matrix;
  scatter: Matrix;
} {
  const readEntry = (row: number, column: number): number =>
    statistics[getTriangleIndex(row, column)] ?? 0;
  const frameCount = readEntry(0, 0);
  const mean = new Matrix(COEFFICIENT_COUNT, 1);
  const scatter = new Matrix(COEFFICIENT_COUNT, COEFFICIENT_COUNT);
  for (let row = 0; row < COEFFICIENT_COUNT; row += 1) {
    mean.set(row, 0, readEntry(row + 1, 0) / frameCount);
    for (let column = 0; column <= row; column += 1) {
      const value = readEntry(row + 1, column + 1) - mean.get(row, 0) * readEntry(column + 1, 0);
      scatter.set(row, column, value).set(column, row, value);
    }
  }
  return { frameCount, mean, scatter };
}

/** The average covariance within `parts`, each of which should hold one speaker. */
export function computePriorCovariance(parts: FrameStatistics[]): Matrix {
  const scatter = new Matrix(COEFFICIENT_COUNT, COEFFICIENT_COUNT);
  let frameCount = 0;
  for (const moments of parts.map(computeMoments)) {
    scatter.add(moments.scatter);
    frameCount += moments.frameCount;
  }
  // The variance of rounding to integers keeps the matrix invertible, even for a constant signal.
  return scatter.div(frameCount).add(Matrix.eye(COEFFICIENT_COUNT).div(12));
}

export function computeLogDeterminant(covariance: Matrix): number {
  const diagonal = new CholeskyDecomposition(covariance).lowerTriangularMatrix.diag();
  return diagonal.reduce((sum, value) => sum + 2 * Math.log(value), 0);
}

export function fitGaussian(statistics: FrameStatistics, priorCovariance: Matrix): Gaussian {
  const { frameCount, mean, scatter } = computeMoments(statistics);
  const covariance = scatter
    .add(Matrix.mul(priorCovariance, PRIOR_FRAME_COUNT))
    .div(frameCount + PRIOR_FRAME_COUNT);
  return { frameCount, mean, covariance, logDeterminant: computeLogDeterminant(covariance) };
}

/**
 * Returns a function that gives the log-likelihood of a set of frames, up to a constant. It is
 * linear in their statistics, so its cost does not depend on the number of frames.
 */
export function createScorer(gaussian: Gaussian): (statistics: FrameStatistics) => number {
  const precision = new CholeskyDecomposition(gaussian.covariance).solve(
    Matrix.eye(COEFFICIENT_COUNT),
  );
  const weightedMean = precision.mmul(gaussian.mean);
  const weights = [-(weightedMean.dot(gaussian.mean) + gaussian.logDeterminant) / 2];
  for (let row = 0; row < COEFFICIENT_COUNT; row += 1) {
    weights.push(weightedMean.get(row, 0));
    for (let column = 0; column < row; column += 1) weights.push(-precision.get(row, column));
    weights.push(-precision.get(row, row) / 2);
  }
  return (statistics) => {
    let score = 0;
    for (let index = 0; index < STATISTICS_LENGTH; index += 1) {
      score += (weights[index] ?? 0) * (statistics[index] ?? 0);
    }
    return score;
  };
}

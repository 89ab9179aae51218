import { createScorer, type FrameStatistics, type Gaussian } from './gaussian';

// The log-likelihood that a change of speaker must gain. Most changes happen in a pause.
const PAUSE_CHANGE_PENALTY = 40;
const SPEECH_CHANGE_PENALTY = 110;

export interface BlockStatistics {
  followsPause: boolean;
  statistics: FrameStatistics;
}

/** Viterbi decoding: for each block, the index into `voices` on the most likely path. */
export function labelBlocks(blocks: Iterable<BlockStatistics>, voices: Gaussian[]): number[] {
  const scorers = voices.map(createScorer);
  let pathScores = voices.map(() => 0);
  const findBestLabel = (): number => pathScores.indexOf(Math.max(...pathScores));
  // Every path either stays with its voice or continues the best path, so one bit per voice suffices.
  const steps: { bestLabel: number; changeMask: number }[] = [];

  for (const { followsPause, statistics } of blocks) {
    const penalty = followsPause ? PAUSE_CHANGE_PENALTY : SPEECH_CHANGE_PENALTY;
    const changeScore = Math.max(...pathScores) - penalty;
    const step = { bestLabel: findBestLabel(), changeMask: 0 };
    pathScores = scorers.map((scoreBlock, label) => {
      const stayScore = pathScores[label] ?? 0;
      if (changeScore > stayScore) step.changeMask |= 1 << label;
      return Math.max(stayScore, changeScore) + scoreBlock(statistics);
    });
    steps.push(step);
  }

  let label = findBestLabel();
  const labels: number[] = [];
  for (const { bestLabel, changeMask } of steps.reverse()) {
    labels.push(label);
    if (changeMask & (1 << label)) label = bestLabel;
  }
  return labels.reverse();
}

function countNgrams(text: string, ngramSize: number): Map<string, number> {
  // As in the reference implementation of ROUGE, everything but letters and digits separates.
  const tokens = text.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  const counts = new Map<string, number>();
  for (let index = 0; index + ngramSize <= tokens.length; index += 1) {
    const ngram = tokens.slice(index, index + ngramSize).join(' ');
    counts.set(ngram, (counts.get(ngram) ?? 0) + 1);
  }
  return counts;
}

/** ROUGE-N F1 × 100, unstemmed. */
export function computeRouge(candidate: string, reference: string, ngramSize: number): number {
  const candidateCounts = countNgrams(candidate, ngramSize);
  const referenceCounts = countNgrams(reference, ngramSize);
  let matchCount = 0;
  for (const [ngram, count] of candidateCounts) {
    matchCount += Math.min(count, referenceCounts.get(ngram) ?? 0);
  }
  const totalCount = [...candidateCounts.values(), ...referenceCounts.values()].reduce(
    (sum, count) => sum + count,
    0,
  );
  return matchCount === 0 ? 0 : (200 * matchCount) / totalCount;
}

/**
 * The share of windows in which exactly one of the two divisions has a boundary. Starts are turn
 * indexes. The window is half the mean length of the reference sections.
 */
export function computePk(
  predictedStarts: number[],
  referenceStarts: number[],
  turnCount: number,
): number {
  const referenceSectionCount = new Set([0, ...referenceStarts]).size;
  const windowSize = Math.max(1, Math.round(turnCount / referenceSectionCount / 2));
  const windowCount = turnCount - windowSize;
  let errorCount = 0;
  for (let index = 0; index < windowCount; index += 1) {
    const isInWindow = (start: number): boolean => start > index && start <= index + windowSize;
    if (predictedStarts.some(isInWindow) !== referenceStarts.some(isInWindow)) errorCount += 1;
  }
  return windowCount > 0 ? errorCount / windowCount : 0;
}

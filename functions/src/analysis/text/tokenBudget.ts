/**
 * Overestimates for common tokenizers, whose vocabulary the server does not expose: three UTF-8
 * bytes per token covers Latin text (about four) and Chinese, Japanese and Thai (one character).
 */
export function estimateTokenCount(text: string): number {
  const digitCount = text.match(/\d/g)?.length ?? 0;
  // Many tokenizers spend one token on each digit.
  return Math.ceil((Buffer.byteLength(text) - digitCount) / 3) + digitCount;
}

/** Consecutive batches within `tokenBudget`. An item that exceeds it forms a batch of its own. */
export function splitByTokenBudget<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
  tokenBudget: number,
): Item[][] {
  const batches: Item[][] = [];
  let batchTokenCount = 0;
  for (const item of items) {
    const tokenCount = estimateTokenCount(getText(item)) + 1;
    const batch = batches.at(-1);
    if (batch && batchTokenCount + tokenCount <= tokenBudget) {
      batch.push(item);
      batchTokenCount += tokenCount;
    } else {
      batches.push([item]);
      batchTokenCount = tokenCount;
    }
  }
  return batches;
}

/** `3 speakers`, `1 speaker`. For English nouns with a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

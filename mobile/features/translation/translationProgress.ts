import type { Translation } from '@cuebook/core/translation';

export function getTranslatedFraction({ translatedPageCount, pageCount }: Translation): number {
  return translatedPageCount / Math.max(1, pageCount);
}

export function formatTranslatedPercent(translation: Translation): string {
  return `${Math.round(getTranslatedFraction(translation) * 100)}%`;
}

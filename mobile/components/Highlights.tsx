import type { TextRange } from '@cuebook/core/search/tokenizer';
import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

interface HighlightsProps {
  text: string;
  /** Sorted and without overlap. */
  ranges: readonly TextRange[];
  currentRangeIndex?: number;
}

/** The children of a `Text`: `text` with its search matches marked. */
export function Highlights({ text, ranges, currentRangeIndex }: HighlightsProps): ReactElement {
  const parts = ranges.flatMap((range, index): ReactNode[] => [
    text.slice(ranges[index - 1]?.end ?? 0, range.start),
    <NativeText
      key={range.start}
      className={
        index === currentRangeIndex
          ? 'bg-currentMatch font-semibold text-black'
          : 'bg-highlight font-semibold text-text'
      }
    >
      {text.slice(range.start, range.end)}
    </NativeText>,
  ]);
  return (
    <>
      {parts}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </>
  );
}

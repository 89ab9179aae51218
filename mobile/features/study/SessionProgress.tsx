import type { ReactElement } from 'react';
import { View } from 'react-native';

interface SessionProgressProps {
  /** 1-based. */
  position: number;
  totalCount: number;
}

/** One mark per card. The header states the same numbers for screen readers. */
export function SessionProgress({ position, totalCount }: SessionProgressProps): ReactElement {
  return (
    <View aria-hidden className="flex-row gap-[3px] px-5 pb-1 pt-1.5">
      {Array.from({ length: totalCount }, (_, index) => (
        <View
          key={index}
          className={`h-1 flex-1 rounded-full ${index < position ? 'bg-progress' : 'bg-border'}`}
        />
      ))}
    </View>
  );
}

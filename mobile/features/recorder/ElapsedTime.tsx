import { formatSpokenTime, formatTimestamp, SECOND_MS } from '@cuebook/core/time';
import type { ComponentProps, ReactElement } from 'react';
import { Text } from '../../components/Text';
import { isActiveRecording } from './recorderState';
import { useRecorderState } from './useRecorder';

export function ElapsedTime(textProps: ComponentProps<typeof Text>): ReactElement {
  const elapsedMs = useRecorderState((state) =>
    isActiveRecording(state) ? state.elapsedMs - (state.elapsedMs % SECOND_MS) : 0,
  );
  return (
    <Text
      role="timer"
      aria-label={formatSpokenTime(elapsedMs)}
      isTabular
      numberOfLines={1}
      {...textProps}
    >
      {formatTimestamp(elapsedMs)}
    </Text>
  );
}

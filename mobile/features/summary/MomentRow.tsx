import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Text } from '../../components/Text';
import { TimestampChip } from '../../components/TimestampChip';

export const MOMENT_ROW_INSET = 88;

interface MomentRowProps {
  text: string;
  startMs: number;
  detail?: string;
  isActive: boolean;
  onPlay(startMs: number): void;
}

/** A key point or a chapter. The whole row plays; screen readers reach its chip and text separately. */
export function MomentRow({
  text,
  startMs,
  detail,
  isActive,
  onPlay,
}: MomentRowProps): ReactElement {
  return (
    <Pressable
      accessible={false}
      onPress={() => onPlay(startMs)}
      className={`flex-row items-start gap-3 px-3.5 py-3 active:bg-fill ${isActive ? 'bg-activeRow' : ''}`}
    >
      <TimestampChip timeMs={startMs} isActive={isActive} onPress={onPlay} />
      <Text className="flex-1">{text}</Text>
      {detail ? (
        <Text variant="footnote" color="textTertiary" isTabular className="pt-[3px]">
          {detail}
        </Text>
      ) : null}
    </Pressable>
  );
}

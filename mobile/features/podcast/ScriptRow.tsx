import { getTextDirection, type SpokenLanguage } from '@cuebook/core/languages';
import { HOST_NAMES, type PodcastLine } from '@cuebook/core/podcast';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { SpeakerLabel } from '../../components/SpeakerLabel';
import { Text } from '../../components/Text';
import { TimestampChip } from '../../components/TimestampChip';
import { usePlayback } from '../player/usePlayback';
import { HOST_COLORS } from './hosts';

interface ScriptRowProps {
  line: PodcastLine;
  language: SpokenLanguage;
  isActive: boolean;
  isFirst: boolean;
  isLast: boolean;
  onPlayOriginal(timeMs: number): void;
}

/** The text plays the podcast from this line; the time plays the original. */
export function ScriptRow({
  line,
  language,
  isActive,
  isFirst,
  isLast,
  onPlayOriginal,
}: ScriptRowProps): ReactElement {
  const podcastPlayback = usePlayback();
  const direction = getTextDirection(language);
  return (
    <View
      className={clsx(
        'bg-surface px-1',
        isFirst && 'rounded-t-card pt-1',
        isLast && 'rounded-b-card pb-1',
      )}
    >
      <View className={clsx('gap-1.5 rounded-[14px] p-2.5', isActive && 'bg-activeRow')}>
        <View className="flex-row items-center justify-between gap-2">
          <SpeakerLabel name={HOST_NAMES[line.voice]} color={HOST_COLORS[line.voice]} />
          <TimestampChip timeMs={line.startMs} onPress={onPlayOriginal} />
        </View>
        <Pressable
          role="button"
          aria-selected={isActive}
          accessibilityHint="Plays the podcast from this line"
          hitSlop={{ bottom: 12, top: 6 }}
          onPress={() => podcastPlayback.playFrom(line.audioStartMs)}
          className="active:opacity-60"
          style={{ direction }}
        >
          <Text color={isActive ? 'text' : 'textSecondary'} style={{ writingDirection: direction }}>
            {line.text}
          </Text>
        </Pressable>
      </View>
    </View>
  );
}

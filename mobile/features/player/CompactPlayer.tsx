import type { Section } from '@cuebook/core/notes';
import { findIndexAtTime, formatTimestamp } from '@cuebook/core/time';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { RoundButton } from '../../components/RoundButton';
import { Text } from '../../components/Text';
import { useIsNarrowScreen } from '../../theme/screenSize';
import { SHADOWS } from '../../theme/tokens';
import { ChapterTrack } from './ChapterScrubber';
import { PlayButton, SkipButton, SpeedButton } from './PlayerButtons';
import { usePlayback, usePlaybackState } from './usePlayback';

interface CompactPlayerProps {
  /** Shown when the source has no chapters. */
  title: string;
  sections: Section[];
  onExpand(): void;
}

export function CompactPlayer({ title, sections, onExpand }: CompactPlayerProps): ReactElement {
  const playback = usePlayback();
  const positionMs = usePlaybackState((state) => state.positionMs);
  const durationMs = usePlaybackState((state) => state.durationMs);
  const isRepeating = usePlaybackState((state) => state.repeatRange !== null);
  const hasSpaceForSpeed = !useIsNarrowScreen();
  return (
    <View
      className="flex-1 flex-row items-center rounded-full bg-raised pl-2 pr-1.5"
      style={SHADOWS.floating}
    >
      <PlayButton size={46} />
      <Pressable
        role="button"
        accessibilityHint="Shows the full player"
        onPress={onExpand}
        className="flex-1 justify-center self-stretch pl-2.5 pr-1 active:opacity-60"
      >
        <Text variant="footnote" weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.15}>
          {sections[findIndexAtTime(sections, positionMs)]?.title ?? title}
        </Text>
        <Text
          variant="tabLabel"
          weight="medium"
          color="textTertiary"
          isTabular
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          className="mb-1"
        >
          {formatTimestamp(positionMs)} / {formatTimestamp(durationMs)}
        </Text>
        <ChapterTrack
          sections={sections}
          positionMs={positionMs}
          durationMs={durationMs}
          height={3}
        />
      </Pressable>
      {isRepeating ? (
        <RoundButton
          icon="repeat"
          label="Stop repeating"
          variant="plain"
          color="accent"
          iconSize={24}
          onPress={() => playback.setRepeatRange(null)}
        />
      ) : (
        <SkipButton direction="back" />
      )}
      {hasSpaceForSpeed && <SpeedButton />}
    </View>
  );
}

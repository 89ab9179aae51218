import type { Podcast } from '@cuebook/core/podcast';
import type { Source } from '@cuebook/core/source';
import { formatDuration, formatTimestamp } from '@cuebook/core/time';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RoundButton } from '../../components/RoundButton';
import { Text } from '../../components/Text';
import { COLORS, RADII } from '../../theme/tokens';
import { SkipButton, SpeedButton } from '../player/PlayerButtons';
import { usePlayback, usePlaybackState } from '../player/usePlayback';
import { HOSTS_LABEL } from './hosts';
import { PodcastCover } from './PodcastCover';
import { useSharePodcast } from './queries';
import { WaveformScrubber } from './WaveformScrubber';

/** The same dark green in both themes, which tells this player from that of the original. */
function PlayerSurface({
  radius,
  children,
}: {
  radius: number;
  children: ReactNode;
}): ReactElement {
  return (
    <LinearGradient
      colors={[`${COLORS.light.success}99`, `${COLORS.light.success}00`]}
      start={{ x: 0, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={{ backgroundColor: COLORS.dark.successTint, borderRadius: radius, overflow: 'hidden' }}
    >
      {children}
    </LinearGradient>
  );
}

function PodcastPlayButton({ size }: { size: number }): ReactElement {
  const playback = usePlayback();
  const isPlaying = usePlaybackState((state) => state.isPlaying);
  return (
    <View className="rounded-full bg-white">
      <RoundButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause podcast' : 'Play podcast'}
        variant="plain"
        color="black"
        size={size}
        iconSize={size * 0.44}
        onPress={isPlaying ? playback.pause : playback.play}
      />
    </View>
  );
}

interface PodcastPlayerProps {
  source: Source;
  podcast: Podcast;
  audioKey: string;
  /** The script quotes the transcript, and no language model wrote it. */
  isExtractive: boolean;
}

export function PodcastPlayer({
  source,
  podcast,
  audioKey,
  isExtractive,
}: PodcastPlayerProps): ReactElement {
  const share = useSharePodcast(source, audioKey);
  return (
    <PlayerSurface radius={RADII.card}>
      <View className="gap-2 p-4">
        <View className="flex-row items-center gap-3.5">
          <PodcastCover />
          <View className="flex-1 gap-0.5">
            <Text variant="caption" style={{ color: COLORS.dark.green }}>
              {isExtractive ? 'From the transcript' : 'AI podcast'} ·{' '}
              {formatDuration(podcast.durationSec)}
            </Text>
            <Text role="heading" variant="sectionTitle" color="white" numberOfLines={2}>
              {source.title}
            </Text>
            <Text variant="footnote" color="white" className="opacity-80">
              With {HOSTS_LABEL}
            </Text>
          </View>
        </View>
        <WaveformScrubber waveform={podcast.waveform} />
        <View className="-mx-2 -mt-2 flex-row items-center justify-between">
          <SpeedButton color="white" />
          <SkipButton direction="back" color="white" />
          <PodcastPlayButton size={56} />
          <SkipButton direction="forward" color="white" />
          <RoundButton
            icon="share"
            label="Share podcast"
            variant="plain"
            color="white"
            isDisabled={share.isPending}
            onPress={() => share.mutate()}
          />
        </View>
      </View>
    </PlayerSurface>
  );
}

/** Keeps the controls in reach once the script has scrolled the full player away. */
export function CompactPodcastPlayer(): ReactElement {
  const times = usePlaybackState(
    (state) => `${formatTimestamp(state.positionMs)} / ${formatTimestamp(state.durationMs)}`,
  );
  return (
    <View className="absolute inset-x-0 top-0 bg-background px-4 py-2">
      <PlayerSurface radius={RADII.sheet}>
        <View className="flex-row items-center gap-1 px-2 py-1.5">
          <PodcastPlayButton size={40} />
          <View className="flex-1 pl-1.5">
            <Text variant="label" color="white" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {HOSTS_LABEL}
            </Text>
            <Text
              variant="caption"
              color="white"
              isTabular
              maxFontSizeMultiplier={1.2}
              className="opacity-80"
            >
              {times}
            </Text>
          </View>
          <SkipButton direction="back" color="white" />
          <SpeedButton color="white" />
        </View>
      </PlayerSurface>
    </View>
  );
}

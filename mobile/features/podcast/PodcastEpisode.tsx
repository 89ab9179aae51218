import type { Podcast, PodcastLine } from '@cuebook/core/podcast';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useBottomBarInset } from '../../components/BottomBar';
import { SectionHeader } from '../../components/Headers';
import { InlineError } from '../../components/InlineError';
import { useIsOnline } from '../offline/useIsOnline';
import { StoredAudioPlayer } from '../player/AudioPlayer';
import {
  PlaybackContext,
  useActiveIndex,
  usePlayback,
  usePlaybackState,
} from '../player/usePlayback';
import { useSourcePlayback } from '../player/useSourcePlayback';
import type { SourceTabProps } from '../source/sourceTab';
import { useFollowPlayback } from '../transcript/useFollowPlayback';
import { CompactPodcastPlayer, PodcastPlayer } from './PodcastPlayer';
import { ScriptRow } from './ScriptRow';

/** The viewport position that the spoken line scrolls to; 0 is the top. */
const FOLLOW_POSITION = 0.6;
/** The distance from the player's bottom edge to the middle of its controls. */
const CONTROLS_OFFSET = 44;

interface PodcastEpisodeProps extends Pick<SourceTabProps, 'source' | 'onScroll'> {
  podcast: Podcast;
  audioKey: string;
  isExtractive: boolean;
}

/** Mounting the player again loads the audio again, which is how Retry and reconnecting work. */
function PodcastAudio({ audioKey, title }: { audioKey: string; title: string }): ReactElement {
  const playback = usePlayback();
  const isOnline = useIsOnline();
  const hasFailed = usePlaybackState((state) => state.hasFailed);
  if (!hasFailed)
    return <StoredAudioPlayer mediaKey={audioKey} mimeType="audio/mp4" title={title} />;
  return (
    <InlineError
      className="mx-4 mt-3"
      message={
        isOnline
          ? "We couldn't load the podcast."
          : "You're offline, and this podcast isn't on your phone yet."
      }
      onRetry={() => playback.reportFailure(false)}
    />
  );
}

function EpisodeList({
  onScroll,
  onPlayOriginal,
  ...playerProps
}: PodcastEpisodeProps & { onPlayOriginal(timeMs: number): void }): ReactElement {
  const { script } = playerProps.podcast;
  const list = useRef<FlashListRef<PodcastLine>>(null);
  const playerHeight = useRef(Infinity);
  const [isPlayerHidden, setIsPlayerHidden] = useState(false);
  const paddingBottom = useBottomBarInset();
  const isMotionReduced = useReducedMotion();
  const lineTimes = useMemo(() => script.map((line) => ({ startMs: line.audioStartMs })), [script]);
  const activeIndex = useActiveIndex(lineTimes);
  const isPlaying = usePlaybackState((state) => state.isPlaying);
  const manualScrollHandlers = useFollowPlayback(lineTimes, isPlaying, (index) => {
    void list.current?.scrollToIndex({
      index,
      viewPosition: FOLLOW_POSITION,
      animated: !isMotionReduced,
    });
  });

  return (
    <View className="flex-1">
      <FlashList
        ref={list}
        data={script}
        extraData={activeIndex}
        keyExtractor={(line) => String(line.audioStartMs)}
        renderItem={({ item, index }) => (
          <ScriptRow
            line={item}
            language={playerProps.source.sourceLang}
            isActive={index === activeIndex}
            isFirst={index === 0}
            isLast={index === script.length - 1}
            onPlayOriginal={onPlayOriginal}
          />
        )}
        ListHeaderComponent={
          <>
            <View
              className="pt-3"
              onLayout={(event) => (playerHeight.current = event.nativeEvent.layout.height)}
            >
              <PodcastPlayer {...playerProps} />
            </View>
            <SectionHeader
              title="Script"
              detail="Tap a time to hear the original"
              className="pt-4"
            />
          </>
        }
        onScroll={(event) => {
          setIsPlayerHidden(
            event.nativeEvent.contentOffset.y > playerHeight.current - CONTROLS_OFFSET,
          );
          onScroll(event);
        }}
        scrollEventThrottle={32}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom }}
        {...manualScrollHandlers}
      />
      {isPlayerHidden && <CompactPodcastPlayer />}
    </View>
  );
}

/** The player and the script. Inside it, the nearest playback is the podcast's. */
export function PodcastEpisode(props: PodcastEpisodeProps): ReactElement {
  const { source, podcast, audioKey } = props;
  const originalPlayback = usePlayback();
  const podcastPlayback = useSourcePlayback(
    { id: `${source.id}-podcast`, durationSec: podcast.durationSec },
    undefined,
  );
  return (
    <PlaybackContext value={podcastPlayback}>
      <PodcastAudio audioKey={audioKey} title={`${source.title} (podcast)`} />
      <EpisodeList {...props} onPlayOriginal={originalPlayback.playFrom} />
    </PlaybackContext>
  );
}

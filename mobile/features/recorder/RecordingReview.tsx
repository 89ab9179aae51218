import { formatSpokenTime, formatTimestamp } from '@cuebook/core/time';
import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { InlineError } from '../../components/InlineError';
import { Text } from '../../components/Text';
import { useAccount } from '../../providers/AccountProvider';
import { useColors } from '../../theme/useColors';
import { AudioPlayer } from '../player/AudioPlayer';
import { createPlayback } from '../player/playback';
import { PlayButton, SpeedButton } from '../player/PlayerButtons';
import { PlaybackContext, usePlayback, usePlaybackState } from '../player/usePlayback';
import type { Mark } from '../uploads/upload';
import { MarkList } from './MarkList';

interface RecordingReviewProps {
  title: string;
  /** In the `FileStore`. */
  path: string;
  durationMs: number;
  marks: Mark[];
  onChangeMarks(marks: Mark[]): void;
}

function PlayerCard({ durationMs }: { durationMs: number }): ReactElement {
  const colors = useColors();
  const playback = usePlayback();
  const positionMs = usePlaybackState((state) => state.positionMs);
  const hasFailed = usePlaybackState((state) => state.hasFailed);
  const [isScrubbing, setIsScrubbing] = useState(false);
  return (
    <View className="gap-2 rounded-card bg-surface py-3 pl-3.5 pr-2">
      <View className="flex-row items-center gap-3">
        <PlayButton size={48} />
        <View className="flex-1">
          <Slider
            aria-label="Playback position"
            aria-valuetext={formatSpokenTime(positionMs)}
            // A value that changes during a drag would pull the thumb back.
            value={isScrubbing ? undefined : positionMs}
            maximumValue={Math.max(1, durationMs)}
            minimumTrackTintColor={colors.progress}
            maximumTrackTintColor={colors.border}
            thumbTintColor={colors.progress}
            tapToSeek
            onSlidingStart={() => setIsScrubbing(true)}
            onSlidingComplete={(timeMs) => {
              playback.seekTo(timeMs);
              setIsScrubbing(false);
            }}
            style={{ height: 32 }}
          />
          <View className="flex-row justify-between">
            {[positionMs, durationMs].map((timeMs, index) => (
              <Text key={index} variant="caption" color="textTertiary" isTabular>
                {formatTimestamp(timeMs)}
              </Text>
            ))}
          </View>
        </View>
        <SpeedButton />
      </View>
      {hasFailed && (
        <InlineError message="This phone can't play the recording. Uploading it converts it." />
      )}
    </View>
  );
}

/** Plays a recording that is still only on the phone, with its marked moments. */
export function RecordingReview({
  title,
  path,
  durationMs,
  marks,
  onChangeMarks,
}: RecordingReviewProps): ReactElement {
  const { files } = useAccount();
  const [playback] = useState(() => createPlayback(durationMs));
  return (
    <PlaybackContext value={playback}>
      <AudioPlayer
        uri={files.getUri(path)}
        title={title}
        onError={() => playback.reportFailure(true)}
      />
      <PlayerCard durationMs={durationMs} />
      <MarkList marks={marks} onChange={onChangeMarks} onPlay={playback.playFrom} />
    </PlaybackContext>
  );
}

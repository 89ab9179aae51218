import { getWatchUrl } from '@cuebook/core/links';
import { SITE_NAMES, type Source } from '@cuebook/core/source';
import { openURL } from 'expo-linking';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useServices } from '../../providers/ServicesProvider';
import { useIsOnline } from '../offline/useIsOnline';
import { useAudioFocus } from './audioFocus';
import { StoredAudioPlayer } from './AudioPlayer';
import { useMediaUri } from './useMediaUri';
import { usePlayback, usePlaybackState } from './usePlayback';
import { VideoPlayer } from './VideoPlayer';

function StoredVideoPlayer({
  mediaKey,
  mimeType,
  title,
}: {
  mediaKey: string;
  mimeType: string;
  title: string;
}): ReactElement | null {
  const { uri, renewUri } = useMediaUri(mediaKey, mimeType);
  return uri ? <VideoPlayer uri={uri} title={title} onError={renewUri} /> : null;
}

function PlaybackFailure({ source }: { source: Source }): ReactElement {
  const playback = usePlayback();
  const isOnline = useIsOnline();
  const { video } = source;
  const onlineMessage = video
    ? `${SITE_NAMES[video.site]} won't play this video here.`
    : "This couldn't be played.";
  return (
    <View className="items-center gap-3 bg-fill p-4">
      <Text variant="label" color="textSecondary" className="text-center">
        {isOnline ? onlineMessage : 'Playback needs a connection.'}
      </Text>
      {isOnline && (
        <View className="flex-row flex-wrap justify-center gap-2">
          {video && (
            <Button
              label={`Open in ${SITE_NAMES[video.site]}`}
              icon="external"
              size="small"
              onPress={() => void openURL(getWatchUrl(video, playback.store.getState().positionMs))}
            />
          )}
          <Button
            label="Retry"
            variant="secondary"
            size="small"
            onPress={() => playback.reportFailure(false)}
          />
        </View>
      )}
    </View>
  );
}

/** The player that suits the source: embedded, video, or audio, which draws nothing. */
export function SourceMedia({ source }: { source: Source }): ReactElement | null {
  const { EmbeddedPlayer } = useServices();
  const playback = usePlayback();
  const isOnline = useIsOnline();
  const hasFailed = usePlaybackState((state) => state.hasFailed);
  const isRecording = useAudioFocus((state) => state.isRecording);
  const { video, mediaKey, mimeType, title } = source;
  const isLink = video !== null;

  // Playback is retried after a reconnection, and when a rendition replaces the upload.
  useEffect(
    () => playback.reportFailure(isLink && !isOnline),
    [playback, isLink, isOnline, mediaKey],
  );

  if (hasFailed) return <PlaybackFailure source={source} />;
  if (isRecording) return null;
  if (mediaKey && !mimeType.startsWith('video/'))
    return <StoredAudioPlayer mediaKey={mediaKey} mimeType={mimeType} title={title} />;
  return (
    <View className="aspect-video max-h-80 w-full bg-black">
      {video && <EmbeddedPlayer video={video} />}
      {mediaKey && <StoredVideoPlayer mediaKey={mediaKey} mimeType={mimeType} title={title} />}
    </View>
  );
}

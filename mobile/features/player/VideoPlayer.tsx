import { SECOND_MS } from '@cuebook/core/time';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { usePlayback } from './usePlayback';

const UPDATE_INTERVAL_SEC = 0.25;

interface VideoPlayerProps {
  uri: string;
  /** Shown on the lock screen. */
  title: string;
  onError(): void;
}

/** Plays `uri` under the nearest playback's control, filling its parent. */
export function VideoPlayer({ uri, title, onError }: VideoPlayerProps): ReactElement {
  const playback = usePlayback();
  // A changed source object would replace the player, so a rename keeps the first title.
  const [metadata] = useState({ title, artist: 'Cuebook' });
  const player = useVideoPlayer({ uri, metadata }, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = UPDATE_INTERVAL_SEC;
    newPlayer.staysActiveInBackground = true;
    // Android's default is false, which raises the pitch with the playback rate.
    newPlayer.preservesPitch = true;
  });
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let detachPlayer: (() => void) | null = null;
    function attachPlayer(): void {
      detachPlayer ??= playback.attachPlayer({
        play() {
          player.showNowPlayingNotification = true;
          player.play();
        },
        pause: () => player.pause(),
        seekTo(timeMs) {
          player.currentTime = timeMs / SECOND_MS;
        },
        setRate(rate) {
          player.playbackRate = rate;
        },
      });
    }

    if (player.status === 'readyToPlay') attachPlayer();
    const subscriptions = [
      player.addListener('statusChange', ({ status }) => {
        if (status === 'readyToPlay') attachPlayer();
        if (status === 'error') reportError();
      }),
      player.addListener('timeUpdate', ({ currentTime }) =>
        playback.reportPosition(currentTime * SECOND_MS),
      ),
      player.addListener('playingChange', ({ isPlaying }) => {
        if (isPlaying || player.status !== 'loading') playback.reportPlaying(isPlaying);
      }),
    ];
    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      detachPlayer?.();
    };
  }, [playback, player]);

  // Android clips a texture view, unlike a surface view, to rounded corners and a collapsing parent.
  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit="contain"
      surfaceType="textureView"
      style={{ width: '100%', height: '100%' }}
    />
  );
}

import { SECOND_MS } from '@cuebook/core/time';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useAudioFocus } from './audioFocus';
import { useMediaUri } from './useMediaUri';
import { usePlayback } from './usePlayback';

const UPDATE_INTERVAL_MS = 250;

interface AudioPlayerProps {
  /** Shown on the lock screen. */
  title: string;
}

/** Plays `uri` under the nearest playback's control. It draws nothing. */
export function AudioPlayer({
  uri,
  title,
  onError,
}: AudioPlayerProps & { uri: string | null; onError(): void }): null {
  const playback = usePlayback();
  const isRecording = useAudioFocus((state) => state.isRecording);
  const getTitle = useEffectEvent(() => title);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (uri === null || isRecording) return;
    // By default iOS deactivates the audio session 100 ms after a pause, which would stop the
    // recording or the video that caused the pause.
    const player = createAudioPlayer(
      { uri },
      { updateInterval: UPDATE_INTERVAL_MS, keepAudioSessionActive: true },
    );
    let detachPlayer: (() => void) | null = null;
    let wasPlaying = false;

    function attachPlayer(): () => void {
      return playback.attachPlayer({
        play() {
          // Lock-screen controls require `doNotMix`.
          void setAudioModeAsync({
            playsInSilentMode: true,
            shouldPlayInBackground: true,
            interruptionMode: 'doNotMix',
          });
          player.setActiveForLockScreen(
            true,
            { title: getTitle(), artist: 'Cuebook' },
            { showSeekBackward: true, showSeekForward: true },
          );
          player.play();
        },
        pause: () => player.pause(),
        seekTo: (timeMs) => void player.seekTo(timeMs / SECOND_MS, 0, 0),
        setRate: (rate) => player.setPlaybackRate(rate, 'high'),
      });
    }

    if (player.isLoaded) detachPlayer = attachPlayer();
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) return reportError();
      if (!status.isLoaded) return;
      detachPlayer ??= attachPlayer();
      playback.reportPosition(status.currentTime * SECOND_MS);
      const isPlaying = status.playing && !status.didJustFinish;
      if (status.isBuffering || isPlaying === wasPlaying) return;
      wasPlaying = isPlaying;
      playback.reportPlaying(isPlaying);
    });

    return () => {
      subscription.remove();
      detachPlayer?.();
      player.pause();
      player.clearLockScreenControls();
      // `remove` only unregisters the player; `release` frees its decoder and media session.
      player.remove();
      player.release();
    };
  }, [isRecording, playback, uri]);
  return null;
}

/** Plays an object from storage, cached for offline listening. */
export function StoredAudioPlayer({
  mediaKey,
  mimeType,
  title,
}: AudioPlayerProps & { mediaKey: string; mimeType: string }): ReactElement {
  const { uri, renewUri } = useMediaUri(mediaKey, mimeType);
  return <AudioPlayer uri={uri} title={title} onError={renewUri} />;
}

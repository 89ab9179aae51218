import type { EmbeddedPlayerProps } from '@cuebook/mobile/features/player/EmbeddedPlayer';
import { usePlayback } from '@cuebook/mobile/features/player/usePlayback';
import { VideoPlayer } from '@cuebook/mobile/features/player/VideoPlayer';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import type { StackAddresses } from '../../stack/stackAddresses';

/** A browser has no WebView, so the preview offers to open real videos on their site. */
export function RefusingPlayer(): null {
  const playback = usePlayback();
  useEffect(() => {
    // After the parent's effect, which resets the failure when the source is first shown.
    const timer = setTimeout(() => playback.reportFailure(true));
    return () => clearTimeout(timer);
  }, [playback]);
  return null;
}

/** Plays the sample link, which exists on no site, from the stack. Other videos go to `SitePlayer`. */
export function createSamplePlayer(
  { videoId, url }: StackAddresses['sampleVideo'],
  SitePlayer: ComponentType<EmbeddedPlayerProps>,
): ComponentType<EmbeddedPlayerProps> {
  return function SamplePlayer({ video }): ReactElement {
    const playback = usePlayback();
    if (video.videoId !== videoId) return <SitePlayer video={video} />;
    return (
      <VideoPlayer uri={url} title="Sample lecture" onError={() => playback.reportFailure(true)} />
    );
  };
}

import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useAccount } from '../../providers/AccountProvider';
import { useIsOnline } from '../offline/useIsOnline';
import { usePlayback } from './usePlayback';

/** A second failure within this time is not an expired URL. */
const MIN_RENEWAL_INTERVAL_MS = 30_000;

/** iOS recognizes a local file by its extension, and the key of an upload has none. */
const AUDIO_EXTENSIONS: Record<string, string> = {
  'audio/mp4': '.m4a',
  'audio/mpeg': '.mp3',
  'audio/wav': '.wav',
};

interface MediaUri {
  uri: string | null;
  /** Call when the player fails: a signed URL may have expired. */
  renewUri(): void;
}

/** The cached file, or a signed URL. Audio is also downloaded for offline use. */
export function useMediaUri(mediaKey: string, mimeType: string): MediaUri {
  const isCacheable = mimeType in AUDIO_EXTENSIONS;
  const extension = mediaKey.endsWith('.m4a') ? '' : AUDIO_EXTENSIONS[mimeType];
  const { userId, files, mediaCache, mediaStore } = useAccount();
  const playback = usePlayback();
  const isOnline = useIsOnline();
  const [renewedAt, setRenewedAt] = useState(0);

  const { data: uri = null, isError } = useQuery({
    queryKey: [userId, 'mediaUri', mediaKey, renewedAt],
    queryFn: async () => {
      const path = await mediaCache.findPath(mediaKey, extension);
      return path ? files.getUri(path) : mediaStore.getUrl(mediaKey);
    },
    gcTime: 0,
    staleTime: Infinity,
    retry: false,
  });
  useEffect(() => {
    if (isError) playback.reportFailure(true);
  }, [isError, playback]);

  useEffect(() => {
    if (!isCacheable || !isOnline) return;
    mediaCache
      .loadPath(mediaKey, 'opened', extension)
      .catch((error: unknown) =>
        console.warn('Audio download failed; playback streams instead', error),
      );
  }, [isCacheable, isOnline, mediaCache, mediaKey, extension]);

  return {
    uri,
    renewUri() {
      if (Date.now() - renewedAt < MIN_RENEWAL_INTERVAL_MS) playback.reportFailure(true);
      else setRenewedAt(Date.now());
    },
  };
}

import { useQuery } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import type { MediaTier } from '../features/offline/mediaCache';
import { useIsOnline } from '../features/offline/useIsOnline';
import { useAccount } from '../providers/AccountProvider';
import { MOTION_MS } from '../theme/tokens';

function useCachedImageUri(mediaKey: string | undefined, tier: MediaTier): string | undefined {
  const { userId, files, mediaCache } = useAccount();
  const isOnline = useIsOnline();
  const { data: path } = useQuery({
    queryKey: [userId, 'image', mediaKey, isOnline],
    queryFn: () => {
      if (!mediaKey) return null;
      return isOnline ? mediaCache.loadPath(mediaKey, tier) : mediaCache.findPath(mediaKey);
    },
  });
  return path ? files.getUri(path) : undefined;
}

interface StoredImageProps extends Omit<ImageProps, 'source'> {
  thumbnailKey: string;
  /** Replaces the thumbnail once it is downloaded. */
  imageKey?: string;
}

/** An image from object storage, cached for offline use. Size it with `style`. */
export function StoredImage({
  thumbnailKey,
  imageKey,
  ...imageProps
}: StoredImageProps): ReactElement {
  const thumbnailUri = useCachedImageUri(thumbnailKey, 'thumbnails');
  const uri = useCachedImageUri(imageKey, 'opened') ?? thumbnailUri;
  // expo-image's disk cache would keep a copy that outlives sign-out.
  return (
    <Image
      source={uri ? { uri } : null}
      recyclingKey={thumbnailKey}
      cachePolicy="memory"
      transition={MOTION_MS.crossfade}
      {...imageProps}
    />
  );
}

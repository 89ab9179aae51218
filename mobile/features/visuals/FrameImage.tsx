import type { VisualFrame } from '@cuebook/core/visuals';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '../../components/Icon';
import { StoredImage } from '../../components/StoredImage';
import { FRAME_KINDS } from './frameItems';

interface FrameImageProps {
  frame: VisualFrame;
  isFullSize?: boolean;
  className?: string;
  style?: ViewStyle;
}

/** The kind's icon shows until the picture has loaded, and offline when it is not cached. */
export function FrameImage({
  frame,
  isFullSize = false,
  className = '',
  style,
}: FrameImageProps): ReactElement {
  return (
    <View
      testID="frameImage"
      className={`items-center justify-center overflow-hidden bg-fill ${className}`}
      style={style}
    >
      <Icon name={FRAME_KINDS[frame.kind].icon} size={24} color="textTertiary" />
      <StoredImage
        thumbnailKey={frame.thumbnailKey}
        imageKey={isFullSize ? frame.imageKey : undefined}
        allowDownscaling={!isFullSize}
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

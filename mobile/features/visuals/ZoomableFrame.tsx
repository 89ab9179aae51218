import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { usePanZoom } from '../panZoom/usePanZoom';
import type { Size } from '../panZoom/viewport';
import { FrameImage } from './FrameImage';
import type { FrameItem } from './frameItems';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomableFrameProps {
  item: FrameItem;
  viewportSize: Size;
  /** A sideways swipe while the whole picture shows: 1 for the next frame, -1 for the previous. */
  onSwipe(step: number): void;
}

export function ZoomableFrame({ item, viewportSize, onSwipe }: ZoomableFrameProps): ReactElement {
  const { frame, title } = item;
  const scale = Math.min(viewportSize.width / frame.width, viewportSize.height / frame.height);
  const contentSize = { width: frame.width * scale, height: frame.height * scale };
  const panZoom = usePanZoom(
    { contentSize, viewportSize, maxScale: MAX_SCALE },
    { x: 0, y: 0, scale: 1 },
  );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .runOnJS(true)
    .onStart(({ x, y }) => {
      if (panZoom.isZoomedIn()) panZoom.fitContent();
      else panZoom.zoomBy(DOUBLE_TAP_SCALE, { x, y });
    });
  const swipe = Gesture.Pan()
    .maxPointers(1)
    .runOnJS(true)
    .onEnd(({ translationX, translationY }, isCompleted) => {
      const isSideways =
        Math.abs(translationX) > Math.max(MIN_SWIPE_DISTANCE, Math.abs(translationY));
      if (isCompleted && isSideways && !panZoom.isZoomedIn()) onSwipe(-Math.sign(translationX));
    });
  return (
    <GestureDetector gesture={Gesture.Simultaneous(panZoom.gesture, doubleTap, swipe)}>
      <View accessible role="img" aria-label={title} collapsable={false} style={viewportSize}>
        <Animated.View style={panZoom.contentStyle}>
          <FrameImage frame={frame} isFullSize style={contentSize} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

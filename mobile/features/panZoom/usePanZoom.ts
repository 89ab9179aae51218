import type { ViewStyle } from 'react-native';
import { Gesture, type SimultaneousGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { MOTION_MS } from '../../theme/tokens';
import {
  clampTransform,
  getFitScale,
  getOffsetRange,
  zoomTransform,
  type Point,
  type Transform,
  type ViewportGeometry,
} from './viewport';

/** Covers rounding after an animation to the fit scale. */
const ZOOMED_IN_RATIO = 1.01;

export interface PanZoom {
  /** For a `GestureDetector` around the viewport. */
  gesture: SimultaneousGesture;
  /** For the `Animated.View` that holds the content. */
  contentStyle: AnimatedStyle<ViewStyle>[];
  isZoomedIn(): boolean;
  /** Animates about `focus`, by default the viewport's center. */
  zoomBy(factor: number, focus?: Point): void;
  fitContent(): void;
  /** Follows content that moved down by `distance`, then settles within the current geometry. */
  followContent(distance: number): void;
}

/** Pan and pinch that run on the UI thread, so they cost the same for any amount of content. */
export function usePanZoom(geometry: ViewportGeometry, initialTransform: Transform): PanZoom {
  const { contentSize, viewportSize } = geometry;
  const initial = clampTransform(initialTransform, geometry);
  const x = useSharedValue(initial.x);
  const y = useSharedValue(initial.y);
  const scale = useSharedValue(initial.scale);

  function getTransform(): Transform {
    'worklet';
    return { x: x.get(), y: y.get(), scale: scale.get() };
  }

  function setTransform(transform: Transform): void {
    'worklet';
    x.set(transform.x);
    y.set(transform.y);
    scale.set(transform.scale);
  }

  function animateTransform(transform: Transform): void {
    const timing = { duration: MOTION_MS.sheet };
    x.set(withTiming(transform.x, timing));
    y.set(withTiming(transform.y, timing));
    scale.set(withTiming(transform.scale, timing));
  }

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const moved = { x: x.get() + changeX, y: y.get() + changeY, scale: scale.get() };
      setTransform(clampTransform(moved, geometry));
    })
    .onEnd(({ velocityX, velocityY }) => {
      const xRange = getOffsetRange(contentSize.width * scale.get(), viewportSize.width);
      const yRange = getOffsetRange(contentSize.height * scale.get(), viewportSize.height);
      x.set(withDecay({ velocity: velocityX, clamp: xRange }));
      y.set(withDecay({ velocity: velocityY, clamp: yRange }));
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    setTransform(zoomTransform(getTransform(), scaleChange, { x: focalX, y: focalY }, geometry));
  });
  const transformStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  return {
    gesture: Gesture.Simultaneous(pan, pinch),
    contentStyle: [
      { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top', ...contentSize },
      transformStyle,
    ],
    isZoomedIn: () => scale.get() > getFitScale(geometry) * ZOOMED_IN_RATIO,
    zoomBy(factor, focus = { x: viewportSize.width / 2, y: viewportSize.height / 2 }) {
      animateTransform(zoomTransform(getTransform(), factor, focus, geometry));
    },
    fitContent: () => animateTransform(clampTransform({ x: 0, y: 0, scale: 0 }, geometry)),
    followContent(distance) {
      const current = getTransform();
      const moved = { ...current, y: current.y - distance * current.scale };
      setTransform(moved);
      animateTransform(clampTransform(moved, geometry));
    },
  };
}

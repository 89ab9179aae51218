import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_MS } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { RoundButton } from './RoundButton';
import { Text } from './Text';
import { ToastHost } from './Toast';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Requests closing: the close button, the scrim, a downward drag or Android's back button. */
  onClose(): void;
  /** Scrolls when it is taller than the screen. */
  children: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
}

const DISMISS_DISTANCE = 90;
const SLIDE_DISTANCE = 500;
const TIMING = { duration: MOTION_MS.sheet, easing: Easing.out(Easing.cubic) };

/** The body of a route presented as `transparentModal`, and of `BottomSheet`. */
export function SheetScreen({
  title,
  subtitle,
  onClose,
  children,
  footer,
  isOpen = true,
}: SheetProps & { isOpen?: boolean }): ReactElement {
  const insets = useSafeAreaInsets();
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(isOpen ? 1 : 0, TIMING));
  }, [isOpen, progress]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 3),
    transform: [
      {
        translateY:
          dragOffset.get() + (isMotionReduced ? 0 : (1 - progress.get()) * SLIDE_DISTANCE),
      },
    ],
  }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) onClose();
      dragOffset.set(withTiming(0, TIMING));
    });
  const paddingBottom = Math.max(insets.bottom, 16);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <Animated.View
        style={[{ position: 'absolute', inset: 0, backgroundColor: colors.scrim }, scrimStyle]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={16 - paddingBottom}
        style={{ flex: 1 }}
      >
        <Pressable
          accessible={false}
          onPress={onClose}
          className="grow"
          style={{ minHeight: insets.top + 12 }}
        />
        <Animated.View
          style={[{ flexShrink: 1, width: '100%', maxWidth: 640, alignSelf: 'center' }, panelStyle]}
        >
          <View
            aria-modal
            // A second tap during the closing animation would submit a form twice.
            pointerEvents={isOpen ? 'auto' : 'none'}
            onAccessibilityEscape={onClose}
            className="shrink rounded-t-sheet border-t border-sheetEdge bg-background"
            style={{ paddingBottom }}
          >
            <GestureDetector gesture={drag}>
              <View collapsable={false} className="pb-3 pl-5 pr-4 pt-2">
                <View className="mb-1.5 h-[5px] w-10 self-center rounded-full bg-textTertiary opacity-40" />
                <View className="flex-row items-center gap-3">
                  <View className={subtitle ? 'flex-1 gap-0.5 pt-1.5' : 'flex-1'}>
                    <Text role="heading" variant="sheetTitle" numberOfLines={2}>
                      {title}
                    </Text>
                    {subtitle ? (
                      <Text variant="footnote" color="textTertiary" numberOfLines={2}>
                        {subtitle}
                      </Text>
                    ) : null}
                  </View>
                  <RoundButton icon="close" label="Close" onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              className="shrink grow-0"
              contentContainerClassName="gap-3 px-4 pb-1"
            >
              {children}
            </ScrollView>
            {footer ? <View className="gap-2 px-4 pt-3">{footer}</View> : null}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastHost />
    </GestureHandlerRootView>
  );
}

interface BottomSheetProps extends SheetProps {
  isOpen: boolean;
  /** Called once the sheet has left the screen. iOS cannot present another sheet before that. */
  onClosed?(): void;
}

/** iOS dismisses a modal asynchronously and reports it with `onDismiss`, which Android lacks. */
type ModalPhase = 'presented' | 'dismissing' | 'dismissed';

/** A sheet over the current screen. */
export function BottomSheet({
  isOpen,
  onClosed,
  ...sheetProps
}: BottomSheetProps): ReactElement | null {
  const [phase, setPhase] = useState<ModalPhase>(isOpen ? 'presented' : 'dismissed');
  const isMounted = phase !== 'dismissed';
  const wasMounted = useRef(isOpen);
  if (isOpen && phase !== 'presented') setPhase('presented');

  useEffect(() => {
    if (isOpen || phase !== 'presented') return;
    const nextPhase = Platform.OS === 'ios' ? 'dismissing' : 'dismissed';
    const timer = setTimeout(() => setPhase(nextPhase), MOTION_MS.sheet);
    return () => clearTimeout(timer);
  }, [isOpen, phase]);

  useEffect(() => {
    if (wasMounted.current && !isMounted) onClosed?.();
    wasMounted.current = isMounted;
  }, [isMounted, onClosed]);

  if (!isMounted) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      visible={phase === 'presented'}
      onDismiss={() => setPhase((current) => (current === 'dismissing' ? 'dismissed' : current))}
      onRequestClose={sheetProps.onClose}
    >
      <SheetScreen {...sheetProps} isOpen={isOpen} />
    </Modal>
  );
}

import { useState, type ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { RoundButton } from '../../components/RoundButton';
import { Text } from '../../components/Text';
import { ToastHost } from '../../components/Toast';
import { playHaptic } from '../../theme/haptics';
import { MeasuredView } from '../panZoom/MeasuredView';
import { PlayButton } from '../player/PlayerButtons';
import { FrameDetails } from './FrameDetails';
import { FRAME_KINDS, type FrameItem } from './frameItems';
import { ZoomableFrame } from './ZoomableFrame';

interface FrameViewerProps {
  items: FrameItem[];
  initialIndex: number;
  onClose(): void;
  onShowInTranscript(timeMs: number): void;
}

/** One frame at a time on the whole screen. Paging does not move the playhead. */
export function FrameViewer({
  items,
  initialIndex,
  onClose,
  onShowInTranscript,
}: FrameViewerProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const item = items[index];
  if (!item) return null;

  function changeFrame(step: number): void {
    if (!items[index + step]) return;
    playHaptic('selection');
    setIndex(index + step);
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <View
          aria-modal
          onAccessibilityEscape={onClose}
          className="flex-1 gap-3 bg-background"
          style={{ paddingTop: insets.top + 4, paddingBottom: Math.max(insets.bottom, 16) }}
        >
          <View className="flex-row items-center gap-3 px-4">
            <RoundButton icon="close" label="Close" onPress={onClose} />
            <View className="flex-1 items-center">
              <Text variant="headline" weight="bold" isTabular aria-live="polite">
                {index + 1} of {items.length}
              </Text>
              <Text variant="caption" color="textTertiary">
                {FRAME_KINDS[item.frame.kind].label}
              </Text>
            </View>
            <PlayButton size={44} />
          </View>
          <MeasuredView testID="frameViewport">
            {(size) => (
              <ZoomableFrame
                key={`${item.frame.id} ${size.width} ${size.height}`}
                item={item}
                viewportSize={size}
                onSwipe={changeFrame}
              />
            )}
          </MeasuredView>
          <FrameDetails item={item} />
          <View className="flex-row items-center gap-3 px-4">
            <RoundButton
              icon="chevronLeft"
              label="Previous"
              isDisabled={index === 0}
              onPress={() => changeFrame(-1)}
            />
            <Button
              label="Show in transcript"
              variant="tinted"
              size="medium"
              className="flex-1"
              onPress={() => onShowInTranscript(item.frame.timeMs)}
            />
            <RoundButton
              icon="chevronRight"
              label="Next"
              isDisabled={index === items.length - 1}
              onPress={() => changeFrame(1)}
            />
          </View>
        </View>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

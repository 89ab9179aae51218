import { useEffect, useId, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { MOTION_MS, SHADOWS } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

interface Toast {
  message: string;
  tone: 'success' | 'error';
}

const VISIBLE_MS = { success: 2500, error: 6000 };

const useToastStore = create<{ toast: Toast | null; hostIds: string[] }>(() => ({
  toast: null,
  hostIds: [],
}));

export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** A native modal covers the root view, so each modal has a host and the newest one shows the toast. */
export function ToastHost(): ReactElement | null {
  const hostId = useId();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));

  useEffect(() => {
    useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useToastStore.setState({ toast: null }), VISIBLE_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <Animated.View
      pointerEvents="none"
      entering={FadeIn.duration(MOTION_MS.crossfade)}
      exiting={FadeOut.duration(MOTION_MS.crossfade)}
      style={{
        position: 'absolute',
        top: insets.top + 8,
        left: 16,
        right: 16,
        alignItems: 'center',
        zIndex: 20,
      }}
    >
      <View
        className="flex-row items-center gap-2 rounded-[22px] bg-inverse px-4 py-3"
        style={SHADOWS.floating}
      >
        <Icon
          name={toast.tone === 'success' ? 'checkCircle' : 'error'}
          size={18}
          color="onInverse"
        />
        <Text variant="label" color="onInverse" className="shrink">
          {toast.message}
        </Text>
      </View>
    </Animated.View>
  );
}

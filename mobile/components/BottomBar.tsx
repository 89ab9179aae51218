import { LinearGradient } from 'expo-linear-gradient';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../theme/useColors';

export const BOTTOM_BAR_HEIGHT = 62;
const EDGE_FADE_HEIGHT = 24;
/** The accessory and the gap below it. */
const ACCESSORY_HEIGHT = 60;

/** True for the screens beneath a bar whose `accessory` is visible. */
export const HasBarAccessoryContext = createContext(false);

function useBottomBarMargin(): number {
  return Math.max(useSafeAreaInsets().bottom - 6, 12);
}

/** The bottom padding that keeps the end of a scroll view clear of the bar. */
export function useBottomBarInset(): number {
  const accessoryHeight = use(HasBarAccessoryContext) ? ACCESSORY_HEIGHT : 0;
  return useBottomBarMargin() + BOTTOM_BAR_HEIGHT + accessoryHeight + EDGE_FADE_HEIGHT;
}

interface BottomBarProps {
  children: ReactNode;
  /** A row above the bar's controls. */
  accessory?: ReactNode;
}

/** Floats over the end of the screen; content fades out beneath it. */
export function BottomBar({ children, accessory }: BottomBarProps): ReactElement {
  const { background } = useColors();
  const fadeHeight = useBottomBarInset();
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 bottom-0 gap-2 px-4"
      style={{ paddingBottom: useBottomBarMargin() }}
    >
      <LinearGradient
        pointerEvents="none"
        colors={[`${background}00`, `${background}F2`, background]}
        locations={[0, 0.4, 0.7]}
        style={{ position: 'absolute', left: 0, right: 0, bottom: 0, height: fadeHeight }}
      />
      {accessory}
      <View
        pointerEvents="box-none"
        className="flex-row gap-2.5"
        style={{ height: BOTTOM_BAR_HEIGHT }}
      >
        {children}
      </View>
    </View>
  );
}

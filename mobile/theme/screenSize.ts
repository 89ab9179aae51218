import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 370;
const MIN_REGULAR_HEIGHT = 700;

/** Rows of controls switch to their compact form on a narrow screen. */
export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}

/** Illustrations give way to controls on a short screen. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}

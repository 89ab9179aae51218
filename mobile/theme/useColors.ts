import { useColorScheme } from 'react-native';
import { COLORS, type Colors } from './tokens';

/** For props that take a color value, such as those of SVG shapes. Views use classes. */
export function useColors(): Colors {
  return COLORS[useColorScheme() === 'dark' ? 'dark' : 'light'];
}

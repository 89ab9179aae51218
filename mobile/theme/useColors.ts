import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { COLORS, type Colors } from './tokens';

function subscribeToAppearance(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

function getColors(): Colors {
  return COLORS[Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'];
}

/** For props that take a color value, such as those of SVG shapes. Views use classes. */
export function useColors(): Colors {
  return useSyncExternalStore(subscribeToAppearance, getColors);
}

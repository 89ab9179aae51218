import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useColors } from '../theme/useColors';

/** The blue gradient behind the top of sign-in and the paywall. */
export function HeroBackground(): ReactElement {
  const { heroTint, background } = useColors();
  return (
    <LinearGradient
      colors={[heroTint, background]}
      style={{ position: 'absolute', top: 0, left: 0, right: 0, height: '55%' }}
    />
  );
}

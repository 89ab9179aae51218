import { Image } from 'expo-image';
import type { ReactElement } from 'react';

export function AppIcon({ size }: { size: number }): ReactElement {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro bundles images by require().
  return (
    <Image
      source={require('../assets/icon.png')}
      style={{ width: size, height: size, borderRadius: size * 0.23 }}
    />
  );
}

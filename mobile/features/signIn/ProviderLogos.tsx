import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../theme/useColors';

export function AppleLogo(): ReactElement {
  const { onInverse } = useColors();
  return (
    <Svg width={20} height={20} viewBox="0 0 24 24">
      <Path
        fill={onInverse}
        d="M12.2 7C13 7 14.3 5.8 16.3 5.8C17.5 5.8 19.6 6.3 20.9 8.2C19.5 9.1 18.3 10.4 18.3 12.7C18.3 15.4 20.3 16.8 21.4 17.2C20.5 19.9 18.4 23.1 16.4 23.1C14.8 23.1 14.2 22.1 12.4 22.1C10.7 22.1 9.9 23.1 8.4 23.1C5.6 23.1 2.6 17.5 2.6 13C2.6 8.4 5.5 5.9 8.3 5.9C10 5.9 11.3 7 12.2 7ZM12 5.4C11.7 3 13.7 0.3 16.6 0.1C16.9 2.7 14.7 5.6 12 5.4Z"
      />
    </Svg>
  );
}

/** Brand colors are fixed, so they are not theme tokens. */
export function GoogleLogo(): ReactElement {
  return (
    <Svg width={20} height={20} viewBox="0 0 24 24" fill="none" strokeWidth={4.4}>
      <Path stroke="#EA4335" d="M18.5 5.5A9.2 9.2 0 0 0 3.8 7.8" />
      <Path stroke="#FBBC05" d="M3.8 7.8A9.2 9.2 0 0 0 3.8 16.2" />
      <Path stroke="#34A853" d="M3.8 16.2A9.2 9.2 0 0 0 17.7 19.2" />
      <Path stroke="#4285F4" d="M17.7 19.2A9.2 9.2 0 0 0 21.2 12H12" />
    </Svg>
  );
}

import { SymbolView } from 'expo-symbols';
import medium from 'expo-symbols/androidWeights/medium';
import type { ReactElement } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { ICON_PATHS, ICON_SYMBOLS } from './iconSymbols';

export type IconName = keyof typeof ICON_SYMBOLS | keyof typeof ICON_PATHS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

function isPathIcon(name: IconName): name is keyof typeof ICON_PATHS {
  return name in ICON_PATHS;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const tintColor = useColors()[color];
  const box = { width: size, height: size };
  if (isPathIcon(name)) {
    return (
      <View aria-hidden style={box}>
        <Svg {...box} viewBox="0 0 24 24">
          <Path d={ICON_PATHS[name]} fill={tintColor} />
        </Svg>
      </View>
    );
  }
  const [sfSymbol, materialSymbol] = ICON_SYMBOLS[name];
  // Android draws the symbol as text, which the system font scale would enlarge beyond its box.
  const symbolSize = Platform.OS === 'android' ? size / PixelRatio.getFontScale() : size;
  return (
    <View aria-hidden style={box}>
      <SymbolView
        name={{ ios: sfSymbol, android: materialSymbol, web: materialSymbol }}
        weight={{ ios: 'medium', android: medium }}
        size={symbolSize}
        style={box}
        tintColor={tintColor}
      />
    </View>
  );
}

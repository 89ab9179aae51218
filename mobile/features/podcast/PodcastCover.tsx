import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { COLORS } from '../../theme/tokens';
import { HOST_COLORS } from './hosts';

const SIZE = 88;

/** Two speech bubbles in the hosts' colors. The source's own cover is a slide, which crops badly. */
export function PodcastCover(): ReactElement {
  const { light, dark } = COLORS;
  return (
    <View aria-hidden className="overflow-hidden rounded-[16px]">
      <Svg width={SIZE} height={SIZE} viewBox="0 0 88 88">
        <Rect width={88} height={88} fill={light.highlight} />
        <Circle cx={70} cy={16} r={30} fill={dark.orange} opacity={0.7} />
        <Path
          d="M24 15h20a14 14 0 0 1 14 14v4a14 14 0 0 1-14 14H13a3 3 0 0 1-3-3V29a14 14 0 0 1 14-14z"
          fill={light[HOST_COLORS.A]}
        />
        <Path
          d="M44 41h20a14 14 0 0 1 14 14v15a3 3 0 0 1-3 3H44a14 14 0 0 1-14-14v-4a14 14 0 0 1 14-14z"
          fill={light[HOST_COLORS.B]}
          stroke={light.highlight}
          strokeWidth={2}
        />
        <Path
          d="M22 28v4M28 24v12M34 27v6M40 23v12M46 28v4M42 55v4M48 50v14M54 53v8M60 51v12M66 55v4"
          stroke={light.white}
          strokeWidth={2.8}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

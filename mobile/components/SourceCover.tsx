import type { Source } from '@cuebook/core/source';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { COLORS, getPaletteColor } from '../theme/tokens';
import { Icon } from './Icon';
import { StoredImage } from './StoredImage';

interface SourceCoverProps {
  source: Pick<Source, 'id' | 'coverKey'> & Partial<Pick<Source, 'status' | 'kind' | 'mimeType'>>;
  size?: number;
}

const BAR_COUNT = 7;

function hashText(text: string): number {
  return [...text].reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % 1_000_003,
    7,
  );
}

function getCoverColor(sourceId: string): string {
  return COLORS.light[getPaletteColor(hashText(sourceId))];
}

/** Bars and a color that derive from the source's ID, so each source keeps its own pattern. */
function WaveformArt({ sourceId, size }: { sourceId: string; size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 56 56">
      <Rect width={56} height={56} fill={getCoverColor(sourceId)} />
      {Array.from({ length: BAR_COUNT }, (_, index) => {
        const distanceFromCenter = Math.abs(index - (BAR_COUNT - 1) / 2);
        const height =
          26 - distanceFromCenter * 6 + (hashText(`${index}${sourceId}`) % 13) - (index % 2) * 4;
        return (
          <Rect
            key={index}
            x={8.4 + index * 6}
            y={28 - height / 2}
            width={3.2}
            height={height}
            rx={1.6}
            fill={COLORS.light.white}
            opacity={0.9}
          />
        );
      })}
    </Svg>
  );
}

/** The source's first picture, or drawn art when it has none. */
export function SourceCover({ source, size = 56 }: SourceCoverProps): ReactElement {
  const box = { width: size, height: size };
  function renderArt(): ReactElement {
    if (source.coverKey)
      return <StoredImage thumbnailKey={source.coverKey} contentFit="cover" style={box} />;
    if (source.status === 'failed')
      return <Icon name="videoOff" size={size * 0.42} color="textTertiary" />;
    if (source.kind !== 'link' && !source.mimeType?.startsWith('video/'))
      return <WaveformArt sourceId={source.id} size={size} />;
    return (
      <View
        className="items-center justify-center"
        style={{ ...box, backgroundColor: getCoverColor(source.id) }}
      >
        <Icon name="play" size={size * 0.36} color="white" />
      </View>
    );
  }
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden bg-fill"
      style={{ ...box, borderRadius: Math.max(7, size * 0.215) }}
    >
      {renderArt()}
    </View>
  );
}

import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../theme/useColors';
import type { Link } from './mindMapLayout';

const SECTION_LINK_WIDTH = 3;
const POINT_LINK_WIDTH = 2;
/** Android draws an SVG into a bitmap, so the rest of a long link is a plain view. */
const MAX_BEND_HEIGHT = 140;

/** A Bézier curve from a parent to a child. A section's link leaves the root vertically. */
export const MindMapLink = memo(function MindMapLink({ link }: { link: Link }): ReactElement {
  const { node, to } = link;
  const color = useColors()[node.color];
  const isSectionLink = node.depth === 1;
  const strokeWidth = isSectionLink ? SECTION_LINK_WIDTH : POINT_LINK_WIDTH;
  // Views snap to whole pixels, so the stroke's edge, not its center, must lie on the lane.
  const from = { ...link.from, x: link.from.x + (isSectionLink ? strokeWidth / 2 : 0) };
  const bendHeight = Math.min(isSectionLink ? MAX_BEND_HEIGHT : Infinity, Math.abs(from.y - to.y));
  const bendY = to.y + Math.sign(from.y - to.y) * bendHeight;
  const middleX = (from.x + to.x) / 2;
  const controlPoints = isSectionLink
    ? `${from.x} ${(bendY + 3 * to.y) / 4} ${from.x} ${to.y}`
    : `${middleX} ${bendY} ${middleX} ${to.y}`;
  const left = link.from.x - strokeWidth;
  const top = Math.min(bendY, to.y) - strokeWidth;
  const width = to.x + strokeWidth - left;
  const height = bendHeight + 2 * strokeWidth;
  return (
    <>
      {isSectionLink && (
        <View
          className="absolute"
          style={{
            left: from.x - strokeWidth / 2,
            top: Math.min(from.y, bendY),
            width: strokeWidth,
            height: Math.abs(from.y - bendY),
            backgroundColor: color,
          }}
        />
      )}
      <Svg
        width={width}
        height={height}
        viewBox={`${left} ${top} ${width} ${height}`}
        style={{ position: 'absolute', left, top }}
      >
        <Path
          d={`M${from.x} ${bendY}C${controlPoints} ${to.x} ${to.y}`}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
        />
      </Svg>
    </>
  );
});

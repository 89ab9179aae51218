import { LinearGradient } from 'expo-linear-gradient';
import {
  useCallback,
  useEffectEvent,
  useId,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import Svg, { Circle, Pattern, Rect } from 'react-native-svg';
import { useBottomBarInset } from '../../components/BottomBar';
import { useColors } from '../../theme/useColors';
import { usePanZoom, type PanZoom } from '../panZoom/usePanZoom';
import type { Size, Transform } from '../panZoom/viewport';
import { computeMindMapLayout, getMiddleY, type MindMapLayout } from './mindMapLayout';
import { MindMapLink } from './MindMapLink';
import { MAX_FONT_SCALE, MindMapNode } from './MindMapNode';
import type { MindMap } from './useMindMap';

const MAX_SCALE = 2.5;
const DOT_SPACING = 18;
const TOP_FADE_HEIGHT = 14;
/** Content may run under the fade above the bottom bar. */
const BOTTOM_OVERLAP = 24;

function DotGrid({ width, height }: Size): ReactElement {
  const { textTertiary } = useColors();
  const patternId = useId();
  return (
    <Svg width={width} height={height}>
      <Pattern
        id={patternId}
        width={DOT_SPACING}
        height={DOT_SPACING}
        patternUnits="userSpaceOnUse"
      >
        <Circle cx={DOT_SPACING / 2} cy={DOT_SPACING / 2} r={1} fill={textTertiary} opacity={0.3} />
      </Pattern>
      <Rect width={width} height={height} fill={`url(#${patternId})`} />
    </Svg>
  );
}

function TopFade(): ReactElement {
  const { background } = useColors();
  return (
    <LinearGradient
      pointerEvents="none"
      colors={[background, `${background}00`]}
      style={{ position: 'absolute', left: 0, right: 0, top: 0, height: TOP_FADE_HEIGHT }}
    />
  );
}

/** Falls back to the root. */
function findNodeY({ boxes }: MindMapLayout, nodeId: string | undefined): number {
  const box = boxes.find(({ node }) => node.id === nodeId) ?? boxes[0];
  return box ? getMiddleY(box) : 0;
}

/** Fits the map's width, which keeps its text readable, and centers `nodeId`. */
function getInitialTransform(layout: MindMapLayout, viewport: Size, nodeId?: string): Transform {
  const scale = Math.min(1, viewport.width / layout.size.width);
  return { scale, x: 0, y: viewport.height / 2 - findNodeY(layout, nodeId) * scale };
}

interface MindMapCanvasProps {
  mindMap: MindMap;
  size: Size;
  panZoomRef: Ref<PanZoom>;
  onOpen(startMs: number): void;
}

export function MindMapCanvas({
  mindMap,
  size,
  panZoomRef,
  onOpen,
}: MindMapCanvasProps): ReactElement {
  const { root, collapsedIds, activeIds, toggleNode } = mindMap;
  const fontScale = Math.min(MAX_FONT_SCALE, Math.max(1, useWindowDimensions().fontScale));
  const layout = useMemo(
    () => computeMindMapLayout(root, collapsedIds, fontScale),
    [root, collapsedIds, fontScale],
  );
  const viewportHeight = Math.max(1, size.height - useBottomBarInset() + BOTTOM_OVERLAP);
  const viewportSize = { width: size.width, height: viewportHeight };
  const panZoom = usePanZoom(
    { contentSize: layout.size, viewportSize, maxScale: MAX_SCALE },
    getInitialTransform(layout, viewportSize, activeIds[0]),
  );
  useImperativeHandle(panZoomRef, () => panZoom);

  // The node that the user toggled stays under their finger while the others make room.
  const toggledNodeId = useRef<string>(undefined);
  const previousLayout = useRef(layout);
  const preserveToggledNodePosition = useEffectEvent(() => {
    const nodeId = toggledNodeId.current;
    panZoom.followContent(findNodeY(layout, nodeId) - findNodeY(previousLayout.current, nodeId));
    previousLayout.current = layout;
    toggledNodeId.current = undefined;
  });
  useLayoutEffect(() => preserveToggledNodePosition(), [layout, size.width, viewportHeight]);
  const handleToggle = useCallback(
    (nodeId: string) => {
      toggledNodeId.current = nodeId;
      toggleNode(nodeId);
    },
    [toggleNode],
  );

  return (
    <GestureDetector gesture={panZoom.gesture}>
      <View collapsable={false} style={size}>
        <DotGrid {...size} />
        <Animated.View testID="mindMapContent" style={panZoom.contentStyle}>
          <View aria-hidden pointerEvents="none" className="absolute inset-0">
            {layout.links.map((link) => (
              <MindMapLink key={link.node.id} link={link} />
            ))}
          </View>
          {layout.boxes.map((box) => (
            <MindMapNode
              key={box.node.id}
              box={box}
              isActive={activeIds.includes(box.node.id)}
              isCollapsed={collapsedIds.has(box.node.id)}
              onOpen={onOpen}
              onToggle={handleToggle}
            />
          ))}
        </Animated.View>
        <TopFade />
      </View>
    </GestureDetector>
  );
}

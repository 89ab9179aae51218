import { useMemo, useRef, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useBottomBarInset } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RoundButton } from '../../components/RoundButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { MeasuredView } from '../panZoom/MeasuredView';
import type { PanZoom } from '../panZoom/usePanZoom';
import type { SourceTabProps } from '../source/sourceTab';
import { MindMapCanvas } from './MindMapCanvas';
import { MindMapOutline } from './MindMapOutline';
import { setMindMapMode, useMindMapStore } from './mindMapStore';
import { buildMindTree, getCollapsibleIds, type TreeNode } from './mindTree';
import { useMindMap } from './useMindMap';

const ZOOM_FACTOR = 1.4;
const MIN_WIDTH_FOR_ICONS = 370;
const MODE_OPTIONS = [
  { value: 'map', label: 'Map', icon: 'mindMap' },
  { value: 'outline', label: 'Outline', icon: 'outline' },
] as const;

type MindMapViewProps = Pick<SourceTabProps, 'onScroll' | 'showInTranscript'> & { root: TreeNode };

function MindMapView({ root, onScroll, showInTranscript }: MindMapViewProps): ReactElement {
  const mode = useMindMapStore((state) => state.mode);
  const mindMap = useMindMap(root);
  const panZoom = useRef<PanZoom>(null);
  const { width, fontScale } = useWindowDimensions();
  const hasSpaceForIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;
  const modeOptions = MODE_OPTIONS.map(({ icon, ...option }) =>
    hasSpaceForIcons ? { ...option, icon } : option,
  );
  return (
    <View className="flex-1">
      <View className="flex-row items-center justify-between gap-2 px-4 py-2.5">
        <SegmentedControl
          options={modeOptions}
          value={mode}
          onChange={setMindMapMode}
          className="w-[196px] shrink"
        />
        {mode === 'map' && (
          <View className="flex-row rounded-full bg-surface">
            <RoundButton
              variant="plain"
              icon="minus"
              label="Zoom out"
              onPress={() => panZoom.current?.zoomBy(1 / ZOOM_FACTOR)}
            />
            <RoundButton
              variant="plain"
              icon="add"
              label="Zoom in"
              onPress={() => panZoom.current?.zoomBy(ZOOM_FACTOR)}
            />
            <RoundButton
              variant="plain"
              icon="fit"
              label="Show the whole map"
              onPress={() => panZoom.current?.fitContent()}
            />
          </View>
        )}
        {mode === 'outline' && getCollapsibleIds(root).size > 0 && (
          <Button
            variant="plain"
            size="small"
            label={mindMap.collapsedIds.size > 0 ? 'Expand all' : 'Collapse all'}
            onPress={mindMap.toggleAllNodes}
          />
        )}
      </View>
      {mode === 'map' ? (
        <MeasuredView testID="mindMapViewport">
          {(size) => (
            <MindMapCanvas
              mindMap={mindMap}
              size={size}
              panZoomRef={panZoom}
              onOpen={showInTranscript}
            />
          )}
        </MeasuredView>
      ) : (
        <MindMapOutline mindMap={mindMap} onOpen={showInTranscript} onScroll={onScroll} />
      )}
    </View>
  );
}

export function MindMapTab({ content, onScroll, showInTranscript }: SourceTabProps): ReactElement {
  const paddingBottom = useBottomBarInset();
  const mindNodes = content.notes?.mindNodes;
  const root = useMemo(() => buildMindTree(mindNodes ?? []), [mindNodes]);
  if (root && root.children.length > 0) {
    return <MindMapView root={root} onScroll={onScroll} showInTranscript={showInTranscript} />;
  }
  return (
    <ScrollView contentContainerStyle={{ paddingBottom }}>
      <EmptyState
        icon="mindMap"
        title="Too short to map"
        message="There weren't enough topics here to branch out."
      >
        <Button label="Play and read along" variant="tinted" onPress={() => showInTranscript(0)} />
      </EmptyState>
    </ScrollView>
  );
}

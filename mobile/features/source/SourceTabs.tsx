import type { ProcessingStep, Source } from '@cuebook/core/source';
import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Text } from '../../components/Text';
import { playHaptic } from '../../theme/haptics';
import { useIsNarrowScreen } from '../../theme/screenSize';
import { SOURCE_TABS, type SourceTab } from '../navigation/navigation';

const TAB_LABELS: Record<SourceTab, string> = {
  summary: 'Summary',
  transcript: 'Transcript',
  visuals: 'Visuals',
  mindMap: 'Mind map',
  podcast: 'Podcast',
};

/** The transcript opens with its first chunk, the podcast once everything else is done. */
export function isTabAvailable(source: Source, tab: SourceTab, hasSegments: boolean): boolean {
  if (tab === 'podcast') return source.status === 'ready';
  if (tab === 'transcript') return hasSegments;
  return source.stepsDone.includes(tab satisfies ProcessingStep);
}

interface SourceTabsProps {
  activeTab: SourceTab;
  /** Tabs that have finished while others are still processing. */
  markedTabs: SourceTab[];
  onSelect(tab: SourceTab): void;
}

export function SourceTabs({ activeTab, markedTabs, onSelect }: SourceTabsProps): ReactElement {
  const isNarrow = useIsNarrowScreen();
  return (
    <View className="border-b border-border">
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName={`grow justify-between ${isNarrow ? 'px-2' : 'px-3'}`}
      >
        {SOURCE_TABS.map((tab) => {
          const isActive = tab === activeTab;
          return (
            <Pressable
              key={tab}
              role="tab"
              aria-label={TAB_LABELS[tab]}
              aria-selected={isActive}
              onPress={() => {
                playHaptic('selection');
                onSelect(tab);
              }}
              className={`min-h-[46px] justify-center active:opacity-60 ${isNarrow ? 'px-1' : 'px-1.5'}`}
            >
              <Text
                variant={isNarrow ? 'caption' : 'label'}
                weight="semibold"
                color={isActive ? 'text' : 'textTertiary'}
                maxFontSizeMultiplier={1.5}
              >
                {TAB_LABELS[tab]}
              </Text>
              {markedTabs.includes(tab) && (
                <View className="absolute right-0 top-2.5 h-1.5 w-1.5 rounded-full bg-success" />
              )}
              {isActive && (
                <View className="absolute inset-x-1 bottom-0 h-[3px] rounded-t-full bg-text" />
              )}
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

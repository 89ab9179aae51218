import type { Section } from '@cuebook/core/notes';
import type { Source } from '@cuebook/core/source';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { BOTTOM_BAR_HEIGHT, BottomBar } from '../../components/BottomBar';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { SHADOWS, type ColorName } from '../../theme/tokens';
import { CompactPlayer } from '../player/CompactPlayer';
import { usePlaybackState } from '../player/usePlayback';
import { useSourceActions, type SourceAction } from './useSourceActions';

function BarButton({ action, color }: { action: SourceAction; color: ColorName }): ReactElement {
  const shownColor = action.isDisabled ? 'textTertiary' : color;
  return (
    <Pressable
      role="button"
      aria-label={[action.label, action.description].filter(Boolean).join('. ')}
      disabled={action.isDisabled}
      onPress={action.onPress}
      className="flex-1 items-center justify-center gap-0.5 active:opacity-60"
    >
      <Icon name={action.isDisabled ? 'offline' : action.icon} size={22} color={shownColor} />
      <Text variant="tabLabel" color={shownColor} maxFontSizeMultiplier={1.15}>
        {action.label}
      </Text>
    </Pressable>
  );
}

interface SourceBottomBarProps {
  source: Source;
  sections: Section[];
  hasCompactPlayer: boolean;
  /** For a tab with a player of its own. */
  isHiddenWhilePaused: boolean;
  onExpandPlayer(): void;
}

export function SourceBottomBar({
  source,
  sections,
  hasCompactPlayer,
  isHiddenWhilePaused,
  onExpandPlayer,
}: SourceBottomBarProps): ReactElement | null {
  const actions = useSourceActions(source);
  const isReady = source.status === 'ready';
  const isHidden = usePlaybackState((state) => isHiddenWhilePaused && !state.isPlaying);
  if (isHidden || (!isReady && !hasCompactPlayer)) return null;
  return (
    <BottomBar>
      {hasCompactPlayer ? (
        <CompactPlayer title={source.title} sections={sections} onExpand={onExpandPlayer} />
      ) : (
        <View className="flex-1 flex-row rounded-full bg-raised px-2" style={SHADOWS.floating}>
          {[actions.study, actions.translate, actions.export].map((action) => (
            <BarButton key={action.label} action={action} color="text" />
          ))}
        </View>
      )}
      {isReady && (
        <View
          className={`rounded-full ${actions.chat.isDisabled ? 'bg-fill' : 'bg-dock'}`}
          style={{ width: BOTTOM_BAR_HEIGHT, ...SHADOWS.floating }}
        >
          <BarButton action={{ ...actions.chat, label: 'Ask' }} color="white" />
        </View>
      )}
    </BottomBar>
  );
}

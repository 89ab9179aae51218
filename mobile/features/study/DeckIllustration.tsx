import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { useIsShortScreen } from '../../theme/screenSize';
import { SHADOWS } from '../../theme/tokens';

interface DeckIllustrationProps {
  icon: IconName;
  tone?: 'accent' | 'success';
}

const CARD_CLASS = 'absolute h-[132px] w-[104px] rounded-card';

/** Three fanned cards. A short screen needs the space for the buttons. */
export function DeckIllustration({
  icon,
  tone = 'accent',
}: DeckIllustrationProps): ReactElement | null {
  if (useIsShortScreen()) return null;
  return (
    <View aria-hidden className="h-[156px] w-56 items-center justify-center">
      <View
        className={`${CARD_CLASS} bg-violet`}
        style={{ transform: [{ translateX: -46 }, { translateY: 8 }, { rotate: '-13deg' }] }}
      />
      <View
        className={`${CARD_CLASS} bg-teal`}
        style={{ transform: [{ translateX: 46 }, { translateY: 8 }, { rotate: '13deg' }] }}
      />
      <View
        className={`${CARD_CLASS} items-center justify-center gap-2 bg-raised`}
        style={SHADOWS.floating}
      >
        <View
          className={`mb-1.5 h-14 w-14 items-center justify-center rounded-full bg-${tone}Tint`}
        >
          <Icon name={icon} size={30} color={tone} />
        </View>
        <View className="h-2 w-16 rounded-full bg-border" />
        <View className="h-2 w-10 rounded-full bg-border" />
      </View>
    </View>
  );
}

import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { goBack } from '../features/navigation/navigation';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** The title of a tab's screen. */
export function LargeHeader({ title, trailing }: HeaderProps): ReactElement {
  return (
    <View className="min-h-[58px] flex-row items-center gap-2 pb-2 pl-5 pr-4 pt-1.5">
      <Text role="heading" variant="largeTitle" numberOfLines={1} className="flex-1">
        {title}
      </Text>
      {trailing}
    </View>
  );
}

interface ScreenHeaderProps extends Partial<HeaderProps> {
  subtitle?: string;
  leadingAction?: 'back' | 'close';
  onLeave?(): void;
}

/** The bar of a pushed or modal screen. */
export function ScreenHeader({
  title,
  subtitle,
  trailing,
  leadingAction = 'back',
  onLeave = goBack,
}: ScreenHeaderProps): ReactElement {
  return (
    <View className="z-10 flex-row items-center gap-3 px-4 pb-2 pt-1">
      <RoundButton
        icon={leadingAction}
        iconSize={18}
        label={leadingAction === 'back' ? 'Back' : 'Close'}
        onPress={onLeave}
      />
      <View className="flex-1">
        {title ? (
          <Text
            role="heading"
            variant="headline"
            weight="bold"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            className="text-center"
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="caption"
            color="textTertiary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            className="text-center"
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="min-w-11 flex-row justify-end gap-2">{trailing}</View>
    </View>
  );
}

interface SectionHeaderProps extends HeaderProps {
  /** Secondary text at the right, such as a count. */
  detail?: string;
  className?: string;
}

/** The title above a card. */
export function SectionHeader({
  title,
  detail,
  trailing,
  className = 'pt-5',
}: SectionHeaderProps): ReactElement {
  return (
    <View className={clsx('flex-row items-center gap-3 px-1 pb-2', className)}>
      <Text role="heading" variant="sectionTitle" className="flex-1">
        {title}
      </Text>
      {detail ? (
        <Text variant="footnote" color="textTertiary">
          {detail}
        </Text>
      ) : null}
      {trailing}
    </View>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon?: IconName;
  tone?: 'accent' | 'warning' | 'danger';
  /** Shown in place of the icon. */
  illustration?: ReactNode;
  title: string;
  message: string;
  /** The actions, stacked at full width. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'accent',
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="w-full max-w-[420px] items-center self-center px-8 py-7">
      {icon ? (
        <View className={`h-28 w-28 items-center justify-center rounded-full bg-${tone}Tint`}>
          <View
            className="h-[76px] w-[76px] items-center justify-center rounded-full bg-raised"
            style={SHADOWS.control}
          >
            <Icon name={icon} size={34} color={tone} />
          </View>
        </View>
      ) : (
        illustration
      )}
      <Text role="heading" variant="sheetTitle" className="mt-5 text-center">
        {title}
      </Text>
      <Text color="textSecondary" className="mt-2 text-center">
        {message}
      </Text>
      {children ? <View className="mt-6 gap-2.5 self-stretch">{children}</View> : null}
    </View>
  );
}

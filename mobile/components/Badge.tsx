import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  icon?: IconName;
  tone: 'accent' | 'success' | 'warning' | 'danger' | 'neutral';
}

export function Badge({ label, icon, tone }: BadgeProps): ReactElement {
  const color = tone === 'neutral' ? 'textSecondary' : tone;
  return (
    <View
      className={`min-h-[22px] shrink flex-row items-center gap-1 rounded-status px-[7px] bg-${tone === 'neutral' ? 'fill' : `${tone}Tint`}`}
    >
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text
        variant="caption"
        weight="semibold"
        color={color}
        numberOfLines={1}
        isTabular
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}

export function ProBadge(): ReactElement {
  return <Badge label="Pro" icon="lock" tone="warning" />;
}

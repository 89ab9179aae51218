import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';

interface NoticeCardProps {
  icon: IconName;
  tone: 'accent' | 'warning';
  title: string;
  message: string;
}

export function NoticeCard({ icon, tone, title, message }: NoticeCardProps): ReactElement {
  return (
    <View
      accessible
      className={`flex-row items-center gap-3 rounded-card px-3.5 py-3 bg-${tone}Tint`}
    >
      <Icon name={icon} size={22} color={tone} />
      <View className="flex-1">
        <Text variant="label" color={tone}>
          {title}
        </Text>
        <Text variant="footnote">{message}</Text>
      </View>
    </View>
  );
}

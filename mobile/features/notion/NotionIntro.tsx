import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SHADOWS } from '../../theme/tokens';
import { NoteToolLogo } from '../export/NoteToolLogo';

interface NotionIntroProps {
  title: string;
  message: string;
  isBroken?: boolean;
  /** Replaces the list of benefits. */
  children?: ReactNode;
}

export function NotionIntro({
  title,
  message,
  isBroken = false,
  children,
}: NotionIntroProps): ReactElement {
  const illustration = (
    <View className="flex-row items-center gap-4 pt-2">
      <AppIcon size={72} />
      <Icon
        name={isBroken ? 'warning' : 'arrowRight'}
        size={24}
        color={isBroken ? 'warning' : 'textTertiary'}
      />
      <View
        className="h-[72px] w-[72px] items-center justify-center rounded-[17px] bg-raised"
        style={SHADOWS.control}
      >
        <NoteToolLogo tool="notion" size={42} />
      </View>
    </View>
  );
  return (
    <View className="gap-3">
      <EmptyState illustration={illustration} title={title} message={message} />
      {children ?? (
        <GroupedList>
          <ListRow
            icon="document"
            label="A page for each recording"
            description="With slides and linked timestamps."
          />
          <ListRow
            icon="sync"
            label="Update it any time"
            description="Whatever you add or edit in Notion stays."
          />
          <ListRow
            icon="privacy"
            label="Only the pages you choose"
            description="Cuebook can't see the rest of your workspace."
          />
        </GroupedList>
      )}
    </View>
  );
}

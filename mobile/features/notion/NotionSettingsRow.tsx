import { isFeatureIncluded } from '@cuebook/core/plans';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ProBadge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { NoteToolLogo } from '../export/NoteToolLogo';
import { openFeaturePaywall, useActivePlan } from '../export/proFeatures';
import { useUser } from '../offline/queries';

export function NotionSettingsRow(): ReactElement {
  const isConnected = useUser().data?.noteToolConnected ?? false;
  // A user whose Pro plan has ended can still open the screen to disconnect.
  const isLocked = !isFeatureIncluded(useActivePlan(), 'notion') && !isConnected;
  return (
    <ListRow
      leading={<NoteToolLogo tool="notion" />}
      label={isConnected ? 'Notion' : 'Connect Notion'}
      value={isConnected ? 'Connected' : undefined}
      trailing={isLocked && <ProBadge />}
      hasChevron
      onPress={() => (isLocked ? openFeaturePaywall('notion') : router.push('/notion'))}
    />
  );
}

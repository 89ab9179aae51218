import { getLanguageName } from '@cuebook/core/languages';
import { getUserPath } from '@cuebook/core/paths';
import type { User } from '@cuebook/core/user';
import { useState, type ReactElement } from 'react';
import { GroupedList } from '../../components/GroupedList';
import { LanguageSheet } from '../../components/LanguageSheet';
import { ListRow, SwitchRow } from '../../components/ListRow';
import { useServices } from '../../providers/ServicesProvider';
import { useNotificationPermission, useRequestPermission } from '../notifications/queries';
import { NotionSettingsRow } from '../notion/NotionSettingsRow';
import { useEnqueueWrite } from '../offline/useWrites';
import { useCapabilities } from '../source/queries';

type Preferences = Pick<User, 'defaultLang' | 'defaultTargetLang' | 'notificationsEnabled'>;

const NO_TRANSLATION = { value: null, label: "Don't translate" };

export function PreferenceList({ user }: { user: User }): ReactElement {
  const { notifications } = useServices();
  const capabilities = useCapabilities();
  const enqueueWrite = useEnqueueWrite();
  const permission = useNotificationPermission();
  const requestPermission = useRequestPermission();
  const [openSheet, setOpenSheet] = useState<'spoken' | 'target' | null>(null);

  function savePreferences(data: Partial<Preferences>): void {
    enqueueWrite({ kind: 'update', path: getUserPath(user.id), data }, 'Change your settings');
  }

  /** A source cannot be translated into its own language, so the newer choice replaces the older. */
  function selectSpokenLanguage(defaultLang: User['defaultLang']): void {
    const isTarget = defaultLang === user.defaultTargetLang;
    savePreferences({ defaultLang, ...(isTarget && { defaultTargetLang: null }) });
  }

  function selectTargetLanguage(defaultTargetLang: User['defaultTargetLang']): void {
    const isSpoken = defaultTargetLang === user.defaultLang;
    savePreferences({ defaultTargetLang, ...(isSpoken && { defaultLang: 'auto' }) });
  }

  function toggleNotifications(isOn: boolean): void {
    savePreferences({ notificationsEnabled: isOn });
    if (isOn && permission === 'requestable') requestPermission();
    if (isOn && permission === 'blocked') void notifications.openSystemSettings();
  }

  return (
    <>
      <GroupedList>
        <ListRow
          icon="waveform"
          label="Spoken language"
          value={getLanguageName(user.defaultLang)}
          hasChevron
          onPress={() => setOpenSheet('spoken')}
        />
        <ListRow
          icon="translate"
          label="Translate to"
          value={user.defaultTargetLang ? getLanguageName(user.defaultTargetLang) : 'Off'}
          hasChevron
          onPress={() => setOpenSheet('target')}
        />
        <SwitchRow
          icon="bell"
          label="Notifications"
          description={permission === 'blocked' ? "Turned off in your phone's settings" : undefined}
          isOn={user.notificationsEnabled && permission === 'granted'}
          onChange={toggleNotifications}
        />
        <NotionSettingsRow />
      </GroupedList>
      <LanguageSheet
        isOpen={openSheet === 'spoken'}
        onClose={() => setOpenSheet(null)}
        title="Spoken language"
        firstOption={{ value: 'auto', label: getLanguageName('auto') }}
        availableLanguages={capabilities?.recognitionLanguages}
        value={user.defaultLang}
        onSelect={selectSpokenLanguage}
      />
      <LanguageSheet
        isOpen={openSheet === 'target'}
        onClose={() => setOpenSheet(null)}
        title="Translate to"
        firstOption={NO_TRANSLATION}
        availableLanguages={capabilities?.translationLanguages}
        value={user.defaultTargetLang}
        onSelect={selectTargetLanguage}
      />
    </>
  );
}

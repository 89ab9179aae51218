import { formatErrorCode, getUserMessage } from '@cuebook/core/errors';
import { getLanguageName, type LanguageCode } from '@cuebook/core/languages';
import type { Source } from '@cuebook/core/source';
import type { Translation } from '@cuebook/core/translation';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { InlineError } from '../../components/InlineError';
import { getLanguageOptions } from '../../components/LanguageSheet';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import type { Option } from '../../components/OptionSheet';
import { SheetScreen } from '../../components/Sheet';
import { SkeletonList } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useSource } from '../library/queries';
import { goBack } from '../navigation/navigation';
import { useUser } from '../offline/queries';
import { useIsOnline } from '../offline/useIsOnline';
import { useCapabilities, useSourceContent } from '../source/queries';
import { useTranslateSource } from './queries';
import { formatTranslatedPercent } from './translationProgress';

const TITLE = 'Translate';

function getStatusBadge(translation: Translation): BadgeProps {
  if (translation.status === 'ready') return { label: 'Ready', tone: 'success' };
  if (translation.status === 'failed') return { label: 'Stopped', tone: 'danger' };
  return { label: formatTranslatedPercent(translation), tone: 'warning' };
}

function getActionLabel(language: LanguageCode | undefined, translation?: Translation): string {
  if (!language) return 'Choose a language';
  const name = getLanguageName(language);
  if (!translation) return `Translate into ${name}`;
  return translation.status === 'failed' ? `Resume ${name}` : `Show ${name}`;
}

function LanguageChoice({ source }: { source: Source }): ReactElement {
  const isOnline = useIsOnline();
  const availableLanguages = useCapabilities()?.translationLanguages;
  const translations = useSourceContent(source).data?.translations ?? [];
  const defaultLanguage = useUser().data?.defaultTargetLang;
  const translate = useTranslateSource(source.id);
  const [chosenLanguage, setChosenLanguage] = useState<LanguageCode | null>(null);

  const sourceName = getLanguageName(source.sourceLang);
  if (availableLanguages && !availableLanguages.some((code) => code === source.sourceLang)) {
    return (
      <SheetScreen title={TITLE} onClose={goBack}>
        <EmptyState
          icon="translate"
          tone="warning"
          title="Not available"
          message={`Cuebook can't translate from ${sourceName} right now. You can still read, search and export the transcript.`}
        />
      </SheetScreen>
    );
  }

  const findTranslation = (code: LanguageCode | undefined): Translation | undefined =>
    translations.find(({ id }) => id === code);
  const options = getLanguageOptions(availableLanguages).filter(
    ({ value }) => value !== source.sourceLang,
  );
  const preferredLanguage = chosenLanguage ?? source.targetLang ?? defaultLanguage;
  const language = options.find(
    ({ value, isDisabled }) => value === preferredLanguage && !isDisabled,
  )?.value;
  const startedOptions = options.filter(({ value }) => findTranslation(value));
  const otherOptions = options.filter(
    ({ value, isDisabled }) => !findTranslation(value) && !isDisabled,
  );
  const unavailableNames = options.filter(({ isDisabled }) => isDisabled).map(({ label }) => label);

  function renderGroup(heading: string, groupOptions: Option<LanguageCode>[]): ReactElement | null {
    if (groupOptions.length === 0) return null;
    return (
      <View className="gap-1.5">
        <Text role="heading" variant="label" color="textTertiary" className="px-1">
          {heading}
        </Text>
        <GroupedList separatorInset={14}>
          {groupOptions.map(({ value, isDisabled, ...row }) => {
            const translation = findTranslation(value);
            return (
              <ListRow
                key={value}
                {...row}
                isDisabled={isDisabled || !isOnline}
                isChecked={value === language}
                trailing={translation && <Badge {...getStatusBadge(translation)} />}
                onPress={() => setChosenLanguage(value)}
              />
            );
          })}
        </GroupedList>
      </View>
    );
  }

  return (
    <SheetScreen
      title={TITLE}
      subtitle={`From ${sourceName} · Uses no minutes`}
      onClose={goBack}
      footer={
        <>
          <OfflineBanner message="Connect to translate or to change the language." />
          {translate.error && <InlineError message={getUserMessage(translate.error)} />}
          <Button
            label={getActionLabel(language, findTranslation(language))}
            icon="translate"
            isDisabled={!language || !isOnline}
            isLoading={translate.isPending}
            onPress={() => language && translate.mutate(language, { onSuccess: goBack })}
          />
        </>
      }
    >
      {renderGroup('Your translations', startedOptions)}
      {renderGroup(startedOptions.length > 0 ? 'More languages' : 'Translate into', otherOptions)}
      {unavailableNames.length > 0 && (
        <Text variant="footnote" color="textTertiary" className="px-1">
          Not available: {unavailableNames.join(', ')}.
        </Text>
      )}
    </SheetScreen>
  );
}

export function TranslateSheet({ sourceId }: { sourceId: string }): ReactElement {
  const { data: source, isLoading } = useSource(sourceId);
  if (source?.status === 'ready') return <LanguageChoice source={source} />;
  return (
    <SheetScreen title={TITLE} onClose={goBack}>
      {isLoading ? (
        <SkeletonList />
      ) : (
        <InlineError message={formatErrorCode(source ? 'not_ready' : 'not_found')} />
      )}
    </SheetScreen>
  );
}

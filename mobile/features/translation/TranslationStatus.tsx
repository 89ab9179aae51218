import type { SourceContent } from '@cuebook/core/content';
import { getUserMessage } from '@cuebook/core/errors';
import { getLanguageName } from '@cuebook/core/languages';
import type { Source } from '@cuebook/core/source';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { InlineError } from '../../components/InlineError';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useIsOnline } from '../offline/useIsOnline';
import { useTranslateSource } from './queries';
import { formatTranslatedPercent, getTranslatedFraction } from './translationProgress';

interface TranslationStatusProps {
  source: Source;
  content: SourceContent;
}

/** The progress or failure of the current target language. Renders nothing once it is complete. */
export function TranslationStatus({
  source,
  content,
}: TranslationStatusProps): ReactElement | null {
  const isOnline = useIsOnline();
  const retry = useTranslateSource(source.id);
  const translation = content.translations.find(({ id }) => id === source.targetLang);
  if (!translation || translation.status === 'ready') return null;
  const languageName = getLanguageName(translation.id);

  if (!isOnline) {
    return (
      <OfflineBanner
        className="mx-4 mb-3"
        message={`Connect to get the rest in ${languageName}.`}
      />
    );
  }
  if (translation.status === 'failed' && !retry.isPending) {
    const failure =
      translation.translatedPageCount > 0
        ? `The translation stopped at ${formatTranslatedPercent(translation)}. Retry picks up from there.`
        : `We couldn't translate this into ${languageName}.`;
    return (
      <InlineError
        className="mx-4 mb-3"
        message={retry.error ? getUserMessage(retry.error) : failure}
        onRetry={() => retry.mutate(translation.id)}
      />
    );
  }
  return (
    <View className="mx-4 mb-3 gap-2 rounded-card bg-surface px-3.5 py-3">
      <View className="flex-row gap-3">
        <Text variant="label" className="flex-1">
          Translating into {languageName}…
        </Text>
        <Text variant="label" weight="regular" color="textTertiary" isTabular>
          {formatTranslatedPercent(translation)}
        </Text>
      </View>
      <ProgressBar label="Translation progress" fraction={getTranslatedFraction(translation)} />
    </View>
  );
}

import { getUserMessage, hasErrorCode } from '@cuebook/core/errors';
import { getLanguageName } from '@cuebook/core/languages';
import { getUsage } from '@cuebook/core/plans';
import type { Source } from '@cuebook/core/source';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { InlineError } from '../../components/InlineError';
import { Text } from '../../components/Text';
import { useUser } from '../offline/queries';
import { useIsOnline } from '../offline/useIsOnline';
import { useCapabilities } from '../source/queries';
import { HOSTS_LABEL } from './hosts';
import { HostsIllustration } from './HostsIllustration';
import { openPodcastPaywall, useGeneratePodcast } from './queries';

interface PodcastPromptProps {
  source: Source;
  hasFailed: boolean;
}

/** Offers to generate the podcast, for the first time or after a failure. */
export function PodcastPrompt({ source, hasFailed }: PodcastPromptProps): ReactElement {
  const isOnline = useIsOnline();
  const voiceLanguages = useCapabilities()?.voiceLanguages;
  const user = useUser().data;
  const generate = useGeneratePodcast(source.id);

  if (voiceLanguages && !voiceLanguages.some((code) => code === source.sourceLang)) {
    return (
      <EmptyState
        icon="headphones"
        tone="warning"
        title="Not available"
        message={`Our hosts don't speak ${getLanguageName(source.sourceLang)} yet. The Summary tab has the same key points to read.`}
      />
    );
  }

  const usage = user && getUsage(user, 'podcasts', Date.now());
  function getHint(): string | null {
    if (!isOnline) return "You're offline. Connect to make a podcast.";
    if (!usage || usage.limit === Infinity) return null;
    return `${usage.remaining} of ${usage.limit} free podcasts left this month`;
  }
  const hint = getHint();
  const actions = (
    <>
      <Button
        label={hasFailed ? 'Try again' : 'Generate podcast'}
        icon={hasFailed ? 'refresh' : 'headphones'}
        isDisabled={!isOnline}
        isLoading={generate.isPending}
        onPress={usage?.remaining === 0 ? openPodcastPaywall : () => generate.mutate()}
      />
      {generate.error && !hasErrorCode(generate.error, 'podcast_limit_reached') && (
        <InlineError message={getUserMessage(generate.error)} />
      )}
      {hint && (
        <Text variant="footnote" color="textTertiary" className="text-center">
          {hint}
        </Text>
      )}
    </>
  );

  return hasFailed ? (
    <EmptyState
      icon="error"
      tone="danger"
      title="The podcast didn't finish"
      message="Something went wrong on our side. This try wasn't counted."
    >
      {actions}
    </EmptyState>
  ) : (
    <EmptyState
      illustration={<HostsIllustration />}
      title="Listen to the recap"
      message={`${HOSTS_LABEL} talk you through every chapter in a few minutes.`}
    >
      {actions}
    </EmptyState>
  );
}

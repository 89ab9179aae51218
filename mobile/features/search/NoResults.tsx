import type { EntryKind } from '@cuebook/core/search/document';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useIsOnline } from '../offline/useIsOnline';
import { KIND_FILTERS } from './entryKinds';

interface NoResultsProps {
  query: string;
  kind: EntryKind | null;
  onClearFilter(): void;
}

export function NoResults({ query, kind, onClearFilter }: NoResultsProps): ReactElement {
  const isOnline = useIsOnline();
  const filter = KIND_FILTERS.find((candidate) => candidate.kind === kind);
  const quotedQuery = `“${query.replace(/["“”]/g, '').trim()}”`;
  if (filter) {
    return (
      <EmptyState
        icon="search"
        title="No results"
        message={`Nothing in your ${filter.label.toLowerCase()} matches ${quotedQuery}.`}
      >
        <Button label="Search everything" variant="tinted" onPress={onClearFilter} />
      </EmptyState>
    );
  }
  const scopeName = isOnline ? 'in your library' : 'on this phone';
  return (
    <EmptyState
      icon="search"
      title="No results"
      message={`Nothing ${scopeName} matches ${quotedQuery}. Check the spelling or try fewer words.`}
    >
      {isOnline && (
        <Button
          label="Ask a question instead"
          icon="sparkles"
          variant="tinted"
          onPress={() => router.push({ pathname: '/chat', params: { question: query } })}
        />
      )}
    </EmptyState>
  );
}

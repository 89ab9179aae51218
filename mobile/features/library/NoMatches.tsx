import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { LibraryFilter } from './libraryItems';

export function SearchInsideButton({ query }: { query: string }): ReactElement {
  return (
    <Button
      label="Search inside your notes"
      icon="search"
      variant="tinted"
      onPress={() => router.navigate({ pathname: '/search', params: { query } })}
    />
  );
}

interface NoMatchesProps {
  filter: LibraryFilter;
  onClearFilter(): void;
  onSelectSources(): void;
}

/** Shown when the library has sources and the filter hides them all. */
export function NoMatches({
  filter,
  onClearFilter,
  onSelectSources,
}: NoMatchesProps): ReactElement {
  if (filter.query.trim() !== '') {
    return (
      <EmptyState
        icon="search"
        title="No titles match"
        message="Transcripts, slides and summaries may still have it."
      >
        <SearchInsideButton query={filter.query} />
      </EmptyState>
    );
  }
  if (filter.kind === null && filter.status === null) {
    return (
      <EmptyState
        icon="collection"
        title="This collection is empty"
        message="Anything you add or record now goes here. You can also move in what you already have."
      >
        <Button label="Choose sources to move" variant="tinted" onPress={onSelectSources} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="library" title="Nothing here" message="No source matches these filters.">
      <Button label="Clear filters" variant="tinted" onPress={onClearFilter} />
    </EmptyState>
  );
}

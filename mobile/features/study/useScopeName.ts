import { useCollections } from '../collections/queries';
import { useSources } from '../library/SourcesProvider';
import type { StudyScope } from './studyCards';

/** The source's title, the collection's name, or `Library`. */
export function useScopeName({ sourceId, collectionId }: StudyScope): string {
  const source = useSources().data.find(({ id }) => id === sourceId);
  const collection = useCollections().find(({ id }) => id === collectionId);
  return source?.title ?? collection?.name ?? 'Library';
}

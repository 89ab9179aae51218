import { formatErrorCode } from '@cuebook/core/errors';
import { formatCount } from '@cuebook/core/plurals';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { SheetScreen } from '../../components/Sheet';
import { SkeletonList } from '../../components/Skeleton';
import { useCollections } from '../collections/queries';
import { useSource } from '../library/queries';
import { useSources } from '../library/SourcesProvider';
import { goBack } from '../navigation/navigation';
import { ExportSheet } from './ExportSheet';

interface NothingToExportProps {
  title: string;
  isLoading: boolean;
  message: string;
}

function NothingToExport({ title, isLoading, message }: NothingToExportProps): ReactElement {
  return (
    <SheetScreen title={title} onClose={goBack}>
      {isLoading ? (
        <SkeletonList />
      ) : (
        <EmptyState icon="document" title="Nothing to export" message={message} />
      )}
    </SheetScreen>
  );
}

export function SourceExportScreen({ sourceId }: { sourceId: string }): ReactElement {
  const title = 'Export notes';
  const { data: source, isLoading } = useSource(sourceId);
  if (source?.status !== 'ready') {
    const message = formatErrorCode(source ? 'not_ready' : 'not_found');
    return <NothingToExport title={title} isLoading={isLoading} message={message} />;
  }
  return (
    <ExportSheet
      title={title}
      subject={{ title: source.title, sources: [source], isCollection: false }}
    />
  );
}

export function CollectionExportScreen({ collectionId }: { collectionId: string }): ReactElement {
  const title = 'Export collection';
  const collection = useCollections().find(({ id }) => id === collectionId);
  const { data: allSources, isLoading } = useSources();
  const members = allSources.filter((source) => source.collectionId === collectionId);
  const sources = members.filter(({ status }) => status === 'ready');
  if (!collection || sources.length === 0) {
    const message =
      'Add a video or recording to this collection, and export it once its notes are ready.';
    return <NothingToExport title={title} isLoading={isLoading} message={message} />;
  }
  const skippedCount = members.length - sources.length;
  const skippedText = skippedCount > 0 ? `, ${skippedCount} not ready yet` : '';
  return (
    <ExportSheet
      title={title}
      subtitle={`${collection.name} · ${formatCount(sources.length, 'source')}${skippedText}`}
      subject={{ title: collection.name, sources, isCollection: true }}
    />
  );
}

import { deleteSourceEndpoint } from '@cuebook/core/api/sources';
import { getSourcePath } from '@cuebook/core/paths';
import { sourceSchema, type Source } from '@cuebook/core/source';
import { doc, onSnapshot } from 'firebase/firestore';
import { useEffect, useState } from 'react';
import { useAccount } from '../../providers/AccountProvider';
import { updateCachedData } from '../offline/cachedData';
import { parseDocument } from '../offline/queries';
import { useIsOnline } from '../offline/useIsOnline';
import { useEnqueueWrite } from '../offline/useWrites';
import { SOURCES_CACHE_NAME } from './sourceCache';
import { useSources } from './SourcesProvider';
import { replaceSource } from './sourceWindow';

/** One source, live also when it is older than the Library's window. Null once it is deleted. */
export function useSource(sourceId: string): { data: Source | null; isLoading: boolean } {
  const account = useAccount();
  const isOnline = useIsOnline();
  const sources = useSources();
  const [missingSourceId, setMissingSourceId] = useState<string | null>(null);

  useEffect(() => {
    if (!sources.isKnown) return;
    return onSnapshot(
      doc(account.firestore, getSourcePath({ userId: account.userId, sourceId })),
      { includeMetadataChanges: true },
      (snapshot) => {
        if (snapshot.metadata.fromCache) return;
        const source = parseDocument(snapshot, sourceSchema);
        updateCachedData<Source[]>(account, SOURCES_CACHE_NAME, (previous) =>
          replaceSource(previous ?? [], sourceId, source),
        );
        if (!source) setMissingSourceId(sourceId);
      },
      () => setMissingSourceId(sourceId),
    );
  }, [account, sourceId, sources.isKnown]);

  const data = sources.data.find(({ id }) => id === sourceId) ?? null;
  return {
    data,
    isLoading:
      data === null &&
      (sources.isLoading || (isOnline && !sources.error && missingSourceId !== sourceId)),
  };
}

interface SourceEdits {
  renameSource(source: Source, title: string): void;
  moveSource(source: Source, collectionId: string | null): void;
  deleteSource(source: Source): void;
}

/** Each edit shows at once and is sent when the phone is online. */
export function useSourceEdits(): SourceEdits {
  const { uploadQueue } = useAccount();
  const enqueueWrite = useEnqueueWrite();
  const getPath = (source: Source): string =>
    getSourcePath({ userId: source.userId, sourceId: source.id });
  return {
    renameSource: (source, title) =>
      enqueueWrite(
        { kind: 'update', path: getPath(source), data: { title } },
        `Rename “${source.title}” to “${title}”`,
      ),
    moveSource: (source, collectionId) =>
      enqueueWrite(
        { kind: 'update', path: getPath(source), data: { collectionId } },
        `Move “${source.title}”`,
      ),
    deleteSource(source) {
      const upload = uploadQueue.store
        .getState()
        .uploads.find(({ sourceId }) => sourceId === source.id);
      if (upload) return void uploadQueue.cancel(upload.id);
      enqueueWrite(
        { kind: 'call', path: deleteSourceEndpoint.path, data: { sourceId: source.id } },
        `Delete “${source.title}”`,
      );
    },
  };
}

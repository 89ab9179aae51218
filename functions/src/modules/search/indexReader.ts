import type { SpokenLanguage } from '@cuebook/core/languages';
import { getSourcePath } from '@cuebook/core/paths';
import type { LocatedDocument } from '@cuebook/core/search/positions';
import type { ServerContext } from '../../context';
import { readValues } from './compressedParts';
import {
  catalogSchema,
  getCatalogPath,
  getShardPath,
  getTextPath,
  type Catalog,
  type Shard,
} from './indexLayout';

/** One account's index. */
export interface LibraryIndex {
  sourceCount: number;
  /** The languages of its sources and translations, most frequent first. */
  languages: SpokenLanguage[];
  readShards(shardIndexes: number[]): Promise<Shard[]>;
  /** In the order of `sourceIds`, without the sources that are deleted or not ready. */
  readDocuments(sourceIds: string[]): Promise<LocatedDocument[]>;
}

export async function readCatalog(context: ServerContext, userId: string): Promise<Catalog> {
  const snapshot = await context.firestore.doc(getCatalogPath(userId)).get();
  return catalogSchema.parse(snapshot.data() ?? {});
}

/** One read per path; undefined for a missing document. */
async function readDocumentData<Data>(
  context: ServerContext,
  paths: string[],
): Promise<(Data | undefined)[]> {
  if (paths.length === 0) return [];
  const snapshots = await context.firestore.getAll(
    ...paths.map((path) => context.firestore.doc(path)),
  );
  return snapshots.map((snapshot) => snapshot.data() as Data | undefined);
}

export async function openLibraryIndex(
  context: ServerContext,
  userId: string,
): Promise<LibraryIndex> {
  const catalog = await readCatalog(context, userId);
  const partitions = Object.entries(catalog.sizeBytesByPartition)
    .filter(([, sizeBytes]) => sizeBytes > 0)
    .map(([partition]) => Number(partition));
  return {
    sourceCount: catalog.sourceCount,
    languages: Object.entries(catalog.sourceCountByLanguage)
      .filter(([, count]) => count > 0)
      .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
      .map(([language]) => language as SpokenLanguage),

    async readShards(shardIndexes) {
      const paths = partitions.flatMap((partition) =>
        shardIndexes.map((shardIndex) => getShardPath(userId, partition, shardIndex)),
      );
      return (await readDocumentData<Shard>(context, paths)).filter((shard) => shard !== undefined);
    },

    async readDocuments(sourceIds) {
      if (sourceIds.length === 0) return [];
      const addresses = sourceIds.map((sourceId) => ({ userId, sourceId }));
      // A deleted source stays in the index until its purge runs, so the source itself is checked.
      const [sources, texts] = await Promise.all([
        readDocumentData<{ status: string }>(context, addresses.map(getSourcePath)),
        readValues<LocatedDocument>(
          context.firestore,
          context.firestore,
          addresses.map(getTextPath),
        ),
      ]);
      return texts.flatMap((text, index) =>
        text && sources[index]?.status === 'ready' ? text.value : [],
      );
    },
  };
}

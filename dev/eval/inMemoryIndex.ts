import type { SearchDocument } from '@cuebook/core/search/document';
import { locateWords, type LocatedDocument } from '@cuebook/core/search/positions';
import type { Shard } from '@cuebook/functions/modules/search/indexLayout';
import type { LibraryIndex } from '@cuebook/functions/modules/search/indexReader';
import { encodePostings } from '@cuebook/functions/modules/search/postings';

/** The production index format with maps in place of Firestore. */
export function createInMemoryIndex(searchDocuments: SearchDocument[]): LibraryIndex {
  const documents = new Map<string, LocatedDocument>();
  const shards = new Map<number, Shard>();
  for (const searchDocument of searchDocuments) {
    const { document, wordPositions } = locateWords(searchDocument);
    documents.set(document.sourceId, document);
    for (const [shardIndex, posting] of Object.entries(encodePostings(document, wordPositions))) {
      const postings = shards.get(Number(shardIndex))?.postings ?? [];
      shards.set(Number(shardIndex), { postings: [...postings, posting] });
    }
  }
  return {
    sourceCount: documents.size,
    languages: [...new Set(searchDocuments.flatMap(({ languages }) => languages))],
    readShards: async (shardIndexes) => shardIndexes.flatMap((index) => shards.get(index) ?? []),
    readDocuments: async (sourceIds) => sourceIds.flatMap((id) => documents.get(id) ?? []),
  };
}

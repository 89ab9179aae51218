import type { ChatScope } from '@cuebook/core/chat';
import { CuebookError } from '@cuebook/core/errors';
import { getUserCollectionPath } from '@cuebook/core/paths';
import type { ServerContext } from '../../context';
import { assertSourceReady, readSource } from '../content/sourceStore';
import { SUMMARIZED_SOURCE_COUNT, type SourceScope } from './retrievePassages';

/** Every path starts at the caller's own user document, so no ID can name another account's data. */
export async function resolveScope(
  context: ServerContext,
  userId: string,
  scope: ChatScope,
): Promise<SourceScope> {
  const { firestore } = context;
  const sources = firestore.collection(getUserCollectionPath(userId, 'sources'));
  switch (scope.scope) {
    case 'source': {
      assertSourceReady(await readSource(context, { userId, sourceId: scope.sourceId }));
      return { sourceIds: [scope.sourceId], isWholeLibrary: false };
    }
    case 'collection': {
      const [collection, members] = await Promise.all([
        firestore
          .collection(getUserCollectionPath(userId, 'collections'))
          .doc(scope.collectionId)
          .get(),
        sources.where('collectionId', '==', scope.collectionId).select('createdAt').get(),
      ]);
      if (!collection.exists)
        throw new CuebookError('not_found', `Collection ${scope.collectionId} does not exist`);
      const newestFirst = members.docs.toSorted(
        (first, second) => second.get('createdAt') - first.get('createdAt'),
      );
      return { sourceIds: newestFirst.map(({ id }) => id), isWholeLibrary: false };
    }
    case 'library': {
      const newest = await sources
        .orderBy('createdAt', 'desc')
        .limit(SUMMARIZED_SOURCE_COUNT)
        .select()
        .get();
      return { sourceIds: newest.docs.map(({ id }) => id), isWholeLibrary: true };
    }
  }
}

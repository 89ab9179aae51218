import type { LanguageCode } from '@cuebook/core/languages';
import { getSourceCollectionPath, type SourceAddress } from '@cuebook/core/paths';
import { HOUR_MS } from '@cuebook/core/time';
import { segmentPageSchema, type StoredSegment } from '@cuebook/core/transcript';
import {
  translationPageSchema,
  translationSchema,
  type TranslationPage,
} from '@cuebook/core/translation';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { markContentChanged, readSourceCollection } from '../content/sourceStore';

/** Longer than all attempts of one step together. */
const STEP_DEADLINE_MS = 2 * HOUR_MS;

export interface TranslationAddress extends SourceAddress {
  language: LanguageCode;
}

const translationStateSchema = translationSchema.extend({
  /** Increases with every change, so a repeated or late task of an earlier step changes nothing. */
  step: z.number(),
  /** When a translation that made no progress fails. Null unless the status is `translating`. */
  deadlineAt: z.number().nullable(),
});
export type TranslationState = z.infer<typeof translationStateSchema>;

export interface PageProgress {
  /** Empty when nothing of the segment page is translated yet. */
  translationPage: TranslationPage;
  untranslatedSegments: StoredSegment[];
}

function getStateReference(context: ServerContext, address: TranslationAddress): DocumentReference {
  return context.firestore
    .collection(getSourceCollectionPath(address, 'translations'))
    .doc(address.language);
}

export async function readTranslationState(
  context: ServerContext,
  address: TranslationAddress,
): Promise<TranslationState | undefined> {
  const snapshot = await getStateReference(context, address).get();
  return translationStateSchema.optional().parse(snapshot.data());
}

export function writeTranslationState(
  context: ServerContext,
  transaction: Transaction,
  address: TranslationAddress,
  state: Omit<TranslationState, 'id' | 'deadlineAt'>,
): void {
  const deadlineAt = state.status === 'translating' ? context.getNowMs() + STEP_DEADLINE_MS : null;
  transaction.set(getStateReference(context, address), {
    ...state,
    id: address.language,
    deadlineAt,
  });
  markContentChanged(context, transaction, address);
}

export function summarizeProgress(
  pages: PageProgress[],
): Pick<TranslationState, 'status' | 'translatedPageCount' | 'pageCount'> {
  const pendingPageCount = pages.filter((page) => page.untranslatedSegments.length > 0).length;
  return {
    status: pendingPageCount === 0 ? 'ready' : 'translating',
    translatedPageCount: pages.length - pendingPageCount,
    pageCount: pages.length,
  };
}

/** One entry per segment page, in time order. */
export async function readPageProgress(
  context: ServerContext,
  address: TranslationAddress,
): Promise<PageProgress[]> {
  const { language } = address;
  const [segmentPages, snapshot] = await Promise.all([
    readSourceCollection(context, address, 'segmentPages', segmentPageSchema),
    context.firestore
      .collection(getSourceCollectionPath(address, 'translationPages'))
      .where('language', '==', language)
      .get(),
  ]);
  const storedPages = snapshot.docs.map((document) => translationPageSchema.parse(document.data()));
  return segmentPages.map(({ id: pageId, segments }) => {
    const textBySegmentId =
      storedPages.find((page) => page.pageId === pageId)?.textBySegmentId ?? {};
    return {
      translationPage: { id: `${language}-${pageId}`, language, pageId, textBySegmentId },
      untranslatedSegments: segments.filter(({ id }) => !(id in textBySegmentId)),
    };
  });
}

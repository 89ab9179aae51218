import { hasErrorCode } from '@cuebook/core/errors';
import { languageCodeSchema } from '@cuebook/core/languages';
import { getSourceCollectionPath } from '@cuebook/core/paths';
import type { StoredSegment } from '@cuebook/core/transcript';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../../context';
import type { TaskAttempt } from '../../runtime/serverModule';
import { sweepOverdueDocuments } from '../content/overdueDocuments';
import { readSource, runSourceTransaction } from '../content/sourceStore';
import { getNoteLanguage } from '../notes/generateNotes';
import { dispatchNextStep } from './startTranslation';
import type { TranslationStep } from './tasks';
import {
  readPageProgress,
  readTranslationState,
  summarizeProgress,
  writeTranslationState,
  type PageProgress,
  type TranslationState,
} from './translationStore';

/** Each step reads every page, so a fixed number of steps keeps the reads linear in the duration. */
const MAX_STEP_COUNT = 10;

function isCurrentStep(
  state: TranslationState | undefined,
  { step }: TranslationStep,
): state is TranslationState {
  return state?.status === 'translating' && state.step === step;
}

/** Calls `update` unless another delivery has finished or failed the step. */
function runStepTransaction(
  context: ServerContext,
  step: TranslationStep,
  update: (transaction: Transaction, state: TranslationState) => Promise<void> | void,
): Promise<void> {
  return runSourceTransaction(context, step, async (transaction) => {
    const state = await readTranslationState(context, step);
    if (isCurrentStep(state, step)) await update(transaction, state);
  });
}

/** A segment that was corrected since it was sent stays untranslated, for the next step. */
function addTranslations(
  page: PageProgress,
  sentSegments: StoredSegment[],
  translatedTexts: Record<string, string>,
): PageProgress {
  const textBySegmentId = { ...page.translationPage.textBySegmentId };
  const sentTexts = new Map(sentSegments.map(({ id, text }) => [id, text]));
  for (const { id, text } of page.untranslatedSegments) {
    if (sentTexts.get(id) !== text) continue;
    const translatedText = translatedTexts[id];
    if (!translatedText) throw new Error(`Translator returned no text for segment ${id}`);
    textBySegmentId[id] = translatedText;
  }
  return {
    translationPage: { ...page.translationPage, textBySegmentId },
    untranslatedSegments: page.untranslatedSegments.filter(({ id }) => !(id in textBySegmentId)),
  };
}

async function runStep(context: ServerContext, step: TranslationStep): Promise<void> {
  if (!isCurrentStep(await readTranslationState(context, step), step)) return;
  const source = await readSource(context, step);
  const allPages = await readPageProgress(context, step);
  const segments = allPages
    .filter((page) => page.untranslatedSegments.length > 0)
    .slice(0, Math.ceil(allPages.length / MAX_STEP_COUNT))
    .flatMap((page) => page.untranslatedSegments);
  const translatedTexts = await context.translator.translateSegments({
    segments,
    sourceLanguage: getNoteLanguage(source),
    targetLanguage: step.language,
  });

  await runStepTransaction(context, step, async (transaction) => {
    const collection = context.firestore.collection(
      getSourceCollectionPath(step, 'translationPages'),
    );
    const pages = (await readPageProgress(context, step)).map((storedPage) => {
      const page = addTranslations(storedPage, segments, translatedTexts);
      if (page.untranslatedSegments.length < storedPage.untranslatedSegments.length) {
        transaction.set(collection.doc(page.translationPage.id), page.translationPage);
      }
      return page;
    });
    const state = { ...summarizeProgress(pages), step: step.step + 1 };
    writeTranslationState(context, transaction, step, state);
  });
}

/** The translated pages stay, so a retry resumes after them. */
function failTranslation(context: ServerContext, step: TranslationStep): Promise<void> {
  return runStepTransaction(context, step, (transaction, state) =>
    writeTranslationState(context, transaction, step, { ...state, status: 'failed' }),
  );
}

/** Translates the next pages, then queues the following step behind those of other sources. */
export async function translatePages(
  context: ServerContext,
  step: TranslationStep,
  attempt: TaskAttempt,
): Promise<void> {
  try {
    await runStep(context, step);
    await dispatchNextStep(context, step);
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return;
    if (attempt.isFinal) await failTranslation(context, step);
    throw error;
  }
}

export function failOverdueTranslations(context: ServerContext): Promise<void> {
  return sweepOverdueDocuments(context, 'translations', (address, document) =>
    failTranslation(context, {
      ...address,
      language: languageCodeSchema.parse(document.id),
      step: Number(document.get('step')),
    }),
  );
}

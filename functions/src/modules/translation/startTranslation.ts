import { CuebookError } from '@cuebook/core/errors';
import { getLanguageName, type LanguageCode } from '@cuebook/core/languages';
import type { SourceAddress } from '@cuebook/core/paths';
import type { Source } from '@cuebook/core/source';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../../context';
import type { Caller } from '../../runtime/serverModule';
import {
  assertSourceReady,
  markContentChanged,
  runSourceTransaction,
} from '../content/sourceStore';
import { getNoteLanguage } from '../notes/generateNotes';
import { indexSource } from '../search/indexSource';
import { countRequest, getLimitReference } from '../usage/requestLimits';
import { translatePagesTask } from './tasks';
import {
  readPageProgress,
  readTranslationState,
  summarizeProgress,
  writeTranslationState,
  type TranslationAddress,
} from './translationStore';

/** Enough for every language of one source. A translation costs model time and no minutes. */
const MAX_HOURLY_TRANSLATION_COUNT = 30;

function assertTranslatable(context: ServerContext, source: Source, language: LanguageCode): void {
  const sourceLanguage = getNoteLanguage(source);
  if (language === sourceLanguage) {
    throw new CuebookError('invalid_request', `language ${language} equals the source language`, {
      userMessage: `This is already in ${getLanguageName(language)}. Choose another language.`,
    });
  }
  const unsupportedLanguage = [sourceLanguage, language].find(
    (code) => !context.translator.languages.includes(code),
  );
  if (unsupportedLanguage) {
    throw new CuebookError('language_unsupported', `Translator lacks ${unsupportedLanguage}`, {
      userMessage: `Translation isn't available for ${getLanguageName(unsupportedLanguage)}.`,
    });
  }
}

/** A running translation is left as it is: each of its steps looks for untranslated segments. */
async function resumeTranslation(
  context: ServerContext,
  transaction: Transaction,
  address: TranslationAddress,
): Promise<void> {
  // Every content write also writes the source document, so its lock covers these reads.
  const state = await readTranslationState(context, address);
  if (state?.status === 'translating') return;
  const progress = summarizeProgress(await readPageProgress(context, address));
  if (state?.status === 'ready' && progress.status === 'ready') return;
  const step = (state?.step ?? 0) + 1;
  writeTranslationState(context, transaction, address, { ...progress, step });
}

/** Idempotent, so repeating it completes a commit that was followed by a crash. */
export async function dispatchNextStep(
  context: ServerContext,
  { userId, sourceId, language }: TranslationAddress,
): Promise<void> {
  const state = await readTranslationState(context, { userId, sourceId, language });
  if (state?.status === 'ready') await indexSource(context, { userId, sourceId });
  if (state?.status !== 'translating') return;
  const payload = { userId, sourceId, language, step: state.step };
  await context.taskQueue.enqueueTask(
    translatePagesTask,
    payload,
    Object.values(payload).join(':'),
  );
}

/** Translates the segments that lack a translation into `language`. Idempotent. */
export async function startTranslation(
  context: ServerContext,
  sourceAddress: SourceAddress,
  language: LanguageCode,
): Promise<void> {
  const address = { ...sourceAddress, language };
  await runSourceTransaction(context, address, (transaction) =>
    resumeTranslation(context, transaction, address),
  );
  await dispatchNextStep(context, address);
}

export async function translateSource(
  context: ServerContext,
  { userId }: Caller,
  { sourceId, language }: { sourceId: string; language: LanguageCode },
): Promise<Record<string, never>> {
  const address = { userId, sourceId, language };
  const status = (await readTranslationState(context, address))?.status;
  if (status === undefined || status === 'failed') {
    await countRequest(context, {
      reference: getLimitReference(context, userId, 'translations'),
      maxRequestCount: MAX_HOURLY_TRANSLATION_COUNT,
      refusalMessage: "That's a lot of translations in one hour.",
    });
  }
  await runSourceTransaction(context, address, async (transaction, source) => {
    assertSourceReady(source);
    assertTranslatable(context, source, language);
    await resumeTranslation(context, transaction, address);
    markContentChanged(context, transaction, address, { targetLang: language });
  });
  await dispatchNextStep(context, address);
  return {};
}

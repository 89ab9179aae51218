import type { LanguageCode } from '@cuebook/core/languages';
import { PROCESSING_STEPS, type Source } from '@cuebook/core/source';
import type { ServerContext } from '../../../context';
import { indexSource } from '../../search/indexSource';
import { startTranslation } from '../../translation/startTranslation';
import { commitProgress, type StepJob } from '../commitStep';
import { endRun } from '../endRun';
import { updateSource } from '../runStore';

/** The detected language can turn out to be the target, or one that the translator lacks. */
function getTranslationTarget(context: ServerContext, source: Source): LanguageCode | null {
  const { sourceLang, targetLang } = source;
  const isTranslatable =
    sourceLang !== targetLang && context.translator.languages.some((code) => code === sourceLang);
  return isTranslatable ? targetLang : null;
}

/** Indexes the source, marks it ready, starts its translation and ends the attempt. */
export async function publishSource(context: ServerContext, job: StepJob): Promise<void> {
  const { address, source } = job;
  const targetLang = getTranslationTarget(context, source);
  if (source.status !== 'ready') {
    await indexSource(context, address);
    await commitProgress(context, address, 'publish', (transaction) => {
      const stepsDone = [...PROCESSING_STEPS];
      updateSource(context, transaction, address, { status: 'ready', stepsDone, targetLang });
      return {};
    });
  }
  if (targetLang !== null) await startTranslation(context, address, targetLang);
  await endRun(context, address);
}

import type { SourceOptions } from '@cuebook/core/api/sources';
import { CuebookError } from '@cuebook/core/errors';
import { getLanguageName } from '@cuebook/core/languages';
import { getUserCollectionPath } from '@cuebook/core/paths';
import { getBillableMinutes, getUsage } from '@cuebook/core/plans';
import { formatCount } from '@cuebook/core/plurals';
import { sourceSchema } from '@cuebook/core/source';
import type { ServerContext } from '../../context';
import { assertWithinLimit, readUser } from '../usage/meters';

const MAX_WAITING_SOURCE_COUNT = 50;
const MAX_FAILED_UPLOAD_COUNT = 50;

/** A source of unknown duration, stored as 0, needs at least one minute. */
function getRequiredMinutes(durationSec: number): number {
  return Math.max(1, getBillableMinutes(durationSec));
}

/**
 * Refuses a source whose minutes do not fit beside those of the account's sources that are not
 * yet charged. This check only spares the upload; the charge in the pipeline is the authority.
 */
export async function assertMinutesAvailable(
  context: ServerContext,
  userId: string,
  durationSec: number,
): Promise<void> {
  const [user, waitingSources] = await Promise.all([
    readUser(context, userId),
    context.firestore
      .collection(getUserCollectionPath(userId, 'sources'))
      .where('status', 'in', ['uploading', 'queued'])
      .get(),
  ]);
  const requiredMinutes = getRequiredMinutes(durationSec);
  assertWithinLimit(context, user, 'minutes', requiredMinutes);

  if (waitingSources.size >= MAX_WAITING_SOURCE_COUNT) {
    throw new CuebookError('rate_limited', `${waitingSources.size} sources are already waiting`, {
      userMessage: `${MAX_WAITING_SOURCE_COUNT} items are already waiting. Add this one when some have finished.`,
    });
  }
  const reservedMinutes = waitingSources.docs
    .map((document) => getRequiredMinutes(sourceSchema.parse(document.data()).durationSec))
    .reduce((sum, minutes) => sum + minutes, 0);
  const { remaining } = getUsage(user, 'minutes', context.getNowMs());
  if (requiredMinutes + reservedMinutes > remaining) {
    throw new CuebookError(
      'quota_exceeded',
      `Requested ${requiredMinutes} minutes, ${remaining} remaining, ${reservedMinutes} reserved`,
      {
        userMessage: `Items that are still waiting need ${formatCount(reservedMinutes, 'minute')}, which leaves too few for this one. Upgrade, or delete one of them.`,
      },
    );
  }
}

/** A failed upload keeps its file and costs no minutes, so nothing else bounds their storage. */
export async function assertFailedUploadsWithinLimit(
  context: ServerContext,
  userId: string,
): Promise<void> {
  const failedSources = await context.firestore
    .collection(getUserCollectionPath(userId, 'sources'))
    .where('status', '==', 'failed')
    .select('kind')
    .get();
  const uploadCount = failedSources.docs.filter((source) => source.get('kind') !== 'link').length;
  if (uploadCount < MAX_FAILED_UPLOAD_COUNT) return;
  throw new CuebookError('invalid_request', `${uploadCount} failed uploads are stored`, {
    userMessage: `Your library has ${uploadCount} files that failed. Delete or retry some of them, then add this one.`,
  });
}

export function assertTranslationAvailable(
  context: ServerContext,
  { sourceLang, targetLang }: Pick<SourceOptions, 'sourceLang' | 'targetLang'>,
): void {
  if (targetLang === null) return;
  if (targetLang === sourceLang) {
    throw new CuebookError('language_unsupported', `sourceLang equals targetLang: ${targetLang}`, {
      userMessage: `This is already in ${getLanguageName(targetLang)}. Choose another language to translate to.`,
    });
  }
  const languages = sourceLang === 'auto' ? [targetLang] : [targetLang, sourceLang];
  const missingLanguage = languages.find((code) => !context.translator.languages.includes(code));
  if (missingLanguage) {
    throw new CuebookError('language_unsupported', `Translator lacks language ${missingLanguage}`, {
      userMessage: `Translation isn't available for ${getLanguageName(missingLanguage)}. Add this without a translation.`,
    });
  }
}

import type { CodeVerification } from '@cuebook/core/api/account';
import { CuebookError } from '@cuebook/core/errors';
import {
  MAX_CODE_ATTEMPT_COUNT,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@cuebook/core/signIn';
import { MINUTE_MS } from '@cuebook/core/time';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { randomInt, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { AnonymousCaller } from '../../runtime/serverModule';
import { countRequest, refundRequest } from '../usage/requestLimits';
import { getClientKey, getCodeLimit } from './codeLimits';
import { createCodeMessage } from './codeMessage';
import { getOrCreateAccount } from './emailAccounts';
import { createKeyedHash } from './keyedHash';

const storedCodeSchema = z.object({
  codeHash: z.string(),
  remainingAttemptCount: z.number(),
  expireAt: z.instanceof(Timestamp),
});

type CodeRejection = Exclude<CodeVerification, { status: 'verified' }>;

function getCodeReference(context: ServerContext, email: string): DocumentReference {
  return context.firestore.collection('signInCodes').doc(createKeyedHash(context, 'email', email));
}

async function sendCode(context: ServerContext, email: string, code: string): Promise<void> {
  const result = await context.mailer
    .sendMail(createCodeMessage(email, code))
    .catch(async (error: unknown) => {
      await refundRequest(getCodeLimit(context, 'email', email));
      throw new CuebookError('service_unavailable', 'Mail delivery failed', { cause: error });
    });
  if (result === 'rejected') {
    throw new CuebookError('invalid_request', 'The mail server rejected the recipient', {
      userMessage: "We couldn't send mail to this address. Check it for typos.",
    });
  }
}

/** Replaces the previous code of `email`, but only once the new one has been sent. */
export async function requestCode(
  context: ServerContext,
  { ipAddress }: AnonymousCaller,
  { email }: { email: string },
): Promise<Record<string, never>> {
  await countRequest(context, getCodeLimit(context, 'client', getClientKey(ipAddress)));
  await countRequest(context, getCodeLimit(context, 'email', email));
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await sendCode(context, email, code);
  await getCodeReference(context, email).set({
    codeHash: createKeyedHash(context, 'code', email, code),
    remainingAttemptCount: MAX_CODE_ATTEMPT_COUNT,
    expireAt: Timestamp.fromMillis(context.getNowMs() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS),
  });
  return {};
}

/** Null when `code` is correct. The transaction makes concurrent guesses count one by one. */
function consumeCodeAttempt(
  context: ServerContext,
  email: string,
  code: string,
): Promise<CodeRejection | null> {
  const reference = getCodeReference(context, email);
  const codeHash = createKeyedHash(context, 'code', email, code);
  return context.firestore.runTransaction(async (transaction) => {
    const storedCode = storedCodeSchema.optional().parse((await transaction.get(reference)).data());
    // Firestore's TTL deletion can lag by a day.
    if (!storedCode || storedCode.expireAt.toMillis() <= context.getNowMs()) {
      return { status: 'expired' };
    }
    const isCorrect = timingSafeEqual(Buffer.from(storedCode.codeHash), Buffer.from(codeHash));
    const remainingAttemptCount = storedCode.remainingAttemptCount - 1;
    if (isCorrect || remainingAttemptCount === 0) transaction.delete(reference);
    else transaction.update(reference, { remainingAttemptCount });
    return isCorrect ? null : { status: 'incorrect', remainingAttemptCount };
  });
}

export async function verifyCode(
  context: ServerContext,
  _caller: AnonymousCaller,
  { email, code }: { email: string; code: string },
): Promise<CodeVerification> {
  const rejection = await consumeCodeAttempt(context, email, code);
  if (rejection) return rejection;
  const userId = await getOrCreateAccount(context, email);
  return { status: 'verified', customToken: await context.auth.createCustomToken(userId) };
}

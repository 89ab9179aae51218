import type { CodeVerification } from '@cuebook/core/api/account';
import { CuebookError, getUserMessage, hasErrorCode } from '@cuebook/core/errors';
import { FirebaseError } from 'firebase/app';

const UNREACHABLE_MESSAGE = "Can't reach sign-in, retry";

const FIREBASE_MESSAGES: Record<string, string> = {
  'auth/network-request-failed': UNREACHABLE_MESSAGE,
  'auth/account-exists-with-different-credential':
    'You already have an account with this email. Use an email code to open it.',
  'auth/user-disabled': 'This account has been suspended.',
};

export function getSignInErrorMessage(error: Error): string {
  if (hasErrorCode(error, 'service_unavailable', 'processing_failed')) return UNREACHABLE_MESSAGE;
  if (error instanceof CuebookError) return getUserMessage(error);
  const knownMessage = error instanceof FirebaseError ? FIREBASE_MESSAGES[error.code] : undefined;
  return knownMessage ?? "That didn't work. Try again, or use an email code.";
}

export interface CodeRejection {
  message: string;
  /** False when only a new code can help. */
  canRetry: boolean;
}

export function getCodeRejection(result: CodeVerification | undefined): CodeRejection | null {
  if (!result || result.status === 'verified') return null;
  if (result.status === 'expired') {
    return { message: 'That code has expired. Send yourself a new one.', canRetry: false };
  }
  const count = result.remainingAttemptCount;
  if (count === 0) {
    return { message: "That code isn't right, and it was your last try.", canRetry: false };
  }
  const message = `That code isn't right. You have ${count} ${count === 1 ? 'try' : 'tries'} left.`;
  return { message, canRetry: true };
}

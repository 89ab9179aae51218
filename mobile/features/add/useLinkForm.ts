import {
  addLinkEndpoint,
  previewLinkEndpoint,
  type SourceOptions,
} from '@cuebook/core/api/sources';
import { getUserMessage, hasErrorCode } from '@cuebook/core/errors';
import { parseVideoLink, type VideoLink } from '@cuebook/core/links';
import { MINUTE_MS } from '@cuebook/core/time';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import type { z } from 'zod';
import { useAccount } from '../../providers/AccountProvider';
import { useIsOnline } from '../offline/useIsOnline';
import { getRequiredMinutes } from '../uploads/upload';
import { openMinutesPaywall, useMinuteBalance } from './minutes';

export type LinkPreview = z.output<typeof previewLinkEndpoint.response>;

export interface LinkForm {
  text: string;
  /** The user typed the text, so it is not on the clipboard any more. */
  isTyped: boolean;
  typeText(text: string): void;
  pasteText(text: string): void;
  /** Why the text cannot be added, in the user's words. */
  linkError: string | null;
  preview: UseQueryResult<LinkPreview>;
  isSubmitting: boolean;
  submitError: string | null;
  submit(options: SourceOptions): void;
}

/** Half-typed text gets neither an error nor a request. */
const TYPING_PAUSE_MS = 600;
/** The server waits up to a minute for the site, and asks it twice when it needs captions. */
const SITE_TIMEOUT_MS = 2 * MINUTE_MS;

function checkLink(text: string): { link?: VideoLink; error?: unknown } {
  try {
    return text.trim() === '' ? {} : { link: parseVideoLink(text) };
  } catch (error) {
    return { error };
  }
}

function isRetryable(error: unknown): boolean {
  return !hasErrorCode(error, 'unsupported_host', 'source_unavailable', 'duration_exceeded');
}

export function useLinkForm(onAdded: () => void): LinkForm {
  const { api, userId } = useAccount();
  const isOnline = useIsOnline();
  const balance = useMinuteBalance();
  const [input, setInput] = useState({ text: '', isTyped: false, isSettled: true });
  const { text, isTyped, isSettled } = input;
  const { link, error: parseError } = checkLink(text);

  useEffect(() => {
    if (input.isSettled) return;
    const timer = setTimeout(() => setInput({ ...input, isSettled: true }), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [input]);

  const preview = useQuery({
    queryKey: [userId, 'linkPreview', link],
    queryFn: ({ signal }) =>
      api.call(previewLinkEndpoint, { text }, { signal, timeoutMs: SITE_TIMEOUT_MS }),
    enabled: link !== undefined && isSettled && isOnline,
    // The preview says whether the video is in the library, which changes with every addition.
    gcTime: 0,
    staleTime: Infinity,
  });
  const requiredMinutes = preview.data && getRequiredMinutes(preview.data);

  const addition = useMutation({
    // The server recognizes a repeated request by its video, so each one can have a new ID.
    mutationFn: (options: SourceOptions) =>
      api.call(
        addLinkEndpoint,
        { ...options, sourceId: randomUUID(), text },
        { timeoutMs: SITE_TIMEOUT_MS },
      ),
    onError(error) {
      if (hasErrorCode(error, 'quota_exceeded')) openMinutesPaywall(requiredMinutes);
    },
  });

  function changeInput(nextInput: typeof input): void {
    addition.reset();
    setInput(nextInput);
  }

  const linkError = parseError ?? (isRetryable(preview.error) ? null : preview.error);
  return {
    text,
    isTyped,
    typeText: (nextText) => changeInput({ text: nextText, isTyped: true, isSettled: false }),
    pasteText: (nextText) =>
      changeInput({ text: nextText.trim(), isTyped: false, isSettled: true }),
    linkError: isSettled && linkError ? getUserMessage(linkError) : null,
    preview,
    isSubmitting: addition.isPending,
    submitError: addition.error && getUserMessage(addition.error),
    submit(options) {
      setInput({ ...input, isSettled: true });
      if (!link) return;
      if (requiredMinutes && balance && requiredMinutes > balance.available) {
        return openMinutesPaywall(requiredMinutes);
      }
      addition.mutate(options, { onSuccess: onAdded });
    },
  };
}

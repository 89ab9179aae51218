import { ANSWER_TIMEOUT_MS } from '@cuebook/core/api/chat';
import { MAX_QUESTION_LENGTH } from '@cuebook/core/chat';
import { failExpiredAnswers } from '@cuebook/functions/modules/chat/answerWrites';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  askQuestion,
  extractiveGenerator,
  getUsedCount,
  interruptAnswers,
  readAnswer,
  readMessages,
  server,
  setUpChatServer,
  setUserFields,
} from '../support/chatServer';

setUpChatServer();

describe('limits', () => {
  it('admits only the remaining questions of twenty concurrent requests', async () => {
    await setUserFields({ chatMessagesUsedToday: 15 });
    const outcomes = await Promise.allSettled(
      Array.from({ length: 20 }, () =>
        askQuestion('What does chlorophyll absorb?', { threadId: randomUUID() }),
      ),
    );
    const errorCodes = outcomes.flatMap(({ reason }) => reason?.code ?? []);
    expect(errorCodes).toEqual(Array(15).fill('chat_limit_reached'));
    expect(await getUsedCount()).toBe(20);
    expect(await readMessages()).toHaveLength(10);
  });

  it('starts again on the next day', async () => {
    await setUserFields({ chatMessagesUsedToday: 20, usageDay: '2020-01-01' });
    await askQuestion('Hello?');
    expect(await getUsedCount()).toBe(1);
  });

  it('has no limit on Pro', async () => {
    await setUserFields({ chatMessagesUsedToday: 500, plan: 'pro' });
    expect((await askQuestion('What does chlorophyll absorb?')).status).toBe('complete');
  });

  it('charges a repeated request once', async () => {
    await askQuestion('Hello?', { questionId: 'first' });
    await askQuestion('Hello?', { questionId: 'first' });
    expect(await getUsedCount()).toBe(1);
  });

  it('refunds a question whose answer fails', async () => {
    interruptAnswers(() => Promise.reject(new Error('Model is down')));
    await expect(
      askQuestion('What does chlorophyll absorb?', { questionId: 'first' }),
    ).rejects.toThrow();
    expect(await readAnswer('first')).toMatchObject({ status: 'failed', text: '' });
    expect(await getUsedCount()).toBe(0);
  });

  it('replaces a failed answer on retry', async () => {
    interruptAnswers(() => Promise.reject(new Error('Model is down')));
    await expect(
      askQuestion('What does chlorophyll absorb?', { questionId: 'first' }),
    ).rejects.toThrow();
    server.context.answerGenerator = extractiveGenerator;
    expect(
      (await askQuestion('What does chlorophyll absorb?', { questionId: 'first' })).status,
    ).toBe('complete');
    expect(await readMessages()).toHaveLength(2);
    expect(await getUsedCount()).toBe(1);
  });

  it('keeps an expired answer failed and refunded when its result arrives', async () => {
    const startMs = Date.parse('2030-01-01T12:00:00Z');
    server.context.getNowMs = () => startMs;
    interruptAnswers(async () => {
      server.context.getNowMs = () => startMs + ANSWER_TIMEOUT_MS + 1;
      await failExpiredAnswers(server.context);
    });
    expect((await askQuestion('What does chlorophyll absorb?')).status).toBe('failed');
    expect(await getUsedCount()).toBe(0);
  });

  it.each(['', '  \n', 'a'.repeat(MAX_QUESTION_LENGTH + 1)])(
    'refuses an empty or overlong question without a charge (%#)',
    async (question) => {
      await expect(askQuestion(question)).rejects.toMatchObject({ code: 'invalid_request' });
      expect(await getUsedCount()).toBe(0);
    },
  );
});

import { describe, expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { startMockLanguageModel } from '../support/mockLanguageModel';

const MESSAGES = [{ role: 'user', content: 'Name a color.' }];
const REQUEST = {
  messages: MESSAGES,
  schemaName: 'color',
  schema: z.object({ color: z.string() }),
};
const VALID_REPLY = { json: { color: 'green' } };

/** The last reply repeats. */
async function startServer(replies, adapterOptions) {
  const createReply = Array.isArray(replies)
    ? ({ index }) => replies[index] ?? replies.at(-1)
    : replies;
  const server = await startMockLanguageModel(createReply, adapterOptions);
  onTestFinished(server.stop);
  return server;
}

async function readStream(languageModel, deltas = []) {
  for await (const delta of languageModel.streamText(MESSAGES)) deltas.push(delta);
  return deltas;
}

const createDelta = (content) => ({ choices: [{ delta: { content } }] });

describe('generateJson', () => {
  test('sends the schema as the response format and in the prompt', async () => {
    const { languageModel, requests } = await startServer([VALID_REPLY]);
    await languageModel.generateJson(REQUEST);
    const { schema } = requests[0].body.response_format.json_schema;
    expect(schema).toMatchObject({ type: 'object', required: ['color'] });
    expect(requests[0].prompt).toContain(JSON.stringify(schema));
  });

  test('sends the API key as a bearer token', async () => {
    const { languageModel, requests } = await startServer([VALID_REPLY], { apiKey: 'test-key' });
    await languageModel.generateJson(REQUEST);
    expect(requests[0].headers.authorization).toBe('Bearer test-key');
  });

  test('reads JSON behind reasoning and a Markdown fence', async () => {
    const text = '<think>Grass.</think>\n```json\n{"color":"green"}\n```';
    const { languageModel } = await startServer([{ text }]);
    expect(await languageModel.generateJson(REQUEST)).toEqual({ color: 'green' });
  });

  test.each([
    ['cut-off JSON', { text: '{"color":"gre' }],
    ['finish_reason "length"', { json: { color: 'r' }, finishReason: 'length' }],
    ['a schema violation', { json: { color: 7 } }],
    ['an error object with status 200', { status: 200, body: { error: { message: 'No slot' } } }],
    ['an error string with status 200', { status: 200, body: { error: 'No slot' } }],
    ['no choices', { status: 200, body: { choices: [] } }],
    ['status 503', { status: 503 }],
    ['a dropped connection', { handle: (response) => response.destroy() }],
  ])('retries after %s', async (_, faultyReply) => {
    const { languageModel } = await startServer([faultyReply, VALID_REPLY]);
    expect(await languageModel.generateJson(REQUEST)).toEqual({ color: 'green' });
  });

  test('tells the model why its reply was rejected', async () => {
    const { languageModel, requests } = await startServer([{ json: { color: 7 } }, VALID_REPLY]);
    await languageModel.generateJson(REQUEST);
    expect(requests[1].prompt).toMatch(/rejected.*expected string/s);
  });

  test('fails after four attempts without quoting the reply', async () => {
    const { languageModel, requests } = await startServer([{ text: 'private words' }]);
    await expect(languageModel.generateJson(REQUEST)).rejects.toThrow(
      /^Response of 13 characters is not valid JSON$/,
    );
    expect(requests).toHaveLength(4);
  });

  test.each([400, 401, 404, 307])('does not retry status %d', async (status) => {
    const { languageModel, requests } = await startServer([
      { status, headers: { Location: '/v1/chat/completions' } },
    ]);
    await expect(languageModel.generateJson(REQUEST)).rejects.toThrow(`status ${status}`);
    expect(requests).toHaveLength(1);
  });

  test.each([
    ['its headers', () => {}],
    ['the end of its body', (response) => response.write('{')],
  ])('times out on a response that never sends %s', async (_, handle) => {
    const { languageModel } = await startServer([{ handle }], { timeoutMs: 50 });
    await expect(languageModel.generateJson(REQUEST)).rejects.toThrow('exceeded timeoutMs 50');
  });

  test('waits for Retry-After', async () => {
    let availableAt;
    const { languageModel, requests } = await startServer(() => {
      availableAt ??= Date.now() + 900;
      return Date.now() < availableAt
        ? { status: 429, headers: { 'Retry-After': '1' } }
        : VALID_REPLY;
    });
    await languageModel.generateJson(REQUEST);
    expect(requests).toHaveLength(2);
  });

  test.each([
    ['seconds', '3600'],
    ['a date', new Date(Date.now() + 3_600_000).toUTCString()],
  ])('fails at once when Retry-After names an hour in %s', async (_, retryAfter) => {
    const { languageModel, requests } = await startServer([
      { status: 429, headers: { 'Retry-After': retryAfter } },
    ]);
    await expect(languageModel.generateJson(REQUEST)).rejects.toThrow('status 429');
    expect(requests).toHaveLength(1);
  });

  test('keeps at most maxConcurrentRequests open', async () => {
    const openReplies = [];
    let maxOpenCount = 0;
    // Answers only once two requests are open, and after any third has had time to arrive.
    const { languageModel } = await startServer(
      () =>
        new Promise((resolve) => {
          maxOpenCount = Math.max(maxOpenCount, openReplies.push(resolve));
          if (openReplies.length === 2)
            setImmediate(() => openReplies.splice(0).forEach((reply) => reply(VALID_REPLY)));
        }),
      { maxConcurrentRequests: 2 },
    );
    await Promise.all(Array.from({ length: 8 }, () => languageModel.generateJson(REQUEST)));
    expect(maxOpenCount).toBe(2);
  });
});

describe('streamText', () => {
  test('yields content and skips reasoning', async () => {
    const events = [
      { choices: [{ delta: { reasoning_content: 'Hmm' } }] },
      createDelta('Dark '),
      createDelta('green'),
      { choices: [] },
      '[DONE]',
    ];
    const { languageModel } = await startServer([{ events }]);
    expect(await readStream(languageModel)).toEqual(['Dark ', 'green']);
  });

  test('retries a failure before the first delta', async () => {
    const { languageModel } = await startServer([
      { events: [{ error: 'No slot' }] },
      { text: 'Green' },
    ]);
    expect(await readStream(languageModel)).toEqual(['Green']);
  });

  test.each([
    ['an error event', [{ error: { message: 'Out of memory' } }]],
    ['finish_reason "length"', [{ choices: [{ delta: {}, finish_reason: 'length' }] }, '[DONE]']],
    ['a missing [DONE] event', []],
  ])('throws on %s without repeating text', async (_, lastEvents) => {
    const { languageModel } = await startServer([
      { events: [createDelta('Dark '), ...lastEvents] },
    ]);
    const deltas = [];
    await expect(readStream(languageModel, deltas)).rejects.toThrow('after its first delta');
    expect(deltas).toEqual(['Dark ']);
  });

  test('frees its slot when the reader stops early', async () => {
    const { languageModel } = await startServer([{ text: 'One two three' }, VALID_REPLY], {
      maxConcurrentRequests: 1,
    });
    const stream = languageModel.streamText(MESSAGES);
    await stream.next();
    await stream.return();
    expect(await languageModel.generateJson(REQUEST)).toEqual({ color: 'green' });
  });
});

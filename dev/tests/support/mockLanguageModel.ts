import { createOpenAiLanguageModel } from '@cuebook/functions/adapters/openAiLanguageModel';
import express from 'express';
import { startHttpServer } from '../../standIns/httpServer';

function sendEvents(response, events) {
  response.type('text/event-stream');
  for (const event of events) {
    response.write(`data: ${typeof event === 'string' ? event : JSON.stringify(event)}\n\n`);
  }
  response.end();
}

function sendReply(response, reply, isStream) {
  if (reply.handle) return reply.handle(response);
  if (reply.events) return sendEvents(response, reply.events);
  if (reply.status)
    return response
      .status(reply.status)
      .set(reply.headers ?? {})
      .json(reply.body ?? {});
  const content = reply.text ?? JSON.stringify(reply.json);
  const finishReason = reply.finishReason ?? 'stop';
  if (!isStream) {
    return response.json({
      choices: [{ message: { role: 'assistant', content }, finish_reason: finishReason }],
    });
  }
  return sendEvents(response, [
    ...content.split(/(?<= )/).map((word) => ({ choices: [{ delta: { content: word } }] })),
    { choices: [{ delta: {}, finish_reason: finishReason }] },
    '[DONE]',
  ]);
}

/**
 * An OpenAI-compatible chat server on loopback, with the production adapter as `languageModel`.
 * `createReply({ messages, prompt, schemaName, body, headers, index })` returns or resolves to:
 *
 * - `{ json }` or `{ text }`, with an optional `finishReason`; streamed when the request asks
 * - `{ status, headers, body }`: a raw JSON response
 * - `{ events }`: raw server-sent events
 * - `{ handle(response) }`: anything else, such as a dropped connection or no answer
 */
export async function startMockLanguageModel(createReply, adapterOptions = {}) {
  const requests = [];
  const app = express()
    .use(express.json({ limit: '8mb' }))
    .post('/v1/chat/completions', async ({ body, headers }, response) => {
      const request = {
        messages: body.messages,
        prompt: body.messages.map((message) => message.content).join('\n'),
        schemaName: body.response_format?.json_schema.name,
        body,
        headers,
        index: requests.length,
      };
      requests.push(request);
      sendReply(response, await createReply(request), body.stream);
    });
  const server = await startHttpServer(app);
  const url = `${server.url}/v1`;
  return {
    url,
    requests,
    languageModel: createOpenAiLanguageModel({
      url,
      model: 'test-model',
      contextTokenCount: 4096,
      timeoutMs: 60_000,
      maxConcurrentRequests: 4,
      initialBackoffMs: 1,
      ...adapterOptions,
    }),
    stop: server.stop,
  };
}

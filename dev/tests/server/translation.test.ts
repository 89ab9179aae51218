import { searchEndpoint } from '@cuebook/core/api/search';
import { editTranscriptEndpoint } from '@cuebook/core/api/transcript';
import { translateSourceEndpoint } from '@cuebook/core/api/translation';
import { assembleSegments } from '@cuebook/core/content';
import { getSourcePath } from '@cuebook/core/paths';
import { DAY_MS } from '@cuebook/core/time';
import { readSource, readSourceContent } from '@cuebook/functions/modules/content/sourceStore';
import { searchModule } from '@cuebook/functions/modules/search/module';
import { transcriptModule } from '@cuebook/functions/modules/transcript/module';
import { translationModule } from '@cuebook/functions/modules/translation/module';
import { failOverdueTranslations } from '@cuebook/functions/modules/translation/translatePages';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { createApertiumTranslator } from '../../standIns/translator/apertiumTranslator';
import { seedSource } from '../support/seedSource';
import { startTestServer } from '../support/testServer';

/** Three pages. */
const TEXTS = Array.from({ length: 101 }, (_, index) => `Sentence ${index}.`);

let server;
let account;
let translateSegments;

async function prefixSegments({ segments, targetLanguage }) {
  return Object.fromEntries(segments.map(({ id, text }) => [id, `${targetLanguage}: ${text}`]));
}

beforeAll(async () => {
  server = await startTestServer([translationModule, transcriptModule, searchModule]);
});
afterAll(() => server.stop());
beforeEach(async () => {
  translateSegments = vi.fn(prefixSegments);
  server.context.translator = { languages: ['en', 'es', 'fr'], translateSegments };
  server.context.getNowMs = Date.now;
  server.taskQueue.pendingTasks.length = 0;
  account = await server.createAccount();
});

async function createSource(texts = TEXTS, sourceFields = {}) {
  const { address, segments } = await seedSource(
    server.context.firestore,
    account.userId,
    texts,
    sourceFields,
  );
  const { sourceId } = address;
  const readContent = () => readSourceContent(server.context, address);
  return {
    address,
    translate: (language) => account.callApi(translateSourceEndpoint, { sourceId, language }),
    correctFirstSegment: (text) =>
      account.callApi(editTranscriptEndpoint, {
        sourceId,
        edit: { type: 'correctText', corrections: [{ segmentId: segments[0].id, text }] },
      }),
    readState: async () => (await readContent()).translations[0],
    readTexts: async (language) =>
      assembleSegments(await readContent(), language).map((segment) => segment.translatedText),
  };
}

const countSentSegments = () =>
  translateSegments.mock.calls.flatMap(([request]) => request.segments).length;

describe('the hourly limit', () => {
  async function translateAndReachLimit() {
    const source = await createSource(['One sentence.']);
    await source.translate('es');
    await server.taskQueue.runAllTasks();
    await server.context.firestore
      .doc(`users/${account.userId}/limits/translations`)
      .update({ requestCount: 30 });
    return source;
  }

  it('refuses a new translation', async () => {
    const source = await translateAndReachLimit();
    await expect(source.translate('fr')).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('allows switching to a finished translation', async () => {
    const source = await translateAndReachLimit();
    await expect(source.translate('es')).resolves.toEqual({});
  });
});

describe('translation', () => {
  it('translates every segment and sets the target language', async () => {
    const source = await createSource();
    await source.translate('es');
    await server.taskQueue.runAllTasks();
    expect(await source.readTexts('es')).toEqual(TEXTS.map((text) => `es: ${text}`));
    expect(await source.readState()).toMatchObject({ id: 'es', status: 'ready' });
    expect((await readSource(server.context, source.address)).targetLang).toBe('es');
  });

  it('shows progress and the first page before the rest is done', async () => {
    const source = await createSource();
    await source.translate('es');
    await server.taskQueue.runNextTask();
    expect(await source.readState()).toEqual({
      id: 'es',
      status: 'translating',
      translatedPageCount: 1,
      pageCount: 3,
    });
    expect((await source.readTexts('es')).filter(Boolean)).toHaveLength(50);
  });

  it('uses no minutes', async () => {
    await (await createSource(['Hello.'])).translate('es');
    await server.taskQueue.runAllTasks();
    expect((await account.readUser()).minutesUsedThisMonth).toBe(0);
  });

  it.each([
    ['the source language', 'en', {}, 'invalid_request'],
    ['a target that the translator lacks', 'th', {}, 'language_unsupported'],
    [
      'a source language that the translator lacks',
      'es',
      { sourceLang: 'ja' },
      'language_unsupported',
    ],
    ['a source that is not ready', 'es', { status: 'processing' }, 'not_ready'],
  ])('rejects %s', async (_, language, sourceFields, code) => {
    const source = await createSource(['Hello.'], sourceFields);
    await expect(source.translate(language)).rejects.toMatchObject({ code });
    expect(await source.readState()).toBeUndefined();
  });

  it("rejects another user's source", async () => {
    const { address } = await createSource(['Hello.']);
    const request = (await server.createAccount()).callApi(translateSourceEndpoint, {
      sourceId: address.sourceId,
      language: 'es',
    });
    await expect(request).rejects.toMatchObject({ code: 'not_found' });
  });

  it('switches back to an earlier language without translating again', async () => {
    const source = await createSource(['Hello.']);
    for (const language of ['es', 'fr', 'es']) {
      await source.translate(language);
      await server.taskQueue.runAllTasks();
    }
    expect(countSentSegments()).toBe(2);
    expect(await source.readTexts('fr')).toEqual(['fr: Hello.']);
    expect((await readSource(server.context, source.address)).targetLang).toBe('es');
  });

  it('resumes after a failure with the pages that are missing', async () => {
    const source = await createSource();
    await source.translate('es');
    await server.taskQueue.runNextTask();
    translateSegments.mockRejectedValue(new Error('Model server is down'));
    await expect(server.taskQueue.runAllTasks()).rejects.toThrow('down');
    expect(await source.readState()).toMatchObject({ status: 'failed', translatedPageCount: 1 });

    translateSegments.mockReset();
    await source.translate('es');
    await server.taskQueue.runAllTasks();
    expect(countSentSegments()).toBe(51);
    expect((await source.readState()).status).toBe('ready');
  });

  it('fails instead of storing an incomplete result', async () => {
    const source = await createSource(['Hello.']);
    translateSegments.mockResolvedValue({});
    await source.translate('es');
    await expect(server.taskQueue.runAllTasks()).rejects.toThrow('no text for segment');
    expect((await source.readState()).status).toBe('failed');
  });

  it('translates once when it is requested twice at the same time', async () => {
    const source = await createSource(['Hello.']);
    await Promise.all([source.translate('es'), source.translate('es')]);
    await server.taskQueue.runAllTasks();
    expect(countSentSegments()).toBe(1);
  });

  it('ignores a repeated delivery', async () => {
    const source = await createSource();
    await source.translate('es');
    const [firstTask] = server.taskQueue.pendingTasks;
    await server.taskQueue.runNextTask();
    await server.taskQueue.deliverTask(firstTask);
    await server.taskQueue.runAllTasks();
    expect(countSentSegments()).toBe(TEXTS.length);
  });

  it('continues after a crash between a commit and queueing the next step', async () => {
    const source = await createSource();
    await source.translate('es');
    vi.spyOn(server.taskQueue, 'enqueueTask').mockRejectedValueOnce(new Error('Queue is down'));
    await server.taskQueue.runAllTasks();
    expect((await source.readState()).status).toBe('ready');
  });

  it('fails a translation whose task was lost', async () => {
    const source = await createSource(['Hello.']);
    await source.translate('es');
    server.context.getNowMs = () => Date.now() + DAY_MS;
    await failOverdueTranslations(server.context);
    expect((await source.readState()).status).toBe('failed');
  });

  it('translates a corrected segment again, and no other', async () => {
    const source = await createSource(['Helo.', 'Bye.']);
    await source.translate('es');
    await server.taskQueue.runAllTasks();
    await source.correctFirstSegment('Hello.');
    await server.taskQueue.runAllTasks();
    expect(await source.readTexts('es')).toEqual(['es: Hello.', 'es: Bye.']);
    expect(countSentSegments()).toBe(3);
  });

  it('discards the translation of a segment that was corrected meanwhile', async () => {
    const source = await createSource(['Helo.']);
    translateSegments.mockImplementationOnce(async (request) => {
      await source.correctFirstSegment('Hello.');
      return prefixSegments(request);
    });
    await source.translate('es');
    await server.taskQueue.runAllTasks();
    expect(await source.readTexts('es')).toEqual(['es: Hello.']);
  });

  it('writes nothing once the source is deleted', async () => {
    const source = await createSource(['Hello.']);
    const { firestore } = server.context;
    const reference = firestore.doc(getSourcePath(source.address));
    translateSegments.mockImplementationOnce(async (request) => {
      await firestore.recursiveDelete(reference);
      return prefixSegments(request);
    });
    await source.translate('es');
    await server.taskQueue.runAllTasks();
    expect(await reference.listCollections()).toEqual([]);
  });

  it('makes the translation searchable', async () => {
    server.context.translator = createApertiumTranslator();
    await (await createSource(['The dog is black.'])).translate('es');
    await server.taskQueue.runAllTasks();
    const response = await account.callApi(searchEndpoint, { query: 'perro' });
    expect(JSON.stringify(response)).toContain('El perro es negro');
  });
});

describe('the Apertium stand-in', () => {
  it('keeps segments apart, whatever characters they hold', async () => {
    const segments = [
      { id: 'a', text: 'el gato\n\n[$5] ^/\\' },
      { id: 'b', text: 'La casa es grande.' },
    ];
    const texts = await createApertiumTranslator().translateSegments({
      segments,
      sourceLanguage: 'es',
      targetLanguage: 'en',
    });
    expect(texts).toEqual({
      a: expect.stringMatching(/^the cat \[\$5\] \^\/\\$/i),
      b: 'The house is big.',
    });
  });
});

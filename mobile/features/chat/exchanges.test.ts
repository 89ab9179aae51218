import { CuebookError } from '@cuebook/core/errors';
import { buildExchanges } from './exchanges';

const sources = [{ id: 'plants', title: 'Botany' }];
const request = { questionId: 'first', question: 'Why?' };
const question = { id: 'first', role: 'user', text: 'Why?', createdAt: 1 };

function createAnswer(fields) {
  return {
    id: 'first:answer',
    role: 'assistant',
    text: '',
    citations: [],
    followUps: [],
    ...fields,
  };
}

describe('buildExchanges', () => {
  it('shows a question before the server has stored it', () => {
    expect(buildExchanges([], sources, { request, isPending: true, error: null })).toMatchObject([
      { question: 'Why?', status: 'answering' },
    ]);
  });

  it('keeps a question that could not be sent, with the cause', () => {
    const error = new CuebookError('service_unavailable', 'No response');
    expect(buildExchanges([], sources, { request, isPending: false, error })).toMatchObject([
      { question: 'Why?', status: 'failed', errorMessage: expect.stringContaining("can't reach") },
    ]);
  });

  it('shows the streamed text of a pending request once', () => {
    const answer = createAnswer({
      status: 'answering',
      text: 'Bec',
      citations: [{ sourceId: 'plants', startMs: 0, paragraphIndex: 0 }],
    });
    expect(
      buildExchanges([answer, question], sources, { request, isPending: true, error: null }),
    ).toMatchObject([{ status: 'answering', paragraphs: [{ text: 'Bec' }] }]);
  });

  it('shows a retry as running', () => {
    const messages = [question, createAnswer({ status: 'failed' })];
    expect(
      buildExchanges(messages, sources, { request, isPending: true, error: null }),
    ).toMatchObject([{ status: 'answering', errorMessage: null }]);
  });

  it('hides a quote from a source that is deleted on the phone', () => {
    const answer = createAnswer({
      status: 'complete',
      text: 'Quote',
      citations: [{ sourceId: 'deleted', startMs: 0, paragraphIndex: 0 }],
    });
    expect(buildExchanges([question, answer], sources, null)).toMatchObject([
      { status: 'removed', paragraphs: [] },
    ]);
  });
});

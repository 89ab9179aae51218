import { retrySourceEndpoint } from '@cuebook/core/api/sources';
import { PROCESSING_STEPS } from '@cuebook/core/source';
import { beforeAll, expect } from 'vitest';
import { createSentence } from './mockSpeech';
import { usePipelineServer } from './pipelineServer';
import { generateMedia, SPEECH } from './testMedia';

/** A pipeline server, a recording of one sentence that passes through every step, and its two outcomes. */
export function useFaultFixture() {
  const fixture = usePipelineServer();

  beforeAll(async () => {
    fixture.recording = await generateMedia('recording.aac', 3.5, SPEECH);
  });

  const addRecording = (fields) =>
    fixture.client.addFile(fixture.recording, { kind: 'recording', ...fields });

  async function expectReadyOnce(sourceId) {
    const { client } = fixture;
    const { segments, speakers, notes } = await client.readContent(sourceId);
    expect(await client.readSource(sourceId)).toMatchObject({
      status: 'ready',
      stepsDone: PROCESSING_STEPS,
    });
    expect(segments).toMatchObject([{ text: createSentence(0), speakerId: speakers[0].id }]);
    expect(notes).not.toBeNull();
    expect(await client.readUsedMinutes()).toBe(1);
    expect(await client.listObjects(sourceId)).toEqual(['original', 'rendition.m4a']);
  }

  async function expectFailedAndRefunded(sourceId, errorCode = 'processing_failed') {
    expect(await fixture.client.readSource(sourceId)).toMatchObject({
      status: 'failed',
      errorCode,
    });
    expect(await fixture.client.readUsedMinutes()).toBe(0);
  }

  async function retrySource(sourceId) {
    await fixture.client.callApi(retrySourceEndpoint, { sourceId });
    await fixture.taskQueue.runAllTasks();
  }

  return { fixture, addRecording, expectReadyOnce, expectFailedAndRefunded, retrySource };
}

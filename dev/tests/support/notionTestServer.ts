import { notionModule } from '@cuebook/functions/modules/notion/module';
import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import { createNotionSettings, startNotionServer } from '../../standIns/notion/notionServer';
import { startTemporaryStorage } from '../../standIns/storage/temporaryStorage';
import { startTestServer } from './testServer';

const UNLIMITED = { requestCount: Infinity, windowMs: 1000 };

/** Registers hooks that give each test a new Notion workspace and a new Pro account. */
export function setUpNotionTests() {
  const fixture = {};

  beforeAll(async () => {
    fixture.storageServer = await startTemporaryStorage();
    fixture.server = await startTestServer([notionModule], {
      storage: fixture.storageServer.storage,
    });
  });

  fixture.startNotion = async (rateLimit = UNLIMITED) => {
    fixture.notion = await startNotionServer({ host: '127.0.0.1', port: 0, rateLimit });
    fixture.server.context.notion = createNotionSettings(fixture.notion.url, fixture.server.apiUrl);
  };

  beforeEach(async () => {
    await fixture.startNotion();
    fixture.server.context.getNowMs = () => Date.now();
    fixture.server.taskQueue.pendingTasks.length = 0;
    fixture.account = await fixture.server.createAccount({ plan: 'pro' });
  });

  afterEach(() => fixture.notion.stop());

  afterAll(async () => {
    await fixture.server.stop();
    await fixture.storageServer.stop();
  });

  return fixture;
}

import type { Source, SourceKind } from '@cuebook/core/source';
import { randomUUID } from 'node:crypto';
import { mkdir, readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { launchBrowser } from '../browser/launchBrowser';
import { openPreview, SCREENSHOT_DIRECTORY } from '../screenshots/preview';
import type { SampleAccount, ScenarioContext } from '../screenshots/scenario';
import { startMetro } from '../stack/metro';
import { DEV_DIRECTORY, OUTPUT_DIRECTORY } from '../stack/paths';
import { fillSampleLibrary } from '../stack/sampleAccount';
import { connectToStack, type StackClient } from '../stack/stackClient';
import { withStack } from '../stack/withStack';

const SCENARIO_DIRECTORY = join(DEV_DIRECTORY, 'screenshots/scenarios');
const BROWSER_FLAGS = [
  '--use-fake-device-for-media-stream',
  '--autoplay-policy=no-user-gesture-required',
  '--mute-audio',
];

async function openSampleAccount(client: StackClient): Promise<SampleAccount> {
  const account = await client.openAccount('samples@example.com', { plan: 'pro' });
  const sources = await fillSampleLibrary(client, account);
  function findSample(kind: SourceKind): Source {
    const [source] = sources
      .filter((candidate) => candidate.kind === kind && candidate.status === 'ready')
      .sort((first, second) => first.createdAt - second.createdAt);
    if (!source) throw new Error(`The sample of kind ${kind} is not ready`);
    return source;
  }
  return {
    ...account,
    lecture: findSample('link'),
    meeting: findSample('recording'),
    interview: findSample('file'),
  };
}

async function runScenario(
  name: string,
  previewUrl: string,
  client: StackClient,
  sampleAccount: SampleAccount,
): Promise<void> {
  const browser = await launchBrowser(BROWSER_FLAGS);
  const context: ScenarioContext = {
    client,
    sampleAccount,
    createAccount: (userFields) =>
      client.openAccount(`test-${randomUUID().slice(0, 6)}@example.com`, userFields),
    openPreview: (account) => openPreview(browser, previewUrl, account),
  };
  try {
    await (await import(join(SCENARIO_DIRECTORY, `${name}.ts`))).captureScreens(context);
    console.log(`Captured ${name}`);
  } catch (error) {
    const failurePath = join(OUTPUT_DIRECTORY, `${name}-failure.png`);
    await browser.contexts().at(-1)?.pages()[0]?.screenshot({ path: failurePath });
    console.error(`Scenario ${name} failed; see ${failurePath}`, error);
    process.exitCode = 1;
  } finally {
    await browser.close();
  }
}

const requestedNames = process.argv.slice(2);
const scenarioNames =
  requestedNames.length > 0
    ? requestedNames
    : (await readdir(SCENARIO_DIRECTORY)).map((fileName) => basename(fileName, '.ts'));
await mkdir(SCREENSHOT_DIRECTORY, { recursive: true });

await withStack(async (addresses) => {
  const metro = addresses.previewUrl
    ? { previewUrl: addresses.previewUrl, stop: async () => undefined }
    : await startMetro(addresses, 'ignore');
  const client = connectToStack(addresses);
  try {
    const sampleAccount = await openSampleAccount(client);
    for (const name of scenarioNames)
      await runScenario(name, metro.previewUrl, client, sampleAccount);
  } finally {
    await Promise.all([client.close(), metro.stop()]);
  }
});
console.log(`Screenshots are in ${SCREENSHOT_DIRECTORY}`);

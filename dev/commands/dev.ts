import { execa } from 'execa';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { SAMPLE_VIDEO_ID } from '../samples/sampleLibrary';
import { readModelSettings } from '../stack/environment';
import { startMetro } from '../stack/metro';
import { DEV_STACK_DIRECTORY } from '../stack/paths';
import { fillSampleLibrary, TEST_LOGIN_EMAIL } from '../stack/sampleAccount';
import { connectToStack } from '../stack/stackClient';
import { startStack } from '../stack/startStack';
import { findRunningStack, publishAddresses } from '../stack/withStack';

const OPTIONAL_PROGRAMS = {
  pocketsphinx_continuous: 'media without captions cannot be transcribed',
  'espeak-ng': 'podcasts are available in English only',
  apertium: 'translation is unavailable',
  'yt-dlp': 'only the sample link works',
};

function findLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  if (!address) throw new Error('--lan requires a network interface with an IPv4 address');
  return address;
}

async function reportMissingPrograms(): Promise<void> {
  for (const [program, consequence] of Object.entries(OPTIONAL_PROGRAMS)) {
    const { code } = await execa(program, ['--help'], {
      reject: false,
      stdio: 'ignore',
      timeout: 5000,
    });
    if (code === 'ENOENT') console.warn(`${program} is not installed: ${consequence}.`);
  }
}

/** The emulator prefixes what the functions print, such as push messages and errors, with `>`. */
function printFunctionOutput(line: string): void {
  if (line.startsWith('>')) console.log(line);
}

const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
if (await findRunningStack()) throw new Error('`npm run dev` is already running in this checkout');
await reportMissingPrograms();

const stopFunctions: (() => Promise<void>)[] = [];
let isStopping = false;
async function stopAll(): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  console.log('\nSaving data and stopping…');
  for (const stopPart of stopFunctions.reverse()) await stopPart();
  process.exit(0);
}
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopAll);

console.log('Starting the emulators and stand-ins…');
const stack = await startStack({
  directory: DEV_STACK_DIRECTORY,
  host: values.lan ? findLanAddress() : undefined,
  isPersistent: true,
  modelSettings: readModelSettings(),
  onLogLine: printFunctionOutput,
});
stopFunctions.push(stack.stop);
await stack.functionsBundle.watch();

const client = connectToStack(stack.addresses);
const account = await client.openAccount(TEST_LOGIN_EMAIL);
const metro = await startMetro(stack.addresses, 'inherit');
stopFunctions.push(metro.stop);
await publishAddresses({ ...stack.addresses, previewUrl: metro.previewUrl });

console.log(`
Cuebook is running. Ctrl-C stops everything.

  Browser preview  ${metro.previewUrl}
  Expo Go          ${values.lan ? metro.expoGoUrl : 'restart with `npm run dev -- --lan` to serve a phone'}
  Test login       ${TEST_LOGIN_EMAIL} (the emailed code is printed here)
  Sample link      https://youtu.be/${SAMPLE_VIDEO_ID}
`);
fillSampleLibrary(client, account).then(
  (sources) =>
    console.log(
      `The test login has ${sources.filter(({ status }) => status === 'ready').length} ready sources.`,
    ),
  (error: unknown) => console.error('Adding the sample library failed:', error),
);

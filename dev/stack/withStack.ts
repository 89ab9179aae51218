import type { SettingValues } from '@cuebook/functions/settings';
import getPort from 'get-port';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { startEmulators } from './emulators';
import { getEmulatorEnvironment } from './environment';
import { DEV_STACK_DIRECTORY, OUTPUT_DIRECTORY } from './paths';
import { LOOPBACK_HOST, type StackAddresses } from './stackAddresses';
import { startStack } from './startStack';

const ADDRESSES_PATH = join(DEV_STACK_DIRECTORY, 'addresses.json');

/** Lets other commands find the stack of `npm run dev`. */
export function publishAddresses(addresses: StackAddresses): Promise<void> {
  return writeFile(ADDRESSES_PATH, JSON.stringify(addresses));
}

export async function findRunningStack(): Promise<StackAddresses | null> {
  if (!existsSync(ADDRESSES_PATH)) return null;
  const addresses: StackAddresses = JSON.parse(await readFile(ADDRESSES_PATH, 'utf8'));
  // The file outlives the stack, so ask its Auth emulator.
  const response = await fetch(`http://${addresses.host}:${addresses.authPort}/`).catch(() => null);
  return response?.ok ? addresses : null;
}

/** The directory, with the emulators' log, is kept when `task` throws. */
async function withStackDirectory<Result>(
  task: (directory: string) => Promise<Result>,
): Promise<Result> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const directory = await mkdtemp(join(OUTPUT_DIRECTORY, 'temporary-'));
  // Exiting, unlike termination by the signal, runs the handler that stops the emulators.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));
  const result = await task(directory).catch((error: unknown) => {
    console.error(`The emulators' log is kept in ${directory}`);
    throw error;
  });
  await rm(directory, { recursive: true });
  return result;
}

/** Runs `task` with new Auth and Firestore emulators, whose addresses are in the environment. */
export function withEmulators<Result>(task: () => Promise<Result>): Promise<Result> {
  return withStackDirectory(async (directory) => {
    const ports = { auth: await getPort(), firestore: await getPort() };
    const stopEmulators = await startEmulators({ directory, host: LOOPBACK_HOST, ports });
    Object.assign(
      process.env,
      getEmulatorEnvironment({
        host: LOOPBACK_HOST,
        authPort: ports.auth,
        firestorePort: ports.firestore,
      }),
    );
    return task().finally(stopEmulators);
  });
}

/** Runs `task` against a new, empty stack. */
export function withTemporaryStack<Result>(
  task: (addresses: StackAddresses) => Promise<Result>,
  modelSettings: SettingValues = {},
): Promise<Result> {
  return withStackDirectory(async (directory) => {
    const stack = await startStack({ directory, modelSettings, onMail: () => undefined });
    return task(stack.addresses).finally(stack.stop);
  });
}

/** Runs `task` against the stack of `npm run dev`, or a temporary one when none is running. */
export async function withStack<Result>(
  task: (addresses: StackAddresses) => Promise<Result>,
  modelSettings?: SettingValues,
): Promise<Result> {
  const addresses = await findRunningStack();
  return addresses ? task(addresses) : withTemporaryStack(task, modelSettings);
}

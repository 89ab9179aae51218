import type { SettingValues } from '@cuebook/functions/settings';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DEV_STACK_DIRECTORY, OUTPUT_DIRECTORY } from './paths';
import type { StackAddresses } from './stackAddresses';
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

/** Runs `task` against a new, empty stack. Its directory, with the logs, is kept when `task` throws. */
export async function withTemporaryStack<Result>(
  task: (addresses: StackAddresses) => Promise<Result>,
  modelSettings: SettingValues = {},
): Promise<Result> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const directory = await mkdtemp(join(OUTPUT_DIRECTORY, 'temporary-'));
  process.once('SIGINT', () => process.exit(130));
  const stack = await startStack({ directory, modelSettings, onMail: () => undefined });
  const result = await task(stack.addresses).finally(stack.stop);
  await rm(directory, { recursive: true });
  return result;
}

/** Runs `task` against the stack of `npm run dev`, or a temporary one when none is running. */
export async function withStack<Result>(
  task: (addresses: StackAddresses) => Promise<Result>,
  modelSettings?: SettingValues,
): Promise<Result> {
  const addresses = await findRunningStack();
  return addresses ? task(addresses) : withTemporaryStack(task, modelSettings);
}

import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const OFFLINE_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

/** Starts the Chromium at `CHROMIUM_PATH`, or else the `chromium` on `PATH`. */
export function launchBrowser(extraFlags: string[] = []): Promise<Browser> {
  const pathCandidates = (process.env.PATH ?? '')
    .split(delimiter)
    .map((directory) => join(directory, 'chromium'));
  const executablePath =
    process.env.CHROMIUM_PATH ?? pathCandidates.find((path) => existsSync(path));
  if (!executablePath) throw new Error('chromium is not on PATH, and CHROMIUM_PATH is not set');
  return chromium.launch({ executablePath, args: [...OFFLINE_FLAGS, ...extraFlags] });
}

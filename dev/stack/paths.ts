import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const DEV_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
export const ROOT_DIRECTORY = join(DEV_DIRECTORY, '..');
export const OUTPUT_DIRECTORY = join(DEV_DIRECTORY, 'output');
export const SAMPLE_DIRECTORY = join(OUTPUT_DIRECTORY, 'samples');
/** The data of `npm run dev`, which survives a restart. */
export const DEV_STACK_DIRECTORY = join(OUTPUT_DIRECTORY, 'stack');

import { createHmac } from 'node:crypto';
import type { ServerContext } from '../../context';

/** Without `signInSecret`, a copy of the database reveals no code, email address or IP address. */
export function createKeyedHash(context: ServerContext, ...parts: string[]): string {
  return createHmac('sha256', context.signInSecret).update(JSON.stringify(parts)).digest('hex');
}

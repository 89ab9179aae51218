import { execa } from 'execa';
import getPort, { portNumbers } from 'get-port';
import { setTimeout as delay } from 'node:timers/promises';
import { LOOPBACK_ENVIRONMENT } from './environment';
import { DEV_DIRECTORY } from './paths';
import { LOOPBACK_HOST, type StackAddresses } from './stackAddresses';

export interface Metro {
  previewUrl: string;
  expoGoUrl: string;
  stop(): Promise<void>;
}

/** Serves the dev app to Expo Go and to the browser. */
export async function startMetro(
  addresses: StackAddresses,
  output: 'inherit' | 'ignore',
): Promise<Metro> {
  const port = await getPort({ port: portNumbers(8081, 8180) });
  const isLoopback = addresses.host === LOOPBACK_HOST;
  const subprocess = execa(
    'expo',
    ['start', '--go', '--port', String(port), isLoopback ? '--localhost' : '--lan'],
    {
      cwd: DEV_DIRECTORY,
      preferLocal: true,
      env: {
        ...LOOPBACK_ENVIRONMENT,
        EXPO_PUBLIC_CUEBOOK_STACK: JSON.stringify(addresses),
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        REACT_NATIVE_PACKAGER_HOSTNAME: addresses.host,
        NODE_OPTIONS: '--dns-result-order=ipv4first',
      },
      stdin: 'ignore',
      stdout: output,
      stderr: 'inherit',
      reject: false,
    },
  );
  const previewUrl = `http://${addresses.host}:${port}`;
  while (!(await fetch(`${previewUrl}/status`).catch(() => null))?.ok) {
    if (subprocess.exitCode !== null)
      throw new Error(`Metro exited with code ${subprocess.exitCode}`);
    await delay(500);
  }
  return {
    previewUrl,
    expoGoUrl: `exp://${addresses.host}:${port}`,
    async stop() {
      subprocess.kill();
      await subprocess;
    },
  };
}

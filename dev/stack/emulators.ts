import { execa } from 'execa';
import getPort from 'get-port';
import { createWriteStream, existsSync } from 'node:fs';
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { LOOPBACK_ENVIRONMENT } from './environment';
import { ROOT_DIRECTORY } from './paths';
import { LOOPBACK_HOST, PROJECT_ID } from './stackAddresses';

export interface EmulatorOptions {
  directory: string;
  host: string;
  /** Without `functions`, only Auth and Firestore start. With it, `<directory>/functions` is served. */
  ports: { auth: number; firestore: number; functions?: number };
  /** Imports the data that the previous run exported, and exports it on stop. */
  isPersistent?: boolean;
  onLogLine?(line: string): void;
}

async function writeConfig({ directory, host, ports }: EmulatorOptions): Promise<void> {
  const getInternalAddress = async (): Promise<object> => ({
    host: LOOPBACK_HOST,
    port: await getPort(),
  });
  const emulators = {
    auth: { host, port: ports.auth },
    firestore: { host, port: ports.firestore, websocketPort: await getPort() },
    functions: { host, port: ports.functions },
    tasks: await getInternalAddress(),
    eventarc: await getInternalAddress(),
    hub: await getInternalAddress(),
    logging: await getInternalAddress(),
    ui: { enabled: false },
    singleProjectMode: false,
  };
  // The Firebase CLI reads only files inside the directory of its configuration.
  await copyFile(join(ROOT_DIRECTORY, 'firestore.rules'), join(directory, 'firestore.rules'));
  await writeFile(
    join(directory, 'firebase.json'),
    JSON.stringify({
      firestore: { rules: 'firestore.rules' },
      functions: { source: 'functions' },
      emulators,
    }),
  );
}

/** Resolves with the function that stops the emulators. Their output goes to `<directory>/emulators.log`. */
export async function startEmulators(options: EmulatorOptions): Promise<() => Promise<void>> {
  const { directory, ports, isPersistent } = options;
  await mkdir(directory, { recursive: true });
  await writeConfig(options);
  const logPath = join(directory, 'emulators.log');
  const dataArguments = [
    '--export-on-exit',
    'data',
    ...(existsSync(join(directory, 'data')) ? ['--import', 'data'] : []),
  ];
  const subprocess = execa(
    'firebase',
    [
      'emulators:start',
      '--project',
      PROJECT_ID,
      '--only',
      ports.functions ? 'auth,firestore,functions' : 'auth,firestore',
      ...(isPersistent ? dataArguments : []),
    ],
    {
      cwd: directory,
      env: {
        ...LOOPBACK_ENVIRONMENT,
        // The CLI fetches its message of the day from this origin at every start.
        FIREBASE_REALTIME_URL: `http://localhost:${ports.auth}`,
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        FIRESTORE_EMULATOR_HOST: undefined,
        FIREBASE_AUTH_EMULATOR_HOST: undefined,
        NO_COLOR: '1',
        FORCE_COLOR: undefined,
      },
      // Its own process group: a second SIGINT, from the terminal, would abort the export.
      detached: true,
      stdin: 'ignore',
      all: true,
      buffer: false,
      reject: false,
      forceKillAfterDelay: 60_000,
    },
  );
  const stopOnExit = (): boolean => subprocess.kill('SIGINT');
  process.once('exit', stopOnExit);
  subprocess.all.pipe(createWriteStream(logPath));

  async function stopEmulators(): Promise<void> {
    process.off('exit', stopOnExit);
    subprocess.kill('SIGINT');
    await subprocess;
  }

  try {
    await new Promise<void>((resolve, reject) => {
      createInterface({ input: subprocess.all }).on('line', (line) => {
        options.onLogLine?.(line);
        if (line.includes('All emulators ready')) resolve();
        if (line.includes('Failed to load function definition'))
          reject(new Error(`The functions failed to load; see ${logPath}`));
      });
      void subprocess.then(({ code }) =>
        reject(
          new Error(
            code === 'ENOENT'
              ? 'The firebase command is not installed; see the README'
              : `The emulators exited; see ${logPath}`,
          ),
        ),
      );
    });
  } catch (error) {
    await stopEmulators();
    throw error;
  }
  return stopEmulators;
}

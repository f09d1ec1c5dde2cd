import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { LOOPBACK_HOST, PROJECT_ID } from './constants';
import { NO_METADATA_ENVIRONMENT } from './environment';
import { DATA_DIRECTORY, ROOT_DIRECTORY } from './paths';
import type { Ports } from './derivePorts';
import { assertEmulatorPrerequisites, assertPortsFree } from './prerequisites';
import { SetupError } from './SetupError';
import { waitUntil } from './waitUntil';

const DEFAULT_JAVA_OPTIONS = '-Xmx768m -XX:+UseSerialGC -XX:TieredStopAtLevel=1';
const READY_MARKER = 'EMULATORS_READY';

// `emulators:exec` shuts down when this script exits, and the script exits when its stdin closes.
// The emulators therefore stop, and export their data, even when this process is killed.
const KEEP_ALIVE_SCRIPT = `console.log('${READY_MARKER}'); process.stdin.resume();`;

export interface EmulatorOptions {
  ports: Ports;
  host?: string;
  /** Imported at start and exported at shutdown. Without it, nothing persists. */
  exportDirectory?: string;
  /** Also runs the Functions emulator on the bundle in this directory. */
  functionsDirectory?: string;
  /** JVM options of the Firestore emulator. Defaults to EMULATOR_JAVA_OPTIONS, then to a small heap. */
  javaOptions?: string;
}

/** Starts the Auth and Firestore emulators in a working directory of their own. */
export async function startEmulators(options: EmulatorOptions): Promise<{ stop(): Promise<void> }> {
  const { ports, host = LOOPBACK_HOST, exportDirectory, functionsDirectory } = options;
  await assertEmulatorPrerequisites();
  await assertPortsFree(host, [ports.auth, ports.firestore, ports.firestoreWebsocket, ports.emulatorHub]);

  const workingDirectory = path.join(DATA_DIRECTORY, `emulators-${ports.firestore}`);
  await prepareWorkingDirectory(workingDirectory, options);

  const emulatorNames = functionsDirectory ? 'auth,firestore,functions' : 'auth,firestore';
  const cliArguments = [
    'emulators:exec',
    'node keepAlive.cjs',
    '--project',
    PROJECT_ID,
    '--only',
    emulatorNames,
  ];
  if (exportDirectory) {
    await mkdir(exportDirectory, { recursive: true });
    cliArguments.push('--import', exportDirectory, '--export-on-exit');
  }

  const logPath = path.join(workingDirectory, 'emulators.log');
  const logFile = await open(logPath, 'w');
  const child = spawn('firebase', cliArguments, {
    cwd: workingDirectory,
    // Ctrl-C must not reach the CLI directly: it would interrupt the export.
    detached: true,
    stdio: ['pipe', logFile.fd, logFile.fd],
    env: {
      ...process.env,
      ...NO_METADATA_ENVIRONMENT,
      JAVA_TOOL_OPTIONS: options.javaOptions ?? process.env.EMULATOR_JAVA_OPTIONS ?? DEFAULT_JAVA_OPTIONS,
      TMPDIR: workingDirectory,
      XDG_CONFIG_HOME: workingDirectory,
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
  });
  const exited = once(child, 'exit');
  await logFile.close();

  await waitUntil(
    async () => {
      if (child.exitCode !== null) throw new SetupError(`The Firebase emulators exited. See ${logPath}.`);
      return (await readFile(logPath, 'utf8')).includes(READY_MARKER);
    },
    { description: `the Firebase emulators (see ${logPath})` },
  );

  return {
    async stop() {
      child.stdin?.end();
      await exited;
    },
  };
}

async function prepareWorkingDirectory(directory: string, options: EmulatorOptions) {
  await rm(directory, { recursive: true, force: true });
  await mkdir(path.join(directory, 'configstore'), { recursive: true });
  // A fresh message of the day stops the CLI from fetching one.
  const cliState = { motd: { fetched: Date.now() }, usage: false };
  await writeFile(path.join(directory, 'configstore/firebase-tools.json'), JSON.stringify(cliState));
  await writeFile(path.join(directory, 'keepAlive.cjs'), KEEP_ALIVE_SCRIPT);
  await writeFile(path.join(directory, 'firebase.json'), JSON.stringify(buildCliConfig(directory, options)));
}

function buildCliConfig(
  directory: string,
  { ports, host = LOOPBACK_HOST, functionsDirectory }: EmulatorOptions,
) {
  return {
    firestore: { rules: path.join(ROOT_DIRECTORY, 'firestore.rules') },
    functions: functionsDirectory && { source: path.relative(directory, functionsDirectory) },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functionsEmulator },
      eventarc: { host, port: ports.eventarcEmulator },
      tasks: { host, port: ports.tasksEmulator },
      hub: { host: LOOPBACK_HOST, port: ports.emulatorHub },
      logging: { host: LOOPBACK_HOST, port: ports.emulatorLogging },
      ui: { enabled: false },
      // Each test file has a project id of its own.
      singleProjectMode: false,
    },
  };
}

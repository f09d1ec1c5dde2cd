import { existsSync } from 'node:fs';

import { findExecutable } from './prerequisites';
import { SetupError } from './SetupError';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  // When its connection fails, the Firestore SDK probes a Google address.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  '--use-fake-device-for-media-stream',
  '--autoplay-policy=no-user-gesture-required',
];

export function findChromium(): string {
  const executablePath = process.env.CHROMIUM_PATH || EXECUTABLE_NAMES.map(findExecutable).find(Boolean);
  if (!executablePath || !existsSync(executablePath)) {
    throw new SetupError('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

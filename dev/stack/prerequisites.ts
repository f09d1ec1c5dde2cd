import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { existsSync } from 'node:fs';
import { execa } from 'execa';

import { SetupError } from './SetupError';

export function findExecutable(name: string): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return directories.map((directory) => path.join(directory, name)).find(existsSync);
}

export async function assertEmulatorPrerequisites(): Promise<void> {
  if (!findExecutable('firebase')) {
    throw new SetupError('The Firebase CLI is not on PATH. Install it with "npm install -g firebase-tools".');
  }
  // macOS ships a `java` stub without a runtime, so finding the file proves nothing.
  const { failed } = await execa('java', ['-version'], { reject: false });
  if (failed) throw new SetupError('Java is not on PATH. The Firestore emulator needs Java 17 or later.');
}

export async function assertPortsFree(host: string, ports: number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer();
    await once(server.listen(port, host), 'listening').catch(() => {
      throw new SetupError(`Port ${port} is in use. Stop its process, or set PORT_BASE to move every port.`);
    });
    await once(server.close(), 'close');
  }
}

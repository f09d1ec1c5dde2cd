import { createControlClient } from '@lanyard/dev/servers/control/controlClient';
import type { MailMessage } from '@lanyard/dev/servers/mail/mailMessage';
import { createHttpCaller } from '@lanyard/dev/stack/callFunction';
import { LOOPBACK_HOST, PROJECT_ID } from '@lanyard/dev/stack/constants';
import { getEmulatorEnvironment } from '@lanyard/dev/stack/environment';
import { createFixtures } from '@lanyard/dev/testing/backend/fixtures';
import { expect } from '@playwright/test';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { ports, publicOrigin } from './addresses';

Object.assign(process.env, getEmulatorEnvironment(ports));

const firestore = getFirestore(initializeApp({ projectId: PROJECT_ID }));
const control = createControlClient(`http://${LOOPBACK_HOST}:${ports.control}`);

/** Resolves with the newest message for `recipient`, once there are at least `messageCount`. */
async function waitForMessage(recipient: string, messageCount = 1): Promise<MailMessage> {
  await expect
    .poll(async () => (await control.listMessages(recipient)).length)
    .toBeGreaterThanOrEqual(messageCount);
  return (await control.listMessages(recipient))[0]!;
}

/** The running stack, reached from the test process rather than through the page. */
export const backend = {
  origin: publicOrigin,
  firestore,
  fixtures: createFixtures(() => firestore),
  callAs: createHttpCaller(ports),
  waitForMessage,
  ...control,
};

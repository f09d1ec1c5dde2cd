import type { FaultMode } from '../faultMode';
import type { MailMessage } from '../mail/mailMessage';

export type ServerName = 'mail' | 'objectStore' | 'ai' | 'identityProvider';
export type Faults = Partial<Record<ServerName, FaultMode>>;

export interface TestLogin {
  label: string;
  description: string;
  userId: string;
}

/** Calls the control server. Used by the dev panel and the end-to-end tests. */
export function createControlClient(controlUrl: string) {
  async function sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    const response = await fetch(`${controlUrl}/api${path}`, {
      method,
      headers: { 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
    });
    if (!response.ok)
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    return response.json();
  }

  return {
    /** Resolves with the messages sent to `recipient`, or all messages, newest first. */
    listMessages: (recipient = '') =>
      sendRequest<MailMessage[]>('GET', `/messages?to=${encodeURIComponent(recipient)}`),
    listTestLogins: () => sendRequest<TestLogin[]>('GET', '/logins'),
    createAccount: () => sendRequest<{ userId: string }>('POST', '/accounts'),
    getFaults: () => sendRequest<Faults>('GET', '/faults'),
    setFault: (serverName: ServerName, mode: FaultMode) =>
      sendRequest<Faults>('PUT', `/faults/${serverName}`, { mode }),
    clearFaults: () => sendRequest<Faults>('DELETE', '/faults'),
  };
}

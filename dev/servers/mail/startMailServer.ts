import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { createFaultSwitch, listenLocally, type ListenOptions, type LocalServer } from '../localServer';
import type { MailMessage } from './mailMessage';

const MAX_MESSAGE_COUNT = 2000;

export interface Inbox {
  /** Returns the messages sent to `recipient`, or all messages, newest first. */
  listMessages(recipient?: string): MailMessage[];
  clear(): void;
}

/** Starts an SMTP server that stores each message in memory and relays nothing. */
export async function startMailServer(options: ListenOptions): Promise<LocalServer & { inbox: Inbox }> {
  let messages: MailMessage[] = [];
  const faultSwitch = createFaultSwitch();

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onMailFrom(_address, _session, callback) {
      const mode = await faultSwitch.waitUntilNotStalled();
      callback(mode === 'none' ? null : new Error('Fault injection is enabled.'));
    },
    onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      parseMessage(stream, recipients).then((message) => {
        messages = [message, ...messages].slice(0, MAX_MESSAGE_COUNT);
        callback();
      }, callback);
    },
  });
  // A client that disconnects in mid-session raises an error event, which would end the process.
  smtpServer.on('error', (error) => console.warn(`SMTP session error: ${error.message}`));

  const server = await listenLocally(smtpServer.server, { ...options, protocol: 'smtp' }, faultSwitch);
  const inbox: Inbox = {
    listMessages: (recipient) => messages.filter(({ to }) => !recipient || to.includes(recipient)),
    clear: () => {
      messages = [];
    },
  };
  return { ...server, inbox };
}

async function parseMessage(stream: Readable, recipients: string[]): Promise<MailMessage> {
  const { from, subject = '', text = '', html } = await simpleParser(stream);
  return {
    id: randomUUID(),
    to: recipients,
    from: from?.text ?? '',
    subject,
    text,
    html: html || '',
    links: text.match(/https?:\/\/\S+/g) ?? [],
    receivedAt: new Date().toISOString(),
  };
}

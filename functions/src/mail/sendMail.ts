import { ApiError } from '@lanyard/domain/api/callable';
import type { Context } from '../core/context';
import { logError } from '../core/errors';
import { renderMail, type MailContent } from './renderMail';

const SMTP_TIMEOUT_MS = 10_000;

export interface Mail extends MailContent {
  to: string;
}

/** Sends mails over one connection pool, and returns whether the server accepted each. Needs the secret `SMTP_URL`. */
export async function sendMails(context: Context, mails: Mail[]): Promise<boolean[]> {
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url: context.getSecret('SMTP_URL'),
    pool: true,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const results = await Promise.allSettled(
    mails.map((mail) =>
      transport
        .sendMail({
          from: context.settings.mailFrom,
          to: { name: '', address: mail.to },
          ...renderMail(mail),
        })
        .catch((error: { code?: string }) => {
          // Closing fails the queued mails at once. Each would otherwise wait for a timeout of its own.
          if (error.code === 'ETIMEDOUT') transport.close();
          throw error;
        }),
    ),
  );
  transport.close();

  const failure = results.find((result) => result.status === 'rejected');
  if (failure) logError('sendMails', failure.reason);
  return results.map((result) => result.status === 'fulfilled');
}

export async function sendMail(context: Context, mail: Mail): Promise<void> {
  const [isAccepted] = await sendMails(context, [mail]);
  if (!isAccepted) throw new ApiError('unavailable', 'SMTP server did not accept the mail');
}

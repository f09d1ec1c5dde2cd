import { getLocalisedText, type ModuleVersion } from '@lanyard/domain/entities/moduleVersion';
import type { User } from '@lanyard/domain/entities/user';
import { formatDate } from '@lanyard/domain/format';
import type { Context } from '../core/context';
import { getDocument } from '../core/documents';
import { getTranslator, resolveLanguage } from '../locales/translate';
import type { Mail } from '../mail/sendMail';
import type { Reminder } from './claimReminders';

/** Returns one mail for each reminder, in the same order. */
export async function createReminderMails(
  context: Context,
  orgId: string,
  reminders: Reminder[],
): Promise<Mail[]> {
  const { organisations, moduleVersions, users } = context.collections;
  const versionIds = new Set(
    reminders.flatMap(({ requirements }) => requirements.map((item) => item.moduleVersionId)),
  );
  const [organisation, versions] = await Promise.all([
    getDocument(organisations.doc(orgId)),
    Promise.all([...versionIds].map((id) => getDocument(moduleVersions.doc(id)))),
  ]);

  function createMail(user: User, { requirements }: Reminder): Mail {
    const language = resolveLanguage(user.preferredLanguage);
    const translate = getTranslator(language);
    const listItems = requirements.map(({ moduleVersionId, dueDate }) => {
      const version = versions.find(({ id }) => id === moduleVersionId) as ModuleVersion;
      const title = getLocalisedText(version.title, user.preferredLanguage, version.sourceLanguage);
      return dueDate === null
        ? title
        : translate('reminder.item', { title, date: formatDate(dueDate, language) });
    });
    return {
      to: user.email ?? '',
      language,
      subject: translate('reminder.subject', { organisationName: organisation.name }),
      paragraphs: [translate('reminder.body', { name: user.displayName })],
      listItems,
      action: { label: translate('reminder.action'), url: `${context.settings.publicOrigin}/` },
    };
  }

  return Promise.all(
    reminders.map(async (reminder) =>
      createMail(await getDocument(users.doc(reminder.member.userId)), reminder),
    ),
  );
}

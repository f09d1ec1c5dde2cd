import { parseEmailList } from '@lanyard/domain/people/emailList';
import { PEOPLE_LIMITS } from '@lanyard/domain/people/limits';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

const QUOTED_ENTRY_COUNT = 5;

/** Holds pasted text, the addresses in it, and the reason that they cannot be invited, if there is one. */
export function useEmailList() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { emails, invalidEntries } = useMemo(() => parseEmailList(text), [text]);
  const maxCount = PEOPLE_LIMITS.invitationBatchSize;

  function getError(): string | undefined {
    if (invalidEntries.length > 0) {
      return t('people.invite.emailsInvalid', {
        entries: invalidEntries.slice(0, QUOTED_ENTRY_COUNT).join(', '),
      });
    }
    if (emails.length === 0) return t('people.invite.emailsRequired');
    if (emails.length > maxCount)
      return t('people.invite.tooManyEmails', { count: emails.length, max: maxCount });
    return undefined;
  }
  return { text, setText, emails, error: getError() };
}

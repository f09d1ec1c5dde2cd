import type { Completion } from '@lanyard/domain/entities/completion';
import type { PassportEntry } from '@lanyard/domain/passport/passport';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { useSession } from '../../session/SessionContext';

export function useEntryText() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { preferredLanguage } = useSession().profile;

  return {
    /** Returns the title as taught while the worker still prefers that language, else the source title. */
    getTitle: ({ language, localisedModuleTitle, moduleTitle }: Completion) =>
      language === preferredLanguage ? localisedModuleTitle : moduleTitle,

    formatValidity({ status, validUntil }: Pick<PassportEntry, 'status' | 'validUntil'>): string | null {
      if (validUntil === null) return null;
      const key = status === 'expired' ? 'passport.wasValidUntil' : 'passport.validUntil';
      return t(key, { date: formatDate(validUntil) });
    },
  };
}

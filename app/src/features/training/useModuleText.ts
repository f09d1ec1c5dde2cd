import { useTranslation } from 'react-i18next';

import { getLocalisedText, type ModuleVersion } from '@lanyard/domain/entities/moduleVersion';
import { estimateDurationMinutes } from '@lanyard/domain/modules/duration';

import { useDirection } from '../../components/DirectionProvider';
import { isolateLeftToRight } from '../../components/isolateLeftToRight';
import { useFormatters } from '../../i18n/useFormatters';
import { useSession } from '../../session/SessionContext';

const NO_BREAK_SPACE = '\u00A0';

/** Describes a module for a list: its title in the worker's language where it has one, and its length. */
export function useModuleText() {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const direction = useDirection();
  const { preferredLanguage } = useSession().profile;

  return {
    getTitle({ title, sourceLanguage }: Pick<ModuleVersion, 'title' | 'sourceLanguage'>) {
      const language = preferredLanguage in title ? preferredLanguage : sourceLanguage;
      return { title: getLocalisedText(title, language, sourceLanguage), language };
    },

    /** Returns "6 steps · 5 min · 3.2 MB", which wraps only between the parts. */
    formatLength(counts: { stepCount: number; questionCount: number }, sizeBytes: number): string {
      const size = formatSize(sizeBytes);
      return [
        t('training.card.steps', { count: counts.stepCount }),
        t('training.card.minutes', { value: estimateDurationMinutes(counts) }),
        ...(sizeBytes > 0 ? [direction === 'rtl' ? isolateLeftToRight(size) : size] : []),
      ]
        .map((part) => part.replaceAll(' ', NO_BREAK_SPACE))
        .join(' · ');
    },
  };
}

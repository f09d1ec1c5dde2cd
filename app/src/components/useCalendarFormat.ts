import { getLocale } from '@lanyard/domain/format';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** Formatters for calendar dates in the interface language. Records use the Gregorian calendar. */
export function useCalendarFormat() {
  const { language } = useTranslation().i18n;
  return useMemo(() => {
    const locale = getLocale(language);
    const createFormat = (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(locale, { calendar: 'gregory', ...options });
    return {
      day: createFormat({ day: 'numeric', month: 'long', year: 'numeric' }),
      shortDay: createFormat({ day: 'numeric', month: 'short', year: 'numeric' }),
      month: createFormat({ month: 'long', year: 'numeric' }),
      weekday: createFormat({ weekday: 'narrow' }),
    };
  }, [language]);
}

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lanyard/domain/dates';
import { formatDate, formatInstant, formatSize, getLocale, type DateStyle } from '@lanyard/domain/format';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

export function useFormatters() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;

  return useMemo(
    () => ({
      formatSize,
      formatNumber: (value: number) => value.toLocaleString(getLocale(language)),
      formatDate: (date: string, style?: DateStyle) => formatDate(date, language, style),
      formatInstant: (instant: Date | string, style: DateStyle, timeZone?: string) =>
        formatInstant(instant, language, style, timeZone),

      /** Returns "now", "4 min", "3 h", or the date once a day has passed. */
      formatAge(instant: Date | string, now: Date): string {
        const ageMs = now.getTime() - new Date(instant).getTime();
        if (ageMs < MINUTE_MS) return t('time.now');
        if (ageMs < HOUR_MS) return t('time.minutes', { value: Math.floor(ageMs / MINUTE_MS) });
        if (ageMs < DAY_MS) return t('time.hours', { value: Math.floor(ageMs / HOUR_MS) });
        return formatInstant(instant, language, 'short');
      },
    }),
    [language, t],
  );
}

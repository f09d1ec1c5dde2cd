import { hasCalendarNames, translateCalendarNames } from './calendarNames';

// English is Australian, and Arabic and Nepali keep the digits that workers see on signs and forms in Australia.
const LOCALES_BY_LANGUAGE: Record<string, string> = { en: 'en-AU', ar: 'ar-u-nu-latn', ne: 'ne-u-nu-latn' };

const DATE_STYLES = {
  long: { day: 'numeric', month: 'short', year: 'numeric' },
  short: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'long' },
  month: { month: 'long', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
  dateTime: {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const formatsByKey = new Map<string, Intl.DateTimeFormat>();

export function getLocale(language: string): string {
  return LOCALES_BY_LANGUAGE[language] ?? language;
}

/** Formats an instant in `timeZone`, or in the device's zone when it is omitted. */
export function formatInstant(
  instant: Date | string,
  language: string,
  style: DateStyle,
  timeZone?: string,
): string {
  const key = `${language} ${style} ${timeZone}`;
  let format = formatsByKey.get(key);
  if (!format) {
    format = new Intl.DateTimeFormat(getLocale(hasCalendarNames(language) ? 'en' : language), {
      ...DATE_STYLES[style],
      ...(timeZone && { timeZone }),
    });
    formatsByKey.set(key, format);
  }
  return translateCalendarNames(format.format(new Date(instant)), language);
}

/** Formats a calendar date, `YYYY-MM-DD`. */
export function formatDate(date: string, language: string, style: DateStyle = 'long'): string {
  return formatInstant(`${date}T00:00:00Z`, language, style, 'UTC');
}

export function formatSize(sizeBytes: number): string {
  const kilobytes = sizeBytes / 1024;
  return kilobytes < 1000 ? `${Math.ceil(kilobytes)} KB` : `${Number((kilobytes / 1024).toFixed(1))} MB`;
}

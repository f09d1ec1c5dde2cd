import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The zone of a record that belongs to no site. */
export const DEFAULT_TIME_ZONE = 'Australia/Sydney';

const dateFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Returns the calendar date, `YYYY-MM-DD`, of an instant in a time zone. */
export function getLocalDate(instant: Date | string, timeZone: string): string {
  // @date-fns/tz needs the `longOffset` zone name, which Hermes lacks. Building a format is slow, so each is kept.
  let format = dateFormatsByTimeZone.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    dateFormatsByTimeZone.set(timeZone, format);
  }
  const [month, day, year] = format.format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}

function splitDate(date: string): [year: number, monthIndex: number, day: number] {
  return [Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10))];
}

export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Clamps to the last day of a shorter month. */
export function addMonthsToDate(date: string, monthCount: number): string {
  return lightFormat(addMonths(new Date(...splitDate(date), 12), monthCount), 'yyyy-MM-dd');
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

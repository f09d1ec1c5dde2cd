import { z } from 'zod';
import { DEFAULT_TIME_ZONE } from '../dates';

/** The zones that a site can be in, by population. */
export const SITE_TIME_ZONES = [
  'Australia/Sydney',
  'Australia/Melbourne',
  'Australia/Brisbane',
  'Australia/Perth',
  'Australia/Adelaide',
  'Australia/Hobart',
  'Australia/Darwin',
  'Australia/Broken_Hill',
  'Australia/Lord_Howe',
  'Australia/Eucla',
] as const;

export const siteTimeZoneSchema = z.enum(SITE_TIME_ZONES);

export type SiteTimeZone = z.infer<typeof siteTimeZoneSchema>;

/** Returns `timeZone` if a site can be in it, else the default zone. */
export function toSiteTimeZone(timeZone: string | null | undefined): SiteTimeZone {
  return siteTimeZoneSchema.catch(DEFAULT_TIME_ZONE).parse(timeZone);
}

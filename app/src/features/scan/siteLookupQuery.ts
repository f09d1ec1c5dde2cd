import { queryOptions } from '@tanstack/react-query';

import type { ResponseOf } from '@lanyard/domain/api/callable';
import { lookUpSiteCode } from '@lanyard/domain/api/organisation';

import type { ApiClient } from '../../services/api/ApiClient';

/** Long enough for the Join screen to read Scan's result, and no longer: a code can be voided at any time. */
const CACHE_TIME_MS = 3000;

export type SiteLookup = ResponseOf<typeof lookUpSiteCode>;

export function getSiteLookupQuery(api: ApiClient, code: string) {
  return queryOptions({
    queryKey: ['siteLookup', code],
    queryFn: () => api.call(lookUpSiteCode, { code }),
    networkMode: 'always',
    // Wrong codes are rate limited, so a refusal is not repeated.
    retry: false,
    staleTime: 'static',
    gcTime: CACHE_TIME_MS,
  });
}

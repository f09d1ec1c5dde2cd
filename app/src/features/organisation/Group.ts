import type { RequestOf } from '@lanyard/domain/api/callable';
import type { setArchived } from '@lanyard/domain/api/organisation';

export type GroupType = RequestOf<typeof setArchived>['entityType'];

/** A site, crew or job role. */
export interface Group {
  id: string;
  orgId: string;
  name: string;
  archived: boolean;
}

import type { Site } from '@lanyard/domain/entities/site';

import type { DownloadTarget } from '../downloads/downloadPolicy';

export type TrainingStatus =
  | 'notStarted'
  | 'inProgress'
  | 'readyToSign'
  | 'pendingSync'
  | 'verified'
  | 'overdue'
  | 'refresherDue'
  | 'revoked';

/** One card of My Training. `isCompleted` includes a completion that is pending sync. */
export interface TrainingItem extends DownloadTarget {
  orgId: string;
  moduleId: string;
  status: TrainingStatus;
  /** The sites that require the module. Empty once it is no longer assigned. */
  siteIds: string[];
  /** True while the module keeps the worker from being cleared. A refresher that is due does not. */
  isRequiredNow: boolean;
  dueDate: string | null;
  /** Negative once `dueDate` has passed at the site. */
  daysUntilDue: number | null;
  validUntil: string | null;
  /** The local date of the completion that counts. */
  completedDate: string | null;
  /** True when the saved progress of `versionId` counts towards this requirement. */
  isStarted: boolean;
  /** True when the server refused the signed completion, which stays in the outbox. */
  isRefused: boolean;
}

export interface SiteTraining {
  site: Site;
  organisationName: string;
  crewName: string | null;
  jobRoleName: string | null;
  requiredCount: number;
  /** 0 means cleared. */
  remainingCount: number;
  /** True when a completion that the site counts has not reached the server. */
  hasPendingSync: boolean;
}

export interface MyTraining {
  /** Most urgent first. */
  items: TrainingItem[];
  sites: SiteTraining[];
  /** The most urgent module that is still required. */
  nextItem: TrainingItem | null;
  /** The default language by organisation id. */
  defaultLanguages: Record<string, string>;
}

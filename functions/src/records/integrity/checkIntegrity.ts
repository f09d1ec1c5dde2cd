import {
  continueIntegrityCheck,
  INTEGRITY_PHASES,
  startIntegrityCheck,
  type IntegrityCursor,
  type IntegrityPhase,
} from '@lanyard/domain/api/records';
import { deduplicateFindings } from '@lanyard/domain/records/findings';
import { requireAdmin } from '../../core/access';
import { countDocuments } from '../../core/documents';
import { defineHandler, type RuntimeOptions } from '../../core/feature';
import { getRecordCollections } from '../collections';
import { CHECKPOINT_SECRETS, createCheckpoint } from '../createCheckpoint';
import { summariseCheckpoint } from '../getRecordDetail';
import { checkLogPage } from './checkLogPage';
import { checkAttemptPage, checkCompletionPage, checkModuleVersionPage } from './checkRecordPages';
import type { PageChecker } from './integrityPage';

const RUNTIME_OPTIONS: RuntimeOptions = { memory: '1GiB', timeoutSeconds: 120, concurrency: 8 };

/** The log phase finds changed events and deleted records. The others find changed and inserted records. */
const PAGE_CHECKERS: Record<IntegrityPhase, PageChecker> = {
  log: checkLogPage,
  completions: checkCompletionPage,
  attempts: checkAttemptPage,
  moduleVersions: checkModuleVersionPage,
};

function getNextPhaseCursor(phase: IntegrityPhase): IntegrityCursor | null {
  const nextPhase = INTEGRITY_PHASES[INTEGRITY_PHASES.indexOf(phase) + 1];
  return nextPhase ? { phase: nextPhase, afterId: null } : null;
}

export const startIntegrityCheckHandler = defineHandler(
  startIntegrityCheck,
  async ({ orgId }, context) => {
    await requireAdmin(context, orgId);
    const latestCheckpoint = await createCheckpoint(context, orgId);

    const { attempts, completions } = getRecordCollections(context);
    const { auditEvents, moduleVersions } = context.collections;
    const counts = await Promise.all(
      [auditEvents, completions, attempts, moduleVersions].map((collection) =>
        countDocuments(collection.where('orgId', '==', orgId)),
      ),
    );
    return {
      totalCount: counts.reduce((total, count) => total + count, 0),
      latestCheckpoint: summariseCheckpoint(latestCheckpoint),
    };
  },
  { ...RUNTIME_OPTIONS, secrets: CHECKPOINT_SECRETS },
);

export const continueIntegrityCheckHandler = defineHandler(
  continueIntegrityCheck,
  async ({ orgId, cursor: { phase, afterId } }, context) => {
    await requireAdmin(context, orgId);
    const { checkedCount, findings, next } = await PAGE_CHECKERS[phase](context, { orgId, afterId });
    return {
      checkedCount,
      findings: deduplicateFindings(findings),
      cursor: next ? { phase, ...next } : getNextPhaseCursor(phase),
    };
  },
  { ...RUNTIME_OPTIONS, secrets: ['OBJECT_STORE_SECRET_ACCESS_KEY'] },
);

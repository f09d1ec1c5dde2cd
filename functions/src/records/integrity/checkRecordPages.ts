import type { Finding } from '@lanyard/domain/records/findings';
import { verifyAttempt, verifyModuleVersion } from '@lanyard/domain/records/verifyRecords';
import { checkCompletions, readRecordEvents } from '../checkCompletions';
import { getRecordCollections } from '../collections';
import { listRecordPage, type IntegrityPage, type PageChecker } from './integrityPage';

const COMPLETION_PAGE_SIZE = 500;
const ATTEMPT_PAGE_SIZE = 1000;
/** A version can be 1 MiB. */
const MODULE_VERSION_PAGE_SIZE = 25;

function createPage(records: { id: string }[], pageSize: number, findings: Finding[]): IntegrityPage {
  const lastOfFullPage = records[pageSize - 1];
  return {
    checkedCount: records.length,
    findings,
    next: lastOfFullPage ? { afterId: lastOfFullPage.id } : null,
  };
}

export const checkCompletionPage: PageChecker = async (context, request) => {
  const completions = await listRecordPage(
    getRecordCollections(context).completions,
    request,
    COMPLETION_PAGE_SIZE,
  );
  return createPage(completions, COMPLETION_PAGE_SIZE, await checkCompletions(context, completions));
};

export const checkAttemptPage: PageChecker = async (context, request) => {
  const attempts = await listRecordPage(getRecordCollections(context).attempts, request, ATTEMPT_PAGE_SIZE);
  const events = await readRecordEvents(context, 'attempt.submitted', attempts);
  const findings = attempts.flatMap((attempt, index) =>
    verifyAttempt(attempt, events[index], context.getNow()),
  );
  return createPage(attempts, ATTEMPT_PAGE_SIZE, findings);
};

export const checkModuleVersionPage: PageChecker = async (context, request) => {
  const versions = await listRecordPage(
    context.collections.moduleVersions,
    request,
    MODULE_VERSION_PAGE_SIZE,
  );
  const events = await readRecordEvents(context, 'module.published', versions);
  const findings = versions.flatMap((version, index) => verifyModuleVersion(version, events[index]));
  return createPage(versions, MODULE_VERSION_PAGE_SIZE, findings);
};

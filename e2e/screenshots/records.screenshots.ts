import { continueIntegrityCheck, getRecordDetail, submitAttempt } from '@lanyard/domain/api/records';
import {
  addTranslation,
  buildDraftContent,
  buildDraftQuestions,
} from '@lanyard/domain/testing/draftBuilders';
import { buildAttemptSubmission } from '@lanyard/domain/testing/recordBuilders';
import type { Page } from '@playwright/test';
import { openAuditLog, publishVersion, signVersion } from '../recordsSetup';
import { captureScreen, expect, failRequests, goOffline, holdRequests, signInAs, test } from '../support';
import { backend } from '../support/backend';

const QUIZ = [
  ['How do you carry tools up a ladder?', 'In a tool belt', 'In one hand'],
  ['When do you check your harness?', 'Before each use', 'Once a month'],
  ['What do you do near an open edge?', 'Clip on first', 'Walk slowly'],
] as const;

function buildHeightsContent() {
  const questions = buildDraftQuestions(QUIZ.length).map((question, index) => {
    const [prompt, ...optionTexts] = QUIZ[index]!;
    const options = question.options.map((option, optionIndex) => ({
      ...option,
      text: optionTexts[optionIndex]!,
    }));
    return { ...question, prompt, options };
  });
  return addTranslation(buildDraftContent({ questions }), 'vi');
}

async function createRecords() {
  const { fixtures, callAs } = backend;
  const organisation = await fixtures.createOrganisation({ abn: '51824753556' });
  const { orgId, site } = organisation;
  const version = await publishVersion(organisation, buildHeightsContent());
  const [crew, jobRole] = await Promise.all([fixtures.createCrew(site), fixtures.createJobRole(orgId)]);

  const other = await fixtures.createMember(orgId, { displayName: 'محمد حداد', siteIds: [site.id] });
  const flaggedCompletion = await signVersion(other.userId, version, {
    signedAt: '2001-01-01T00:00:00.000Z',
    signature: { type: 'typed', name: 'محمد حداد' },
  });

  const { userId } = await fixtures.createMember(orgId, {
    displayName: 'Linh Phạm',
    companyName: 'Apex Formwork',
    siteIds: [site.id],
    crewIds: [crew.id],
    jobRoleId: jobRole.id,
  });
  await callAs(
    userId,
    submitAttempt,
    buildAttemptSubmission(version, { language: 'vi', correctCount: 2, deviceOffline: true }),
  );
  const completion = await signVersion(userId, version, {
    attempt: buildAttemptSubmission(version, { language: 'vi' }),
    declaration: 'Tôi đã hiểu buổi hướng dẫn này',
    location: { lat: -33.86785, lng: 151.20732 },
  });
  return { ...organisation, completion, flaggedCompletion };
}

async function captureWhenVisible(
  page: Page,
  text: string | RegExp,
  ...capture: [name: string, options?: object]
) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `records/${capture[0]}`, capture[1]);
}

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

test('record detail', async ({ page }) => {
  await signInAs(page, (await createRecords()).adminId);
  const release = await holdRequests(page, getRecordDetail);
  await clickButton(page, /Linh Phạm signed/);
  await captureWhenVisible(page, 'Training record', 'detail-loading');
  await release();
  await captureWhenVisible(page, 'Unaltered since signing', 'detail', { variants: true });
  await clickButton(page, /Attempt 1/);
  await captureScreen(page, 'records/detail-whole', { height: 2500 });

  await clickButton(page, 'Revoke record');
  await clickButton(page, 'Revoke');
  await captureWhenVisible(page, /Give a reason/, 'revoke', { variants: true });
  await page.getByRole('textbox', { name: 'Reason' }).fill('A colleague answered the quiz for her.');
  await clickButton(page, 'Revoke');
  await page.getByText('Apex Formwork').scrollIntoViewIfNeeded();
  await captureWhenVisible(page, /Revoked by Alex Carter/, 'detail-revoked');

  await clickButton(page, 'Back');
  await clickButton(page, /محمد حداد signed/);
  await captureWhenVisible(page, /clock was wrong/, 'detail-clock-flagged', { height: 1100 });
});

test('audit log', async ({ page }) => {
  await signInAs(page, (await createRecords()).adminId);
  await openAuditLog(page);
  await captureWhenVisible(page, 'Linh Phạm did not pass a quiz', 'log', { variants: true });
  await clickButton(page, 'Filters');
  await captureWhenVisible(page, 'All sites', 'log-filters');
  await clickButton(page, 'Done');
  await page.getByRole('radio', { name: 'Assignments' }).click();
  await captureWhenVisible(page, 'Nothing matches', 'log-no-match');
  await goOffline(page);
  await page.getByRole('radio', { name: 'Modules' }).click();
  await captureWhenVisible(page, "You're offline", 'log-offline');
});

test('integrity check', async ({ page }) => {
  const { adminId, completion, flaggedCompletion } = await createRecords();
  await signInAs(page, adminId);
  await openAuditLog(page);
  const release = await holdRequests(page, continueIntegrityCheck);
  await clickButton(page, 'Check integrity');
  await captureWhenVisible(page, /0 of \d+ checked/, 'integrity-running');
  await release();
  await captureWhenVisible(page, 'Nothing has been altered', 'integrity-passed', { variants: true });
  await clickButton(page, 'Done');

  await backend.firestore.collection('completions').doc(completion.id).update({ scorePct: 90 });
  await backend.firestore.collection('completions').doc(flaggedCompletion.id).delete();
  const restore = await failRequests(page, continueIntegrityCheck);
  await clickButton(page, 'Check integrity');
  await captureWhenVisible(page, 'The check stopped', 'integrity-stopped');
  await restore();
  await clickButton(page, 'Resume check');
  await captureWhenVisible(page, '2 records failed', 'integrity-failed');
  await clickButton(page, /Completion: changed/);
  await captureWhenVisible(page, 'This record failed its integrity check', 'detail-failed');
});

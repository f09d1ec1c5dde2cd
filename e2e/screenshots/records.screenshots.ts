import { continueIntegrityCheck, submitAttempt } from '@lanyard/domain/api/records';
import {
  addTranslation,
  buildDraftContent,
  buildDraftQuestions,
} from '@lanyard/domain/testing/draftBuilders';
import { buildAttemptSubmission } from '@lanyard/domain/testing/recordBuilders';
import type { Page } from '@playwright/test';
import { openAuditLog, publishVersion, signVersion } from '../recordsSetup';
import { captureScreen, failRequests, goOffline, holdRequests, signInAs, test } from '../support';
import { backend } from '../support/backend';
import { captureWhenVisible } from './adminNavigation';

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

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

test('record detail', async ({ page }) => {
  await signInAs(page, (await createRecords()).adminId);

  await clickButton(page, /Linh Phạm signed/);

  await captureWhenVisible(page, 'Unaltered since signing', 'records/detail', { variants: true });
  await clickButton(page, /Attempt 1/);
  await captureScreen(page, 'records/detail-whole', { height: 2500 });

  await clickButton(page, 'Revoke record');
  await clickButton(page, 'Revoke');
  await captureWhenVisible(page, /Give a reason/, 'records/revoke', { variants: true });
  await page.getByRole('textbox', { name: 'Reason' }).fill('A colleague answered the quiz for her.');
  await clickButton(page, 'Revoke');
  await page.getByText('Apex Formwork').scrollIntoViewIfNeeded();
  await captureWhenVisible(page, /Revoked by Alex Carter/, 'records/detail-revoked');

  await clickButton(page, 'Back');
  await clickButton(page, /محمد حداد signed/);
  await captureWhenVisible(page, /clock was wrong/, 'records/detail-clock-flagged', { height: 1100 });
});

test("a record outside a supervisor's sites", async ({ page }) => {
  const { supervisorId, completion } = await createRecords();
  await backend.firestore.collection('completions').doc(completion.id).update({ siteId: 'other-site' });
  await signInAs(page, supervisorId);
  await clickButton(page, /Linh Phạm signed/);
  await captureWhenVisible(page, 'Go back', 'records/detail-denied');
});

test('empty audit log', async ({ page }) => {
  await signInAs(page, (await backend.fixtures.createOrganisation()).adminId);
  await openAuditLog(page);
  await captureWhenVisible(page, 'Nothing recorded yet', 'records/log-empty');
  await goOffline(page);
  await clickButton(page, 'Check integrity');
  await captureWhenVisible(page, 'The check stopped', 'records/integrity-offline');
});

test('audit log', async ({ page }) => {
  await signInAs(page, (await createRecords()).adminId);
  await openAuditLog(page);
  await captureWhenVisible(page, 'Linh Phạm did not pass a quiz', 'records/log', { variants: true });
  await clickButton(page, 'Filters');
  await captureWhenVisible(page, 'All sites', 'records/log-filters');
  await clickButton(page, 'Done');
  await page.getByRole('radio', { name: 'Assignments' }).click();
  await captureWhenVisible(page, 'Nothing matches', 'records/log-no-match');
  await goOffline(page);
  await page.getByRole('radio', { name: 'Modules' }).click();
  await captureWhenVisible(page, "You're offline", 'records/log-offline');
});

test('integrity check', async ({ page }) => {
  const { adminId, completion, flaggedCompletion } = await createRecords();
  await signInAs(page, adminId);
  await openAuditLog(page);
  const release = await holdRequests(page, continueIntegrityCheck);
  await clickButton(page, 'Check integrity');
  await captureWhenVisible(page, /0 of \d+ checked/, 'records/integrity-running');
  await release();
  await captureWhenVisible(page, 'Nothing has been altered', 'records/integrity-passed', { variants: true });
  await clickButton(page, 'Done');

  await backend.firestore.collection('completions').doc(completion.id).update({ scorePct: 90 });
  await backend.firestore.collection('completions').doc(flaggedCompletion.id).delete();
  const restore = await failRequests(page, continueIntegrityCheck);
  await clickButton(page, 'Check integrity');
  await captureWhenVisible(page, 'The check stopped', 'records/integrity-stopped');
  await restore();
  await clickButton(page, 'Resume check');
  await captureWhenVisible(page, '2 records failed', 'records/integrity-failed');
  await clickButton(page, /Completion: changed/);
  await captureWhenVisible(page, 'This record failed its integrity check', 'records/detail-failed');
});

import { createTestServices } from '@lanyard/dev/testing/app/createTestServices';
import { renderScreen } from '@lanyard/dev/testing/app/renderScreen';
import { getRecordDetail, revokeCompletion, type RecordDetail } from '@lanyard/domain/api/records';
import type { Role } from '@lanyard/domain/entities/membership';
import { buildAnswers, buildMembership, buildModuleVersion } from '@lanyard/domain/testing/builders';
import { buildAttempt, buildCompletion, buildDrawnSignature } from '@lanyard/domain/testing/recordBuilders';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { RecordDetailScreen } from './RecordDetailScreen';

const version = buildModuleVersion();

function buildDetail(fields: Partial<RecordDetail> = {}): RecordDetail {
  return {
    completion: buildCompletion(),
    version,
    attempts: [buildAttempt()],
    signature: buildDrawnSignature(),
    revokedByName: null,
    checkpoint: null,
    findings: [],
    ...fields,
  };
}

/** A null `detail` makes the server refuse the record. */
function renderRecord(detail: RecordDetail | null = buildDetail(), role: Role = 'admin') {
  const services = createTestServices();
  if (detail) services.api.respond(getRecordDetail, () => detail);
  else services.api.reject(getRecordDetail, 'permission-denied');
  return renderScreen(RecordDetailScreen, {
    services,
    params: { completionId: 'completion1' },
    documents: { memberships: [buildMembership({ role })] },
  });
}

async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

it('shows the signature', async () => {
  await renderRecord();

  expect(await screen.findByRole('img', { name: 'Signature of Minh Nguyễn' })).toBeOnTheScreen();
});

it('shows the retention date', async () => {
  await renderRecord();

  expect(await screen.findByText('2 Mar 2033')).toBeOnTheScreen();
});

it('shows a record without findings as unaltered', async () => {
  await renderRecord();

  expect(await screen.findByText('Unaltered since signing')).toBeOnTheScreen();
});

it("shows the site's date for a signing at 7 am in Sydney", async () => {
  await renderRecord(buildDetail({ completion: buildCompletion({ signedAt: '2027-01-10T20:00:00.000Z' }) }));

  expect(await screen.findAllByText(/11 Jan 2027.*7:00\sam/)).toHaveLength(2);
});

it("shows an attempt's wrong answer with the right one", async () => {
  const answers = buildAnswers(version.questions, { correctCount: 4 });
  await renderRecord(
    buildDetail({ attempts: [buildAttempt({ answers, incorrectQuestionIds: ['question5'] })] }),
  );

  await pressButton(/Attempt 1/);

  expect(screen.getByText('Wrong: Wrong answer')).toBeOnTheScreen();
  expect(screen.getByText('The right answer was: Right answer')).toBeOnTheScreen();
});

it('never shows a record that failed its check as verified', async () => {
  const finding = {
    recordType: 'completion',
    recordId: 'completion1',
    problem: 'altered',
    label: null,
  } as const;
  await renderRecord(buildDetail({ findings: [finding] }));

  expect(await screen.findByText('Completion: changed after it was recorded')).toBeOnTheScreen();
  expect(screen.queryByText('Verified')).toBeNull();
});

it('replays the version in the language that was taught', async () => {
  const { requestedRoutes } = await renderRecord(
    buildDetail({ completion: buildCompletion({ language: 'vi' }) }),
  );

  await pressButton('View as taught');

  expect(requestedRoutes).toMatchObject([
    { name: 'Player', params: { moduleVersionId: 'module1_v1', language: 'vi', isReview: true } },
  ]);
});

it('needs a reason to revoke', async () => {
  const { services } = await renderRecord();

  await pressButton('Revoke record');
  await pressButton('Revoke');

  expect(await screen.findByText('Give a reason for revoking this record.')).toBeOnTheScreen();
  expect(services.api.getRequests(revokeCompletion)).toEqual([]);
});

it('shows the record as revoked after a revocation', async () => {
  const { services } = await renderRecord();
  await pressButton('Revoke record');
  const completion = buildCompletion({ status: 'revoked' });
  services.api.respond(revokeCompletion, () => ({ completion }));
  services.api.respond(getRecordDetail, () => buildDetail({ completion, revokedByName: 'Alex Carter' }));

  await fireEventAsync.changeText(screen.getByLabelText('Reason'), 'Signed by someone else');
  await pressButton('Revoke');

  expect(await screen.findByText('Revoked by Alex Carter on 2 Mar 2026')).toBeOnTheScreen();
});

it('keeps the reason when revoking fails', async () => {
  const { services } = await renderRecord();
  services.api.reject(revokeCompletion, 'unavailable');
  await pressButton('Revoke record');

  await fireEventAsync.changeText(screen.getByLabelText('Reason'), 'Wrong person');
  await pressButton('Revoke');

  expect(await screen.findByText("Lanyard can't do this right now. Try again soon.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Wrong person')).toBeOnTheScreen();
});

it('offers a supervisor no revocation', async () => {
  await renderRecord(buildDetail({ attempts: [], signature: null }), 'supervisor');

  expect(await screen.findByText('Only admins can see the signature and quiz answers.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Revoke record' })).toBeNull();
});

it("explains to a supervisor that a record is another site's", async () => {
  await renderRecord(null, 'supervisor');

  expect(await screen.findByText('Signed at another site')).toBeOnTheScreen();
});

import { expect, it } from 'vitest';
import type { Completion } from '../entities/completion';
import { buildCompletion } from '../testing/recordBuilders';
import { OPEN_TERMS } from './standing';
import { buildVerification, summariseVerification } from './verification';

function verifyRecords(fieldsList: Partial<Completion>[], sharedCount = fieldsList.length) {
  return buildVerification({
    intactRecords: fieldsList.map((fields) => ({ completion: buildCompletion(fields), terms: OPEN_TERMS })),
    sharedCount,
    profileName: 'Minh Nguyễn',
    expiresAt: '2026-07-01T00:00:00.000Z',
    now: new Date('2026-06-01T00:00:00Z'),
  });
}

it.each([
  ['success', 'every record is current', verifyRecords([{}, {}])],
  ['warning', 'one record is revoked', verifyRecords([{}, { status: 'revoked' }])],
  ['warning', 'one record failed its check', verifyRecords([{}], 2)],
  ['warning', 'the records carry different names', verifyRecords([{}, { workerName: 'Sam Okafor' }])],
  ['danger', 'no record is current', verifyRecords([{ status: 'revoked' }])],
  ['danger', 'no record passed its check', verifyRecords([], 1)],
])('has the tone %s when %s', (tone, _condition, verification) => {
  expect(summariseVerification(verification).tone).toBe(tone);
});

it('names the signer of a record that was signed under an earlier name', () => {
  const { workerName, issuers } = verifyRecords([
    { workerName: 'Sam Okafor', signedAt: '2026-01-10T00:00:00.000Z' },
    { workerName: 'Minh Nguyễn', signedAt: '2026-02-10T00:00:00.000Z' },
  ]);

  expect([workerName, issuers[0]?.records.map(({ otherName }) => otherName)]).toEqual([
    'Minh Nguyễn',
    [null, 'Sam Okafor'],
  ]);
});

it('keeps two organisations of one name apart', () => {
  const { issuers } = verifyRecords([{}, { orgId: 'org2', creatorEmailDomain: 'mail.example' }]);

  expect(issuers.map(({ creatorEmailDomain }) => creatorEmailDomain)).toEqual([
    'example.com',
    'mail.example',
  ]);
});

it('removes ticks and direction overrides from a title', () => {
  const { issuers } = verifyRecords([{ moduleTitle: '\u202EForklift \u2714\uFE0F \u2705' }]);

  expect(issuers[0]?.records[0]?.moduleTitle).toBe('Forklift');
});

it("replaces a module's picture of a tick", () => {
  expect(verifyRecords([{ pictureId: 'tick' }]).issuers[0]?.records[0]?.pictureId).toBeNull();
});

import { expect, it } from 'vitest';
import { buildCompletion } from '../testing/recordBuilders';
import { buildPassport, type PassportEntry } from './passport';
import { OPEN_TERMS } from './standing';

const NOW = new Date('2026-06-01T00:00:00Z');

function listStatuses(entries: PassportEntry[]) {
  return entries.map(({ completion, status }) => [completion.id, status]);
}

it('groups current entries by organisation, newest first', () => {
  const completions = [
    buildCompletion({ id: 'a', moduleId: 'a', signedAt: '2026-01-01T00:00:00.000Z' }),
    buildCompletion({ id: 'b', moduleId: 'b', orgId: 'org2', signedAt: '2026-02-01T00:00:00.000Z' }),
    buildCompletion({ id: 'c', moduleId: 'c', signedAt: '2026-03-01T00:00:00.000Z' }),
  ];

  const { groups } = buildPassport(completions, {}, NOW);

  expect(groups.map(({ entries }) => entries.map(({ completion }) => completion.id))).toEqual([
    ['c', 'a'],
    ['b'],
  ]);
});

it('counts the higher version even when the lower one was signed later', () => {
  const completions = [
    buildCompletion({ id: 'v1', version: 1, signedAt: '2026-03-01T00:00:00.000Z' }),
    buildCompletion({ id: 'v2', version: 2, signedAt: '2026-02-01T00:00:00.000Z' }),
  ];

  expect(listStatuses(buildPassport(completions, {}, NOW).otherEntries)).toEqual([['v1', 'replaced']]);
});

it('keeps an entry current when its replacement was revoked', () => {
  const completions = [
    buildCompletion({ id: 'v1' }),
    buildCompletion({ id: 'v2', version: 2, status: 'revoked' }),
  ];

  expect(listStatuses(buildPassport(completions, {}, NOW).currentEntries)).toEqual([['v1', 'current']]);
});

it('sets apart an entry that failed its check', () => {
  const checksById = { completion1: { isIntact: false, terms: OPEN_TERMS } };

  expect(listStatuses(buildPassport([buildCompletion()], checksById, NOW).otherEntries)).toEqual([
    ['completion1', 'unverified'],
  ]);
});

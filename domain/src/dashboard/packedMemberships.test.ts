import { expect, it } from 'vitest';
import { buildMembership } from '../testing/builders';
import { packMemberships, unpackMemberships } from './packedMemberships';

function buildEntry(completionId, moduleId, version) {
  return { completionId, moduleId, version, completedAt: `2026-0${version}-01T00:00:00.000Z` };
}

const memberships = [
  buildMembership({ userId: 'none', completionSummary: {} }),
  buildMembership({
    userId: 'first',
    completionSummary: { fire_1: buildEntry('a', 'fire', 1), fire_2: buildEntry('b', 'fire', 2) },
  }),
  buildMembership({
    userId: 'second',
    completionSummary: { heights_1: buildEntry('c', 'heights', 1), fire_2: buildEntry('d', 'fire', 2) },
  }),
];

it('unpacks the memberships that were packed', () => {
  expect(unpackMemberships(packMemberships(memberships))).toEqual(memberships);
});

it('names a version once, however many members hold it', () => {
  expect(packMemberships(memberships).match(/fire_2/g)).toHaveLength(1);
});

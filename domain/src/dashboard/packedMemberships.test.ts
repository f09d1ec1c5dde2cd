import { expect, it } from 'vitest';
import { buildMembership } from '../testing/builders';
import { packedMembershipsSchema, packMemberships, unpackMemberships } from './packedMemberships';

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
  const received = packedMembershipsSchema.parse(JSON.parse(JSON.stringify(packMemberships(memberships))));

  expect(unpackMemberships(received)).toEqual(memberships);
});

it('lists each version once', () => {
  expect(packMemberships(memberships).versions.map(({ id }) => id)).toEqual([
    'fire_1',
    'fire_2',
    'heights_1',
  ]);
});

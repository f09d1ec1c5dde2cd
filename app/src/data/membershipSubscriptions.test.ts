import { createTestServices } from '@lanyard/dev/testing/app/createTestServices';
import { listMemberships } from '@lanyard/domain/api/workforce';
import { packMemberships } from '@lanyard/domain/dashboard/packedMemberships';
import { buildMembership } from '@lanyard/domain/testing/builders';
import { subscribeToAllMemberships } from './membershipSubscriptions';

const first = buildMembership({ userId: 'first', updatedAt: '2026-01-01T00:00:00.000Z' });
const second = buildMembership({ userId: 'second', updatedAt: '2026-01-01T00:00:00.000Z' });

const FIRST_PAGE = {
  memberships: packMemberships([first]),
  nextCursor: first.id,
  completeUntil: '2026-06-01T10:00:00.000Z',
};
const SECOND_PAGE = {
  memberships: packMemberships([second]),
  nextCursor: null,
  completeUntil: '2026-06-01T10:00:09.000Z',
};

function subscribe() {
  const services = createTestServices();
  services.database.setDocuments({ memberships: [first, second] });
  services.api.respond(listMemberships, ({ cursor }) => (cursor === null ? FIRST_PAGE : SECOND_PAGE));
  const reportedUserIds = [];
  const unsubscribe = subscribeToAllMemberships(services, first.orgId, {
    onChanges: ({ written }) => reportedUserIds.push(...written.map(({ userId }) => userId)),
    onError: () => {},
  });
  return { database: services.database, reportedUserIds, unsubscribe };
}

beforeEach(() => jest.useFakeTimers());

it('reports the memberships of every page once', async () => {
  const { reportedUserIds } = subscribe();

  await jest.runAllTimersAsync();

  expect(reportedUserIds).toEqual(['first', 'second']);
});

it('reports a write made between two pages', async () => {
  const { database, reportedUserIds } = subscribe();
  await jest.runAllTimersAsync();

  database.setDocuments({ memberships: [{ ...first, updatedAt: '2026-06-01T10:00:01.000Z' }] });

  expect(reportedUserIds).toEqual(['first', 'second', 'first']);
});

it('reports nothing when it is stopped during the read', async () => {
  const { reportedUserIds, unsubscribe } = subscribe();

  unsubscribe();
  await jest.runAllTimersAsync();

  expect(reportedUserIds).toEqual([]);
});

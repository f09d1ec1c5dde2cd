import { createTestServices } from '@lanyard/dev/testing/app/createTestServices';
import { subscribeToLargeQuery } from './subscribeToLargeQuery';

const OLD_MEMBER = { id: 'old', updatedAt: '2026-01-01T00:00:00.000Z' };
const RECENT_MEMBER = { id: 'recent', updatedAt: '2026-06-01T10:00:00.000Z' };

function subscribe() {
  const { database } = createTestServices();
  database.setDocuments({ memberships: [OLD_MEMBER, RECENT_MEMBER] });
  const reportedIds: string[] = [];
  const unsubscribe = subscribeToLargeQuery(
    database,
    { collection: 'memberships' },
    ({ changes }) => reportedIds.push(...changes.map(({ id }) => id)),
    () => {},
  );
  return { database, reportedIds, unsubscribe };
}

beforeEach(() => jest.useFakeTimers());

it('reports every document, and reads only the recent ones a second time', async () => {
  const { reportedIds } = subscribe();

  await jest.runAllTimersAsync();

  expect(reportedIds).toEqual(['old', 'recent', 'recent']);
});

it('reports a write whose time is just before that of the latest document', async () => {
  const { database, reportedIds } = subscribe();
  await jest.runAllTimersAsync();

  database.setDocuments({ memberships: [{ ...OLD_MEMBER, updatedAt: '2026-06-01T09:59:00.000Z' }] });

  expect(reportedIds.at(-1)).toBe('old');
});

it('reports nothing when it is stopped during the read', async () => {
  const { reportedIds, unsubscribe } = subscribe();

  unsubscribe();
  await jest.runAllTimersAsync();

  expect(reportedIds).toEqual([]);
});

import { buildMembership } from '@lanyard/domain/testing/builders';
import { startWorkforceListener } from './workforceListener';

const member = buildMembership();

/** The listener receives `member` once and nothing more, while the poll reads `latestMember`. */
function startSilentListener(latestMember) {
  const database = {
    subscribeToQuery: jest.fn((_query, onSnapshot) => {
      onSnapshot({ changes: [{ type: 'added', id: member.id, document: member }], isFromCache: false });
      return () => {};
    }),
    listDocuments: async () => [latestMember],
  };
  startWorkforceListener({ database }, { orgId: member.orgId, siteIds: member.siteIds }, () => {});
  return database;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('subscribes again when the poll finds a change that the listener missed', async () => {
  const database = startSilentListener({ ...member, updatedAt: '2027-01-01T00:00:00.000Z' });

  await jest.advanceTimersByTimeAsync(35_000);

  expect(database.subscribeToQuery).toHaveBeenCalledTimes(2);
});

it('keeps a listener that is up to date', async () => {
  const database = startSilentListener(member);

  await jest.advanceTimersByTimeAsync(35_000);

  expect(database.subscribeToQuery).toHaveBeenCalledTimes(1);
});

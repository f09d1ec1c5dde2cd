import { ApiError } from '@lanyard/domain/api/callable';
import { submitAttempt, submitCompletion } from '@lanyard/domain/api/records';
import { DAY_MS } from '@lanyard/domain/dates';
import { buildModuleVersion } from '@lanyard/domain/testing/builders';
import { buildAttemptSubmission, buildCompletionSubmission } from '@lanyard/domain/testing/recordBuilders';

import { StorageFullError } from '../../services/storage/StorageFullError';
import { acceptCompletion, buildProgress, createPhone, startSync } from '../testing/syncFixture';
import releaseOneStorage from './testing/release1Storage.json';

const version = buildModuleVersion();

async function setUp({ isOnline = true } = {}) {
  const services = createPhone();
  if (!isOnline) services.network.disconnect();
  const sync = await startSync(services);
  return {
    services,
    sync,
    sign: (id: string) => sync.outbox.addCompletion(version, buildCompletionSubmission(version, { id })),
    listSentIds: () => services.api.getRequests(submitCompletion).map(({ id }) => id),
    listQueuedIds: () => sync.outbox.store.getState().items.map(({ request }) => request.id),
    failCompletion: (id: string, code: string) =>
      services.api.respond(submitCompletion, (request) => {
        if (request.id === id) throw new ApiError(code, `completion "${id}" failed`);
        return acceptCompletion(request);
      }),
  };
}

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('sending', () => {
  it('sends 20 items oldest first on reconnection, with no delay between them', async () => {
    const { services, sign, listSentIds, listQueuedIds } = await setUp({ isOnline: false });
    const ids = Array.from({ length: 20 }, (_, index) => `completion${20 - index}`);
    for (const id of ids) await sign(id);

    services.network.connect();
    await advanceTime();

    expect(listSentIds()).toEqual(ids);
    expect(listQueuedIds()).toEqual([]);
  });

  it('keeps the order across a restart when the clock is set back', async () => {
    const { services, sync, sign, listSentIds } = await setUp({ isOnline: false });
    await sign('first');
    jest.setSystemTime(new Date('2001-01-01'));
    await sign('second');
    sync.stop();

    services.network.connect();
    await startSync(services);
    await advanceTime();

    expect(listSentIds()).toEqual(['first', 'second']);
  });

  it('repeats the same request when the response is lost', async () => {
    const { services, sign, failCompletion, listQueuedIds } = await setUp();
    failCompletion('completion1', 'network');
    await sign('completion1');
    await advanceTime();

    services.api.respond(submitCompletion, acceptCompletion);
    await advanceTime(1000);

    const [firstRequest, ...retries] = services.api.getRequests(submitCompletion);
    expect(retries).toEqual([firstRequest]);
    expect(listQueuedIds()).toEqual([]);
  });

  it.each(['internal', 'timeout', 'unauthenticated'])('retries after "%s" without limit', async (code) => {
    const { services, sign, failCompletion, listQueuedIds } = await setUp();
    failCompletion('completion1', code);
    await sign('completion1');
    await advanceTime(DAY_MS / 24);
    expect(listQueuedIds()).toEqual(['completion1']);

    services.api.respond(submitCompletion, acceptCompletion);
    await advanceTime(60_000);

    expect(listQueuedIds()).toEqual([]);
  });

  it('accepts new records while a request hangs', async () => {
    const { services, sign, listQueuedIds } = await setUp();
    services.api.respond(submitCompletion, () => new Promise(() => {}));

    await sign('first');
    await sign('second');

    expect(listQueuedIds()).toEqual(['first', 'second']);
  });

  it('lets later items pass an item only after its fifth server error', async () => {
    const { services, sign, failCompletion, listSentIds, listQueuedIds } = await setUp({ isOnline: false });
    await sign('failing');
    await sign('healthy');
    failCompletion('failing', 'internal');

    services.network.connect();
    await advanceTime(15_000);

    expect(listSentIds()).toEqual([...Array(5).fill('failing'), 'healthy']);
    expect(listQueuedIds()).toEqual(['failing']);
  });

  it('never lets later items pass an item that only times out', async () => {
    const { sign, failCompletion, listSentIds } = await setUp();
    failCompletion('first', 'timeout');
    await sign('first');
    await sign('second');

    await advanceTime(600_000);

    expect(listSentIds()).not.toContain('second');
  });

  it('sends later items past a refused one', async () => {
    const { sign, failCompletion, listSentIds } = await setUp();
    failCompletion('refused', 'content-hash-mismatch');
    await sign('refused');
    await sign('healthy');

    await advanceTime(600_000);

    expect(listSentIds()).toEqual(['refused', 'healthy']);
  });

  it('keeps an item refused across a restart', async () => {
    const { services, sync, sign, failCompletion, listSentIds } = await setUp();
    failCompletion('refused', 'content-hash-mismatch');
    await sign('refused');
    await advanceTime();
    sync.stop();

    const { outbox } = await startSync(services);
    await advanceTime();

    expect(listSentIds()).toEqual(['refused']);
    expect(outbox.store.getState().items).toMatchObject([
      { isRefused: true, errorCode: 'content-hash-mismatch' },
    ]);
  });
});

describe('one record for each action', () => {
  it('queues one completion when Sign is tapped twice', async () => {
    const { sync, listQueuedIds } = await setUp({ isOnline: false });
    const request = buildCompletionSubmission(version, { id: 'first' });

    const ids = await Promise.all([
      sync.outbox.addCompletion(version, request),
      sync.outbox.addCompletion(version, { ...request, id: 'second' }),
    ]);

    expect(ids).toEqual(['first', 'first']);
    expect(listQueuedIds()).toEqual(['first']);
  });

  it('queues one attempt when the result screen is reopened', async () => {
    const { sync, listQueuedIds } = await setUp({ isOnline: false });
    const attempt = buildAttemptSubmission(version, { id: 'attempt1' });

    await sync.outbox.addAttempt(version, attempt);
    await sync.outbox.addAttempt(version, attempt);

    expect(listQueuedIds()).toEqual(['attempt1']);
  });
});

describe('restarts', () => {
  it('sends a completion once when the app was killed after Sign', async () => {
    const { services, sync, sign, listSentIds } = await setUp({ isOnline: false });
    await sign('completion1');
    sync.stop();

    services.network.connect();
    await startSync(services);
    await advanceTime(600_000);

    expect(listSentIds()).toEqual(['completion1']);
  });

  it('still has the completion when the app was killed in mid-upload', async () => {
    const { services, sync, sign } = await setUp();
    services.api.respond(submitCompletion, () => new Promise(() => {}));
    await sign('completion1');
    await advanceTime();
    sync.stop();

    services.api.respond(submitCompletion, acceptCompletion);
    const { outbox } = await startSync(services);
    await advanceTime();

    expect(outbox.store.getState()).toMatchObject({
      items: [],
      acknowledgedCompletions: [{ id: 'completion1' }],
    });
  });

  it('does not ask for a second signature when the app was killed before clearing the progress', async () => {
    const { services, sync } = await setUp({ isOnline: false });
    const request = buildCompletionSubmission(version);
    await sync.progress.save(buildProgress(version, { result: { attempt: request.attempt, passed: true } }));
    await sync.outbox.addCompletion(version, request);

    const { progress } = await startSync(services);

    expect(progress.listAll()).toEqual([]);
  });

  it("sends a worker's items only at that worker's next sign-in", async () => {
    const { services, sync, sign } = await setUp({ isOnline: false });
    await sign('completion1');
    sync.stop();

    services.auth.setUserId('user2');
    services.network.connect();
    const otherSync = await startSync(services, 'user2');
    await advanceTime();
    expect(otherSync.outbox.store.getState().items).toEqual([]);
    otherSync.stop();
    services.auth.setUserId('user1');
    await startSync(services);
    await advanceTime();

    expect(services.api.calls).toMatchObject([{ userId: 'user1', request: { id: 'completion1' } }]);
  });

  it('keeps an entry that it cannot parse, and sends the others', async () => {
    const services = createPhone();
    services.storage.items.set('users/user1/outbox/0000000001-future', '{"schemaVersion":2}');
    services.storage.items.set('users/user1/outbox/0000000002-damaged', '{"schemaVers');
    const { outbox } = await startSync(services);

    await outbox.addCompletion(version, buildCompletionSubmission(version));
    await advanceTime();

    expect(outbox.store.getState()).toMatchObject({ items: [], unreadableCount: 2 });
    expect(await services.storage.listKeys('users/user1/outbox/')).toHaveLength(2);
  });

  // The fixture is frozen: phones in the field hold this format, so a new format needs a migration.
  it('sends the items that release 1 queued', async () => {
    const services = createPhone();
    for (const [key, value] of Object.entries(releaseOneStorage))
      services.storage.items.set(key, JSON.stringify(value));

    const { progress } = await startSync(services);
    await advanceTime();

    expect(services.api.getRequests(submitAttempt)).toMatchObject([{ id: 'attempt1' }]);
    expect(services.api.getRequests(submitCompletion)).toMatchObject([
      { id: 'completion1', signature: { type: 'drawn' } },
    ]);
    expect(progress.listAll()).toMatchObject([{ moduleVersionId: 'module2_v1', stepIndex: 1 }]);
  });
});

describe('full storage', () => {
  it('evicts downloaded content before the saved lists', async () => {
    const { services, sync, sign, listQueuedIds } = await setUp();
    const largeVersion = buildModuleVersion({ title: { en: 'x'.repeat(5000) } });
    services.database.setDocuments({ moduleVersions: [largeVersion] });
    await sync.versions.downloadVersion(largeVersion.id);
    services.storage.items.set('users/user1/cache/list', '[]');
    services.storage.capacity = [...services.storage.items.values()].join('').length;
    services.network.disconnect();

    await sign('completion1');

    expect(listQueuedIds()).toEqual(['completion1']);
    expect(await services.storage.listKeys('users/user1/versions/')).toEqual([]);
    expect(services.storage.items.has('users/user1/cache/list')).toBe(true);
  });

  it('rejects a record that does not fit, and keeps the earlier ones', async () => {
    const { services, sign } = await setUp({ isOnline: false });
    await sign('first');
    services.storage.capacity = 0;

    await expect(sign('second')).rejects.toThrow(StorageFullError);

    expect(await services.storage.listKeys('users/user1/outbox/')).toEqual([
      'users/user1/outbox/0000000001-first',
    ]);
  });
});

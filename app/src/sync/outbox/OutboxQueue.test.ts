import { ApiError } from '@lanyard/domain/api/callable';
import { submitCompletion, submitRecords } from '@lanyard/domain/api/records';
import { buildModuleVersion } from '@lanyard/domain/testing/builders';
import { buildAttemptSubmission, buildCompletionSubmission } from '@lanyard/domain/testing/recordBuilders';

import { StorageFullError } from '../../services/storage/StorageFullError';
import {
  buildProgress,
  createPhone,
  rejectRecords,
  respondToRecords,
  startSync,
} from '../testing/syncFixture';
import { advanceTime, startOutbox, version } from './testing/outboxFixture';
import releaseOneStorage from './testing/release1Storage.json';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('removal', () => {
  it('removes a refused completion with its refused attempt', async () => {
    const { services, sync } = await startOutbox();
    respondToRecords(services, () => {
      throw new ApiError('content-hash-mismatch', 'contentHash differs');
    });
    const request = buildCompletionSubmission(version, { id: 'completion1' });
    await sync.outbox.addAttempt(version, request.attempt);
    await sync.outbox.addCompletion(version, request);
    await advanceTime();

    await sync.outbox.queue.removeRefusedItem('0000000002-completion1');

    expect(await services.storage.listKeys('users/user1/outbox/')).toEqual([]);
  });

  it('never removes an item that can still be sent', async () => {
    const { services, sync, sign, listQueuedIds } = await startOutbox();
    rejectRecords(services, 'completion', 'internal');
    await sign('completion1');
    await advanceTime();

    await sync.outbox.queue.removeRefusedItem('0000000001-completion1');

    expect(listQueuedIds()).toEqual(['completion1']);
  });
});

describe('one record for each action', () => {
  it('queues one completion when Sign is tapped twice', async () => {
    const { sync, listQueuedIds } = await startOutbox({ isOnline: false });
    const request = buildCompletionSubmission(version, { id: 'first' });

    const ids = await Promise.all([
      sync.outbox.addCompletion(version, request),
      sync.outbox.addCompletion(version, { ...request, id: 'second' }),
    ]);

    expect(ids).toEqual(['first', 'first']);
    expect(listQueuedIds()).toEqual(['first']);
  });

  it('queues one attempt when the result screen is reopened', async () => {
    const { sync, listQueuedIds } = await startOutbox({ isOnline: false });
    const attempt = buildAttemptSubmission(version, { id: 'attempt1' });

    await sync.outbox.addAttempt(version, attempt);
    await sync.outbox.addAttempt(version, attempt);

    expect(listQueuedIds()).toEqual(['attempt1']);
  });
});

describe('restarts', () => {
  it('sends a completion once when the app was killed after Sign', async () => {
    const { services, sync, sign, listSentIds } = await startOutbox({ isOnline: false });
    await sign('completion1');
    sync.stop();

    services.network.connect();
    await startSync(services);
    await advanceTime(600_000);

    expect(listSentIds()).toEqual(['completion1']);
  });

  it('still has the completion when the app was killed in mid-upload', async () => {
    const { services, sync, sign } = await startOutbox();
    services.api.respond(submitCompletion, () => new Promise(() => {}));
    await sign('completion1');
    await advanceTime();
    sync.stop();

    respondToRecords(services);
    const { outbox } = await startSync(services);
    await advanceTime();

    expect(outbox.store.getState()).toMatchObject({
      items: [],
      acknowledgedCompletions: [{ id: 'completion1' }],
    });
  });

  it('does not ask for a second signature when the app was killed before clearing the progress', async () => {
    const { services, sync } = await startOutbox({ isOnline: false });
    const request = buildCompletionSubmission(version);
    await sync.progress.save(buildProgress(version, { result: { attempt: request.attempt, passed: true } }));
    await sync.outbox.addCompletion(version, request);

    const { progress } = await startSync(services);

    expect(progress.listAll()).toEqual([]);
  });

  it("sends a worker's items only at that worker's next sign-in", async () => {
    const { services, sync, sign } = await startOutbox({ isOnline: false });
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

    expect(services.api.getRequests(submitRecords)[0]?.records).toMatchObject([
      { kind: 'attempt', request: { id: 'attempt1' } },
      { kind: 'completion', request: { id: 'completion1', signature: { type: 'drawn' } } },
    ]);
    expect(progress.listAll()).toMatchObject([{ moduleVersionId: 'module2_v1', stepIndex: 1 }]);
  });
});

describe('full storage', () => {
  it('evicts downloaded content before the saved lists', async () => {
    const { services, sync, sign, listQueuedIds } = await startOutbox();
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
    const { services, sign } = await startOutbox({ isOnline: false });
    await sign('first');
    services.storage.capacity = 0;

    await expect(sign('second')).rejects.toThrow(StorageFullError);

    expect(await services.storage.listKeys('users/user1/outbox/')).toEqual([
      'users/user1/outbox/0000000001-first',
    ]);
  });
});

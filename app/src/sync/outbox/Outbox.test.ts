import { submitCompletion, submitRecords } from '@lanyard/domain/api/records';
import { DAY_MS } from '@lanyard/domain/dates';

import { listRequestedIds, respondToRecords, startSync } from '../testing/syncFixture';
import { advanceTime, startOutbox } from './testing/outboxFixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('sending', () => {
  it('sends 20 items oldest first on reconnection, with no delay between them', async () => {
    const { services, sign, listSentIds, listQueuedIds } = await startOutbox({ isOnline: false });
    const ids = Array.from({ length: 20 }, (_, index) => `completion${20 - index}`);
    for (const id of ids) await sign(id);

    services.network.connect();
    await advanceTime();

    expect(listSentIds()).toEqual(ids);
    expect(listQueuedIds()).toEqual([]);
  });

  it('keeps the order across a restart when the clock is set back', async () => {
    const { services, sync, sign, listSentIds } = await startOutbox({ isOnline: false });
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
    const { services, sign, failCompletion, listQueuedIds } = await startOutbox();
    failCompletion('completion1', 'network');
    await sign('completion1');
    await advanceTime();

    respondToRecords(services);
    await advanceTime(1000);

    const [firstRequest, ...retries] = services.api.getRequests(submitCompletion);
    expect(retries).toEqual([firstRequest]);
    expect(listQueuedIds()).toEqual([]);
  });

  it.each(['internal', 'timeout', 'unauthenticated'])('retries after "%s" without limit', async (code) => {
    const { services, sign, failCompletion, listQueuedIds } = await startOutbox();
    failCompletion('completion1', code);
    await sign('completion1');
    await advanceTime(DAY_MS / 24);
    expect(listQueuedIds()).toEqual(['completion1']);

    respondToRecords(services);
    await advanceTime(60_000);

    expect(listQueuedIds()).toEqual([]);
  });

  it('accepts new records while a request hangs', async () => {
    const { services, sign, listQueuedIds } = await startOutbox();
    services.api.respond(submitCompletion, () => new Promise(() => {}));

    await sign('first');
    await sign('second');

    expect(listQueuedIds()).toEqual(['first', 'second']);
  });

  it('lets later items pass an item only after its fifth server error', async () => {
    const { services, sign, failCompletion, listQueuedIds } = await startOutbox({ isOnline: false });
    await sign('failing');
    await sign('healthy');
    failCompletion('failing', 'internal');

    services.network.connect();
    await advanceTime(15_000);

    expect(listRequestedIds(services)).toEqual([
      ['failing', 'healthy'],
      ...Array(5).fill(['failing']),
      ['healthy'],
    ]);
    expect(listQueuedIds()).toEqual(['failing']);
  });

  it('never lets later items pass an item that only times out', async () => {
    const { sign, failCompletion, listSentIds } = await startOutbox();
    failCompletion('first', 'timeout');
    await sign('first');
    await sign('second');

    await advanceTime(600_000);

    expect(listSentIds()).not.toContain('second');
  });

  it('sends later items past a refused one', async () => {
    const { sign, failCompletion, listSentIds } = await startOutbox();
    failCompletion('refused', 'content-hash-mismatch');
    await sign('refused');
    await sign('healthy');

    await advanceTime(600_000);

    expect(listSentIds()).toEqual(['refused', 'healthy']);
  });

  it('keeps an item refused across a restart', async () => {
    const { services, sync, sign, failCompletion, listSentIds } = await startOutbox();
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

describe('batches', () => {
  it('sends at most 20 items in a request', async () => {
    const { services, sign } = await startOutbox({ isOnline: false });
    for (let index = 0; index < 25; index += 1) await sign(`completion${index}`);

    services.network.connect();
    await advanceTime();

    expect(listRequestedIds(services).map((ids) => ids.length)).toEqual([20, 5]);
  });

  it('marks only the refused item of a batch, and delivers the others', async () => {
    const { services, sync, sign, failCompletion } = await startOutbox({ isOnline: false });
    for (const id of ['first', 'refused', 'last']) await sign(id);
    failCompletion('refused', 'site-not-joined');

    services.network.connect();
    await advanceTime();

    expect(sync.outbox.store.getState()).toMatchObject({
      items: [{ request: { id: 'refused' }, isRefused: true }],
      acknowledgedCompletions: [{ id: 'first' }, { id: 'last' }],
    });
  });

  it('sends the items one at a time when the batch times out', async () => {
    const { services, sign } = await startOutbox({ isOnline: false });
    for (const id of ['first', 'second']) await sign(id);
    services.api.reject(submitRecords, 'timeout');

    services.network.connect();
    await advanceTime();

    expect(listRequestedIds(services)).toEqual([['first', 'second'], ['first'], ['second']]);
  });

  it('batches the items behind one that failed, once that is sent', async () => {
    const { services, sign, failCompletion } = await startOutbox();
    failCompletion('first', 'network');
    for (const id of ['first', 'second', 'third']) await sign(id);
    await advanceTime();

    respondToRecords(services);
    await advanceTime(60_000);

    expect(listRequestedIds(services).slice(-2)).toEqual([['first'], ['second', 'third']]);
  });
});

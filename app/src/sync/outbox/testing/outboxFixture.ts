import { ApiError } from '@lanyard/domain/api/callable';
import { buildModuleVersion } from '@lanyard/domain/testing/builders';
import { buildCompletionSubmission } from '@lanyard/domain/testing/recordBuilders';

import { createPhone, listRequestedIds, respondToRecords, startSync } from '../../testing/syncFixture';

export const version = buildModuleVersion();

export async function startOutbox({ isOnline = true } = {}) {
  const services = createPhone();
  if (!isOnline) services.network.disconnect();
  const sync = await startSync(services);
  return {
    services,
    sync,
    sign: (id: string) => sync.outbox.addCompletion(version, buildCompletionSubmission(version, { id })),
    listSentIds: () => listRequestedIds(services).flat(),
    listQueuedIds: () => sync.outbox.store.getState().items.map(({ request }) => request.id),
    failCompletion: (id: string, code: string) =>
      respondToRecords(services, ({ request }) => {
        if (request.id === id) throw new ApiError(code, `completion "${id}" failed`);
      }),
  };
}

export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

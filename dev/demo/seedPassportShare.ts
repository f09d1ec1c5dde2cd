import { randomUUID } from 'node:crypto';
import { createPassportShare } from '@lanyard/domain/api/passport';
import type { Completion } from '@lanyard/domain/entities/completion';

import { getPastInstant, type DemoApi } from './demoApi';

/** Gives the worker a link that was shared two days ago. */
export async function seedPassportShare(
  api: DemoApi,
  userId: string,
  completions: Completion[],
): Promise<void> {
  await api.createCallerAt(getPastInstant(2))(userId, createPassportShare, {
    requestId: randomUUID(),
    completionIds: completions.map(({ id }) => id),
  });
}

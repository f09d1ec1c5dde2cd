import { HOUR_MS } from '@lanyard/domain/dates';
import { warn } from 'firebase-functions/logger';
import type { Context } from '../core/context';
import type { RuntimeOptions } from '../core/feature';
import { consumeRateLimit, type RateLimit } from '../core/rateLimit';
import type { ChatTask } from './chatClient';

export const DRAFT_RATE_LIMIT: RateLimit = { name: 'aiDraft', maxCount: 40, windowMs: HOUR_MS };
/** The largest module takes six calls a language, so this covers all its languages three times. */
export const TRANSLATION_RATE_LIMIT: RateLimit = { name: 'aiTranslation', maxCount: 600, windowMs: HOUR_MS };

/** The function outlives the model's deadline, so that it can report a timeout. */
export const AI_RUNTIME_OPTIONS = { memory: '512MiB', timeoutSeconds: 90 } satisfies RuntimeOptions;

/** Counts one call against the organisation's limit and runs `task`. Needs the secret `AI_API_KEY`. */
export async function runOrganisationTask<Output>(
  context: Context,
  orgId: string,
  limit: RateLimit,
  task: ChatTask<Output>,
): Promise<Output> {
  await consumeRateLimit(context, limit, orgId);
  const { runChatTask } = await import('./chatClient');
  return runChatTask({ ...context.settings.ai, apiKey: context.getSecret('AI_API_KEY') }, task).catch(
    (error: Error) => {
      warn(error.message);
      throw error;
    },
  );
}

import { submitAttempt, submitCompletion, submitRecords } from '@lanyard/domain/api/records';
import type { Completion } from '@lanyard/domain/entities/completion';
import { defineHandler } from '../../core/feature';
import { acceptAttempt } from './acceptAttempt';
import { acceptCompletion } from './acceptCompletion';
import { runSubmissionTransaction } from './runSubmissionTransaction';

export const submitAttemptHandler = defineHandler(submitAttempt, (request, context) =>
  runSubmissionTransaction(context, [{ kind: 'attempt', request }], async (scope) => {
    const { scorePct, passed } = await acceptAttempt(scope, request);
    return { scorePct, passed };
  }),
);

export const submitCompletionHandler = defineHandler(
  submitCompletion,
  (request, context) =>
    runSubmissionTransaction(context, [{ kind: 'completion', request }], async (scope) => ({
      completion: await acceptCompletion(scope, request),
    })),
  { secrets: ['SIGNING_PRIVATE_KEY'] },
);

export const submitRecordsHandler = defineHandler(
  submitRecords,
  ({ records }, context) =>
    runSubmissionTransaction(context, records, async (scope) => {
      const completions: Completion[] = [];
      for (const record of records) {
        if (record.kind === 'attempt') await acceptAttempt(scope, record.request);
        else completions.push(await acceptCompletion(scope, record.request));
      }
      return { completions };
    }),
  { secrets: ['SIGNING_PRIVATE_KEY'] },
);

import type { Feature } from '../core/feature';
import { createCheckpointSchedule } from './createCheckpoint';
import { getRecordDetailHandler } from './getRecordDetail';
import { continueIntegrityCheckHandler, startIntegrityCheckHandler } from './integrity/checkIntegrity';
import { pseudonymiseRecordsSchedule } from './pseudonymisation/pseudonymiseRecords';
import { createPublicKeysRouter } from './publicKeysRouter';
import { revokeCompletionHandler } from './revokeCompletion';
import { submitAttemptHandler } from './submitAttempt';
import { submitCompletionHandler } from './submitCompletion';

export const recordsFeature: Feature = {
  callables: [
    submitAttemptHandler,
    submitCompletionHandler,
    revokeCompletionHandler,
    getRecordDetailHandler,
    startIntegrityCheckHandler,
    continueIntegrityCheckHandler,
  ],
  schedules: [createCheckpointSchedule, pseudonymiseRecordsSchedule],
  createRouter: createPublicKeysRouter,
};

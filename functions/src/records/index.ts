import type { Feature } from '../core/feature';
import { createCheckpointSchedule } from './createCheckpoint';
import { getRecordDetailHandler } from './getRecordDetail';
import { continueIntegrityCheckHandler, startIntegrityCheckHandler } from './integrity/checkIntegrity';
import { pseudonymiseRecordsSchedule } from './pseudonymisation/pseudonymiseRecords';
import { createPublicKeysRouter } from './publicKeysRouter';
import { revokeCompletionHandler } from './revokeCompletion';
import { submitAttemptHandler, submitCompletionHandler, submitRecordsHandler } from './submission/handlers';

export const recordsFeature: Feature = {
  callables: [
    submitAttemptHandler,
    submitCompletionHandler,
    submitRecordsHandler,
    revokeCompletionHandler,
    getRecordDetailHandler,
    startIntegrityCheckHandler,
    continueIntegrityCheckHandler,
  ],
  schedules: [createCheckpointSchedule, pseudonymiseRecordsSchedule],
  createRouter: createPublicKeysRouter,
};

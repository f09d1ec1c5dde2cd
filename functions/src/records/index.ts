import type { Feature } from '../core/feature';
import { revokeCompletionHandler } from './revokeCompletion';
import { submitAttemptHandler } from './submitAttempt';
import { submitCompletionHandler } from './submitCompletion';

export const recordsFeature: Feature = {
  callables: [submitAttemptHandler, submitCompletionHandler, revokeCompletionHandler],
};

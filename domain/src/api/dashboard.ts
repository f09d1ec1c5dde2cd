import { z } from 'zod';
import { idSchema } from '../fields';
import { defineCallable } from './callable';

/** Counts each worker's first attempt at one module version. */
export const getQuizResults = defineCallable({
  name: 'getQuizResults',
  request: z.object({ orgId: idSchema, moduleVersionId: idSchema }),
  response: z.object({
    firstAttemptCount: z.int(),
    passedCount: z.int(),
    /** Most missed first. */
    questions: z.array(
      z.object({ id: idSchema, prompt: z.string(), correctAnswer: z.string(), missedCount: z.int() }),
    ),
  }),
});

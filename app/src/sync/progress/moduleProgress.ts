import { z } from 'zod';

import { attemptSubmissionSchema } from '@lanyard/domain/api/records';
import { idSchema, languageCodeSchema, timestampSchema } from '@lanyard/domain/fields';
import { answerSchema } from '@lanyard/domain/training/scoring';

const quizProgressSchema = z.object({
  attemptId: idSchema,
  startedAt: timestampSchema,
  questionIndex: z.int(),
  answers: z.array(answerSchema),
  /** The shuffled option ids by question id. */
  optionOrder: z.record(z.string(), z.array(idSchema)),
});

export const moduleProgressSchema = z.object({
  schemaVersion: z.literal(1),
  moduleVersionId: idSchema,
  moduleId: idSchema,
  version: z.int(),
  language: languageCodeSchema,
  stepIndex: z.int(),
  /** The open attempt. Null while the worker reads the steps, and once the attempt is graded. */
  quiz: quizProgressSchema.nullable(),
  /** The graded attempt. A passed one awaits a signature. */
  result: z.object({ attempt: attemptSubmissionSchema, passed: z.boolean() }).nullable(),
});

export type QuizProgress = z.infer<typeof quizProgressSchema>;
export type ModuleProgress = z.infer<typeof moduleProgressSchema>;

/** The part of the progress that decides a module's status. It does not change from step to step. */
export interface StartedModule extends Pick<ModuleProgress, 'moduleVersionId' | 'moduleId' | 'version'> {
  isPassed: boolean;
}

export function toStartedModule({
  moduleVersionId,
  moduleId,
  version,
  result,
}: ModuleProgress): StartedModule {
  return { moduleVersionId, moduleId, version, isPassed: result?.passed ?? false };
}

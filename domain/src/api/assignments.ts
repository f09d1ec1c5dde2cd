import { z } from 'zod';
import { targetTypeSchema } from '../entities/assignment';
import { dateSchema, idSchema } from '../fields';
import { defineCallable } from './callable';

const termsSchema = z.object({
  orgId: idSchema,
  assignmentId: idSchema,
  moduleVersionId: idSchema,
  /** The oldest version whose completion counts. Defaults to the assigned version. */
  minVersion: z.int().min(1).nullish(),
  dueDate: dateSchema.nullable(),
  validityMonths: z.int().min(1).max(84).nullable(),
});

/** The client makes `assignmentId`, so a repeat creates nothing. */
export const createAssignment = defineCallable({
  name: 'createAssignment',
  request: termsSchema.extend({ targetType: targetTypeSchema, targetId: idSchema }),
  response: z.object({}),
  errorCodes: ['already-assigned', 'module-archived', 'target-archived'],
});

/** Changes the terms. The module and the target stay. */
export const updateAssignment = defineCallable({
  name: 'updateAssignment',
  request: termsSchema,
  response: z.object({}),
  errorCodes: ['assignment-ended', 'module-archived'],
});

export const endAssignment = defineCallable({
  name: 'endAssignment',
  request: z.object({ orgId: idSchema, assignmentId: idSchema }),
  response: z.object({}),
});

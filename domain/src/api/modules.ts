import { z } from 'zod';
import { draftContentSchema } from '../entities/moduleDraft';
import { idSchema, sha256Schema } from '../fields';
import { defineCallable } from './callable';

const moduleRequestSchema = z.object({ orgId: idSchema, moduleId: idSchema });
const emptyResponseSchema = z.object({});

/** Made by the caller, so that a repeated request creates one module. It leaves room for a version suffix. */
const newModuleIdSchema = idSchema.max(64);

export const createModule = defineCallable({
  name: 'createModule',
  request: z.object({
    orgId: idSchema,
    moduleId: newModuleIdSchema,
    /** Defaults to an empty draft in the organisation's language. */
    content: draftContentSchema.nullish(),
  }),
  response: z.object({ moduleId: idSchema, draftHash: sha256Schema }),
  errorCodes: ['module-too-large'],
});

export const duplicateModule = defineCallable({
  name: 'duplicateModule',
  request: moduleRequestSchema.extend({
    newModuleId: newModuleIdSchema,
    title: draftContentSchema.shape.title,
  }),
  response: z.object({ moduleId: idSchema }),
  errorCodes: ['module-too-large', 'draft-invalid'],
});

/** Updates the module's list entry after its draft was saved. */
export const refreshModuleSummary = defineCallable({
  name: 'refreshModuleSummary',
  request: moduleRequestSchema,
  response: emptyResponseSchema,
  errorCodes: ['draft-invalid'],
});

/** Publishing unchanged content again returns the current version and changes nothing. */
export const publishModule = defineCallable({
  name: 'publishModule',
  request: moduleRequestSchema.extend({
    /** The `calculateDraftHash` of the content that the admin sees. */
    draftHash: sha256Schema,
    /** `move` points active assignments at the new version; `retrain` also raises their `minVersion`. */
    assignmentPolicy: z.enum(['keep', 'move', 'retrain']),
  }),
  response: z.object({ moduleVersionId: idSchema, version: z.int() }),
  errorCodes: [
    'draft-not-saved',
    'draft-invalid',
    'draft-incomplete',
    'not-draft-owner',
    'module-archived',
    'module-too-large',
    'media-missing',
  ],
  timeoutMs: 30_000,
});

export type AssignmentPolicy = z.infer<typeof publishModule.request>['assignmentPolicy'];

/** Also ends the module's assignments. */
export const archiveModule = defineCallable({
  name: 'archiveModule',
  request: moduleRequestSchema,
  response: emptyResponseSchema,
});

export const restoreModule = defineCallable({
  name: 'restoreModule',
  request: moduleRequestSchema,
  response: emptyResponseSchema,
});

export const deleteModule = defineCallable({
  name: 'deleteModule',
  request: moduleRequestSchema,
  response: emptyResponseSchema,
  errorCodes: ['module-retained'],
});

export const transferDraftOwnership = defineCallable({
  name: 'transferDraftOwnership',
  request: moduleRequestSchema.extend({ ownerId: idSchema }),
  response: emptyResponseSchema,
  errorCodes: ['owner-not-admin'],
});

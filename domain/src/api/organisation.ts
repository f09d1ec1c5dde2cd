import { z } from 'zod';
import { idSchema, languageCodeSchema, nameSchema, normaliseLine } from '../fields';
import { LIMITS } from '../limits';
import { abnSchema } from '../organisation/abn';
import { siteModuleSchema } from '../organisation/siteModules';
import { siteTimeZoneSchema } from '../organisation/timeZones';
import { defineCallable } from './callable';

/** Made by the client, once for each thing that it creates. A repeat returns the first result. */
const requestIdSchema = idSchema;

const emptySchema = z.object({});
const namedSchema = z.object({ id: idSchema, name: z.string() });

export const organisationFieldsSchema = z.object({
  name: nameSchema,
  abn: abnSchema,
  defaultLanguage: languageCodeSchema,
});

export const siteFieldsSchema = z.object({ name: nameSchema, timeZone: siteTimeZoneSchema });

/** Blank text becomes null. */
export const companyNameSchema = z
  .string()
  .overwrite(normaliseLine)
  .max(LIMITS.nameLength, 'validation.nameTooLong')
  .nullish()
  .transform((name) => name || null);

/** The caller becomes its first admin. */
export const createOrganisation = defineCallable({
  name: 'createOrganisation',
  request: organisationFieldsSchema.extend({ requestId: requestIdSchema }),
  response: z.object({ orgId: idSchema }),
});

export const updateOrganisation = defineCallable({
  name: 'updateOrganisation',
  request: organisationFieldsSchema.extend({ orgId: idSchema }),
  response: emptySchema,
});

export const createSite = defineCallable({
  name: 'createSite',
  request: siteFieldsSchema.extend({ orgId: idSchema, requestId: requestIdSchema }),
  response: z.object({ siteId: idSchema, code: z.string() }),
  errorCodes: ['name-taken'],
});

export const updateSite = defineCallable({
  name: 'updateSite',
  request: siteFieldsSchema.extend({ orgId: idSchema, siteId: idSchema }),
  response: emptySchema,
  errorCodes: ['name-taken'],
});

export const createCrew = defineCallable({
  name: 'createCrew',
  request: z.object({ orgId: idSchema, siteId: idSchema, name: nameSchema, requestId: requestIdSchema }),
  response: z.object({ crewId: idSchema }),
  errorCodes: ['name-taken', 'archived'],
});

export const renameCrew = defineCallable({
  name: 'renameCrew',
  request: z.object({ orgId: idSchema, crewId: idSchema, name: nameSchema }),
  response: emptySchema,
  errorCodes: ['name-taken'],
});

export const createJobRole = defineCallable({
  name: 'createJobRole',
  request: z.object({ orgId: idSchema, name: nameSchema, requestId: requestIdSchema }),
  response: z.object({ jobRoleId: idSchema }),
  errorCodes: ['name-taken'],
});

export const renameJobRole = defineCallable({
  name: 'renameJobRole',
  request: z.object({ orgId: idSchema, jobRoleId: idSchema, name: nameSchema }),
  response: emptySchema,
  errorCodes: ['name-taken'],
});

/** Archiving ends the assignments of the site, crew or job role. Restoring does not resume them. */
export const setArchived = defineCallable({
  name: 'setArchived',
  request: z.object({
    orgId: idSchema,
    entityType: z.enum(['site', 'crew', 'jobRole']),
    entityId: idSchema,
    archived: z.boolean(),
  }),
  response: emptySchema,
});

/** Voids `code` and returns the site's active code. If `code` is void already, nothing changes. */
export const regenerateSiteCode = defineCallable({
  name: 'regenerateSiteCode',
  request: z.object({ orgId: idSchema, siteId: idSchema, code: idSchema }),
  response: z.object({ code: z.string() }),
});

export const createSitePoster = defineCallable({
  name: 'createSitePoster',
  request: z.object({ orgId: idSchema, siteId: idSchema }),
  response: z.object({ pdfBase64: z.base64() }),
  errorCodes: ['archived'],
  timeoutMs: 60_000,
});

/** As typed: any case and spacing. */
const typedCodeSchema = z.string().max(200);

export const lookUpSiteCode = defineCallable({
  name: 'lookUpSiteCode',
  request: z.object({ code: typedCodeSchema }),
  response: z.object({
    organisation: namedSchema.extend({ defaultLanguage: languageCodeSchema }),
    site: namedSchema,
    crews: z.array(namedSchema),
    jobRoles: z.array(namedSchema),
    /** Of the site, all its crews and all job roles: narrow them with `selectRequiredModules`. */
    modules: z.array(siteModuleSchema),
    /** Whether the caller works at the site already. */
    isJoined: z.boolean(),
    /** The caller's existing choices. Joining never replaces a job role. */
    choices: z.object({
      crewId: idSchema.nullable(),
      jobRoleId: idSchema.nullable(),
      companyName: z.string().nullable(),
    }),
  }),
  errorCodes: ['code-not-recognised', 'membership-removed'],
});

/** A null `crewId` or `jobRoleId` means "Not sure". */
export const joinSite = defineCallable({
  name: 'joinSite',
  request: z.object({
    code: typedCodeSchema,
    crewId: idSchema.nullish(),
    jobRoleId: idSchema.nullish(),
    companyName: companyNameSchema,
  }),
  response: z.object({ orgId: idSchema, siteId: idSchema }),
  errorCodes: ['code-not-recognised', 'membership-removed', 'archived'],
});

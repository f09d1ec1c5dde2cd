import { z } from 'zod';
import { roleSchema } from '../entities/membership';
import { emailSchema, idSchema } from '../fields';
import { PEOPLE_LIMITS } from '../people/limits';
import { memberChangeSchema } from '../people/memberChange';
import { defineCallable } from './callable';

const emptySchema = z.object({});
const memberSchema = z.object({ orgId: idSchema, userId: idSchema });

/** A role with the sites that go with it. */
export const accessSchema = z
  .object({
    role: roleSchema,
    siteIds: z.array(idSchema).max(PEOPLE_LIMITS.supervisedSiteCount, 'people.validation.tooManySites'),
  })
  .refine(({ role, siteIds }) => role !== 'supervisor' || siteIds.length > 0, {
    error: 'people.validation.siteRequired',
    path: ['siteIds'],
  });

/** Changes all the members or none. */
export const updateMembers = defineCallable({
  name: 'updateMembers',
  request: z.object({
    orgId: idSchema,
    userIds: z.array(idSchema).min(1).max(PEOPLE_LIMITS.memberBatchSize),
    change: memberChangeSchema,
  }),
  response: z.object({ changedCount: z.int() }),
  errorCodes: ['archived', 'membership-removed'],
  timeoutMs: 30_000,
});

/** `siteIds` become a supervisor's `supervisedSiteIds`. The other roles ignore them. */
export const changeMemberRole = defineCallable({
  name: 'changeMemberRole',
  request: accessSchema.safeExtend(memberSchema.shape),
  response: emptySchema,
  errorCodes: ['last-admin', 'archived', 'membership-removed'],
});

export const removeMember = defineCallable({
  name: 'removeMember',
  request: memberSchema,
  response: emptySchema,
  errorCodes: ['last-admin'],
});

/** The member returns as a worker, at the sites where they worked. */
export const reinstateMember = defineCallable({
  name: 'reinstateMember',
  request: memberSchema,
  response: emptySchema,
  errorCodes: ['account-deleted'],
});

/** Inviting an address again replaces its invitation. An admin's `siteIds` are ignored. */
export const invitePeople = defineCallable({
  name: 'invitePeople',
  request: accessSchema.safeExtend({
    orgId: idSchema,
    emails: z.array(emailSchema).min(1).max(PEOPLE_LIMITS.invitationBatchSize),
  }),
  response: z.object({
    sentEmails: z.array(z.string()),
    /** Invited, but the mail server refused the mail. */
    unsentEmails: z.array(z.string()),
    /** Not invited, because they are or were members. */
    memberEmails: z.array(z.string()),
  }),
  errorCodes: ['archived'],
  timeoutMs: 60_000,
});

export const withdrawInvitation = defineCallable({
  name: 'withdrawInvitation',
  request: z.object({ orgId: idSchema, invitationId: idSchema }),
  response: emptySchema,
});

/** Accepts the invitations to the caller's address, for a person who is signed in already. */
export const acceptInvitations = defineCallable({
  name: 'acceptInvitations',
  request: emptySchema,
  response: z.object({ orgIds: z.array(idSchema) }),
});

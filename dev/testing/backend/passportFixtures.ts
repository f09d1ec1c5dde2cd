import { randomUUID } from 'node:crypto';
import { createPassportShare } from '@lanyard/domain/api/passport';
import { submitCompletion, type CompletionSubmission } from '@lanyard/domain/api/records';
import type { Assignment } from '@lanyard/domain/entities/assignment';
import type { Completion } from '@lanyard/domain/entities/completion';
import type { Membership } from '@lanyard/domain/entities/membership';
import type { ModuleVersion } from '@lanyard/domain/entities/moduleVersion';
import type { Organisation } from '@lanyard/domain/entities/organisation';
import type { User } from '@lanyard/domain/entities/user';
import { buildCompletionSubmission } from '@lanyard/domain/testing/recordBuilders';

import type { CallAs } from '../../stack/callFunction';
import type { Fixtures } from './fixtures';

interface TrainingOptions {
  title?: string;
  version?: Partial<ModuleVersion>;
  assignment?: Partial<Assignment>;
  submission?: Partial<CompletionSubmission>;
}

/** Returns functions that fill a Passport with completions whose receipts verify. */
export function createPassportFixtures({ fixtures, callAs }: { fixtures: Fixtures; callAs: CallAs }) {
  /** Creates an organisation with `user` as a member of its site. */
  async function createEmployer(
    user: User,
    fields: Partial<Organisation> = {},
    member: Partial<Membership> = {},
  ) {
    const employer = await fixtures.createOrganisation(fields);
    const { orgId, siteId } = employer;
    const { id: userId, displayName } = user;
    await fixtures.createMember(orgId, { userId, displayName, siteIds: [siteId], ...member });

    /** Publishes and assigns a new module, which `user` then signs. */
    async function completeTraining({ title = 'Working at heights', ...options }: TrainingOptions = {}) {
      const version = await fixtures.publishModule(orgId, { title: { en: title }, ...options.version });
      const assignment = await fixtures.assignModule(version, siteId, options.assignment);
      const submission = buildCompletionSubmission(version, options.submission);
      const { completion } = await callAs(userId, submitCompletion, submission);
      return { completion, assignment };
    }

    return { ...employer, completeTraining };
  }

  /** Creates a worker with one employer and one completion. */
  async function createTrainedWorker(userFields: Partial<User> = {}, training: TrainingOptions = {}) {
    const user = await fixtures.createUser(userFields);
    const employer = await createEmployer(user);
    return { user, employer, ...(await employer.completeTraining(training)) };
  }

  async function createShare(...completions: [Completion, ...Completion[]]) {
    const request = { requestId: randomUUID(), completionIds: completions.map(({ id }) => id) };
    const { share } = await callAs(completions[0].userId, createPassportShare, request);
    return share;
  }

  return { createEmployer, createTrainedWorker, createShare };
}

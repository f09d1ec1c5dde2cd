import { previewDeletion } from '@lanyard/domain/api/profile';
import { addDaysToDate } from '@lanyard/domain/dates';
import type { Completion } from '@lanyard/domain/entities/completion';
import { groupBy } from '@lanyard/domain/collections';
import { getRetainUntil } from '@lanyard/domain/records/retention';
import type { Context } from '../core/context';
import { getDocument, listDocuments } from '../core/documents';
import { defineHandler } from '../core/feature';
import { getRecordCollections } from '../records/collections';
import { listSuccessions, type Succession } from './succession';

function listOrganisationLabels(context: Context, successions: Succession[], type: Succession['type']) {
  return Promise.all(
    successions
      .filter((succession) => succession.type === type)
      .map(async ({ orgId }) => {
        const { name } = await getDocument(context.collections.organisations.doc(orgId));
        return { orgId, name };
      }),
  );
}

function summariseRetention(completions: Completion[]) {
  const latestFirst = [...completions].sort((first, second) =>
    second.retainUntil.localeCompare(first.retainUntil),
  );
  return groupBy(latestFirst, ({ orgId }) => orgId).map((group) => {
    const { orgId, organisationName: name, retainUntil } = group[0];
    return { orgId, name, completionCount: group.length, retainUntil };
  });
}

export const previewDeletionHandler = defineHandler(previewDeletion, async (_request, context) => {
  const [memberships, completions] = await Promise.all([
    listDocuments(context.collections.memberships.where('userId', '==', context.userId)),
    listDocuments(getRecordCollections(context).completions.where('userId', '==', context.userId)),
  ]);
  const successions = await listSuccessions(context, memberships);
  const today = context.getNow().toISOString().slice(0, 10);
  return {
    organisationsToHandOver: await listOrganisationLabels(context, successions, 'needsHandover'),
    organisationsToClose: await listOrganisationLabels(context, successions, 'closes'),
    retainedRecords: summariseRetention(completions),
    // Retention runs to the end of a UTC date, which is the next morning in Australia.
    logRetainUntil: memberships.length > 0 ? addDaysToDate(getRetainUntil(today), 1) : null,
  };
});

import { refreshModuleSummary } from '@lanyard/domain/api/modules';
import { summariseDraft } from '@lanyard/domain/modules/draftContent';
import { defineHandler } from '../core/feature';
import { getDraft, getManagedModule } from './drafts';

/** It writes no audit event: the summary is a copy of draft content, whose edits are not audited. */
export const refreshModuleSummaryHandler = defineHandler(refreshModuleSummary, (request, context) =>
  context.firestore.runTransaction(async (transaction) => {
    const { module, reference } = await getManagedModule(context, transaction, request);
    // Workers read a published module's entry, so it keeps describing the published version.
    if (module.currentVersion > 0) return {};

    const { content } = await getDraft(context, transaction, request);
    transaction.update(reference, { ...summariseDraft(content), updatedAt: context.getNow().toISOString() });
    return {};
  }),
);

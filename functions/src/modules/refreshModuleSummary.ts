import { refreshModuleSummary } from '@lanyard/domain/api/modules';
import { hasUnpublishedChanges } from '@lanyard/domain/entities/moduleDraft';
import { summariseDraft } from '@lanyard/domain/modules/draftContent';
import { defineHandler } from '../core/feature';
import { getDraft, getManagedModule } from './drafts';

/** It writes no audit event: the summary is derived from draft content, whose edits are not audited. */
export const refreshModuleSummaryHandler = defineHandler(refreshModuleSummary, (request, context) =>
  context.firestore.runTransaction(async (transaction) => {
    const { module, reference } = await getManagedModule(context, transaction, request);
    const draft = await getDraft(context, transaction, request);
    // Workers can read a published module's entry, so it holds nothing of the draft's content.
    const fields =
      module.currentVersion > 0
        ? { hasUnpublishedChanges: hasUnpublishedChanges(draft) }
        : summariseDraft(draft.content);
    transaction.update(reference, { ...fields, updatedAt: context.getNow().toISOString() });
    return {};
  }),
);

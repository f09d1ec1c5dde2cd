import { generateDraft } from '@lanyard/domain/api/ai';
import { getLanguage } from '@lanyard/domain/languages';
import { requireAdmin } from '../core/access';
import { getOrganisationDocument } from '../core/documents';
import { createRefusal, defineHandler } from '../core/feature';
import { getSourceDocuments, loadPages } from '../documents/sourceDocuments';
import { createGeneratedContent } from './createGeneratedContent';
import { createDraftTask } from './draftTask';
import { AI_RUNTIME_OPTIONS, DRAFT_RATE_LIMIT, runOrganisationTask } from './runOrganisationTask';

export const generateDraftHandler = defineHandler(
  generateDraft,
  async ({ orgId, sourceDocumentId, excludedPageNumbers, language }, context) => {
    await requireAdmin(context, orgId);
    const document = await getOrganisationDocument(getSourceDocuments(context).doc(sourceDocumentId), orgId);

    const pages = (await loadPages(context, document.fileKey))
      .filter((page) => page.text !== '' && !excludedPageNumbers.includes(page.pageNumber))
      .map(({ pageNumber, text }) => ({ pageNumber, text }));
    if (pages.length === 0)
      throw createRefusal(
        generateDraft,
        'no-text',
        `sourceDocumentId "${sourceDocumentId}" has no text on the included pages`,
      );

    const task = createDraftTask({
      documentKind: document.kind,
      language: getLanguage(language).englishName,
      pages,
    });
    return createGeneratedContent(await runOrganisationTask(context, orgId, DRAFT_RATE_LIMIT, task), pages);
  },
  { ...AI_RUNTIME_OPTIONS, secrets: ['AI_API_KEY', 'OBJECT_STORE_SECRET_ACCESS_KEY'] },
);

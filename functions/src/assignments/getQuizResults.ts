import { getQuizResults } from '@lanyard/domain/api/dashboard';
import { getLocalisedText, type LocalisedText } from '@lanyard/domain/entities/moduleVersion';
import { requireAdmin } from '../core/access';
import { countDocuments, getOrganisationDocument } from '../core/documents';
import { defineHandler } from '../core/feature';
import { getRecordCollections } from '../records/collections';

// Attempts belong to no site, so a supervisor cannot be given their sites' share of them.
export const getQuizResultsHandler = defineHandler(
  getQuizResults,
  async ({ orgId, moduleVersionId }, context) => {
    await requireAdmin(context, orgId);
    const version = await getOrganisationDocument(
      context.collections.moduleVersions.doc(moduleVersionId),
      orgId,
    );
    const getText = (text: LocalisedText = {}) => getLocalisedText(text, 'en', version.sourceLanguage);
    const firstAttempts = getRecordCollections(context)
      .attempts.where('moduleVersionId', '==', moduleVersionId)
      .where('isFirstAttempt', '==', true);

    const [firstAttemptCount, passedCount, questions] = await Promise.all([
      countDocuments(firstAttempts),
      countDocuments(firstAttempts.where('passed', '==', true)),
      Promise.all(
        version.questions.map(async (question) => ({
          id: question.id,
          prompt: getText(question.prompt),
          correctAnswer: getText(
            question.options.find((option) => option.id === question.correctOptionId)?.text,
          ),
          missedCount: await countDocuments(
            firstAttempts.where('incorrectQuestionIds', 'array-contains', question.id),
          ),
        })),
      ),
    ]);
    return {
      firstAttemptCount,
      passedCount,
      questions: questions.sort((first, second) => second.missedCount - first.missedCount),
    };
  },
);

import { isTemporaryError } from '@lanyard/domain/api/callable';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../data/useErrorMessage';
import { GeneratingStage } from './GeneratingStage';
import { ErrorStage } from './ErrorStage';
import { ReadingStage } from './ReadingStage';
import { ReviewStage } from './ReviewStage';
import type { DraftCreation } from './useDraftCreation';
import { useExtractedText } from './useExtractedText';
import type { PendingDocument } from './usePendingDocument';
import { useRefusalText } from './useRefusalText';

interface UploadedDocumentProps {
  document: PendingDocument;
  creation: DraftCreation;
  onTogglePage: (pageNumber: number) => void;
  onDiscard: () => void;
}

/** Selects the stage of a document whose upload has started. */
export function UploadedDocument({ document, creation, onTogglePage, onDiscard }: UploadedDocumentProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage('documents');
  const { extraction, isUploading, ocrProgress, error, retry } = useExtractedText(document);
  const refusalText = useRefusalText(error);
  const shared = { document, creation, onDiscard };
  const chooseAnother = { label: t('documents.chooseAnother'), onPress: onDiscard };

  if (error) {
    const text = refusalText ?? { title: t('documents.read.failedTitle'), message: getErrorMessage(error) };
    const action = isTemporaryError(error) ? { label: t('common.retry'), onPress: retry } : chooseAnother;
    return <ErrorStage {...shared} {...text} stage="read" pictureId="warning" action={action} />;
  }
  if (!extraction)
    return (
      <ReadingStage
        document={document}
        isUploading={isUploading}
        ocrProgress={ocrProgress}
        onDiscard={onDiscard}
      />
    );

  const { sourceDocumentId, pages } = extraction;
  if (pages.every((page) => page.text === '')) {
    return (
      <ErrorStage
        {...shared}
        stage="read"
        pictureId="magnifier"
        title={t('documents.read.noTextTitle')}
        message={t('documents.read.noTextMessage')}
        action={chooseAnother}
      />
    );
  }

  const generate = () =>
    creation.generate({ sourceDocumentId, excludedPageNumbers: document.excludedPageNumbers });
  if (creation.isGenerating) return <GeneratingStage />;
  if (creation.generationError) {
    return (
      <ErrorStage
        {...shared}
        stage="draft"
        pictureId="memo"
        title={t('documents.draft.failedTitle')}
        message={getErrorMessage(creation.generationError)}
        action={{ label: t('documents.draft.tryAgain'), onPress: generate }}
      />
    );
  }
  return <ReviewStage {...shared} pages={pages} onTogglePage={onTogglePage} onGenerate={generate} />;
}

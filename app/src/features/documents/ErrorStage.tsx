import type { PictureId } from '@lanyard/domain/pictures/pictureLibrary';
import { useTranslation } from 'react-i18next';
import { Banner, type Action } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Stack } from '../../components/Stack';
import { DocumentCard } from './DocumentCard';
import { SaveErrorBanner } from './SaveErrorBanner';
import { StageScreen } from './StageScreen';
import type { DraftCreation } from './useDraftCreation';
import { useIsCompactStage } from './useIsCompactStage';
import type { PendingDocument } from './usePendingDocument';

interface ErrorStageProps {
  stage: 'read' | 'draft';
  document: PendingDocument;
  creation: DraftCreation;
  pictureId: PictureId;
  title: string;
  message: string;
  /** The alternative to writing the steps manually. */
  action: Action;
  onDiscard: () => void;
}

export function ErrorStage({
  stage,
  document,
  creation,
  pictureId,
  title,
  message,
  action,
  onDiscard,
}: ErrorStageProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompactStage();

  return (
    <StageScreen
      stage={stage}
      footer={
        <Stack gap="sm">
          <Button
            variant="secondary"
            label={action.label}
            disabled={creation.isOpeningBlankDraft}
            onPress={action.onPress}
          />
          <Button
            label={t('documents.writeManually')}
            icon="pencil-outline"
            loading={creation.isOpeningBlankDraft}
            onPress={creation.writeManually}
          />
        </Stack>
      }
    >
      {isCompact && <Banner tone="danger" title={title} message={message} />}
      <DocumentCard document={document} onRemove={onDiscard} />
      <SaveErrorBanner creation={creation} />
      {!isCompact && (
        <Stack fill role="alert">
          <EmptyState pictureId={pictureId} title={title} message={message} />
        </Stack>
      )}
    </StageScreen>
  );
}

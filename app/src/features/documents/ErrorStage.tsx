import type { PictureId } from '@lanyard/domain/pictures/pictureLibrary';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Stack } from '../../components/Stack';
import { DocumentCard } from './DocumentCard';
import { SaveErrorBanner } from './SaveErrorBanner';
import { StageMessage } from './StageMessage';
import { StageScreen } from './StageScreen';
import type { DraftCreation } from './useDraftCreation';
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
      <DocumentCard document={document} onRemove={onDiscard} />
      <SaveErrorBanner creation={creation} />
      <Stack fill role="alert">
        <StageMessage pictureId={pictureId} title={title} message={message} />
      </Stack>
    </StageScreen>
  );
}

import type { OcrProgress } from '@lanyard/domain/entities/sourceDocument';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { colors, type Tone } from '../../theme/colors';
import { UploadStatus } from '../media/UploadStatus';
import { DocumentCard } from './DocumentCard';
import { StageScreen } from './StageScreen';
import type { PendingDocument } from './usePendingDocument';

interface ReadingStageProps {
  document: PendingDocument;
  isUploading: boolean;
  ocrProgress: OcrProgress | null;
  onDiscard: () => void;
}

function TaskRow({
  icon,
  tone,
  title,
  children,
}: {
  icon: IconName;
  tone: Tone;
  title: string;
  children?: ReactNode;
}) {
  return (
    <Row gap="md">
      <IconTile icon={icon} tone={tone} />
      <Stack fill>
        <AppText variant="bodyStrong" color={tone === 'neutral' ? 'textMuted' : 'text'}>
          {title}
        </AppText>
      </Stack>
      {children}
    </Row>
  );
}

function OcrStatus({ completedPageCount, pageCount }: OcrProgress) {
  const { t } = useTranslation();
  const label = t('documents.read.ocrProgress', { number: completedPageCount + 1, total: pageCount });

  return (
    <Stack gap="sm">
      <AppText variant="captionStrong" color="textSecondary">
        {label}
      </AppText>
      <ProgressBar progress={(completedPageCount + 0.5) / pageCount} accessibilityLabel={label} />
    </Stack>
  );
}

export function ReadingStage({ document, isUploading, ocrProgress, onDiscard }: ReadingStageProps) {
  const { t } = useTranslation();

  return (
    <StageScreen stage="read">
      <DocumentCard document={document} onRemove={onDiscard} />
      <Card gap="lg">
        {isUploading ? (
          <>
            <TaskRow icon="cloud-upload-outline" tone="primary" title={t('documents.read.upload')} />
            <UploadStatus mediaKey={document.fileKey} />
            <Divider />
            <TaskRow icon="text-recognition" tone="neutral" title={t('documents.read.next')} />
          </>
        ) : (
          <>
            <TaskRow icon="check" tone="success" title={t('documents.read.uploaded')} />
            <Divider />
            <TaskRow icon="text-recognition" tone="primary" title={t('documents.read.reading')}>
              <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} />
            </TaskRow>
            {ocrProgress && <OcrStatus {...ocrProgress} />}
          </>
        )}
      </Card>
      <AppText variant="caption" color="textMuted" align="center">
        {t('documents.read.canLeave')}
      </AppText>
    </StageScreen>
  );
}

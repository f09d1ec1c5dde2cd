import type { DocumentPage } from '@lanyard/domain/entities/sourceDocument';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { SectionTitle } from '../../components/SectionTitle';
import { Stack } from '../../components/Stack';
import { useIsOnline } from '../../data/useIsOnline';
import { DocumentCard } from './DocumentCard';
import { PageCard } from './PageCard';
import { PageSheet } from './PageSheet';
import { SaveErrorBanner } from './SaveErrorBanner';
import { StageScreen } from './StageScreen';
import type { DraftCreation } from './useDraftCreation';
import type { PendingDocument } from './usePendingDocument';

interface ReviewStageProps {
  document: PendingDocument;
  pages: DocumentPage[];
  creation: DraftCreation;
  onTogglePage: (pageNumber: number) => void;
  onGenerate: () => void;
  onDiscard: () => void;
}

export function ReviewStage({
  document,
  pages,
  creation,
  onTogglePage,
  onGenerate,
  onDiscard,
}: ReviewStageProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [openPage, setOpenPage] = useState<DocumentPage | null>(null);
  const [dialog, setDialog] = useState<'replace' | 'discard' | null>(null);

  const isIncluded = (page: DocumentPage) =>
    page.text !== '' && !document.excludedPageNumbers.includes(page.pageNumber);
  const includedCount = pages.filter(isIncluded).length;
  const blocker =
    includedCount === 0 ? t('documents.review.nothingIncluded') : !isOnline && t('documents.review.offline');

  return (
    <StageScreen
      stage="review"
      footer={
        <Stack gap="sm">
          {blocker && <Banner tone="warning" message={blocker} />}
          <Button
            label={t('documents.review.generate')}
            icon="creation"
            disabled={Boolean(blocker)}
            onPress={creation.hasEdits ? () => setDialog('replace') : onGenerate}
          />
        </Stack>
      }
    >
      <DocumentCard
        document={{ ...document, pageCount: pages.length }}
        onRemove={() => setDialog('discard')}
      />
      <SaveErrorBanner creation={creation} />
      <Banner tone="info" icon="shield-account-outline" message={t('documents.review.notice')} />
      <SectionTitle
        title={t('documents.review.pagesTitle')}
        trailing={
          <AppText variant="caption" color="textMuted">
            {t('documents.review.includedCount', { includedCount, total: pages.length })}
          </AppText>
        }
      />
      {pages.map((page) => (
        <PageCard
          key={page.pageNumber}
          page={page}
          isIncluded={isIncluded(page)}
          onToggle={() => onTogglePage(page.pageNumber)}
          onOpen={() => setOpenPage(page)}
        />
      ))}

      {openPage && (
        <PageSheet
          page={openPage}
          isIncluded={isIncluded(openPage)}
          onToggle={() => onTogglePage(openPage.pageNumber)}
          onClose={() => setOpenPage(null)}
        />
      )}
      <ConfirmDialog
        visible={dialog === 'replace'}
        destructive
        title={t('documents.replace.title')}
        message={t('documents.replace.message')}
        confirmLabel={t('documents.replace.confirm')}
        cancelLabel={t('documents.replace.cancel')}
        onConfirm={onGenerate}
        onCancel={() => setDialog(null)}
      />
      <ConfirmDialog
        visible={dialog === 'discard'}
        destructive
        title={t('documents.discard.title')}
        message={t('documents.discard.message')}
        confirmLabel={t('common.remove')}
        onConfirm={onDiscard}
        onCancel={() => setDialog(null)}
      />
    </StageScreen>
  );
}

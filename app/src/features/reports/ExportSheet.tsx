import type { ReportFormat } from '@lanyard/domain/api/reports';
import { LIMITS } from '@lanyard/domain/limits';
import type { PictureId } from '@lanyard/domain/pictures/pictureLibrary';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { useErrorMessage } from '../../data/useErrorMessage';
import { useFormatters } from '../../i18n/useFormatters';
import { colors } from '../../theme/colors';
import type { ReportExport } from './useReportExport';

const PICTURE_IDS: Record<ReportFormat, PictureId> = {
  pdf: 'document',
  pdfWithSignatures: 'signature',
  csv: 'chart',
  archive: 'shield',
  outstanding: 'hourglass',
};

function ExportProgress({ downloadProgress }: { downloadProgress: number | null }) {
  const { t } = useTranslation();
  const title = t(downloadProgress === null ? 'reports.building' : 'reports.downloading');
  return (
    <Stack>
      <EmptyState compact pictureId="documents" title={title} message={t('reports.buildingBody')} />
      {downloadProgress === null ? (
        <ActivityIndicator color={colors.primary} aria-label={title} />
      ) : (
        <ProgressBar progress={downloadProgress} accessibilityLabel={title} />
      )}
    </Stack>
  );
}

interface ExportSheetProps {
  rowCount: number;
  reportExport: ReportExport;
  onClose: () => void;
}

export function ExportSheet({ rowCount, reportExport, onClose }: ExportSheetProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const getErrorMessage = useErrorMessage('reports');
  const { start, isPending, error, downloadProgress, cancel } = reportExport;
  const pdfFormat = rowCount <= LIMITS.reportRowCount.pdfWithSignatures ? 'pdfWithSignatures' : 'pdf';
  const formats: ReportFormat[] = [pdfFormat, 'csv', 'archive', 'outstanding'];

  function renderFormat(format: ReportFormat) {
    const maxCount = LIMITS.reportRowCount[format];
    const isOverLimit = format !== 'outstanding' && rowCount > maxCount;
    return (
      <ListRow
        key={format}
        pictureId={PICTURE_IDS[format]}
        title={t(`reports.formats.${format}.title`)}
        subtitle={
          isOverLimit
            ? t('reports.overLimit', { value: formatNumber(maxCount) })
            : t(`reports.formats.${format}.body`)
        }
        onPress={isOverLimit ? undefined : () => start(format, { onSuccess: onClose })}
      />
    );
  }

  function closeSheet(): void {
    cancel();
    onClose();
  }

  return (
    <Sheet visible title={t('reports.export')} onClose={closeSheet}>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      {isPending ? (
        <ExportProgress downloadProgress={downloadProgress} />
      ) : (
        <Stack gap="xs">{formats.map(renderFormat)}</Stack>
      )}
    </Sheet>
  );
}

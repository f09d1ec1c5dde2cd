import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NoMatchState } from '../../components/NoMatchState';
import { SectionTitle } from '../../components/SectionTitle';
import { QueryContent } from '../../data/QueryContent';
import { useRefresh } from '../../data/useRefresh';
import { useFormatters } from '../../i18n/useFormatters';
import { AdminHeader } from '../../navigation/AdminHeader';
import { ExportSheet } from './ExportSheet';
import { FilterCard } from './FilterCard';
import { ReportRows } from './ReportRows';
import { useReport, type Report } from './useReport';
import { useReportExport } from './useReportExport';

function EmptyReport({ report }: { report: Report }) {
  const { t } = useTranslation();
  if (report.isFiltered) return <NoMatchState onClear={report.clearFilters} />;
  return (
    <EmptyState compact pictureId="folder" title={t('reports.emptyTitle')} message={t('reports.emptyBody')} />
  );
}

export function ReportsScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const report = useReport();
  const reportExport = useReportExport(report.filters);
  const refresh = useRefresh(report.preview.refetch);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const { data } = report.preview;

  return (
    <AdminHeader
      {...refresh}
      title={t('tabs.Reports')}
      headerContent={<FilterCard report={report} />}
      footer={
        <Button
          icon="export-variant"
          label={t('reports.export')}
          disabled={!data}
          onPress={() => setIsExportOpen(true)}
        />
      }
    >
      <SectionTitle
        title={
          data
            ? t('reports.count', { count: data.rowCount, value: formatNumber(data.rowCount) })
            : t('reports.completions')
        }
        trailing={
          <Button
            variant="text"
            compact
            label={t('reports.auditLog')}
            onPress={() => navigation.navigate('AuditLog')}
          />
        }
      />
      <QueryContent result={report.preview} compact>
        {({ rowCount, latestRows }) =>
          rowCount === 0 ? (
            <EmptyReport report={report} />
          ) : (
            <ReportRows rows={latestRows} rowCount={rowCount} />
          )
        }
      </QueryContent>
      {isExportOpen && data && (
        <ExportSheet
          rowCount={data.rowCount}
          reportExport={reportExport}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </AdminHeader>
  );
}

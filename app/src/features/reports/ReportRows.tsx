import type { ReportRow } from '@lanyard/domain/api/reports';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { StatusChip } from '../../components/StatusChip';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { useFormatters } from '../../i18n/useFormatters';

function ResultChip({ row }: { row: ReportRow }) {
  const { t } = useTranslation();
  if (row.status === 'revoked')
    return <StatusChip tone="danger" icon="cancel" label={t('reports.revoked')} />;
  return <StatusChip tone="success" icon="check" label={`${row.scorePct}%`} />;
}

export function ReportRows({ rows, rowCount }: { rows: ReportRow[]; rowCount: number }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();

  return (
    <>
      <Card padding="list">
        {rows.map((row) => (
          <ListRow
            key={row.id}
            pictureId={row.pictureId}
            title={row.workerName ?? t('records.erasedPerson')}
            subtitle={t('reports.rowDetail', { title: row.moduleTitle, date: formatDate(row.completedDate) })}
            trailing={isNarrow ? undefined : <ResultChip row={row} />}
            onPress={() => navigation.navigate('RecordDetail', { completionId: row.id })}
          >
            {isNarrow && <ResultChip row={row} />}
          </ListRow>
        ))}
      </Card>
      {rowCount > rows.length && (
        <AppText variant="caption" color="textMuted" align="center">
          {t('reports.latestOnly', { value: rows.length })}
        </AppText>
      )}
    </>
  );
}

import type { ReportRow } from '@lanyard/domain/api/reports';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { StatusChip } from '../../components/StatusChip';
import { useFormatters } from '../../i18n/useFormatters';

export function ReportRows({ rows, rowCount }: { rows: ReportRow[]; rowCount: number }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();

  return (
    <>
      <Card padding="list">
        {rows.map((row) => (
          <ListRow
            key={row.id}
            pictureId={row.pictureId}
            title={row.workerName ?? t('records.erasedPerson')}
            subtitle={t('reports.rowDetail', { title: row.moduleTitle, date: formatDate(row.completedDate) })}
            trailing={
              row.status === 'revoked' ? (
                <StatusChip tone="danger" icon="cancel" label={t('reports.revoked')} />
              ) : (
                <StatusChip tone="success" icon="check" label={`${row.scorePct}%`} />
              )
            }
            onPress={() => navigation.navigate('RecordDetail', { completionId: row.id })}
          />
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

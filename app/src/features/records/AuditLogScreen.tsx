import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NoMatchState } from '../../components/NoMatchState';
import { Screen } from '../../components/Screen';
import { QueryContent } from '../../data/QueryContent';
import type { RootScreenProps } from '../../navigation/types';
import { useManagedOrganisation } from '../../session/SessionContext';
import { spacing } from '../../theme/spacing';
import { AuditLogList } from './log/AuditLogList';
import { CategoryChips } from './log/CategoryChips';
import { FilterButton } from './log/FilterButton';
import { useAuditLog, type AuditLog } from './log/useAuditLog';

function EmptyLog({ log }: { log: AuditLog }) {
  const { t } = useTranslation();
  if (log.isFiltered) return <NoMatchState onClear={log.clearFilters} />;
  return (
    <EmptyState
      pictureId="shield"
      title={t('records.log.emptyTitle')}
      message={t('records.log.emptyMessage')}
    />
  );
}

export function AuditLogScreen({ navigation }: RootScreenProps<'AuditLog'>) {
  const { t } = useTranslation();
  const { isAdmin } = useManagedOrganisation();
  const log = useAuditLog();
  const events = log.events.data ?? [];

  return (
    <Screen
      title={t('records.log.title')}
      onBack={() => navigation.goBack()}
      trailing={<FilterButton log={log} />}
      scrollable={false}
      padded={false}
      footer={
        isAdmin &&
        log.events.status !== 'error' && (
          <Button
            label={t('records.integrity.title')}
            icon="shield-search"
            onPress={() => navigation.navigate('IntegrityCheck')}
          />
        )
      }
    >
      <CategoryChips value={log.filters.category} onChange={(category) => log.changeFilters({ category })} />
      {events.length > 0 ? (
        <AuditLogList log={log} events={events} />
      ) : (
        <ScrollView contentContainerStyle={styles.state}>
          <QueryContent result={log.events}>{() => <EmptyLog log={log} />}</QueryContent>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ state: { flexGrow: 1, paddingHorizontal: spacing.screen } });

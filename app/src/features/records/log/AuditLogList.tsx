import type { AuditEvent } from '@lanyard/domain/entities/auditEvent';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { SectionTitle } from '../../../components/SectionTitle';
import { useErrorMessage } from '../../../data/useErrorMessage';
import { useNow } from '../../../data/useNow';
import { useRefresh } from '../../../data/useRefresh';
import { useFormatters } from '../../../i18n/useFormatters';
import { colors } from '../../../theme/colors';
import { radii } from '../../../theme/radii';
import { spacing } from '../../../theme/spacing';
import { AuditEventRow } from '../AuditEventRow';
import type { AuditLog } from './useAuditLog';

interface TimelineItem {
  event: AuditEvent;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

function isSameDay(first: Date | string, second: Date | string | undefined): boolean {
  return second !== undefined && new Date(first).toDateString() === new Date(second).toDateString();
}

function createTimeline(events: AuditEvent[]): TimelineItem[] {
  return events.map((event, index) => ({
    event,
    isFirstOfDay: !isSameDay(event.at, events[index - 1]?.at),
    isLastOfDay: !isSameDay(event.at, events[index + 1]?.at),
  }));
}

function DayTitle({ instant }: { instant: string }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const isToday = isSameDay(instant, useNow());
  const weekday = isToday ? t('common.today') : formatInstant(instant, 'weekday');
  return (
    <View style={styles.dayTitle}>
      <SectionTitle
        title={weekday}
        trailing={<AppText color="textMuted">{formatInstant(instant, 'long')}</AppText>}
      />
    </View>
  );
}

/** A day's rows join into one card, while the list still recycles each row. */
function TimelineRow({ item: { event, isFirstOfDay, isLastOfDay } }: { item: TimelineItem }) {
  const { formatInstant } = useFormatters();
  return (
    <>
      {isFirstOfDay && <DayTitle instant={event.at} />}
      <View style={[styles.row, isFirstOfDay && styles.firstRow, isLastOfDay && styles.lastRow]}>
        <AuditEventRow event={event} timeText={formatInstant(event.at, 'time')} />
      </View>
    </>
  );
}

function ListFooter({ log }: { log: AuditLog }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { error, refetch } = log.events;

  if (error) {
    const onPress = log.hasNextPage ? log.loadNextPage : () => void refetch();
    return (
      <Banner
        tone="warning"
        message={getErrorMessage(error)}
        action={{ label: t('common.retry'), onPress }}
      />
    );
  }
  if (log.hasNextPage) return <ListSkeleton rowCount={1} />;
  return (
    <AppText variant="caption" color="textMuted" align="center">
      {t('records.log.end')}
    </AppText>
  );
}

export function AuditLogList({ log, events }: { log: AuditLog; events: AuditEvent[] }) {
  const refresh = useRefresh(log.events.refetch);
  return (
    <FlashList
      {...refresh}
      data={createTimeline(events)}
      keyExtractor={({ event }) => event.id}
      renderItem={({ item }) => <TimelineRow item={item} />}
      onEndReached={log.loadNextPage}
      ListFooterComponent={<ListFooter log={log} />}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={styles.content}
      // A refresh adds events at the top, where they must show.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen },
  dayTitle: { paddingTop: spacing.sm, paddingBottom: spacing.sm },
  row: {
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderStartWidth: 1,
    borderEndWidth: 1,
  },
  firstRow: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopStartRadius: radii.card,
    borderTopEndRadius: radii.card,
  },
  lastRow: {
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomStartRadius: radii.card,
    borderBottomEndRadius: radii.card,
  },
  footer: { paddingVertical: spacing.lg },
});

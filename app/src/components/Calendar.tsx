import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { radii } from '../theme/radii';
import { spacing } from '../theme/spacing';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Touchable } from './Touchable';
import { useCalendarFormat } from './useCalendarFormat';

/** Every date is a YYYY-MM-DD string; `minDate` and `maxDate` are inclusive. */
interface CalendarProps {
  value: string | null;
  minDate?: string;
  maxDate?: string;
  onSelect: (date: string) => void;
}

const DAYS_PER_WEEK = 7;
/** A fixed row count keeps the month buttons in position from month to month. */
const WEEK_COUNT = 6;

export function Calendar({ value, minDate, maxDate, onSelect }: CalendarProps) {
  const { t } = useTranslation();
  const format = useCalendarFormat();
  const [month, setMonth] = useState(() => startOfMonth(value ? parseISO(value) : new Date()));
  const firstDay = startOfISOWeek(month);
  const days = Array.from({ length: WEEK_COUNT * DAYS_PER_WEEK }, (_, index) => addDays(firstDay, index));

  function renderMonthButton(icon: IconName, label: string, monthCount: number) {
    return (
      <IconButton
        icon={icon}
        accessibilityLabel={label}
        onPress={() => setMonth(addMonths(month, monthCount))}
      />
    );
  }

  function renderDay(day: Date) {
    const date = formatISO(day, { representation: 'date' });
    if (!isSameMonth(day, month)) return <View key={date} style={styles.cell} />;

    const isDisabled = date < (minDate ?? date) || date > (maxDate ?? date);
    return (
      <Touchable
        key={date}
        role="radio"
        aria-label={format.day.format(day)}
        aria-checked={date === value}
        disabled={isDisabled}
        onPress={() => onSelect(date)}
        style={styles.cell}
      >
        <View style={[styles.day, isToday(day) && styles.today, date === value && styles.selected]}>
          <AppText variant="label" color={isDisabled ? 'borderStrong' : 'text'} maxFontSizeMultiplier={1.4}>
            {day.getDate()}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View>
      <Row gap="none">
        {renderMonthButton('chevron-double-left', t('common.previousYear'), -12)}
        {renderMonthButton('chevron-left', t('common.previousMonth'), -1)}
        <AppText
          aria-live="polite"
          variant="bodyStrong"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.monthTitle}
        >
          {format.month.format(month)}
        </AppText>
        {renderMonthButton('chevron-right', t('common.nextMonth'), 1)}
        {renderMonthButton('chevron-double-right', t('common.nextYear'), 12)}
      </Row>
      <Row aria-hidden gap="none" style={styles.weekdays}>
        {days.slice(0, DAYS_PER_WEEK).map((day) => (
          <AppText
            key={day.getDay()}
            variant="caption"
            color="textMuted"
            align="center"
            style={styles.weekday}
          >
            {format.weekday.format(day)}
          </AppText>
        ))}
      </Row>
      <Row gap="none" wrap>
        {days.map(renderDay)}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  monthTitle: { flex: 1 },
  weekdays: { paddingVertical: spacing.sm },
  weekday: { flex: 1 },
  cell: { width: '14.28%', height: 48, alignItems: 'center', justifyContent: 'center' },
  day: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  today: { borderWidth: 2, borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
});

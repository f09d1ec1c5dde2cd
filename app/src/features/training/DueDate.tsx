import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { useFormatters } from '../../i18n/useFormatters';
import type { ColorName } from '../../theme/colors';

/** A due date this close is named by its weekday and shown as a warning. */
const DUE_SOON_DAY_COUNT = 6;

export function DueDate({ dueDate, daysUntilDue }: { dueDate: string; daysUntilDue: number }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function describeDueDate(): { label: string; color: ColorName } {
    if (daysUntilDue < 0)
      return { label: t('training.due.past', { date: formatDate(dueDate, 'short') }), color: 'dangerText' };
    if (daysUntilDue === 0) return { label: t('training.due.today'), color: 'warningText' };
    if (daysUntilDue === 1) return { label: t('training.due.tomorrow'), color: 'warningText' };
    return daysUntilDue <= DUE_SOON_DAY_COUNT
      ? { label: t('training.due.date', { date: formatDate(dueDate, 'weekday') }), color: 'warningText' }
      : { label: t('training.due.date', { date: formatDate(dueDate, 'short') }), color: 'textSecondary' };
  }

  const { label, color } = describeDueDate();
  return (
    <Row gap="xs">
      <Icon name="calendar" size={16} color={color} />
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
    </Row>
  );
}

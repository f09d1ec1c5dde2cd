import type { Module } from '@lanyard/domain/entities/module';
import type { Requirement, RequirementStatus } from '@lanyard/domain/training/requirements';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { useFormatters } from '../../../i18n/useFormatters';
import type { ColorName } from '../../../theme/colors';

const STATUS_STYLES: Record<RequirementStatus, { icon: IconName; color: ColorName }> = {
  complete: { icon: 'check-circle', color: 'successText' },
  refresherDue: { icon: 'refresh', color: 'infoText' },
  outstanding: { icon: 'clock-outline', color: 'warningText' },
  overdue: { icon: 'alert-circle', color: 'dangerText' },
};

export function RequirementRow({
  requirement,
  module,
}: {
  requirement: Requirement;
  module: Module | undefined;
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { status, dueDate, validUntil } = requirement;
  const { icon, color } = STATUS_STYLES[status];
  const dateLabel = dueDate
    ? t('people.member.due', { date: formatDate(dueDate) })
    : validUntil && t('people.member.validUntil', { date: formatDate(validUntil) });

  return (
    <ListRow pictureId={module?.pictureId ?? null} title={module?.title ?? t('people.member.moduleFallback')}>
      <Row gap="xs" wrap>
        <Icon name={icon} size={16} color={color} />
        <AppText variant="captionStrong" color={color}>
          {t(`people.status.${status}`)}
        </AppText>
        {dateLabel && (
          <AppText variant="caption" color="textMuted">
            · {dateLabel}
          </AppText>
        )}
      </Row>
    </ListRow>
  );
}

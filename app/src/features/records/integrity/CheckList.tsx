import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';

const CHECK_NAMES = ['receipts', 'content', 'chain'] as const;

export function CheckList({ isPassed }: { isPassed: boolean }) {
  const { t } = useTranslation();
  return (
    <Card>
      {!isPassed && <AppText variant="cardTitle">{t('records.integrity.checksTitle')}</AppText>}
      {CHECK_NAMES.map((name) => (
        <Row key={name} align="flex-start">
          <Icon
            name={isPassed ? 'check-circle' : 'progress-clock'}
            size={22}
            color={isPassed ? 'successText' : 'textMuted'}
          />
          <AppText>{t(`records.integrity.checks.${name}`)}</AppText>
        </Row>
      ))}
    </Card>
  );
}

import type { PassportShare } from '@lanyard/domain/entities/passportShare';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useFormatters } from '../../../i18n/useFormatters';

export function ShareList({ shares }: { shares: PassportShare[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstant } = useFormatters();

  return (
    <Card padding="list">
      {shares.map((share) => (
        <ListRow
          key={share.id}
          leading={<IconTile icon="qrcode" tone="info" />}
          title={t('passport.share.count', { count: share.completionIds.length })}
          subtitle={[
            t('passport.link.worksUntil', { date: formatInstant(share.expiresAt, 'long') }),
            t('passport.links.created', { date: formatInstant(share.createdAt, 'dateTime') }),
          ].join('\n')}
          onPress={() => navigation.navigate('PassportLink', { share })}
        />
      ))}
    </Card>
  );
}

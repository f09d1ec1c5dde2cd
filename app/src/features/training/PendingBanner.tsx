import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useOutbox } from '../../sync/useOutbox';

export function PendingBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items, pendingCount } = useOutbox();
  if (pendingCount === 0) return null;

  const refusedCount = items.filter((item) => item.isRefused).length;
  const action = { label: t('training.pending.view'), onPress: () => navigation.navigate('PendingItems') };
  return refusedCount > 0 ? (
    <Banner
      tone="danger"
      message={t('training.pending.bannerRefused', { count: refusedCount })}
      action={action}
    />
  ) : (
    <Banner
      tone="warning"
      icon="cloud-upload-outline"
      message={t('training.pending.banner', { count: pendingCount })}
      action={action}
    />
  );
}

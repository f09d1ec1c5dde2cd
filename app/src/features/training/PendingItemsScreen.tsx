import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/showToast';
import { useIsOnline } from '../../data/useIsOnline';
import type { RootScreenProps } from '../../navigation/types';
import { useOutbox } from '../../sync/useOutbox';
import { PendingItemCard } from './PendingItemCard';

export function PendingItemsScreen({ navigation }: RootScreenProps<'PendingItems'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { items, pendingCount, unreadableCount, retry } = useOutbox();
  const unreadableMessage = t('training.pending.unreadable', { count: unreadableCount });

  function retryNow() {
    if (isOnline) void retry();
    else showToast(t('training.pending.stillOffline'), { tone: 'info' });
  }

  return (
    <Screen
      title={t('training.pending.title')}
      onBack={navigation.goBack}
      footer={
        items.length > 0 && (
          <Button
            label={t('common.retry')}
            icon="refresh"
            loading={items.some((item) => item.isSending)}
            onPress={retryNow}
          />
        )
      }
    >
      {pendingCount === 0 && (
        <EmptyState
          pictureId="tick"
          title={t('training.pending.emptyTitle')}
          message={t('training.pending.emptyMessage')}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      )}
      {items.some((item) => !item.isRefused) && (
        <AppText color="textSecondary">{t('training.pending.explanation')}</AppText>
      )}
      {items.map((item) => (
        <PendingItemCard key={item.key} item={item} />
      ))}
      {unreadableCount > 0 &&
        (items.length > 0 ? (
          <Banner tone="danger" message={unreadableMessage} />
        ) : (
          <ErrorState message={unreadableMessage} />
        ))}
    </Screen>
  );
}

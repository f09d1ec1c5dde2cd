import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ApiError } from '@lanyard/domain/api/callable';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Stack } from '../../components/Stack';
import { StatusChip } from '../../components/StatusChip';
import { useErrorMessage } from '../../data/useErrorMessage';
import { useIsOnline } from '../../data/useIsOnline';
import { useFormatters } from '../../i18n/useFormatters';
import type { PendingItem } from '../../sync/outbox/listPendingItems';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import { RemoveItemButton } from './RemoveItemButton';
import { useModuleText } from './useModuleText';

const STATE_STYLES = {
  sending: { tone: 'info', icon: 'cloud-upload-outline' },
  queued: { tone: 'warning', icon: 'clock-outline' },
  waitingForSignal: { tone: 'warning', icon: 'wifi-off' },
  retrying: { tone: 'warning', icon: 'autorenew' },
  refused: { tone: 'danger', icon: 'alert-circle-outline' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

function getItemState(item: PendingItem, isOnline: boolean): keyof typeof STATE_STYLES {
  if (item.isRefused) return 'refused';
  if (!isOnline) return 'waitingForSignal';
  if (item.isSending) return 'sending';
  return item.errorCode === null ? 'queued' : 'retrying';
}

export function PendingItemCard({ item }: { item: PendingItem }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { title, language } = useModuleText().getTitle(item.moduleVersion);
  const getErrorMessage = useErrorMessage('training.pending');
  const state = getItemState(item, useIsOnline());
  const cause =
    item.errorCode && getErrorMessage(new ApiError(item.errorCode, `outbox item "${item.key}" failed`));

  return (
    <Card padding="list">
      <ListRow
        title={title}
        language={language}
        pictureId={item.moduleVersion.pictureId}
        subtitle={t(`training.pending.${item.kind}`, { time: formatInstant(item.queuedAt, 'dateTime') })}
      >
        <StatusChip {...STATE_STYLES[state]} label={t(`training.pending.state.${state}`)} />
        {state === 'retrying' && (
          <AppText variant="caption" color="textSecondary">
            {cause}
          </AppText>
        )}
      </ListRow>
      {state === 'refused' && (
        <Stack gap="sm" style={styles.refusal}>
          <Banner tone="danger" message={`${cause} ${t('training.pending.refusedAdvice')}`} />
          <RemoveItemButton item={item} title={title} />
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ refusal: { paddingTop: spacing.xs, paddingBottom: spacing.md } });

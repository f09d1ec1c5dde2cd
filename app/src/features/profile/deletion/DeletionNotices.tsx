import type { DeletionPreview } from '@lanyard/domain/api/profile';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { useSession } from '../../../session/SessionContext';
import { useOutbox } from '../../../sync/useOutbox';

/** Says what blocks the deletion, and what else it sends, ends or loses. */
export function DeletionNotices({ preview }: { preview: DeletionPreview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workspace, selectWorkspace } = useSession();
  const { items, pendingCount } = useOutbox();
  const unsentCount = items.filter(({ isRefused }) => !isRefused).length;
  const lostCount = pendingCount - unsentCount;

  function openPeople(orgId: string): void {
    if (workspace.type === 'admin' && workspace.membership.orgId === orgId) navigation.navigate('People', {});
    else selectWorkspace({ type: 'admin', orgId, initialTab: 'Organisation' });
  }

  return (
    <>
      {preview.organisationsToHandOver.map(({ orgId, name }) => (
        <Banner
          key={orgId}
          tone="danger"
          message={t('profile.deletion.handOver', { name })}
          action={{ label: t('profile.deletion.handOverAction'), onPress: () => openPeople(orgId) }}
        />
      ))}
      {preview.organisationsToClose.map(({ orgId, name }) => (
        <Banner key={orgId} tone="warning" message={t('profile.deletion.closes', { name })} />
      ))}
      {unsentCount > 0 && (
        <Banner
          tone="info"
          icon="cloud-upload-outline"
          message={t('profile.deletion.unsent', { count: unsentCount })}
        />
      )}
      {lostCount > 0 && (
        <Banner tone="warning" message={t('profile.deletion.refused', { count: lostCount })} />
      )}
    </>
  );
}

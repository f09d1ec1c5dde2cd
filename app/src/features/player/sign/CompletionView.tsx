import type { ModuleVersion } from '@lanyard/domain/entities/moduleVersion';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useIsOnline } from '../../../data/useIsOnline';
import { useLanguage } from '../../../i18n/useLanguage';
import type { RootScreenProps } from '../../../navigation/types';
import { useMyTraining } from '../../../sync/useMyTraining';
import { useModuleVersion } from '../../../sync/useModuleVersion';
import { useCompletionSyncState } from '../../../sync/useOutbox';
import { createSegments } from '../listen/script';
import { OutcomeFrame } from '../OutcomeFrame';
import { usePlayer } from '../PlayerContext';
import { Celebration } from './Celebration';
import { ModuleCard } from './ModuleCard';

const STATUS_STYLES = {
  pending: { tone: 'warning', icon: 'cloud-upload-outline' },
  verified: { tone: 'success', icon: 'check-decagram' },
  refused: { tone: 'danger', icon: 'alert-circle-outline' },
} as const;

interface CompletionViewProps {
  version: ModuleVersion;
  siteId: string | null;
  completionId: string;
}

export function CompletionView({ version, siteId, completionId }: CompletionViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'Player'>['navigation']>();
  const { onClose } = usePlayer();
  const { language } = useLanguage();
  const isOnline = useIsOnline();
  const { status } = useCompletionSyncState(completionId);
  const training = useMyTraining().data;
  const isRefused = status === 'refused';
  const nextItem = training?.nextItem?.moduleId === version.moduleId ? null : training?.nextItem;
  const clearedSite = training?.sites.find(
    ({ site, remainingCount }) => site.id === siteId && remainingCount === 0,
  )?.site;
  const title = t(isRefused ? 'player.done.refused' : 'player.done.title');
  const clearedText = clearedSite && t('player.done.cleared', { site: clearedSite.name });
  const pendingMessage = t(isOnline ? 'player.done.pendingOnline' : 'player.done.pendingOffline');
  const statusMessage = status === 'pending' ? pendingMessage : t(`player.done.${status}Message`);
  const spokenLines = [title, isRefused ? statusMessage : clearedText].filter(Boolean);
  const script = [{ segments: createSegments('title', spokenLines.join('\n'), language) }];

  function renderAction() {
    if (isRefused)
      return (
        <Button label={t('player.done.seePending')} onPress={() => navigation.replace('PendingItems')} />
      );
    if (!nextItem) return <Button label={t('common.done')} icon="check" onPress={onClose} />;
    const params = {
      moduleVersionId: nextItem.versionId,
      siteId: nextItem.siteIds.find((id) => id === siteId) ?? nextItem.siteIds[0],
    };
    return (
      <>
        <Button
          label={t('player.done.nextModule')}
          icon="arrow-right"
          onPress={() => navigation.replace('Player', params)}
        />
        <Button variant="text" label={t('common.done')} onPress={onClose} />
      </>
    );
  }

  return (
    <OutcomeFrame script={script} actions={renderAction()}>
      {isRefused ? (
        <EmptyState pictureId="raise-hand" title={title} />
      ) : (
        <>
          <Celebration />
          <AppText role="heading" variant="title" align="center">
            {title}
          </AppText>
        </>
      )}
      {clearedText && (
        <AppText variant="bodyLarge" color="successText" align="center">
          {clearedText}
        </AppText>
      )}
      <ModuleCard module={version} detail={t('player.sign.version', { version: version.version })}>
        <Banner
          {...STATUS_STYLES[status]}
          title={isRefused ? undefined : t(`player.done.${status}`)}
          message={statusMessage}
        />
      </ModuleCard>
      {nextItem && !isRefused && <NextModuleCard moduleVersionId={nextItem.versionId} />}
    </OutcomeFrame>
  );
}

function NextModuleCard({ moduleVersionId }: { moduleVersionId: string }) {
  const { t } = useTranslation();
  const nextVersion = useModuleVersion(moduleVersionId).data;
  return nextVersion ? <ModuleCard module={nextVersion} detail={t('player.done.upNext')} /> : null;
}

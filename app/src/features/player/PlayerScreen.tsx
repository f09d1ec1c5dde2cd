import { hasErrorCode } from '@lanyard/domain/api/callable';
import type { ModuleVersion } from '@lanyard/domain/entities/moduleVersion';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { useErrorMessage } from '../../data/useErrorMessage';
import type { RootScreenProps } from '../../navigation/types';
import { useSession } from '../../session/SessionContext';
import { useMediaUriResolver } from '../../sync/useMediaUriResolver';
import { useModuleVersion } from '../../sync/useModuleVersion';
import { radii } from '../../theme/radii';
import { ModulePreview } from './ModulePreview';
import { RecordedModule } from './RecordedModule';

export function PlayerScreen({ navigation, route }: RootScreenProps<'Player'>) {
  const { t } = useTranslation();
  const { moduleVersionId, siteId, isReview, language } = route.params;
  const { data: version, status, error, refetch } = useModuleVersion(moduleVersionId);
  const getErrorMessage = useErrorMessage();
  const closePlayer = () => navigation.goBack();

  // The back swipe of iOS would take the swipes between steps and the strokes of a signature.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  if (version && isReview)
    return <VersionReview version={version} language={language} onClose={closePlayer} />;
  if (version) {
    return (
      <RecordedModule key={version.id} version={version} siteId={siteId ?? null} onClose={closePlayer} />
    );
  }

  const isOffline = hasErrorCode(error, 'network');
  return (
    <Screen onClose={closePlayer}>
      {status === 'loading' ? (
        <StepSkeleton />
      ) : (
        <ErrorState
          offline={isOffline}
          title={isOffline ? t('player.notDownloadedTitle') : undefined}
          message={isOffline ? t('player.notDownloadedMessage') : getErrorMessage(error)}
          onRetry={() => void refetch()}
        />
      )}
    </Screen>
  );
}

function VersionReview(props: { version: ModuleVersion; language?: string; onClose: () => void }) {
  const { profile } = useSession();
  const resolveMediaUri = useMediaUriResolver(props.version);
  return (
    <ModulePreview
      content={props.version}
      language={props.language ?? profile.preferredLanguage}
      resolveMediaUri={resolveMediaUri}
      onClose={props.onClose}
    />
  );
}

function StepSkeleton() {
  const { t } = useTranslation();
  return (
    <Stack gap="lg" accessible role="progressbar" aria-label={t('common.loading')}>
      <Skeleton height={320} radius={radii.media} />
      <Skeleton width="70%" height={28} />
      <Skeleton height={20} />
      <Skeleton width="85%" height={20} />
    </Stack>
  );
}

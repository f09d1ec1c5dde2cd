import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/showToast';
import { useSession } from '../session/SessionContext';
import { usePendingLinks } from './PendingLinkProvider';
import type { RootStackParamList } from './types';

/** Opens the screen that a pending link names. */
export function useLinkNavigation(
  navigation: NavigationContainerRef<RootStackParamList>,
  isReady: boolean,
): void {
  const { t } = useTranslation();
  const { link, clearLink, joinCode, setJoinCode } = usePendingLinks();
  const { profile, workspace, selectWorkspace } = useSession();

  useEffect(() => {
    if (!isReady || joinCode === null) return;
    if (workspace.type !== 'worker') return selectWorkspace({ type: 'worker' });
    setJoinCode(null);
    navigation.navigate('JoinSite', { code: joinCode });
  }, [isReady, joinCode, navigation, selectWorkspace, setJoinCode, workspace.type]);

  useEffect(() => {
    if (!isReady || link === null) return;
    clearLink();
    if (link.type === 'verify') navigation.navigate('VerifyPassport', { token: link.token });
    else showToast(t('auth.alreadySignedIn', { name: profile.displayName }), { tone: 'info' });
  }, [isReady, link, clearLink, navigation, profile.displayName, t]);
}

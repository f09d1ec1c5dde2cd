import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { DesignProvider } from '../components/DesignProvider';
import { HeaderScreen } from '../components/HeaderScreen';
import { ListSkeleton } from '../components/ListSkeleton';
import { Logo } from '../components/Logo';
import { QueryContent } from '../data/QueryContent';
import type { QueryResult } from '../data/queryResult';
import { useLanguage } from '../i18n/useLanguage';
import { useIsSplashScreenVisible } from './splashScreen';
import { useSignOut } from './useSignOut';

export function SessionPendingScreen({ result }: { result: QueryResult<unknown> }) {
  const { t } = useTranslation();
  const { direction } = useLanguage();
  const signOut = useSignOut();
  const isSplashScreenVisible = useIsSplashScreenVisible();
  if (isSplashScreenVisible) return null;

  const signOutButton = (
    <Button variant="text" label={t('auth.useAnotherAccount')} onPress={() => void signOut()} />
  );

  return (
    <DesignProvider direction={direction}>
      <HeaderScreen headerContent={<Logo />} footer={result.status === 'error' ? signOutButton : undefined}>
        <QueryContent result={result}>{() => <ListSkeleton />}</QueryContent>
      </HeaderScreen>
    </DesignProvider>
  );
}

import { useEffect } from 'react';
import { AppProviders } from './AppProviders';
import { SignInFlow } from './features/auth/SignInFlow';
import { NameScreen } from './features/onboarding/NameScreen';
import { useInvitationAcceptance } from './features/people/useInvitationAcceptance';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/Services';
import { useSession } from './session/SessionContext';
import { hideSplashScreen, useSplashScreenDismissal } from './session/splashScreen';
import { useAuthUserId } from './session/useAuthUserId';
import { useAppFonts } from './theme/useAppFonts';

/** After this long without a first screen, the session's loading or error state replaces the splash screen. */
const SPLASH_SCREEN_TIMEOUT_MS = 1000;

function SignedOutApp() {
  useSplashScreenDismissal();
  return <SignInFlow />;
}

function SignedInApp() {
  const { profile } = useSession();
  useSplashScreenDismissal();
  useInvitationAcceptance();
  return profile.displayName === '' ? <NameScreen /> : <RootNavigator />;
}

/** The entry point renders this inside a `SafeAreaProvider`. */
export function App({ services }: { services: Services }) {
  const areFontsLoaded = useAppFonts();
  const isSessionRead = useAuthUserId(services.auth) !== undefined;
  const isReady = areFontsLoaded && isSessionRead;

  useEffect(() => {
    if (!isReady) return;
    const timer = setTimeout(hideSplashScreen, SPLASH_SCREEN_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders services={services} signedOut={<SignedOutApp />}>
      <SignedInApp />
    </AppProviders>
  );
}

import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { AppProviders } from './AppProviders';
import { SignInFlow } from './features/auth/SignInFlow';
import { NameScreen } from './features/onboarding/NameScreen';
import { useInvitationAcceptance } from './features/people/useInvitationAcceptance';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/Services';
import { useSession } from './session/SessionContext';
import { useAuthUserId } from './session/useAuthUserId';
import { useAppFonts } from './theme/useAppFonts';

void SplashScreen.preventAutoHideAsync();

function SignedInApp() {
  const { profile } = useSession();
  useInvitationAcceptance();
  return profile.displayName === '' ? <NameScreen /> : <RootNavigator />;
}

/** The entry point renders this inside a `SafeAreaProvider`. */
export function App({ services }: { services: Services }) {
  const areFontsLoaded = useAppFonts();
  const isSessionRead = useAuthUserId(services.auth) !== undefined;
  const isReady = areFontsLoaded && isSessionRead;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders services={services} signedOut={<SignInFlow />}>
      <SignedInApp />
    </AppProviders>
  );
}

import { matchLanguage } from '@lanyard/domain/matchLanguage';
import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { useDevice } from '../../session/SignedOutScope';
import { LanguageScreen } from '../onboarding/LanguageScreen';
import { CodeScreen } from './CodeScreen';
import { EmailScreen } from './EmailScreen';
import { SigningInScreen } from './SigningInScreen';
import { useSignIn } from './useSignIn';

export function SignInFlow() {
  const { language, setLanguage } = useDevice();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(language === undefined);
  const signIn = useSignIn();

  useEffect(() => {
    if (language === undefined) setLanguage(matchLanguage(getLocales()[0].languageTag));
  }, [language, setLanguage]);

  if (!signIn.isLoaded || language === undefined) return null;
  if (signIn.pendingStep === 'redeemLink') return <SigningInScreen />;
  if (signIn.request) return <CodeScreen signIn={signIn} request={signIn.request} />;
  if (isChoosingLanguage && !signIn.error) {
    return (
      <LanguageScreen
        language={language}
        onChange={setLanguage}
        onContinue={() => setIsChoosingLanguage(false)}
      />
    );
  }
  return <EmailScreen signIn={signIn} language={language} onChangeLanguage={setLanguage} />;
}

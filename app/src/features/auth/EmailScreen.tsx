import { emailSchema } from '@lanyard/domain/fields';
import { getLanguage } from '@lanyard/domain/languages';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createZodResolver } from '../../components/createZodResolver';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChoiceChip } from '../../components/ChoiceChip';
import { FormTextField } from '../../components/FormTextField';
import { HeaderScreen } from '../../components/HeaderScreen';
import { Row } from '../../components/Row';
import { LanguageSheet } from '../../i18n/LanguageSheet';
import { usePendingLinks } from '../../navigation/PendingLinkProvider';
import { BrandHeader } from '../onboarding/BrandHeader';
import { useOpenPrivacyNotice } from '../profile/useOpenPrivacyNotice';
import { SignInBanner } from './SignInBanner';
import type { SignIn } from './useSignIn';

const formSchema = z.object({ email: emailSchema });

interface EmailScreenProps {
  signIn: SignIn;
  language: string;
  onChangeLanguage: (language: string) => void;
}

export function EmailScreen({ signIn, language, onChangeLanguage }: EmailScreenProps) {
  const { t } = useTranslation();
  const openPrivacyNotice = useOpenPrivacyNotice();
  const { joinCode } = usePendingLinks();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const form = useForm({
    resolver: createZodResolver(formSchema),
    defaultValues: { email: signIn.previousEmail },
  });
  const submit = form.handleSubmit(({ email }) => signIn.runStep({ type: 'sendEmail', email }));
  const submitSso = form.handleSubmit(({ email }) => signIn.runStep({ type: 'sso', email }));
  const { nativeName } = getLanguage(language);

  const languageChip = (
    <ChoiceChip
      icon="translate"
      label={nativeName}
      accessibilityLabel={t('onboarding.changeLanguage', { language: nativeName })}
      onPress={() => setIsSheetOpen(true)}
    />
  );

  return (
    <HeaderScreen
      headerContent={<BrandHeader trailing={languageChip} />}
      footer={
        <Button
          label={t('auth.sendLink')}
          icon="email-outline"
          loading={signIn.pendingStep === 'sendEmail'}
          onPress={() => void submit()}
        />
      }
    >
      <AppText role="heading" variant="title">
        {t('auth.title')}
      </AppText>
      <AppText variant="bodyLarge" color="textSecondary">
        {t('auth.intro')}
      </AppText>
      {joinCode !== null && <Banner tone="info" icon="qrcode-scan" message={t('auth.pendingJoin')} />}
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        language="en"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void submit()}
      />
      <SignInBanner error={signIn.error} />
      <Row gap="none" justify="space-around" wrap>
        <Button
          variant="text"
          icon="domain"
          label={t('auth.useSso')}
          loading={signIn.pendingStep === 'sso'}
          onPress={() => void submitSso()}
        />
        <Button variant="text" label={t('auth.privacy')} onPress={openPrivacyNotice} />
      </Row>
      {isSheetOpen && (
        <LanguageSheet
          language={language}
          onSelect={onChangeLanguage}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </HeaderScreen>
  );
}

import { signInCodeSchema } from '@lanyard/domain/api/auth';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createZodResolver } from '../../components/createZodResolver';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { HeaderScreen } from '../../components/HeaderScreen';
import { Row } from '../../components/Row';
import { showToast } from '../../components/showToast';
import { useHardwareBack } from '../../navigation/useHardwareBack';
import { codeInputStyle } from '../../theme/typography';
import { BrandHeader } from '../onboarding/BrandHeader';
import { SignInBanner } from './SignInBanner';
import type { SignIn } from './useSignIn';

const formSchema = z.object({ code: signInCodeSchema });

export function CodeScreen({ signIn, request }: { signIn: SignIn; request: NonNullable<SignIn['request']> }) {
  const { t } = useTranslation();
  const { runStep, pendingStep, cancelRequest } = signIn;
  const form = useForm({ resolver: createZodResolver(formSchema), defaultValues: { code: '' } });
  const submit = form.handleSubmit(({ code }) =>
    runStep({ type: 'redeemCode', requestToken: request.requestToken, code }),
  );

  useHardwareBack(cancelRequest);

  function resendEmail(): void {
    runStep(
      { type: 'sendEmail', email: request.email },
      {
        onSuccess() {
          form.reset();
          showToast(t('auth.resent'));
        },
      },
    );
  }

  return (
    <HeaderScreen
      headerContent={<BrandHeader pictureId="envelope" />}
      footer={
        <Button
          label={t('auth.signIn')}
          icon="arrow-right"
          loading={pendingStep === 'redeemCode'}
          onPress={() => void submit()}
        />
      }
    >
      <AppText role="heading" variant="title">
        {t('auth.checkTitle')}
      </AppText>
      <AppText variant="bodyLarge" color="textSecondary">
        {t(request.isLinkingSso ? 'auth.linkSsoBody' : 'auth.checkBody', { email: request.email })}
      </AppText>
      <FormTextField
        control={form.control}
        name="code"
        label={t('auth.code')}
        hint={t('auth.codeHint')}
        language="en"
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        keyboardType="ascii-capable"
        enterKeyHint="go"
        onSubmitEditing={() => void submit()}
        style={codeInputStyle}
      />
      <SignInBanner error={signIn.error} />
      <Row gap="none" justify="space-around" wrap>
        {!request.isLinkingSso && (
          <Button
            variant="text"
            label={t('auth.resend')}
            loading={pendingStep === 'sendEmail'}
            onPress={resendEmail}
          />
        )}
        <Button variant="text" label={t('auth.useAnotherAccount')} onPress={cancelRequest} />
      </Row>
    </HeaderScreen>
  );
}

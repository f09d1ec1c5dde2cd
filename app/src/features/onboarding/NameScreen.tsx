import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { HeaderScreen } from '../../components/HeaderScreen';
import { useSignOut } from '../../session/useSignOut';
import { useNameForm } from '../profile/useNameForm';
import { BrandHeader } from './BrandHeader';

export function NameScreen() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const { fieldProps, submit, isSaving, errorMessage } = useNameForm();

  return (
    <HeaderScreen
      headerContent={<BrandHeader pictureId="id-card" />}
      footer={<Button label={t('common.continue')} icon="arrow-right" loading={isSaving} onPress={submit} />}
    >
      <AppText role="heading" variant="title">
        {t('onboarding.nameTitle')}
      </AppText>
      <AppText variant="bodyLarge" color="textSecondary">
        {t('onboarding.nameIntro')}
      </AppText>
      <FormTextField {...fieldProps} label={t('onboarding.name')} />
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <Button variant="text" label={t('auth.useAnotherAccount')} onPress={() => void signOut()} />
    </HeaderScreen>
  );
}

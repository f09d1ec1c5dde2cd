import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/showToast';
import { DiscardChangesDialog } from '../../navigation/DiscardChangesDialog';
import type { RootScreenProps } from '../../navigation/types';
import { useNameForm } from './useNameForm';

export function EditNameScreen({ navigation }: RootScreenProps<'EditName'>) {
  const { t } = useTranslation();
  const { fieldProps, submit, isSaving, isSaved, hasChanges, errorMessage } = useNameForm();

  // In an effect, so that `hasChanges` is false before the screen closes.
  useEffect(() => {
    if (!isSaved) return;
    showToast(t('profile.name.saved'));
    navigation.goBack();
  }, [isSaved, navigation, t]);

  return (
    <Screen
      title={t('profile.name.title')}
      onBack={() => navigation.goBack()}
      footer={<Button label={t('common.save')} icon="check" loading={isSaving} onPress={submit} />}
    >
      <FormTextField {...fieldProps} label={t('onboarding.name')} hint={t('profile.name.hint')} />
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <DiscardChangesDialog hasChanges={hasChanges} />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { ProfileSections } from './ProfileSections';

/** The Profile of a person who has no worker tabs open. */
export function AccountScreen({ navigation }: RootScreenProps<'Account'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('profile.title')} onBack={() => navigation.goBack()}>
      <ProfileSections />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ProfileSections } from './ProfileSections';

export function ProfileScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('profile.title')}>
      <ProfileSections />
    </Screen>
  );
}

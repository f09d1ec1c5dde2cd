import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { getFirstName } from '../../components/getFirstName';
import { HeaderScreen } from '../../components/HeaderScreen';
import type { RootScreenProps } from '../../navigation/types';
import { useSession } from '../../session/SessionContext';
import { useSignOut } from '../../session/useSignOut';
import { ChoiceCard } from './ChoiceCard';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const { profile, selectWorkspace } = useSession();
  const signOut = useSignOut();

  return (
    <HeaderScreen
      title={t('onboarding.welcomeTitle', { name: getFirstName(profile.displayName) })}
      footer={<Button variant="text" label={t('auth.useAnotherAccount')} onPress={() => void signOut()} />}
    >
      <AppText variant="heading">{t('onboarding.welcomeQuestion')}</AppText>
      <ChoiceCard
        pictureId="worker"
        title={t('onboarding.joinTitle')}
        description={t('onboarding.joinBody')}
        onPress={() => selectWorkspace({ type: 'worker', initialTab: 'Scan' })}
      />
      <ChoiceCard
        pictureId="crane"
        title={t('onboarding.createTitle')}
        description={t('onboarding.createBody')}
        onPress={() => navigation.navigate('CreateOrganisation')}
      />
    </HeaderScreen>
  );
}

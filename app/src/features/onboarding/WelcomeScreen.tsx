import type { PictureId } from '@lanyard/domain/pictures/pictureLibrary';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HeaderScreen } from '../../components/HeaderScreen';
import { Icon } from '../../components/Icon';
import { PictureTile } from '../../components/PictureTile';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import type { RootScreenProps } from '../../navigation/types';
import { useSession } from '../../session/SessionContext';
import { useSignOut } from '../../session/useSignOut';

interface ChoiceCardProps {
  pictureId: PictureId;
  title: string;
  description: string;
  onPress: () => void;
}

function ChoiceCard({ pictureId, title, description, onPress }: ChoiceCardProps) {
  return (
    <Card onPress={onPress}>
      <Row>
        <PictureTile pictureId={pictureId} size={64} />
        <Stack gap="xs" fill>
          <AppText variant="cardTitle" maxFontSizeMultiplier={1.7}>
            {title}
          </AppText>
          <AppText color="textMuted">{description}</AppText>
        </Stack>
        <Icon name="chevron-right" color="textMuted" />
      </Row>
    </Card>
  );
}

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const { profile, selectWorkspace } = useSession();
  const signOut = useSignOut();
  const [firstName] = profile.displayName.split(' ');

  return (
    <HeaderScreen
      title={t('onboarding.welcomeTitle', { name: firstName })}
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

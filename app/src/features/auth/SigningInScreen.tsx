import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { AppText } from '../../components/AppText';
import { HeaderScreen } from '../../components/HeaderScreen';
import { Stack } from '../../components/Stack';
import { colors } from '../../theme/colors';
import { BrandHeader } from '../onboarding/BrandHeader';

export function SigningInScreen() {
  const { t } = useTranslation();
  return (
    <HeaderScreen headerContent={<BrandHeader />}>
      <Stack fill gap="lg" justify="center">
        <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.loading')} />
        <AppText role="heading" variant="title" align="center">
          {t('auth.signingIn')}
        </AppText>
      </Stack>
    </HeaderScreen>
  );
}

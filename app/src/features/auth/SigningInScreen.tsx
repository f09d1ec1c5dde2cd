import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { AppText } from '../../components/AppText';
import { HeaderScreen } from '../../components/HeaderScreen';
import { colors } from '../../theme/colors';
import { BrandHeader } from '../onboarding/BrandHeader';

export function SigningInScreen() {
  const { t } = useTranslation();
  return (
    <HeaderScreen headerContent={<BrandHeader />}>
      <AppText role="heading" variant="title" align="center">
        {t('auth.signingIn')}
      </AppText>
      <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.loading')} />
    </HeaderScreen>
  );
}

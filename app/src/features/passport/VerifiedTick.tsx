import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';

export function VerifiedTick() {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('passport.status.current')}>
      <Icon name="check-decagram" size={26} color="successText" />
    </View>
  );
}

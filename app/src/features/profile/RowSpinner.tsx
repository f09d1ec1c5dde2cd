import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../theme/colors';

export function RowSpinner() {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors.primaryText} />;
}

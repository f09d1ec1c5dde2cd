import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from '../../components/Banner';
import { PermissionDeniedError } from '../../services/pickers/PermissionDeniedError';
import { useRefusalText } from './useRefusalText';

export function PickerErrorBanner({ error }: { error: Error }) {
  const { t } = useTranslation();
  const refusalText = useRefusalText(error);

  if (error instanceof PermissionDeniedError) {
    return (
      <Banner
        tone="warning"
        icon="camera-off-outline"
        message={t('documents.choose.cameraDenied')}
        action={{ label: t('common.openSettings'), onPress: () => void Linking.openSettings() }}
      />
    );
  }
  return (
    <Banner
      tone="danger"
      title={refusalText?.title}
      message={refusalText?.message ?? t('documents.choose.pickFailed')}
    />
  );
}

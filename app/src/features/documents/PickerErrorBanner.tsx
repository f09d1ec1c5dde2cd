import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { PermissionDeniedError } from '../../services/pickers/PermissionDeniedError';
import { useServices } from '../../services/ServicesContext';
import { useRefusalText } from './useRefusalText';

export function PickerErrorBanner({ error }: { error: Error }) {
  const { t } = useTranslation();
  const { scanner } = useServices();
  const refusalText = useRefusalText(error);

  if (error instanceof PermissionDeniedError) {
    return (
      <Banner
        tone="warning"
        icon="camera-off-outline"
        message={t('documents.choose.cameraDenied')}
        action={{ label: t('common.openSettings'), onPress: () => void scanner.openSettings() }}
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

import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/showToast';
import { useServices } from '../../../services/ServicesContext';

/** Returns the function that reports a denied `permission` and offers the system settings. */
export function usePermissionToast(permission: 'camera' | 'microphone'): () => void {
  const { t } = useTranslation();
  const { scanner } = useServices();

  return () =>
    showToast(t(`modules.media.${permission}Denied`), {
      tone: 'danger',
      action: { label: t('common.openSettings'), onPress: () => void scanner.openSettings() },
    });
}

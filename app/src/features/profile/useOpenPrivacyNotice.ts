import { LINK_PATHS } from '@lanyard/domain/links';
import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/showToast';
import { useServices } from '../../services/ServicesContext';

/** Returns a function that opens the public privacy notice in the in-app browser. */
export function useOpenPrivacyNotice(): () => void {
  const { t } = useTranslation();
  const { publicOrigin } = useServices().settings;

  return () => {
    openBrowserAsync(publicOrigin + LINK_PATHS.privacy).catch(() =>
      showToast(t('errors.internal'), { tone: 'danger' }),
    );
  };
}

import type { TFunction } from 'i18next';
import { Linking } from 'react-native';
import { showToast } from '../../../components/showToast';

export function showPermissionToast(t: TFunction, permission: 'camera' | 'microphone'): void {
  showToast(t(`modules.media.${permission}Denied`), {
    tone: 'danger',
    action: { label: t('common.openSettings'), onPress: () => void Linking.openSettings() },
  });
}

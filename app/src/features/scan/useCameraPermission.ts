import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import type { CameraPermission } from '../../services/scanner/Scanner';
import { useServices } from '../../services/ServicesContext';

/** Asks on the first visit, and checks again when the worker returns from the settings. */
export function useCameraPermission(): CameraPermission {
  const { scanner } = useServices();
  const [permission, setPermission] = useState<CameraPermission>('undetermined');

  useFocusEffect(
    useCallback(() => {
      async function requestPermission(): Promise<CameraPermission> {
        const current = await scanner.getPermission();
        const answer = current === 'undetermined' ? await scanner.requestPermission() : current;
        // A dismissed prompt leaves the manual code as the way forward.
        return answer === 'granted' ? 'granted' : 'denied';
      }
      requestPermission().then(setPermission, () => setPermission('denied'));

      const subscription = AppState.addEventListener('change', async (state) => {
        if (state !== 'active') return;
        const current = await scanner.getPermission();
        if (current !== 'undetermined') setPermission(current);
      });
      return () => subscription.remove();
    }, [scanner]),
  );

  return permission;
}

import type { DraftContent } from '@lanyard/domain/entities/moduleDraft';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { DraftSession } from './DraftSession';

/**
 * Returns the whole content, for a screen that checks all of it. While another screen covers this one it
 * does not subscribe, so that typing there does not repeat the checks here.
 */
export function useFocusedContent(session: DraftSession): DraftContent {
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (onChange: () => void) => (isFocused ? session.store.subscribe(onChange) : () => undefined),
    [session, isFocused],
  );
  return useSyncExternalStore(subscribe, () => session.getDraft().content);
}

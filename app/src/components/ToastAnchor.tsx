import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useId, useState, useSyncExternalStore } from 'react';
import { View, type ViewProps } from 'react-native';
import { createMapStore } from './createMapStore';

/** The heights of the visible anchors by id. A sheet's anchor is added after its screen's, so it is last. */
const { useStore, setValue, deleteValue } = createMapStore<number>();

/** Returns the height of the topmost anchor. */
export function useToastOffset(): number {
  return useStore(({ valuesById }) => [...valuesById.values()].at(-1) ?? 0);
}

/** Unlike `useIsFocused`, it also works outside a navigator, where it returns true. */
function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribes = [
        navigation?.addListener('focus', listener),
        navigation?.addListener('blur', listener),
      ];
      return () => unsubscribes.forEach((unsubscribe) => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** A view on the bottom edge of a screen or a sheet. Toasts appear directly above it. */
export function ToastAnchor(viewProps: Omit<ViewProps, 'onLayout'>) {
  const id = useId();
  const isFocused = useIsScreenFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    return () => deleteValue(id);
  }, [id, isFocused]);

  useEffect(() => {
    if (isFocused) setValue(id, height);
  }, [id, isFocused, height]);

  return <View {...viewProps} onLayout={(event) => setHeight(event.nativeEvent.layout.height)} />;
}

import { useId, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createMapStore } from './createMapStore';

/** The content of each mounted portal by id, topmost last. */
const { useStore, setValue, deleteValue } = createMapStore<ReactNode>();

/** Renders `children` in `PortalHost`, so they see only the contexts that are provided above the host. */
export function Portal({ children }: { children: ReactNode }) {
  const id = useId();
  useLayoutEffect(() => setValue(id, children), [id, children]);
  useLayoutEffect(() => () => deleteValue(id), [id]);
  return null;
}

/** Stacks the portals above `children`. Screen readers reach only the topmost layer. */
export function PortalHost({ children }: { children: ReactNode }) {
  const contents = useStore((state) => state.valuesById);

  return (
    <>
      <View aria-hidden={contents.size > 0} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {[...contents].map(([id, content], index) => (
        <View
          key={id}
          aria-hidden={index < contents.size - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });

import { useId, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

/** The content of each mounted portal by id, topmost last. */
const usePortalStore = create<{ contents: Map<string, ReactNode> }>(() => ({ contents: new Map() }));

function updateContents(update: (contents: Map<string, ReactNode>) => void) {
  const contents = new Map(usePortalStore.getState().contents);
  update(contents);
  usePortalStore.setState({ contents });
}

/** Renders `children` in `PortalHost`, so they see only the contexts that are provided above the host. */
export function Portal({ children }: { children: ReactNode }) {
  const id = useId();
  useLayoutEffect(() => updateContents((contents) => contents.set(id, children)), [id, children]);
  useLayoutEffect(() => () => updateContents((contents) => contents.delete(id)), [id]);
  return null;
}

/** Stacks the portals above `children`. Screen readers reach only the topmost layer. */
export function PortalHost({ children }: { children: ReactNode }) {
  const { contents } = usePortalStore();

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

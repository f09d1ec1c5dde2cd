import { useState } from 'react';
import { Linking, Modal, Pressable, StyleSheet, View } from 'react-native';
import { createURL } from 'expo-linking';

import { DevPanel } from './DevPanel';
import { panelColors } from './panelColors';
import { PanelButton } from './PanelControls';

/** A handle at the screen's edge that opens the dev panel on a phone or a narrow window. */
export function DevPanelDrawer() {
  const [isOpen, setIsOpen] = useState(false);

  function openLink(url: string) {
    const { pathname, hash } = new URL(url);
    setIsOpen(false);
    void Linking.openURL(createURL(pathname.slice(1)) + hash);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label="Open the dev panel"
        hitSlop={12}
        style={styles.handle}
        onPress={() => setIsOpen(true)}
      />
      <Modal visible={isOpen} animationType="slide" onRequestClose={() => setIsOpen(false)}>
        <View style={styles.drawer}>
          <PanelButton label="← Back to the app" onPress={() => setIsOpen(false)} />
          <DevPanel getDevTools={() => globalThis.devTools} onOpenLink={openLink} />
        </View>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: 10,
    height: 56,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    opacity: 0.45,
    backgroundColor: panelColors.text,
  },
  drawer: {
    flex: 1,
    gap: 8,
    paddingHorizontal: 16,
    paddingTop: 60,
    paddingBottom: 32,
    backgroundColor: panelColors.page,
  },
});

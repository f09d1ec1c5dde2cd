import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { DevPanel } from '../panel/DevPanel';
import { panelColors } from '../panel/panelColors';

/** The app runs in an iframe, so its window, dialogs and sheets all have a phone's size. */
export function DesktopPreview() {
  const frameRef = useRef<HTMLIFrameElement>(null);

  function openLink(url: string) {
    const { pathname, search, hash } = new URL(url);
    // A new query string forces a load when only the fragment differs.
    frameRef.current?.setAttribute('src', `${pathname}${search || `?opened=${Date.now()}`}${hash}`);
  }

  return (
    <View style={styles.page}>
      <View style={styles.phone}>
        <iframe
          ref={frameRef}
          title="Lanyard"
          src={window.location.href}
          allow="camera; microphone; geolocation; autoplay; clipboard-write"
          style={{ flex: 1, border: 0 }}
        />
        <View style={[styles.hardware, styles.notch]} />
        <View style={[styles.hardware, styles.homeIndicator]} />
      </View>
      <View style={styles.panel}>
        <DevPanel
          getDevTools={() => frameRef.current?.contentWindow?.window.devTools}
          onOpenLink={openLink}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 40,
    padding: 16,
    backgroundColor: panelColors.page,
  },
  phone: {
    width: 410,
    height: '100%',
    maxHeight: 864,
    overflow: 'hidden',
    borderWidth: 10,
    borderRadius: 52,
    borderColor: panelColors.text,
    backgroundColor: panelColors.surface,
  },
  hardware: {
    position: 'absolute',
    alignSelf: 'center',
    borderRadius: 16,
    backgroundColor: panelColors.text,
    pointerEvents: 'none',
  },
  notch: { top: 10, width: 112, height: 30 },
  homeIndicator: { bottom: 8, width: 134, height: 5 },
  panel: { width: 320, height: '100%', maxHeight: 864 },
});

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../../components/IconButton';
import { colors } from '../../../theme/colors';
import { radii } from '../../../theme/radii';
import { usePlayer } from '../PlayerContext';
import { useNarrator } from './NarratorProvider';
import type { Script } from './script';

/** Makes `script` the one that the narrator reads, and stops the reading when it leaves the screen. */
export function ListenButton({ script }: { script: Script }) {
  const { t } = useTranslation();
  const { resolveMediaUri } = usePlayer();
  const narrator = useNarrator();
  const isFocused = useIsFocused();
  const isReading = useStore(narrator.store, (state) => state.isReading);
  const isAutomatic = useStore(narrator.store, (state) => state.isAutomatic);
  const applyScript = useEffectEvent(() => narrator.setScript(script, resolveMediaUri));
  // Choosing an answer builds an equal script, which must not restart the reading.
  const scriptJson = JSON.stringify(script);

  useEffect(() => {
    if (!isFocused) return;
    applyScript();
    return () => narrator.stop();
  }, [narrator, scriptJson, isFocused]);

  return (
    <View style={[styles.ring, isAutomatic && styles.automatic]}>
      <IconButton
        variant="filled"
        icon={isReading ? 'stop' : 'volume-high'}
        accessibilityLabel={t(isReading ? 'player.listen.stop' : 'player.listen.start')}
        onPress={() => (isReading ? narrator.turnOff() : narrator.turnOn())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { margin: -5, padding: 2, borderWidth: 3, borderRadius: radii.full, borderColor: colors.transparent },
  automatic: { borderColor: colors.primary },
});

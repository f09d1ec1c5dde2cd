import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { radii } from '../theme/radii';
import { AppText } from './AppText';
import { DirectionProvider } from './DirectionProvider';

/** The accessible name is `accessibilityLabel` and then the characters, spaced so that each is spoken. */
export function CodeTiles({ code, accessibilityLabel }: { code: string; accessibilityLabel: string }) {
  const characters = [...code];
  return (
    <View
      accessible
      role="img"
      aria-label={`${accessibilityLabel} ${characters.join(' ')}`}
      style={styles.container}
    >
      <DirectionProvider direction="ltr" style={styles.tiles}>
        {characters.map((character, index) => (
          <View key={index} style={styles.tile}>
            <AppText variant="title" color="secondary" maxFontSizeMultiplier={1.2}>
              {character}
            </AppText>
          </View>
        ))}
      </DirectionProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
  tiles: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  tile: {
    flex: 1,
    maxWidth: 46,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
});

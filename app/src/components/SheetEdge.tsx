import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { radii } from '../theme/radii';

/** By this height the corners have met the sides of the screen. */
const HEIGHT = 26;

/** The rounded top of the content sheet, as the last child of a coloured header. */
export function SheetEdge() {
  return (
    <View style={styles.clip}>
      <View style={styles.edge} />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { height: HEIGHT, overflow: 'hidden' },
  edge: { height: radii.sheet * 2, borderRadius: radii.sheet, backgroundColor: colors.background },
});

import { StyleSheet, View } from 'react-native';
import { colors, tones, type Tone } from '../theme/colors';
import { radii } from '../theme/radii';
import { Icon, type IconName } from './Icon';

export function IconTile({
  icon,
  tone = 'neutral',
  size = 44,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}) {
  const { text, surface } = tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[surface] }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.input },
});

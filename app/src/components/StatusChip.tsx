import { StyleSheet, View } from 'react-native';
import { colors, tones, type Tone } from '../theme/colors';
import { radii } from '../theme/radii';
import { spacing } from '../theme/spacing';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export function StatusChip({ tone, icon, label }: { tone: Tone; icon: IconName; label: string }) {
  const { text, surface } = tones[tone];
  // The outer row stops the chip from stretching in a column, without overriding a row's alignment.
  return (
    <View style={styles.container}>
      <View style={[styles.chip, { backgroundColor: colors[surface] }]}>
        <Icon inline name={icon} size={16} color={text} />
        <AppText variant="captionStrong" color={text}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.chip,
  },
});

import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors } from '../theme/colors';
import { radii } from '../theme/radii';
import { spacing } from '../theme/spacing';

interface QrCodeProps {
  value: string;
  accessibilityLabel: string;
  size?: number;
}

export function QrCode({ value, accessibilityLabel, size = 200 }: QrCodeProps) {
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.quietZone}>
      <QRCode value={value} size={size} color={colors.text} backgroundColor={colors.surface} />
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: {
    alignSelf: 'center',
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
});

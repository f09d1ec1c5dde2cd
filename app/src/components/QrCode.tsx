import { create as createQrCode, type BitMatrix } from 'qrcode';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../theme/colors';
import { radii } from '../theme/radii';
import { spacing } from '../theme/spacing';

interface QrCodeProps {
  value: string;
  accessibilityLabel: string;
  size?: number;
}

/** Returns SVG path data with a unit square for each dark module. */
function createPath({ data, size }: BitMatrix): string {
  return Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  ).join('');
}

export function QrCode({ value, accessibilityLabel, size = 200 }: QrCodeProps) {
  const modules = useMemo(() => createQrCode(value).modules, [value]);
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.quietZone}>
      <Svg width={size} height={size} viewBox={`0 0 ${modules.size} ${modules.size}`}>
        <Path d={createPath(modules)} fill={colors.text} />
      </Svg>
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

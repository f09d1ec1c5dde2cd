import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';

const INDICATORS = {
  live: { dotColor: colors.success, icon: 'access-point', iconColor: 'successText' },
  connecting: { dotColor: colors.warning, icon: 'sync', iconColor: 'warningText' },
  offline: { dotColor: colors.controlBorder, icon: 'wifi-off', iconColor: 'textSecondary' },
} as const;

/** Below this width, divided by the font scale, a label would break the title beside it. */
const MIN_WIDTH_FOR_LABEL = 360;

export function LiveStatus({ status }: { status: keyof typeof INDICATORS }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { dotColor, icon, iconColor } = INDICATORS[status];
  const label = t(`dashboard.${status}`);

  if (width / fontScale < MIN_WIDTH_FOR_LABEL) {
    return (
      <View accessible role="img" aria-label={label} style={styles.pill}>
        <Icon name={icon} size={18} color={iconColor} />
      </View>
    );
  }
  return (
    <Row gap="xs" style={styles.pill}>
      <View style={[styles.dot, { backgroundColor: dotColor }]} />
      <AppText variant="captionStrong" maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
  },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.full },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';

const DOT_COLORS = { live: colors.success, connecting: colors.warning, offline: colors.controlBorder };

export function LiveStatus({ status }: { status: keyof typeof DOT_COLORS }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.pill}>
      <View style={[styles.dot, { backgroundColor: DOT_COLORS[status] }]} />
      <AppText variant="captionStrong" maxFontSizeMultiplier={1.2}>
        {t(`dashboard.${status}`)}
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

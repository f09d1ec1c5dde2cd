import type { Passport } from '@lanyard/domain/passport/passport';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { useFormatters } from '../../i18n/useFormatters';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';

/** Keeps the three figures on one line. */
const MAX_CARD_FONT_SCALE = 1.35;
const STRIPE_HEIGHT = 12;
const STRIPE_PITCH = 30;
/** Enough for a tablet. The card clips the rest. */
const STRIPE_COUNT = 48;
const STRIPES_PATH = Array.from(
  { length: STRIPE_COUNT },
  (_, index) => `M${index * STRIPE_PITCH} 0h15l-8 ${STRIPE_HEIGHT}h-15z`,
).join('');

function Gradient() {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.secondaryLight} />
            <Stop offset="1" stopColor={colors.secondaryDark} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

function Figure({ value, label }: { value: string; label: string }) {
  return (
    <Stack accessible gap="none" align="flex-start">
      <AppText variant="heading" color="textInverse" maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}>
        {value}
      </AppText>
      <AppText variant="caption" color="onSecondaryMuted" maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}>
        {label}
      </AppText>
    </Stack>
  );
}

export function PassCard({ name, passport }: { name: string; passport: Passport }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { currentEntries, groups } = passport;
  const latestDate = currentEntries[0]?.completion.completedDate;

  return (
    <View style={styles.card}>
      <Gradient />
      <View style={styles.slot} />
      <Stack gap="lg" style={styles.content}>
        <Row>
          <Avatar name={name} size={64} variant="orange" />
          <Stack fill gap="none" align="flex-start">
            <AppText variant="caption" color="onSecondaryAccent" maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}>
              {t('passport.card.label')}
            </AppText>
            <AppText variant="title" color="textInverse" maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}>
              {name}
            </AppText>
          </Stack>
        </Row>
        <Row wrap gap="xl" align="flex-start">
          <Figure value={formatNumber(currentEntries.length)} label={t('passport.card.verified')} />
          <Figure
            value={formatNumber(groups.length)}
            label={t('passport.card.employers', { count: groups.length })}
          />
          {latestDate && <Figure value={formatDate(latestDate, 'short')} label={t('passport.card.latest')} />}
        </Row>
      </Stack>
      <View aria-hidden>
        <Svg width="100%" height={STRIPE_HEIGHT}>
          <Path d={STRIPES_PATH} fill={colors.primary} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.media, backgroundColor: colors.secondary },
  slot: {
    alignSelf: 'center',
    width: 64,
    height: 10,
    marginTop: 14,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  content: { paddingHorizontal: spacing.screen, paddingVertical: 14 },
});

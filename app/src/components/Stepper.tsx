import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors } from '../theme/colors';
import { radii } from '../theme/radii';
import { sizes, spacing } from '../theme/spacing';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface StepperProps {
  labels: readonly string[];
  currentIndex: number;
  onSelect?: (index: number) => void;
}

/** Below this width, divided by the font scale, only the current step keeps its label. */
const MIN_WIDTH_FOR_ALL_LABELS = 360;

export function Stepper({ labels, currentIndex, onSelect }: StepperProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const showsAllLabels = width / fontScale >= MIN_WIDTH_FOR_ALL_LABELS;

  return (
    <View role="tablist" style={styles.stepper}>
      {labels.map((label, index) => {
        const isCurrent = index === currentIndex;
        return (
          <Touchable
            key={label}
            role="tab"
            aria-label={t('common.stepLabel', { label, number: index + 1, total: labels.length })}
            aria-selected={isCurrent}
            disabled={!onSelect}
            onPress={() => onSelect?.(index)}
            style={styles.step}
          >
            <View
              style={[styles.badge, index < currentIndex && styles.previous, isCurrent && styles.current]}
            >
              <AppText
                variant="captionStrong"
                color={isCurrent ? 'textInverse' : 'textSecondary'}
                allowFontScaling={false}
              >
                {index + 1}
              </AppText>
            </View>
            {(isCurrent || showsAllLabels) && (
              <AppText
                variant={isCurrent ? 'captionStrong' : 'caption'}
                color={isCurrent ? 'secondary' : 'textMuted'}
                numberOfLines={1}
              >
                {label}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xs },
  step: {
    minWidth: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
  },
  badge: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.borderStrong,
  },
  previous: { borderColor: colors.secondary },
  current: { borderColor: colors.secondary, backgroundColor: colors.secondary },
});

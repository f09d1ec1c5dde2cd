import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { radii } from '../theme/radii';
import { getProgressProps } from './progressProps';
import { Row } from './Row';

interface SegmentedProgressProps {
  segmentCount: number;
  filledCount: number;
  accessibilityLabel: string;
}

/** Memoised, because a step changes one of up to 60 segments. */
const Segment = memo(function Segment({ isFilled }: { isFilled: boolean }) {
  return <View style={[styles.segment, isFilled && styles.filled]} />;
});

export function SegmentedProgress({ segmentCount, filledCount, accessibilityLabel }: SegmentedProgressProps) {
  return (
    <Row
      {...getProgressProps(accessibilityLabel, filledCount / segmentCount)}
      gap="xs"
      style={segmentCount > 12 && styles.dense}
    >
      {Array.from({ length: segmentCount }, (_, index) => (
        <Segment key={index} isFilled={index < filledCount} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dense: { gap: 1 },
  segment: { flex: 1, height: 6, borderRadius: radii.full, backgroundColor: colors.border },
  filled: { backgroundColor: colors.primary },
});

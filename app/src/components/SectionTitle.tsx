import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/spacing';
import { AppText } from './AppText';
import { Row } from './Row';

export function SectionTitle({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <Row gap="sm" justify="space-between" wrap style={styles.row}>
      <AppText role="heading" aria-level={2} variant="cardTitle">
        {title}
      </AppText>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginTop: spacing.xs } });

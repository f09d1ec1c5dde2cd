import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { spacing } from '../theme/spacing';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface DetailRowProps {
  label: string;
  /** Omit for a note that has only an icon and a sentence. */
  value?: string;
  valueColor?: ColorName;
  icon?: IconName;
  selectable?: boolean;
}

export function DetailRow({ label, value, valueColor, icon, selectable }: DetailRowProps) {
  return (
    <Row align="flex-start" accessible={!selectable}>
      {icon && <Icon inline name={icon} size={22} color="textMuted" />}
      <Row fill wrap gap="none" justify="space-between">
        <AppText color="textMuted" style={value !== undefined && styles.label}>
          {label}
        </AppText>
        {value !== undefined && (
          <AppText variant="bodyStrong" color={valueColor} selectable={selectable}>
            {value}
          </AppText>
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { paddingEnd: spacing.md } });

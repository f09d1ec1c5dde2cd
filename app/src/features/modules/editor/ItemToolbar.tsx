import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { spacing } from '../../../theme/spacing';
import type { ItemCommand } from './useItemCommands';

/** The last row of an expanded step or question. */
export function ItemToolbar({ commands, children }: { commands: ItemCommand[]; children: ReactNode }) {
  return (
    <Row wrap gap="none" justify="space-between" style={styles.toolbar}>
      {children}
      <Row gap="none">
        {commands.map(({ name, label, icon, isEnabled, run }) => (
          <IconButton
            key={name}
            icon={icon}
            color={name === 'delete' ? 'dangerText' : 'textSecondary'}
            accessibilityLabel={label}
            disabled={!isEnabled}
            onPress={run}
          />
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginVertical: -spacing.xs, marginEnd: -spacing.sm },
});

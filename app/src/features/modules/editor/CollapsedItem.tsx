import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { sizes, spacing } from '../../../theme/spacing';
import type { ItemCommand } from './useItemCommands';

/** Fixed, so that the list can calculate where an item is. */
export const COLLAPSED_ITEM_HEIGHT = 68;

interface CollapsedItemProps {
  /** Such as "Step 2". */
  name: string;
  text: string;
  language: string;
  leading: ReactNode;
  hasBlocker: boolean;
  hasWarning?: boolean;
  commands: ItemCommand[];
  onExpand: () => void;
}

export function CollapsedItem({
  name,
  text,
  language,
  leading,
  hasBlocker,
  hasWarning,
  commands,
  onExpand,
}: CollapsedItemProps) {
  const { t } = useTranslation();
  const flag = (hasBlocker && 'blocker') || (hasWarning && 'warning');
  const label = [text ? `${name}: ${text}` : name, flag && t(`modules.editor.${flag}Flag`)]
    .filter(Boolean)
    .join(', ');

  return (
    <Card padding="none">
      <Row gap="none" align="stretch" style={styles.row}>
        <Sortable.Handle style={styles.handle}>
          <Icon name="drag-vertical" color="textMuted" />
        </Sortable.Handle>
        <Touchable
          aria-label={label}
          aria-expanded={false}
          accessibilityActions={commands
            .filter(({ isEnabled }) => isEnabled)
            .map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            commands.find(({ name }) => name === nativeEvent.actionName)?.run()
          }
          onPress={onExpand}
          style={styles.summary}
        >
          {leading}
          <Stack fill>
            <AppText
              variant="bodyStrong"
              color={text ? 'text' : 'textMuted'}
              language={text ? language : undefined}
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {text || name}
            </AppText>
          </Stack>
          {flag === 'blocker' && <Icon name="alert-circle-outline" size={20} color="dangerText" />}
          {flag === 'warning' && <Icon name="alert-outline" size={20} color="warningText" />}
          <Icon name="chevron-down" color="textMuted" />
        </Touchable>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { height: COLLAPSED_ITEM_HEIGHT },
  handle: {
    width: sizes.touchTarget,
    height: COLLAPSED_ITEM_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingEnd: spacing.md },
});

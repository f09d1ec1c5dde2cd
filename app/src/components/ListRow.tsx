import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/spacing';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { PictureTile } from './PictureTile';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The language in which a screen reader speaks `title`. */
  language?: string;
  pictureId?: string | null;
  icon?: IconName;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. Not for controls: use `action`. */
  trailing?: ReactNode;
  /** A control beside the row, outside its touch target. */
  action?: ReactNode;
  /** Extra lines under the subtitle, such as chips or a progress bar. */
  children?: ReactNode;
  destructive?: boolean;
  onPress?: () => void;
  /** Defaults to the row's visible text. */
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  language,
  pictureId,
  icon,
  leading,
  trailing,
  action,
  children,
  destructive,
  onPress,
  accessibilityLabel,
}: ListRowProps) {
  const hasChevron = Boolean(onPress) && trailing === undefined && !action && !destructive;
  const content = (
    <>
      {leading}
      {pictureId !== undefined && <PictureTile pictureId={pictureId} size={44} />}
      {icon && <IconTile icon={icon} tone={destructive ? 'danger' : 'neutral'} />}
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          color={destructive ? 'dangerText' : 'text'}
          accessibilityLanguage={language}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
        {children ? <View style={styles.extra}>{children}</View> : null}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {hasChevron && <Icon name="chevron-right" color="textMuted" />}
    </>
  );

  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  row: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  extra: { marginTop: spacing.xs, gap: spacing.xs },
  trailing: { maxWidth: '45%' },
});

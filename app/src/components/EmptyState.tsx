import type { PictureId } from '@lanyard/domain/pictures/pictureLibrary';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { radii } from '../theme/radii';
import { spacing } from '../theme/spacing';
import { AppText } from './AppText';
import type { Action } from './Banner';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Picture } from './Picture';
import { Stack } from './Stack';
import { useIsShortScreen } from './useIsShortScreen';

interface EmptyStateProps {
  pictureId: PictureId;
  title: string;
  message?: string;
  action?: Action & { icon?: IconName; loading?: boolean };
  /** For use inside a card, a sheet or a section. */
  compact?: boolean;
  /** Rendered under the action. */
  children?: ReactNode;
}

const SHORT_SCREEN_PICTURE_SCALE = 0.55;

export function EmptyState({ pictureId, title, message, action, compact, children }: EmptyStateProps) {
  const isShortScreen = useIsShortScreen();
  const diameter = (compact ? 104 : 176) * (isShortScreen ? SHORT_SCREEN_PICTURE_SCALE : 1);
  return (
    <Stack
      gap={compact || isShortScreen ? 'md' : 'xl'}
      justify="center"
      style={[styles.container, !compact && styles.grown]}
    >
      <View style={[styles.circle, { width: diameter, height: diameter }]}>
        <Picture pictureId={pictureId} size={diameter * 0.58} />
      </View>
      <Stack gap={compact ? 'xs' : 'sm'}>
        <AppText role="heading" aria-level={2} variant={compact ? 'cardTitle' : 'title'} align="center">
          {title}
        </AppText>
        {message ? (
          <AppText variant={compact ? 'body' : 'bodyLarge'} color="textMuted" align="center">
            {message}
          </AppText>
        ) : null}
      </Stack>
      {Boolean(action ?? children) && (
        <Stack gap="sm">
          {action && <Button {...action} compact={compact} variant={compact ? 'secondary' : 'primary'} />}
          {children}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.lg },
  grown: { flexGrow: 1 },
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primarySoft,
  },
});

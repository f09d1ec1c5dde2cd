import { StyleSheet } from 'react-native';
import { colors, tones, type Tone } from '../theme/colors';
import { radii } from '../theme/radii';
import { spacing } from '../theme/spacing';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Touchable } from './Touchable';
import { useIosAnnouncement } from './useIosAnnouncement';

export interface Action {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  action?: Action;
}

const defaultIcons: Record<Tone, IconName> = {
  neutral: 'information-outline',
  primary: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

export function Banner({ tone, message, title, icon = defaultIcons[tone], action }: BannerProps) {
  const { text, surface } = tones[tone];
  useIosAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      gap="sm"
      justify="flex-end"
      wrap
      rowGap="none"
      style={[styles.banner, { backgroundColor: colors[surface] }]}
    >
      <Row gap="sm" align="flex-start" style={styles.content}>
        <Icon inline name={icon} size={20} color={text} />
        <Stack fill gap="none">
          {title ? (
            <AppText variant="bodyStrong" color={text}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="caption" color={text} style={styles.message}>
            {message}
          </AppText>
        </Stack>
      </Row>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="captionStrong" color={text} align="center" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: radii.input },
  // An action that does not fit beside `flexBasis` wraps below the message.
  content: { flexGrow: 1, flexBasis: '65%', paddingVertical: 10 },
  message: { paddingTop: 1 },
  action: { minWidth: 48, maxWidth: '100%', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});

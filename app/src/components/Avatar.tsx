import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { radii } from '../theme/radii';
import { AppText } from './AppText';
import { getInitials } from './getInitials';
import { Icon } from './Icon';

const variants = {
  soft: { fill: 'infoSoft', content: 'secondary' },
  orange: { fill: 'header', content: 'text' },
  navy: { fill: 'secondary', content: 'textInverse' },
} as const;

interface AvatarProps {
  name: string;
  size?: number;
  variant?: keyof typeof variants;
}

/** Hidden from screen readers: the name beside it, or the enclosing button, carries the label. */
export function Avatar({ name, size = 44, variant = 'soft' }: AvatarProps) {
  const { fill, content } = variants[variant];
  const initials = getInitials(name);
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: colors[fill] }]}>
      {initials ? (
        <AppText
          variant="bodyStrong"
          color={content}
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.56 }}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name="account" size={size * 0.55} color={content} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});

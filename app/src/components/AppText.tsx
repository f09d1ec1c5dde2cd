import { getTextDirection } from '@lanyard/domain/languages';
import { Children, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, type ColorName } from '../theme/colors';
import { getMaxFontScale, getTextStyle, type TextVariant } from '../theme/typography';
import { useDirection } from './DirectionProvider';
import { isolateLeftToRight } from './isolateLeftToRight';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'start' | 'center';
  /** The language of this block when it can differ from the interface language. */
  language?: string;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  language,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const layoutDirection = useDirection();
  const direction = language ? getTextDirection(language) : layoutDirection;

  return (
    <Text
      accessibilityLanguage={language}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...textProps}
      style={[
        styles.text,
        getTextStyle(variant, getPlainText(children)),
        // Android aligns text by `direction`, iOS by `writingDirection`.
        { color: colors[color], direction, writingDirection: direction },
        align === 'center' && styles.centered,
        style,
      ]}
    >
      {direction === 'rtl' && isLeftToRightText(children) ? isolateLeftToRight(children) : children}
    </Text>
  );
}

const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

function isLeftToRightText(children: ReactNode): children is string {
  return typeof children === 'string' && !RIGHT_TO_LEFT_PATTERN.test(children);
}

function getPlainText(children: ReactNode): string {
  return Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});

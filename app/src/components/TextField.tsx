import { getTextDirection } from '@lanyard/domain/languages';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '../theme/colors';
import { sizes, spacing } from '../theme/spacing';
import { fontFamilies, MAX_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { useDirection } from './DirectionProvider';
import { Field, fieldStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** Shows "12 / 300". Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  /** The language of the typed text, which sets its direction. */
  language?: string;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  characterLimit,
  language,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const layoutDirection = useDirection();
  const direction = language ? getTextDirection(language) : layoutDirection;
  const characterCount = inputProps.value?.length ?? 0;
  const isOverLimit = characterLimit !== undefined && characterCount > characterLimit;

  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          (Boolean(error) || isOverLimit) && fieldStyles.invalid,
          inputProps.editable === false && fieldStyles.disabled,
        ]}
      >
        <View style={[styles.row, icon && styles.rowWithIcon]}>
          {icon && <Icon name={icon} size={22} color="textMuted" />}
          <TextInput
            aria-label={label}
            accessibilityHint={error ?? hint}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.primaryText}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            // iOS keeps the caret above the keyboard only when the enclosing view does the scrolling.
            scrollEnabled={false}
            {...inputProps}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              // Unlike Text, TextInput does not mirror `textAlign`.
              { writingDirection: direction, textAlign: direction === 'rtl' ? 'right' : 'left' },
              inputProps.multiline && styles.multiline,
              style,
            ]}
          />
          {trailing}
        </View>
        {characterLimit !== undefined && (
          <View style={styles.counter}>
            <AppText variant="caption" color={isOverLimit ? 'dangerText' : 'textSecondary'} language="en">
              {`${characterCount} / ${characterLimit}`}
            </AppText>
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  rowWithIcon: { paddingStart: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    fontFamily: fontFamilies['400'],
    fontSize: 16,
    color: colors.text,
    // The enclosing box draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, lineHeight: 22, textAlignVertical: 'top' },
  counter: { alignItems: 'flex-end', paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});

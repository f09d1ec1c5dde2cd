import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/spacing';
import { AppText } from './AppText';
import { Field, fieldStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

export interface PickerBaseProps extends FieldProps {
  placeholder?: string;
  disabled?: boolean;
}

interface PickerFieldProps extends PickerBaseProps {
  valueText: string | undefined;
  icon?: IconName;
  onPress: () => void;
  onClear?: () => void;
}

/** An input-shaped button that opens a picker. Its accessible name is "label: value". */
export function PickerField({
  valueText,
  placeholder,
  disabled,
  icon = 'chevron-down',
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps) {
  const { t } = useTranslation();
  const { label, error } = fieldProps;
  const shownText = valueText || (placeholder ?? t('common.choose'));
  const isClearable = Boolean(valueText) && !disabled && onClear !== undefined;

  return (
    <Field {...fieldProps}>
      <View
        style={[
          fieldStyles.box,
          styles.box,
          Boolean(error) && fieldStyles.invalid,
          disabled && fieldStyles.disabled,
        ]}
      >
        <Touchable
          aria-label={`${label}: ${shownText}`}
          disabled={disabled}
          onPress={onPress}
          style={styles.button}
        >
          <AppText
            color={valueText && !disabled ? 'text' : 'textSecondary'}
            numberOfLines={2}
            style={styles.value}
          >
            {shownText}
          </AppText>
          {!isClearable && <Icon name={icon} size={22} color="textMuted" />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon="close-circle"
            color="textMuted"
            accessibilityLabel={t('common.clearField', { label })}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center' },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  value: { flex: 1, fontSize: 16 },
});

import { useState } from 'react';
import { OptionSheet, type SelectOption } from './OptionSheet';
import { PickerField, type PickerBaseProps } from './PickerField';

interface SelectFieldProps<Value extends string> extends PickerBaseProps {
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Adds a clear button while a value is selected. */
  onClear?: () => void;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...pickerProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...pickerProps}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={pickerProps.label}
          options={options}
          selectedValues={value === null ? [] : [value]}
          onSelect={(selectedValue) => {
            setIsOpen(false);
            onChange(selectedValue);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

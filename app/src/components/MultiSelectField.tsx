import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { OptionSheet, type SelectOption } from './OptionSheet';
import { PickerField, type PickerBaseProps } from './PickerField';

interface MultiSelectFieldProps<Value extends string> extends PickerBaseProps {
  options: readonly SelectOption<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function MultiSelectField<Value extends string>({
  options,
  values,
  onChange,
  ...pickerProps
}: MultiSelectFieldProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const selectedLabels = options
    .filter((option) => values.includes(option.value))
    .map((option) => option.label);

  function toggleValue(toggledValue: Value) {
    onChange(
      values.includes(toggledValue)
        ? values.filter((value) => value !== toggledValue)
        : [...values, toggledValue],
    );
  }

  return (
    <>
      <PickerField {...pickerProps} valueText={selectedLabels.join(', ')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          multiple
          title={pickerProps.label}
          options={options}
          selectedValues={values}
          onSelect={toggleValue}
          onClose={closeSheet}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
        />
      )}
    </>
  );
}

import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Calendar } from './Calendar';
import { PickerField, type PickerBaseProps } from './PickerField';
import { Sheet } from './Sheet';
import { useCalendarFormat } from './useCalendarFormat';

/** Every date is a YYYY-MM-DD string; `minDate` and `maxDate` are inclusive. */
interface DateFieldProps extends PickerBaseProps {
  value: string | null;
  onChange: (value: string | null) => void;
  minDate?: string;
  maxDate?: string;
  clearable?: boolean;
}

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  clearable = true,
  ...pickerProps
}: DateFieldProps) {
  const { t } = useTranslation();
  const format = useCalendarFormat();
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date: string) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        placeholder={t('common.chooseDate')}
        {...pickerProps}
        icon="calendar-blank-outline"
        valueText={value ? format.shortDay.format(parseISO(value)) : undefined}
        onPress={() => setIsOpen(true)}
        onClear={clearable ? () => onChange(null) : undefined}
      />
      <Sheet visible={isOpen} title={pickerProps.label} onClose={() => setIsOpen(false)}>
        <Calendar value={value} minDate={minDate} maxDate={maxDate} onSelect={selectDate} />
      </Sheet>
    </>
  );
}

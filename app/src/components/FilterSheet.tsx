import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { DateField } from './DateField';
import { Sheet } from './Sheet';

interface DateRange {
  fromDate: string | null;
  toDate: string | null;
}

interface FilterSheetProps {
  visible: boolean;
  dateRange: DateRange;
  /** The label of the button that closes the sheet. */
  doneLabel: string;
  onChangeDateRange: (changes: Partial<DateRange>) => void;
  /** Absent while no filter is set. */
  onClear?: () => void;
  onClose: () => void;
  /** The fields above the date range. */
  children: ReactNode;
}

export function FilterSheet({
  visible,
  dateRange: { fromDate, toDate },
  doneLabel,
  onChangeDateRange,
  onClear,
  onClose,
  children,
}: FilterSheetProps) {
  const { t } = useTranslation();
  const dateProps = { clearable: true, placeholder: t('filters.anyDate') };

  const footer = (
    <>
      {onClear && <Button variant="text" label={t('filters.clear')} onPress={onClear} />}
      <Button label={doneLabel} onPress={onClose} />
    </>
  );

  return (
    <Sheet visible={visible} title={t('filters.title')} footer={footer} onClose={onClose}>
      {children}
      <DateField
        {...dateProps}
        label={t('filters.fromDate')}
        value={fromDate}
        maxDate={toDate ?? undefined}
        onChange={(date) => onChangeDateRange({ fromDate: date })}
      />
      <DateField
        {...dateProps}
        label={t('filters.toDate')}
        value={toDate}
        minDate={fromDate ?? undefined}
        onChange={(date) => onChangeDateRange({ toDate: date })}
      />
    </Sheet>
  );
}

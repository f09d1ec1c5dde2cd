import { useTranslation } from 'react-i18next';

import { ChoiceChip } from '../../components/ChoiceChip';
import { Field } from '../../components/Field';
import { toOptions } from '../../components/OptionSheet';
import { Row } from '../../components/Row';
import { SelectField } from '../../components/SelectField';

/** Not a valid id, so it cannot clash with one. */
export const NOT_SURE = '?';

const MAX_CHIP_COUNT = 8;

interface ChoiceFieldProps {
  label: string;
  choices: { id: string; name: string }[];
  value: string | null;
  error?: string;
  onChange: (value: string) => void;
}

/** Offers `choices` and "Not sure": as chips when they are few, else as a searchable list. */
export function ChoiceField({ label, choices, value, error, onChange }: ChoiceFieldProps) {
  const { t } = useTranslation();
  const options = [...toOptions(choices), { value: NOT_SURE, label: t('scan.join.notSure') }];

  if (options.length > MAX_CHIP_COUNT) {
    return <SelectField label={label} options={options} value={value} error={error} onChange={onChange} />;
  }
  return (
    <Field label={label} error={error}>
      <Row wrap gap="sm" rowGap="none" role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <ChoiceChip
            key={option.value}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

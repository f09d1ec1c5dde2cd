import { pressButton } from '@lanyard/dev/testing/app/pressButton';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import '../i18n/i18n';
import { createZodResolver } from './createZodResolver';
import { Button } from './Button';
import { DateField } from './DateField';
import { DesignProvider } from './DesignProvider';
import { FormTextField } from './FormTextField';
import { SelectField } from './SelectField';

function renderField(field: ReactElement) {
  render(<DesignProvider direction="ltr">{field}</DesignProvider>);
}

describe('DateField', () => {
  it('reports the chosen day as YYYY-MM-DD', async () => {
    const onChange = jest.fn();
    renderField(<DateField label="Due" value="2028-01-31" onChange={onChange} />);

    await pressButton('Due: 31 Jan 2028');
    await pressButton('Next month');
    fireEvent.press(screen.getByRole('radio', { name: '29 February 2028' }));

    expect(onChange).toHaveBeenCalledWith('2028-02-29');
  });

  it('disables the days before minDate', async () => {
    renderField(<DateField label="Due" value="2028-01-31" minDate="2028-01-20" onChange={jest.fn()} />);

    await pressButton('Due: 31 Jan 2028');

    expect(await screen.findByRole('radio', { name: '19 January 2028' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: '20 January 2028' })).toBeEnabled();
  });

  it('reports null when cleared', async () => {
    const onChange = jest.fn();
    renderField(<DateField label="Due" value="2028-01-31" onChange={onChange} />);

    await pressButton('Clear Due');

    expect(onChange).toHaveBeenCalledWith(null);
  });
});

describe('SelectField', () => {
  it('filters options regardless of accents', async () => {
    const names = ['Ana', 'Ben', 'Chen', 'Dev', 'Eli', 'Fatima', 'Gus', 'Nguyễn'];
    const options = names.map((name) => ({ value: name, label: name }));
    renderField(<SelectField label="Worker" options={options} value={null} onChange={jest.fn()} />);

    await pressButton('Worker: Choose');
    fireEvent.changeText(await screen.findByLabelText('Search'), 'nguyen');

    expect(screen.getByRole('radio')).toHaveAccessibleName('Nguyễn');
  });
});

describe('FormTextField', () => {
  const schema = z.object({ name: z.string().min(1, 'common.errorMessage') });

  function NameForm() {
    const { control, trigger } = useForm({
      resolver: createZodResolver(schema),
      defaultValues: { name: '' },
    });
    return (
      <>
        <FormTextField control={control} name="name" label="Name" />
        <Button label="Save" onPress={trigger} />
      </>
    );
  }

  it('translates the error key of the schema', async () => {
    renderField(<NameForm />);

    await pressButton('Save');

    expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  });
});

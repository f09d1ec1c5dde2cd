import { accessSchema } from '@lanyard/domain/api/people';
import type { Role } from '@lanyard/domain/entities/membership';
import type { Site } from '@lanyard/domain/entities/site';
import type { ParseKeys } from 'i18next';
import { useController, useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { createZodResolver } from '../../../components/createZodResolver';
import { Field } from '../../../components/Field';
import { MultiSelectField } from '../../../components/MultiSelectField';
import { OptionRow } from '../../../components/OptionRow';
import { toOptions } from '../../../components/OptionSheet';
import { Stack } from '../../../components/Stack';

type Access = z.infer<typeof accessSchema>;

interface AccessFieldsProps {
  control: Control<Access>;
  sites: Site[];
  /** Also asks where a worker will work. */
  hasWorkSites?: boolean;
}

const ROLES: Role[] = ['worker', 'supervisor', 'admin'];

export function useAccessForm(defaultValues: Access) {
  return useForm({ resolver: createZodResolver(accessSchema), defaultValues });
}

export function AccessFields({ control, sites, hasWorkSites }: AccessFieldsProps) {
  const { t } = useTranslation();
  const { field: role } = useController({ control, name: 'role' });
  const { field: siteIds, fieldState } = useController({ control, name: 'siteIds' });
  const hasSites = (value: Role) => value === 'supervisor' || (hasWorkSites && value === 'worker');
  const errorKey = fieldState.error?.message;

  function selectRole(value: Role) {
    role.onChange(value);
    // A hidden field could not show its error.
    if (!hasSites(value)) siteIds.onChange([]);
  }

  return (
    <Stack gap="lg">
      <Field label={t('people.access.role')}>
        <Stack gap="sm" role="radiogroup" aria-label={t('people.access.role')}>
          {ROLES.map((value) => (
            <OptionRow
              key={value}
              label={t(`people.roles.${value}`)}
              description={t(`people.roleHints.${value}`)}
              selected={value === role.value}
              onPress={() => selectRole(value)}
            />
          ))}
        </Stack>
      </Field>
      {hasSites(role.value) && (
        <MultiSelectField
          label={t(role.value === 'supervisor' ? 'people.access.supervisedSites' : 'people.access.workSites')}
          options={toOptions(sites)}
          values={siteIds.value}
          onChange={siteIds.onChange}
          error={errorKey && t(errorKey as ParseKeys)}
        />
      )}
    </Stack>
  );
}

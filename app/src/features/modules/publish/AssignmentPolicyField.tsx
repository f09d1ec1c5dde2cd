import type { AssignmentPolicy } from '@lanyard/domain/api/modules';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { OptionRow } from '../../../components/OptionRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { Stack } from '../../../components/Stack';

const POLICIES: AssignmentPolicy[] = ['move', 'retrain', 'keep'];

interface AssignmentPolicyFieldProps {
  assignmentCount: number;
  value: AssignmentPolicy;
  onChange: (policy: AssignmentPolicy) => void;
}

export function AssignmentPolicyField({ assignmentCount, value, onChange }: AssignmentPolicyFieldProps) {
  const { t } = useTranslation();
  const title = t('modules.policy.title', { count: assignmentCount });

  return (
    <>
      <SectionTitle title={title} />
      <Stack gap="sm" role="radiogroup" aria-label={title}>
        {POLICIES.map((policy) => (
          <OptionRow
            key={policy}
            label={t(`modules.policy.${policy}`)}
            description={t(`modules.policy.${policy}Effect`)}
            selected={policy === value}
            onPress={() => onChange(policy)}
          />
        ))}
      </Stack>
      <AppText variant="caption" color="textMuted">
        {t('modules.policy.completionsKept')}
      </AppText>
    </>
  );
}

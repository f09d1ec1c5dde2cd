import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/SelectField';

interface VersionFieldProps {
  latestVersion: number;
  value: number;
  onChange: (version: number) => void;
}

export function VersionField({ latestVersion, value, onChange }: VersionFieldProps) {
  const { t } = useTranslation();
  const options = Array.from({ length: latestVersion }, (_, index) => {
    const version = latestVersion - index;
    const label = t(index === 0 ? 'assignments.form.latestVersion' : 'assignments.form.versionOption', {
      version,
    });
    return { value: String(version), label };
  });
  return (
    <SelectField
      label={t('assignments.form.version')}
      options={options}
      value={String(value)}
      onChange={(version) => onChange(Number(version))}
    />
  );
}

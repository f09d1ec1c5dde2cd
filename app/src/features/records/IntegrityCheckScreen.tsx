import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { CheckFailed } from './integrity/CheckFailed';
import { CheckPassed } from './integrity/CheckPassed';
import { CheckProgress } from './integrity/CheckProgress';
import { useIntegrityCheck, type IntegrityCheck } from './integrity/useIntegrityCheck';

function CheckContent({ check }: { check: IntegrityCheck }) {
  if (!check.isFinished) return <CheckProgress check={check} />;
  return check.findings.length > 0 ? (
    <CheckFailed findings={check.findings} />
  ) : (
    <CheckPassed check={check} />
  );
}

function CheckAction({ check, onClose }: { check: IntegrityCheck; onClose: () => void }) {
  const { t } = useTranslation();
  if (check.isFinished) return <Button label={t('common.done')} onPress={onClose} />;
  if (check.error)
    return <Button label={t('records.integrity.resume')} icon="refresh" onPress={check.resume} />;
  return <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />;
}

export function IntegrityCheckScreen({ navigation }: RootScreenProps<'IntegrityCheck'>) {
  const { t } = useTranslation();
  const check = useIntegrityCheck();
  const goBack = () => navigation.goBack();

  return (
    <Screen
      title={t('records.integrity.title')}
      onBack={goBack}
      footer={<CheckAction check={check} onClose={goBack} />}
    >
      <CheckContent check={check} />
    </Screen>
  );
}

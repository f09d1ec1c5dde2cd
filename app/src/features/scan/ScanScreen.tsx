import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useKeyboardVisible } from '../../components/useKeyboardVisible';
import { useServices } from '../../services/ServicesContext';
import { codeInputStyle } from '../../theme/typography';
import { useCameraPermission } from './useCameraPermission';
import { useCodeEntry } from './useCodeEntry';
import { Viewfinder } from './Viewfinder';

function CameraDeniedNotice() {
  const { t } = useTranslation();
  const { scanner } = useServices();
  return (
    <Card padding="list">
      <EmptyState
        compact
        pictureId="camera"
        title={t('scan.camera.deniedTitle')}
        message={t('scan.camera.deniedMessage')}
        action={{
          label: t('common.openSettings'),
          icon: 'cog-outline',
          onPress: () => void scanner.openSettings(),
        }}
      />
    </Card>
  );
}

export function ScanScreen() {
  const { t } = useTranslation();
  const permission = useCameraPermission();
  const isKeyboardVisible = useKeyboardVisible();
  const { text, error, isChecking, changeText, submitText, submitScan } = useCodeEntry();

  return (
    <Screen
      title={t('scan.title')}
      footer={
        <Button label={t('common.continue')} icon="arrow-right" loading={isChecking} onPress={submitText} />
      }
    >
      {permission !== 'denied' && !isKeyboardVisible && (
        <Viewfinder hasPermission={permission === 'granted'} isChecking={isChecking} onScan={submitScan} />
      )}
      <TextField
        label={t('scan.code.label')}
        hint={t('scan.code.hint')}
        error={error}
        value={text}
        language="en"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        keyboardType="ascii-capable"
        returnKeyType="go"
        onChangeText={changeText}
        onSubmitEditing={submitText}
        style={codeInputStyle}
      />
      {permission === 'denied' && <CameraDeniedNotice />}
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useKeyboardVisible } from '../../components/useKeyboardVisible';
import { useServices } from '../../services/ServicesContext';
import { codeInputStyle } from '../../theme/typography';
import { useCameraPermission } from './useCameraPermission';
import { useCodeEntry } from './useCodeEntry';
import { Viewfinder } from './Viewfinder';

export function ScanScreen() {
  const { t } = useTranslation();
  const { scanner } = useServices();
  const permission = useCameraPermission();
  const isKeyboardVisible = useKeyboardVisible();
  const { text, error, isChecking, changeText, submitText, submitScan } = useCodeEntry();

  const cameraContent =
    permission === 'denied' ? (
      <EmptyState
        compact
        pictureId="camera"
        title={t('scan.camera.deniedTitle')}
        message={t('scan.camera.deniedMessage')}
      >
        <Button
          variant="text"
          icon="cog-outline"
          label={t('common.openSettings')}
          onPress={() => void scanner.openSettings()}
        />
      </EmptyState>
    ) : (
      <Viewfinder hasPermission={permission === 'granted'} isChecking={isChecking} onScan={submitScan} />
    );

  return (
    <Screen
      title={t('scan.title')}
      footer={
        <Button label={t('common.continue')} icon="arrow-right" loading={isChecking} onPress={submitText} />
      }
    >
      {!isKeyboardVisible && cameraContent}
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
    </Screen>
  );
}

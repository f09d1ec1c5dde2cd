import { LIMITS } from '@lanyard/domain/limits';
import { gradeAnswers } from '@lanyard/domain/training/scoring';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { DiscardDialog } from '../../../components/DiscardDialog';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { StatusChip } from '../../../components/StatusChip';
import { TextField } from '../../../components/TextField';
import { useIsShortScreen } from '../../../components/useIsShortScreen';
import { useLanguage } from '../../../i18n/useLanguage';
import { useHardwareBack } from '../../../navigation/useHardwareBack';
import { useMyTraining } from '../../../sync/useMyTraining';
import { spacing } from '../../../theme/spacing';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { createSegments } from '../listen/script';
import { HEADING_TEXT_ID, SpokenHeading } from '../listen/SpokenHeading';
import { SpokenText } from '../listen/SpokenText';
import { usePlayer } from '../PlayerContext';
import { ModuleCard } from './ModuleCard';
import { SignatureCanvas } from './SignatureCanvas';
import { SigningDetails } from './SigningDetails';
import { useScreenReaderEnabled } from './useScreenReaderEnabled';
import { useSigning, type SigningOptions } from './useSigning';

export function SignView({ onBack, ...options }: SigningOptions & { onBack: () => void }) {
  const { t } = useTranslation();
  const { version, attempt, siteId } = options;
  const signing = useSigning(options);
  const isScreenReaderEnabled = useScreenReaderEnabled();
  const { getText } = usePlayer();
  const isShortScreen = useIsShortScreen();
  const interfaceLanguage = useLanguage().language;
  const siteName = useMyTraining().data?.sites.find(({ site }) => site.id === siteId)?.site.name;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [declaration, englishDeclaration] = signing.declarationLines;
  const script = [
    { segments: createSegments(HEADING_TEXT_ID, declaration.text, declaration.language) },
    { segments: signing.isTyping ? [] : createSegments('hint', t('player.sign.hint'), interfaceLanguage) },
  ];

  function goBack(): void {
    if (signing.isSaving) return;
    if (signing.hasSignature()) setIsConfirmingDiscard(true);
    else onBack();
  }
  useHardwareBack(goBack);

  return (
    <Screen
      title={isShortScreen ? getText(version.title) : t('player.sign.title')}
      onBack={goBack}
      footer={
        <DoubleTapGuard>
          {signing.error && <Banner tone="danger" message={signing.error} />}
          <Button
            label={t('player.sign.submit')}
            icon="check"
            loading={signing.isSaving}
            onPress={signing.sign}
          />
        </DoubleTapGuard>
      }
    >
      {!isShortScreen && (
        <ModuleCard
          module={version}
          detail={[t('player.sign.version', { version: version.version }), siteName]
            .filter(Boolean)
            .join('\n')}
          trailing={
            <StatusChip
              tone="success"
              icon="check"
              label={`${gradeAnswers(version, attempt.answers).scorePct}%`}
            />
          }
        />
      )}
      <Stack style={styles.declaration}>
        <SpokenHeading {...declaration} script={script}>
          {englishDeclaration && (
            <SpokenText
              {...englishDeclaration}
              textId="english"
              variant="bodyLarge"
              color="textMuted"
              style={styles.english}
            />
          )}
        </SpokenHeading>
      </Stack>
      {signing.isTyping ? (
        <TextField
          label={t('player.sign.typedLabel')}
          hint={t('player.sign.typedHint')}
          value={signing.typedName}
          onChangeText={signing.setTypedName}
          maxLength={LIMITS.nameLength}
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          autoFocus
        />
      ) : (
        <SignatureCanvas
          drawing={signing.drawing}
          signerName={signing.signerName}
          hasError={signing.error !== null}
          onStrokeEnd={signing.clearError}
        />
      )}
      {(isScreenReaderEnabled || signing.isTyping) && (
        <Button
          variant="text"
          icon={signing.isTyping ? 'draw-pen' : 'keyboard-outline'}
          label={t(signing.isTyping ? 'player.sign.drawInstead' : 'player.sign.typeInstead')}
          onPress={signing.toggleTyping}
        />
      )}
      <SigningDetails location={signing.location} />
      <DiscardDialog
        visible={isConfirmingDiscard}
        onDiscard={onBack}
        onKeepEditing={() => setIsConfirmingDiscard(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  declaration: { paddingVertical: spacing.xs },
  // Starts under the start of a right-to-left declaration.
  english: { alignSelf: 'flex-start' },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { Stepper } from '../../../components/Stepper';
import { useIsNarrowScreen } from '../../../components/useIsNarrowScreen';
import { useKeyboardVisible } from '../../../components/useKeyboardVisible';
import { useScreenHardwareBack } from '../../../navigation/useScreenHardwareBack';
import type { DraftSession } from '../draft/DraftSession';
import { useDraftContent } from '../draft/useDraftSession';
import { ModuleStatusChip } from '../ModuleStatusChip';
import { SyncErrorBanner } from './SyncErrorBanner';
import { SaveStatus } from './SaveStatus';
import { STAGES, type Stage } from './stages';

interface EditorFrameProps {
  session: DraftSession;
  stage: Stage;
  onSelectStage: (stage: Stage) => void;
  primaryButton: ReactNode;
  /** Stays in view under the stepper. */
  notice?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

function EditorTitle({ session }: { session: DraftSession }) {
  const { t } = useTranslation();
  const title = useDraftContent(session, (content) => content.title.trim());
  return (
    <>
      <AppText role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {title || t('modules.untitled')}
      </AppText>
      <SaveStatus session={session} />
    </>
  );
}

/** The header, stepper and footer that the four stages share. */
export function EditorFrame({
  session,
  stage,
  onSelectStage,
  primaryButton,
  notice,
  scrollRef,
  children,
}: EditorFrameProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isKeyboardVisible = useKeyboardVisible();
  const isNarrow = useIsNarrowScreen();
  const stageIndex = STAGES.indexOf(stage);
  const previousStage = STAGES[stageIndex - 1];
  useScreenHardwareBack(previousStage && (() => onSelectStage(previousStage)));

  const footer = (
    <Row gap="sm">
      <IconButton
        variant="outlined"
        icon="eye-outline"
        accessibilityLabel={t('modules.preview')}
        onPress={() => navigation.navigate('ModulePreview', { moduleId: session.moduleId })}
      />
      <Stack fill>{primaryButton}</Stack>
    </Row>
  );

  return (
    <Screen
      onBack={navigation.goBack}
      titleContent={<EditorTitle session={session} />}
      trailing={!isNarrow && <ModuleStatusChip status="draft" />}
      subheader={
        <>
          <Stepper
            labels={STAGES.map((name) => t(`modules.stages.${name}`))}
            currentIndex={stageIndex}
            onSelect={(index) => onSelectStage(STAGES[index] ?? stage)}
          />
          {notice || <SyncErrorBanner session={session} />}
        </>
      }
      footer={!isKeyboardVisible && footer}
      scrollRef={scrollRef}
    >
      {children}
    </Screen>
  );
}

import { getLanguage } from '@lanyard/domain/languages';
import { approveTranslation, getTranslationProgress } from '@lanyard/domain/modules/translations';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { showToast } from '../../../components/showToast';
import { useKeyboardVisible } from '../../../components/useKeyboardVisible';
import type { RootScreenProps } from '../../../navigation/types';
import type { DraftSession } from '../draft/DraftSession';
import { useDraftContent, useDraftSession } from '../draft/useDraftSession';
import { DraftGate } from '../editor/DraftGate';
import { SyncErrorBanner } from '../editor/SyncErrorBanner';
import { ReviewList } from './ReviewList';
import { TranslationStatusChip } from './TranslationStatusChip';

/** It checks every text on each edit, so it is not mounted while the keyboard is open. */
function ApprovalFooter({ session, language }: { session: DraftSession; language: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const content = useDraftContent(session, (current) => current);
  const { status, pendingTexts } = getTranslationProgress(content, language);

  function approveAndGoBack() {
    session.edit((current) => approveTranslation(current, language));
    showToast(t('modules.review.approved', { language: getLanguage(language).englishName }));
    navigation.goBack();
  }

  return (
    <>
      <Row gap="sm">
        <TranslationStatusChip status={status} />
        {status !== 'reviewed' && (
          <Stack fill>
            <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
              {pendingTexts.length > 0
                ? t('modules.review.pending', { count: pendingTexts.length })
                : t('modules.review.approveHint')}
            </AppText>
          </Stack>
        )}
      </Row>
      {status === 'reviewed' ? (
        <Button label={t('common.done')} onPress={navigation.goBack} />
      ) : (
        <Button
          icon="check"
          label={t('modules.review.approve')}
          disabled={pendingTexts.length > 0}
          onPress={approveAndGoBack}
        />
      )}
    </>
  );
}

export function TranslationReviewScreen({ route, navigation }: RootScreenProps<'TranslationReview'>) {
  const { moduleId, language } = route.params;
  const session = useDraftSession(moduleId);
  const isKeyboardVisible = useKeyboardVisible();

  return (
    <DraftGate session={session}>
      <Screen
        title={getLanguage(language).nativeName}
        onBack={navigation.goBack}
        subheader={<SyncErrorBanner session={session} />}
        scrollable={false}
        padded={false}
        footer={!isKeyboardVisible && <ApprovalFooter session={session} language={language} />}
      >
        <ReviewList session={session} language={language} />
      </Screen>
    </DraftGate>
  );
}

import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type ScrollView } from 'react-native';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SegmentedProgress } from '../../components/SegmentedProgress';
import { Stack } from '../../components/Stack';
import { LanguageButton } from './LanguageButton';
import { usePlayer } from './PlayerContext';

interface LessonFrameProps {
  pageIndex: number;
  pageCount: number;
  /** Such as "Step 2 of 7". */
  pageLabel: string;
  primaryButton: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

/** The top bar, notices and footer around a step or a question. */
export function LessonFrame({
  pageIndex,
  pageCount,
  pageLabel,
  primaryButton,
  onBack,
  children,
}: LessonFrameProps) {
  const { t } = useTranslation();
  const { content, language, isRecorded, onClose } = usePlayer();
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    AccessibilityInfo.announceForAccessibility(pageLabel);
  }, [pageLabel]);

  return (
    <Screen
      onClose={onClose}
      scrollRef={scrollRef}
      titleContent={
        <SegmentedProgress
          segmentCount={pageCount}
          filledCount={pageIndex + 1}
          accessibilityLabel={pageLabel}
        />
      }
      trailing={<LanguageButton />}
      footer={
        <Row>
          {onBack && (
            <IconButton
              variant="outlined"
              icon="arrow-left"
              accessibilityLabel={t('common.back')}
              onPress={onBack}
            />
          )}
          <Stack fill>{primaryButton}</Stack>
        </Row>
      }
    >
      {!isRecorded && <Banner tone="neutral" icon="eye-outline" message={t('player.notRecorded')} />}
      {content.translationStates[language] === 'machine' && (
        <Banner tone="info" icon="translate" message={t('player.language.machineNotice')} />
      )}
      {children}
    </Screen>
  );
}

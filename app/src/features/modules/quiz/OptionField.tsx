import type { DraftOption } from '@lanyard/domain/entities/moduleDraft';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { colors } from '../../../theme/colors';
import { radii } from '../../../theme/radii';
import { sizes, spacing } from '../../../theme/spacing';
import { UploadStatus } from '../../media/UploadStatus';
import type { Visual } from '../attachments/Visual';
import { VisualSheets, type VisualSheetName } from '../attachments/VisualSheets';
import { VisualTile } from '../attachments/VisualTile';
import { SourceTextField } from '../editor/SourceTextField';

interface OptionFieldProps {
  option: DraftOption;
  number: number;
  language: string;
  isCorrect: boolean;
  showsMissingText: boolean;
  onChange: (fields: Partial<DraftOption>) => void;
  onMarkCorrect: () => void;
  /** Absent while the question has only the minimum number of options. */
  onRemove?: () => void;
}

export function OptionField({
  option,
  number,
  language,
  isCorrect,
  showsMissingText,
  onChange,
  onMarkCorrect,
  onRemove,
}: OptionFieldProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<VisualSheetName | null>(null);
  const visual: Visual = {
    media: option.imageKey ? { type: 'image', key: option.imageKey } : null,
    pictureId: option.pictureId,
  };
  const correctLabel = t(isCorrect ? 'modules.quiz.correct' : 'modules.quiz.markCorrect');
  const color = isCorrect ? 'successText' : 'textSecondary';

  return (
    <Stack gap="none" style={[styles.option, isCorrect && styles.correct]}>
      <Row gap="sm" align="flex-start">
        <Touchable
          aria-label={t('modules.quiz.optionPicture', { number })}
          onPress={() => setOpenSheet('sources')}
        >
          <VisualTile visual={visual} size={sizes.input} />
        </Touchable>
        <Stack fill>
          <SourceTextField
            kind="option"
            label={t('modules.quiz.option', { number })}
            value={option.text}
            language={language}
            showsMissingText={showsMissingText}
            onChangeText={(text) => onChange({ text })}
          />
        </Stack>
      </Row>
      <Row gap="none">
        <Touchable
          role="radio"
          aria-label={`${t('modules.quiz.option', { number })}: ${correctLabel}`}
          aria-checked={isCorrect}
          onPress={onMarkCorrect}
          style={styles.radio}
        >
          <Icon name={isCorrect ? 'check-circle' : 'radiobox-blank'} color={color} />
          <AppText variant="captionStrong" color={color}>
            {correctLabel}
          </AppText>
        </Touchable>
        {onRemove && (
          <IconButton
            icon="close"
            color="textSecondary"
            accessibilityLabel={t('modules.quiz.removeOption', { number })}
            onPress={onRemove}
          />
        )}
      </Row>
      <UploadStatus mediaKey={option.imageKey} onRemove={() => onChange({ imageKey: null })} />
      <VisualSheets
        allowsVideo={false}
        visual={visual}
        openSheet={openSheet}
        onOpenSheet={setOpenSheet}
        onChange={({ media, pictureId }) => onChange({ imageKey: media?.key ?? null, pictureId })}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  option: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  correct: { borderColor: colors.success, backgroundColor: colors.successSurface },
  radio: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingStart: spacing.xs },
});

import type { DraftOption, DraftQuestion } from '@lanyard/domain/entities/moduleDraft';
import { LIMITS } from '@lanyard/domain/limits';
import { createEmptyOption } from '@lanyard/domain/modules/draftContent';
import { insertItem, removeItem, replaceItem } from '@lanyard/domain/modules/listEdits';
import { getPromptText } from '@lanyard/domain/modules/sourceTexts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { SelectField } from '../../../components/SelectField';
import { showToast } from '../../../components/showToast';
import { spacing } from '../../../theme/spacing';
import { NarrationButton, NarrationUploads } from '../attachments/NarrationButton';
import { createShortId } from '../draft/createShortId';
import { useDraftContent } from '../draft/useDraftSession';
import type { ItemFormProps } from '../editor/ItemCardProps';
import { ItemToolbar } from '../editor/ItemToolbar';
import { SourceTextField } from '../editor/SourceTextField';
import { OptionField } from './OptionField';

const { minOptionCount, maxOptionCount } = LIMITS.module;

export function QuestionForm({
  name,
  session,
  item: question,
  language,
  showsMissingText,
  commands,
  onChange,
  onCollapse,
}: ItemFormProps<DraftQuestion> & { name: string }) {
  const { t } = useTranslation();
  const steps = useDraftContent(session, (content) => content.steps);
  const { options, correctOptionId } = question;
  const narration = {
    narrationKeys: question.narrationKeys,
    onChange: (narrationKeys: DraftQuestion['narrationKeys']) => onChange(() => ({ narrationKeys })),
  };

  function editOptions(update: (current: DraftOption[]) => DraftOption[]) {
    onChange((current) => ({ options: update(current.options) }));
  }

  function insertOption(option: DraftOption, index: number) {
    editOptions((current) =>
      current.length < maxOptionCount ? insertItem(current, option, index) : current,
    );
  }

  function removeOption(option: DraftOption, index: number) {
    editOptions((current) => removeItem(current, option.id));
    showToast(t('modules.quiz.optionRemoved'), {
      tone: 'info',
      action: { label: t('common.undo'), onPress: () => insertOption(option, index) },
    });
  }

  return (
    <Card highlighted>
      <Row justify="space-between" style={styles.header}>
        <AppText variant="cardTitle">{name}</AppText>
        <IconButton
          icon="chevron-up"
          color="textMuted"
          accessibilityLabel={t('modules.editor.collapse')}
          onPress={onCollapse}
        />
      </Row>
      <SourceTextField
        multiline
        kind="prompt"
        label={t('modules.texts.prompt')}
        placeholder={t('modules.quiz.promptPlaceholder')}
        value={question.prompt}
        language={language}
        showsMissingText={showsMissingText}
        onChangeText={(prompt) => onChange(() => ({ prompt }))}
        style={styles.prompt}
      />
      {options.map((option, index) => (
        <OptionField
          key={option.id}
          option={option}
          number={index + 1}
          language={language}
          isCorrect={option.id === correctOptionId}
          showsMissingText={showsMissingText}
          onChange={(fields) =>
            editOptions((current) => replaceItem(current, option.id, (item) => ({ ...item, ...fields })))
          }
          onMarkCorrect={() => onChange(() => ({ correctOptionId: option.id }))}
          onRemove={options.length > minOptionCount ? () => removeOption(option, index) : undefined}
        />
      ))}
      {showsMissingText && !options.some(({ id }) => id === correctOptionId) && (
        <Banner tone="danger" message={t('modules.findings.noCorrectOption')} />
      )}
      {options.length < maxOptionCount && (
        <Button
          variant="text"
          icon="plus"
          label={t('modules.quiz.addOption')}
          onPress={() => insertOption(createEmptyOption(createShortId()), options.length)}
        />
      )}
      <SelectField
        label={t('modules.quiz.step')}
        hint={t('modules.quiz.stepHint')}
        options={steps.map(({ id, title }, index) => ({ value: id, label: `${index + 1}. ${title}` }))}
        value={question.stepId}
        onChange={(stepId) => onChange(() => ({ stepId }))}
        onClear={() => onChange(() => ({ stepId: null }))}
      />
      <NarrationUploads {...narration} />
      <ItemToolbar commands={commands}>
        <NarrationButton session={session} sources={[getPromptText(question)]} {...narration} />
      </ItemToolbar>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { marginEnd: -spacing.md, marginVertical: -spacing.sm },
  prompt: { minHeight: 76 },
});

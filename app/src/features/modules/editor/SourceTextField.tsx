import { MAX_DRAFT_TEXT_LENGTH } from '@lanyard/domain/entities/moduleDraft';
import { TEXT_LIMITS } from '@lanyard/domain/modules/draftContent';
import { checkText } from '@lanyard/domain/modules/publishChecks';
import { isBlank, type TextKind } from '@lanyard/domain/modules/sourceTexts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField, type TextFieldProps } from '../../../components/TextField';
import { sizes } from '../../../theme/spacing';

interface SourceTextFieldProps extends TextFieldProps {
  kind: TextKind;
  value: string;
  showsMissingText: boolean;
}

/** A field of a draft's source text, with the publishing rule for its `kind` as its error. */
export function SourceTextField({ kind, showsMissingText, multiline, ...fieldProps }: SourceTextFieldProps) {
  const { t } = useTranslation();
  const isMissing = isBlank(fieldProps.value);
  const hasError = isMissing ? showsMissingText : checkText(kind, fieldProps.value).length > 0;
  const error = isMissing
    ? t(`modules.findings.${kind}Missing`)
    : t('modules.editor.tooLong', { limit: TEXT_LIMITS[kind] });

  return (
    <TextField
      hideLabel
      // A title or an answer takes no line breaks, but wraps so that all of it can be read.
      multiline
      submitBehavior={multiline ? 'newline' : 'blurAndSubmit'}
      style={!multiline && styles.oneParagraph}
      placeholder={fieldProps.label}
      maxLength={MAX_DRAFT_TEXT_LENGTH}
      error={hasError ? error : undefined}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  oneParagraph: { minHeight: sizes.input - 2, textAlignVertical: 'center' },
});

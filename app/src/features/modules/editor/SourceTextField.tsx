import { MAX_DRAFT_TEXT_LENGTH } from '@lanyard/domain/entities/moduleDraft';
import { TEXT_LIMITS } from '@lanyard/domain/modules/draftContent';
import { checkText } from '@lanyard/domain/modules/publishChecks';
import { isBlank, type TextKind } from '@lanyard/domain/modules/sourceTexts';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../../components/TextField';

interface SourceTextFieldProps extends TextFieldProps {
  kind: TextKind;
  value: string;
  showsMissingText: boolean;
}

/** A field of a draft's source text, with the publishing rule for its `kind` as its error. */
export function SourceTextField({ kind, showsMissingText, ...fieldProps }: SourceTextFieldProps) {
  const { t } = useTranslation();
  const isMissing = isBlank(fieldProps.value);
  const hasError = isMissing ? showsMissingText : checkText(kind, fieldProps.value).length > 0;
  const error = isMissing
    ? t(`modules.findings.${kind}Missing`)
    : t('modules.editor.tooLong', { limit: TEXT_LIMITS[kind] });

  return (
    <TextField
      hideLabel
      placeholder={fieldProps.label}
      maxLength={MAX_DRAFT_TEXT_LENGTH}
      error={hasError ? error : undefined}
      {...fieldProps}
    />
  );
}

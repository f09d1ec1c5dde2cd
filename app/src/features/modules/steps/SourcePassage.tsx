import type { DraftStep } from '@lanyard/domain/entities/moduleDraft';
import { findUnsourcedNumbers } from '@lanyard/domain/modules/publishChecks';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';

/** Quotes the passage that a generated step is based on, and flags what does not match it. */
export function SourcePassage({ step, onDismiss }: { step: DraftStep; onDismiss: () => void }) {
  const { t } = useTranslation();
  const { source } = step;
  if (!source) return null;

  if (!source.isInDocument) {
    return (
      <Banner
        tone="warning"
        title={t('modules.steps.passageNotFoundTitle')}
        message={t('modules.steps.passageNotFound', { passage: source.passage })}
        action={{ label: t('modules.steps.checked'), onPress: onDismiss }}
      />
    );
  }
  const numbers = findUnsourcedNumbers(step);
  return (
    <>
      <Banner
        tone="info"
        icon="file-document-outline"
        message={t('modules.steps.passage', { pageNumber: source.pageNumber, passage: source.passage })}
      />
      {numbers.length > 0 && (
        <Banner tone="warning" message={t('modules.steps.numbersDiffer', { numbers: numbers.join(', ') })} />
      )}
    </>
  );
}

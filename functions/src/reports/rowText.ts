import type { ReportRow } from '@lanyard/domain/api/reports';
import { getLanguage } from '@lanyard/domain/languages';

export const ERASED_NAME = 'Name erased';

export function describeLanguage({ language, translationState }: ReportRow): string {
  const { englishName } = getLanguage(language);
  return translationState === 'machine' ? `${englishName} (machine-translated)` : englishName;
}

export function describeStatus({ status }: ReportRow): string {
  return status === 'verified' ? 'Verified' : 'Revoked';
}

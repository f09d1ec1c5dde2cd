import type { Membership } from '@lanyard/domain/entities/membership';
import { useTranslation } from 'react-i18next';

/** An invited person is a member from their first sign-in, before they give a name. */
export function useMemberName(member: Membership | undefined): string {
  const { t } = useTranslation();
  return member?.displayName || t('people.unnamed');
}

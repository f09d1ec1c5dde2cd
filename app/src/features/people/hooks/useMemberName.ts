import type { Membership } from '@lanyard/domain/entities/membership';
import { useTranslation } from 'react-i18next';

/** A name is empty between an invited person's first sign-in and their giving one, and after account deletion. */
export function useMemberName(member: Membership | undefined): string {
  const { t } = useTranslation();
  return member?.displayName || t(member?.status === 'removed' ? 'people.deletedAccount' : 'people.unnamed');
}

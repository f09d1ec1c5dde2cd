import { hasErrorCode } from '@lanyard/domain/api/callable';
import { redeemSignInCode } from '@lanyard/domain/api/auth';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useErrorMessage } from '../../data/useErrorMessage';
import { useIsOnline } from '../../data/useIsOnline';

const EXPLAINED_CODES = [
  'rate-limited',
  'sso-not-configured',
  'sso-outside-domain',
  ...redeemSignInCode.errorCodes,
];

/** Shows why sign-in failed, or that it needs signal. */
export function SignInBanner({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage('auth');
  const isOnline = useIsOnline();

  if (!error) return isOnline ? null : <Banner tone="warning" icon="wifi-off" message={t('auth.offline')} />;
  if (hasErrorCode(error, ...EXPLAINED_CODES)) {
    return <Banner tone="danger" message={getErrorMessage(error)} />;
  }
  if (!isOnline) return <Banner tone="danger" title={t('auth.failed')} message={t('auth.offline')} />;
  return <Banner tone="danger" message={t('auth.failed')} />;
}

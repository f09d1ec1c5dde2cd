import { isShareActive, type PassportShare } from '@lanyard/domain/entities/passportShare';
import { createVerifyLink } from '@lanyard/domain/links';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/showToast';
import { useErrorMessage } from '../../../data/useErrorMessage';
import { useNow } from '../../../data/useNow';
import { useServices } from '../../../services/ServicesContext';
import { useShares } from '../passportQueries';

export function usePassportLink(share: PassportShare) {
  const { t } = useTranslation();
  const { settings, shareSheet } = useServices();
  const getErrorMessage = useErrorMessage();
  const now = useNow();
  const latestShare = useShares().data?.find(({ id }) => id === share.id) ?? share;
  const link = createVerifyLink(settings.publicOrigin, share.token);
  const showError = (error: unknown) => showToast(getErrorMessage(error), { tone: 'danger' });

  return {
    link,
    isActive: isShareActive(latestShare, now),
    copyLink: () => void setStringAsync(link).then(() => showToast(t('passport.link.copied')), showError),
    sendLink: () => void shareSheet.shareText(link).catch(showError),
  };
}

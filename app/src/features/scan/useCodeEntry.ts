import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@lanyard/domain/api/callable';
import { parseAppLink } from '@lanyard/domain/links';
import { isSiteCode, normaliseCode, SITE_CODE_LENGTH } from '@lanyard/domain/siteCode';

import { useErrorMessage } from '../../data/useErrorMessage';
import { useServices } from '../../services/ServicesContext';
import { playHaptic } from '../../theme/haptics';
import { getSiteLookupQuery } from './siteLookupQuery';

/** The camera reports a code on every frame. It counts again after this long out of view. */
const RESCAN_INTERVAL_MS = 2000;

/** Takes a typed or scanned code to the Join screen, or says why it cannot. */
export function useCodeEntry() {
  const { t } = useTranslation();
  const { api, settings } = useServices();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage('scan');
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const lastScanRef = useRef({ text: '', time: 0 });

  function showError(message: string) {
    playHaptic('error');
    setError(message);
  }

  const lookup = useMutation({
    async mutationFn(code: string) {
      if (!isSiteCode(code)) throw new ApiError('code-not-recognised', `code "${code}" is not a site code`);
      await queryClient.fetchQuery({ ...getSiteLookupQuery(api, code), staleTime: 0 });
    },
    onMutate: () => setError(undefined),
    onError: (cause) => showError(getErrorMessage(cause)),
    onSuccess(_, code) {
      playHaptic('success');
      setText('');
      navigation.navigate('JoinSite', { code });
    },
  });

  function parseLink(url: string) {
    return parseAppLink(url.trim(), [`${settings.publicOrigin}/`, `${settings.appScheme}://`]);
  }

  function submitText() {
    const link = parseLink(text);
    if (link?.type === 'verify') return navigation.navigate('VerifyPassport', { token: link.token });
    const code = normaliseCode(link?.type === 'join' ? link.code : text);
    if (code.length !== SITE_CODE_LENGTH) showError(t('scan.code.wrongLength'));
    else if (!lookup.isPending) lookup.mutate(code);
  }

  function submitScan(scannedText: string) {
    const lastScan = lastScanRef.current;
    // Not recorded, so that this other code counts as new once the lookup ends.
    if (lookup.isPending && scannedText !== lastScan.text) return;
    lastScanRef.current = { text: scannedText, time: Date.now() };
    const isRepeat = scannedText === lastScan.text && Date.now() - lastScan.time < RESCAN_INTERVAL_MS;
    if (isRepeat || lookup.isPending) return;

    const link = parseLink(scannedText);
    if (link?.type === 'verify') return navigation.navigate('VerifyPassport', { token: link.token });
    if (link?.type !== 'join') return showError(t('scan.code.notLanyard'));
    // The field keeps the code, so that the worker can try again where there is signal.
    const code = normaliseCode(link.code);
    setText(code);
    lookup.mutate(code);
  }

  return {
    text,
    error,
    isChecking: lookup.isPending,
    changeText(nextText: string) {
      setText(nextText);
      setError(undefined);
    },
    submitText,
    submitScan,
  };
}

import {
  redeemMagicLink,
  redeemSignInCode,
  requestMagicLink,
  SIGN_IN_EXPIRY_MINUTES,
} from '@lanyard/domain/api/auth';
import { MINUTE_MS } from '@lanyard/domain/dates';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { z } from 'zod';
import { usePendingLinks } from '../../navigation/PendingLinkProvider';
import { useServices } from '../../services/ServicesContext';
import { useDevice } from '../../session/SignedOutScope';
import { useStoredValue } from '../../storage/useStoredValue';

const requestSchema = z
  .object({ email: z.string(), requestToken: z.string(), expiresAt: z.number() })
  .nullable();

type Credential = { token: string } | { requestToken: string; code: string };

/** The open request is stored, because the phone may close the app while the person reads their mail. */
export function useSignIn() {
  const { api, auth } = useServices();
  const { storage, language = 'en' } = useDevice();
  const { link, clearLink } = usePendingLinks();
  const {
    isLoaded,
    value: storedRequest,
    setValue: setRequest,
  } = useStoredValue(storage, 'signInRequest', requestSchema);
  const [openedAt] = useState(Date.now);
  const request = storedRequest && storedRequest.expiresAt > openedAt ? storedRequest : null;

  const redeem = useMutation({
    async mutationFn(credential: Credential) {
      const { customToken } = await ('token' in credential
        ? api.call(redeemMagicLink, credential)
        : api.call(redeemSignInCode, credential));
      await auth.signInWithCustomToken(customToken);
      setRequest(null);
    },
  });

  const sendEmail = useMutation({
    async mutationFn(email: string) {
      redeem.reset();
      const { requestToken } = await api.call(requestMagicLink, { email, language });
      setRequest({ email, requestToken, expiresAt: Date.now() + SIGN_IN_EXPIRY_MINUTES * MINUTE_MS });
    },
  });

  const { mutate: redeemCredential } = redeem;
  useEffect(() => {
    if (link?.type !== 'signIn') return;
    clearLink();
    redeemCredential({ token: link.token });
  }, [link, clearLink, redeemCredential]);

  const { reset: resetRedeem } = redeem;
  const { reset: resetSendEmail } = sendEmail;
  const cancelRequest = useCallback(() => {
    setRequest(null);
    resetRedeem();
    resetSendEmail();
  }, [setRequest, resetRedeem, resetSendEmail]);

  return {
    isLoaded,
    request,
    sendEmail,
    redeem,
    isRedeemingLink: redeem.isPending && 'token' in redeem.variables,
    error: redeem.error ?? sendEmail.error,
    cancelRequest,
  };
}

export type SignIn = ReturnType<typeof useSignIn>;

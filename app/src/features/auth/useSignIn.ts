import {
  redeemMagicLink,
  redeemSignInCode,
  requestMagicLink,
  SIGN_IN_EXPIRY_MINUTES,
} from '@lanyard/domain/api/auth';
import { MINUTE_MS } from '@lanyard/domain/dates';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { usePendingLinks } from '../../navigation/PendingLinkProvider';
import { useServices } from '../../services/ServicesContext';
import { useDevice } from '../../session/SignedOutScope';
import { useStoredValue } from '../../storage/useStoredValue';
import { runSsoSignIn } from '../sso/runSsoSignIn';

const requestSchema = z
  .object({ email: z.string(), requestToken: z.string(), isLinkingSso: z.boolean(), expiresAt: z.number() })
  .nullable();

type SignInStep =
  | { type: 'sendEmail' | 'sso'; email: string }
  | { type: 'redeemLink'; token: string }
  | { type: 'redeemCode'; requestToken: string; code: string };

/** The open request is stored, because the phone may close the app while the person reads their mail. */
export function useSignIn() {
  const services = useServices();
  const { api, auth } = services;
  const { storage, language = 'en' } = useDevice();
  const { link, clearLink } = usePendingLinks();
  const {
    isLoaded,
    value: storedRequest,
    setValue: setRequest,
  } = useStoredValue(storage, 'signInRequest', requestSchema);
  const [openedAt] = useState(Date.now);
  const [previousEmail, setPreviousEmail] = useState('');

  function openRequest(email: string, requestToken: string, isLinkingSso: boolean): void {
    setRequest({
      email,
      requestToken,
      isLinkingSso,
      expiresAt: Date.now() + SIGN_IN_EXPIRY_MINUTES * MINUTE_MS,
    });
  }

  async function startSession({ customToken }: { customToken: string }): Promise<void> {
    await auth.signInWithCustomToken(customToken);
    setRequest(null);
  }

  async function performStep(step: SignInStep): Promise<void> {
    switch (step.type) {
      case 'sendEmail': {
        const { requestToken } = await api.call(requestMagicLink, { email: step.email, language });
        return openRequest(step.email, requestToken, false);
      }
      case 'sso': {
        const outcome = await runSsoSignIn(services, step.email, language);
        if (outcome?.type === 'signedIn') await startSession(outcome);
        if (outcome?.type === 'codeRequired') openRequest(outcome.email, outcome.requestToken, true);
        return;
      }
      case 'redeemLink':
        return startSession(await api.call(redeemMagicLink, { token: step.token }));
      case 'redeemCode':
        return startSession(
          await api.call(redeemSignInCode, { requestToken: step.requestToken, code: step.code }),
        );
    }
  }

  const { mutate: runStep, reset, isPending, variables, error } = useMutation({ mutationFn: performStep });

  useEffect(() => {
    if (link?.type !== 'signIn') return;
    clearLink();
    runStep({ type: 'redeemLink', token: link.token });
  }, [link, clearLink, runStep]);

  function cancelRequest(): void {
    setPreviousEmail(storedRequest?.email ?? '');
    setRequest(null);
    reset();
  }

  return {
    isLoaded,
    request: storedRequest && storedRequest.expiresAt > openedAt ? storedRequest : null,
    /** The address of the cancelled request, so that a mistyped one can be corrected. */
    previousEmail,
    pendingStep: isPending ? variables.type : null,
    error,
    runStep,
    cancelRequest,
  };
}

export type SignIn = ReturnType<typeof useSignIn>;

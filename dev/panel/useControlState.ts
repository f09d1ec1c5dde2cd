import { useCallback, useEffect, useState } from 'react';

import { controlUrl } from '../preview/stackAddress';
import { createControlClient, type Faults, type TestLogin } from '../servers/control/controlClient';
import type { MailMessage } from '../servers/mail/mailMessage';

const POLL_INTERVAL_MS = 2000;

export const controlClient = createControlClient(controlUrl);

/** Polls the control server for the test logins, the fault modes and the inbox. */
export function useControlState() {
  const [state, setState] = useState({
    logins: [] as TestLogin[],
    faults: {} as Faults,
    messages: [] as MailMessage[],
  });
  const [isReachable, setIsReachable] = useState(true);

  const refresh = useCallback(
    () =>
      Promise.all([
        controlClient.listTestLogins(),
        controlClient.getFaults(),
        controlClient.listMessages(),
      ]).then(
        ([logins, faults, messages]) => {
          setState({ logins, faults, messages });
          setIsReachable(true);
        },
        () => setIsReachable(false),
      ),
    [],
  );

  useEffect(() => {
    void refresh();
    const timer = setInterval(refresh, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refresh]);

  return { ...state, isReachable, refresh };
}

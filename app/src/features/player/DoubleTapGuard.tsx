import { useEffect, useState, type ReactNode } from 'react';
import { Stack } from '../../components/Stack';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Ignores touches just after mounting, so that a double tap on the previous view's button does not skip this view. */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Stack gap="sm" pointerEvents={isEnabled ? 'auto' : 'none'}>
      {children}
    </Stack>
  );
}

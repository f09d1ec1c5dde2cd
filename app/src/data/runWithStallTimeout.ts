const STALL_TIMEOUT_MS = 45_000;

/**
 * Runs a file transfer, and aborts its signal when `signal` aborts or when it has not called
 * `reportProgress` for `STALL_TIMEOUT_MS`. A fixed timeout would cut a slow transfer that is healthy.
 */
export async function runWithStallTimeout(
  signal: AbortSignal,
  transfer: (transferSignal: AbortSignal, reportProgress: () => void) => Promise<unknown>,
): Promise<void> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(abort, STALL_TIMEOUT_MS);
  }

  if (signal.aborted) abort();
  signal.addEventListener('abort', abort);
  restartTimer();
  try {
    await transfer(controller.signal, restartTimer);
  } finally {
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', abort);
  }
}

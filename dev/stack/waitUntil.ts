import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

export async function waitUntil(
  isSatisfied: () => Promise<boolean>,
  { description, timeoutMs = 240_000 }: { description: string; timeoutMs?: number },
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline) throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}.`);
    await sleep(POLL_INTERVAL_MS);
  }
}

export function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    () => true,
    () => false,
  );
}

import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

const STATUS_INTERVAL_MS = 200;
const LOAD_TIMEOUT_MS = 8000;

/** Resolves when the recording ends or `signal` aborts. Rejects when it cannot play. `onProgress` gets 0 to 1. */
export async function playRecording(
  uri: string,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: true });
  if (signal.aborted) return;

  // Otherwise iOS deactivates the audio session at the end, which cuts off the speech that follows.
  const player = createAudioPlayer(
    { uri },
    { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true },
  );
  let loadTimer: ReturnType<typeof setTimeout> | undefined;
  let subscription: { remove(): void } | undefined;
  try {
    await new Promise<void>((resolve, reject) => {
      loadTimer = setTimeout(
        () => reject(new Error(`Recording did not start in ${LOAD_TIMEOUT_MS} ms`)),
        LOAD_TIMEOUT_MS,
      );
      signal.addEventListener('abort', () => resolve());
      subscription = player.addListener('playbackStatusUpdate', (status) => {
        if (status.error) return reject(new Error(`Recording failed: ${status.error}`));
        if (status.didJustFinish) return resolve();
        if (status.currentTime > 0) clearTimeout(loadTimer);
        if (status.duration > 0) onProgress(status.currentTime / status.duration);
      });
      player.play();
    });
  } finally {
    clearTimeout(loadTimer);
    subscription?.remove();
    player.pause();
    player.remove();
    player.release();
  }
}

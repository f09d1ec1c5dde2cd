type Listener = (payload: unknown) => void;

/** Plays nothing. A test drives it with `emit`, using the library's event names. */
export class FakeMediaPlayer {
  playing = false;
  currentTime = 0;
  duration = 0;
  status = 'readyToPlay';

  play = jest.fn(() => void (this.playing = true));
  pause = jest.fn(() => void (this.playing = false));
  seekTo = jest.fn(async () => undefined);
  release = jest.fn();
  remove = jest.fn();

  private readonly subscriptions = new Set<{ eventName: string; listener: Listener }>();

  constructor(public source: unknown) {}

  addListener(eventName: string, listener: Listener) {
    const subscription = { eventName, listener };
    this.subscriptions.add(subscription);
    return { remove: () => this.subscriptions.delete(subscription) };
  }

  emit(eventName: string, payload?: unknown) {
    for (const subscription of [...this.subscriptions]) {
      if (subscription.eventName === eventName) subscription.listener(payload);
    }
  }
}

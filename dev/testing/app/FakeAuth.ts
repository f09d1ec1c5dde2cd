import type { Auth } from '@lanyard/app/src/services/auth/Auth';

export class FakeAuth implements Auth {
  private readonly listeners = new Set<(userId: string | null) => void>();

  constructor(private userId: string | null = null) {}

  setUserId(userId: string | null) {
    if (userId === this.userId) return;
    this.userId = userId;
    for (const listener of [...this.listeners]) listener(userId);
  }

  getUserId = () => this.userId;

  subscribe = (listener: (userId: string | null) => void) => {
    this.listeners.add(listener);
    listener(this.userId);
    return () => void this.listeners.delete(listener);
  };

  /** The token is the id of the user whom it signs in. */
  signInWithCustomToken = async (customToken: string) => this.setUserId(customToken);

  signOut = async () => this.setUserId(null);
}

import type { Context } from '../core/context';
import { getCollection } from '../core/collections';

/** The id is the hash of the request token. A request is deleted when it is redeemed. */
export interface SignInRequest {
  id: string;
  schemaVersion: number;
  email: string;
  language: string;
  linkTokenHash: string;
  /** Salted with the request token, so that the short code cannot be found from the database alone. */
  codeHash: string;
  /** A single sign-on identity that the code, and never the link, attaches to the account. */
  ssoIdentityId: string | null;
  expiresAt: string;
  /** Read by the collection's TTL policy. */
  deleteAt: Date;
}

export function getSignInRequests(context: Context) {
  return getCollection<SignInRequest>(context.firestore, 'signInRequests');
}

import type { User } from '@lanyard/domain/entities/user';
import type { Query } from 'firebase-admin/firestore';
import { getAccountLock } from '../auth/accounts';
import { getSignInRequests } from '../auth/signInRequests';
import type { Context } from '../core/context';
import { getPassportShares } from '../passport/shares';
import { getInvitations } from '../people/invitations';
import { getSsoIdentities } from '../sso/ssoIdentities';

interface PersonalDocuments {
  /** The key in the data export. */
  name: string;
  query: Query;
  /** The export leaves out every other field, such as tokens and their hashes. */
  exportedFields: string[];
}

/** Lists the documents about a person that are under no retention. Deletion removes them; export copies them. */
export function listPersonalDocuments(context: Context, { id: userId, email }: User): PersonalDocuments[] {
  // A null address must match nothing.
  const address = email ?? '';
  return [
    {
      name: 'passportShares',
      query: getPassportShares(context).where('userId', '==', userId),
      exportedFields: ['completionIds', 'createdAt', 'expiresAt', 'revoked'],
    },
    {
      name: 'signInRequests',
      query: getSignInRequests(context).where('email', '==', address),
      exportedFields: ['email', 'language', 'expiresAt'],
    },
    {
      name: 'singleSignOnIdentities',
      query: getSsoIdentities(context).where('userId', '==', userId),
      exportedFields: ['userId'],
    },
    {
      name: 'accountLocks',
      query: getAccountLock(context, address).parent.where('userId', '==', userId),
      exportedFields: ['userId'],
    },
    {
      name: 'invitationsReceived',
      query: getInvitations(context).where('email', '==', address),
      exportedFields: ['orgId', 'email', 'role', 'createdAt', 'expiresAt'],
    },
    {
      name: 'invitationsSent',
      query: getInvitations(context).where('invitedByUserId', '==', userId),
      exportedFields: ['orgId', 'role', 'createdAt', 'expiresAt'],
    },
  ];
}

import type { Role } from '@lanyard/domain/entities/membership';
import type { Screens } from '../../navigation/types';
import { InvitationsScreen } from './InvitationsScreen';
import { InvitePeopleScreen } from './InvitePeopleScreen';
import { MemberDetailScreen } from './MemberDetailScreen';
import { PeopleScreen } from './PeopleScreen';

export type PeopleRoutes = {
  People: { siteId?: string } | undefined;
  MemberDetail: { userId: string };
  InvitePeople: { role?: Role } | undefined;
  Invitations: undefined;
};

export const peopleScreens: Screens<PeopleRoutes> = {
  People: () => PeopleScreen,
  MemberDetail: () => MemberDetailScreen,
  InvitePeople: () => InvitePeopleScreen,
  Invitations: () => InvitationsScreen,
};

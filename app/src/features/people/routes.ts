import type { Screens } from '../../navigation/types';
import { InvitePeopleScreen } from './InvitePeopleScreen';
import { MemberDetailScreen } from './MemberDetailScreen';
import { PeopleScreen } from './PeopleScreen';

export type PeopleRoutes = {
  People: { siteId?: string } | undefined;
  MemberDetail: { userId: string };
  InvitePeople: { role?: 'admin' | 'supervisor' | 'worker' } | undefined;
};

export const peopleScreens: Screens<PeopleRoutes> = {
  People: PeopleScreen,
  MemberDetail: MemberDetailScreen,
  InvitePeople: InvitePeopleScreen,
};

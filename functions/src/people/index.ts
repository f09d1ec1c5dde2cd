import type { Feature } from '../core/feature';
import { acceptInvitationsHandler } from './acceptInvitations';
import { deleteExpiredInvitationsSchedule, withdrawInvitationHandler } from './invitations';
import { invitePeopleHandler } from './invitePeople';
import { listMembershipsHandler } from './listMemberships';
import { changeMemberRoleHandler, reinstateMemberHandler, removeMemberHandler } from './memberAccess';
import { updateMembersHandler } from './updateMembers';

export const peopleFeature: Feature = {
  callables: [
    listMembershipsHandler,
    updateMembersHandler,
    changeMemberRoleHandler,
    removeMemberHandler,
    reinstateMemberHandler,
    invitePeopleHandler,
    withdrawInvitationHandler,
    acceptInvitationsHandler,
  ],
  schedules: [deleteExpiredInvitationsSchedule],
};

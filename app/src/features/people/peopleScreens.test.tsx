import { mockHardwareBack } from '@lanyard/dev/testing/app/mockHardwareBack';
import { renderScreen } from '@lanyard/dev/testing/app/renderScreen';
import * as api from '@lanyard/domain/api/people';
import type { Invitation } from '@lanyard/domain/entities/invitation';
import type { Membership } from '@lanyard/domain/entities/membership';
import {
  buildAssignment,
  buildCrew,
  buildJobRole,
  buildMembership,
  buildModule,
  buildOrganisation,
  buildSite,
} from '@lanyard/domain/testing/builders';
import { buildCompletion } from '@lanyard/domain/testing/recordBuilders';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { InvitationsScreen } from './InvitationsScreen';
import { InvitePeopleScreen } from './InvitePeopleScreen';
import { MemberDetailScreen } from './MemberDetailScreen';
import { PeopleScreen } from './PeopleScreen';

const user = userEvent.setup();
const pressButton = async (name: string | RegExp) => user.press(await screen.findByRole('button', { name }));

const ADMIN = buildMembership({ role: 'admin', displayName: 'Alex Carter', siteIds: [] });
const SUPERVISOR = buildMembership({ ...ADMIN, role: 'supervisor', supervisedSiteIds: ['site1'] });
const WORKERS = [
  buildMembership({ userId: 'minh' }),
  buildMembership({ userId: 'sione', displayName: 'Sione Taufa', siteIds: ['site2'], jobRoleId: 'jobRole1' }),
];

function buildDocuments(memberships: Membership[] = [ADMIN, ...WORKERS]) {
  return {
    organisations: [buildOrganisation()],
    memberships,
    sites: [buildSite(), buildSite({ id: 'site2', name: 'Parramatta Depot' })],
    crews: [buildCrew()],
    jobRoles: [buildJobRole()],
    modules: [buildModule()],
    assignments: [buildAssignment()],
  };
}

describe('PeopleScreen', () => {
  it('finds a name typed without its accents', async () => {
    await renderScreen(PeopleScreen, { documents: buildDocuments() });

    await user.paste(await screen.findByLabelText('Search people'), 'nguyen');

    expect(screen.getByText('Minh Nguyễn')).toBeVisible();
    expect(screen.queryByText('Sione Taufa')).toBeNull();
  });

  it('lists only the workers without a crew or job role under "Crew or role not sure"', async () => {
    await renderScreen(PeopleScreen, { documents: buildDocuments() });

    await user.press(await screen.findByRole('radio', { name: 'Crew or role not sure 1' }));

    expect(screen.getByText('Crew and job role: not sure')).toBeVisible();
    expect(screen.queryByText('Sione Taufa')).toBeNull();
  });

  it('shows a supervisor only the people at their sites', async () => {
    await renderScreen(PeopleScreen, { documents: buildDocuments([SUPERVISOR, ...WORKERS]) });

    expect(await screen.findByText('Minh Nguyễn')).toBeVisible();
    expect(screen.queryByText('Sione Taufa')).toBeNull();
  });

  it("ends the selection on Android's back button", async () => {
    const pressBack = mockHardwareBack();
    await renderScreen(PeopleScreen, { documents: buildDocuments() });
    await pressButton('Select');

    await pressBack();

    expect(screen.getByRole('button', { name: 'Invite people' })).toBeVisible();
  });

  it('saves a change for the selected people', async () => {
    const { services } = await renderScreen(PeopleScreen, { documents: buildDocuments() });
    services.api.respond(api.updateMembers, () => ({ changedCount: 2 }));

    await pressButton('Select');
    await user.press(screen.getByRole('checkbox', { name: /Minh/ }));
    await user.press(screen.getByRole('checkbox', { name: /Sione/ }));
    await pressButton('Change 2 people');
    await pressButton('Set job role');
    await user.press(screen.getByRole('radio', { name: 'Carpenter' }));
    await pressButton('Save for 2 people');

    expect(services.api.getRequests(api.updateMembers)).toEqual([
      { orgId: 'org1', userIds: ['minh', 'sione'], change: { type: 'setJobRole', jobRoleId: 'jobRole1' } },
    ]);
  });
});

describe('MemberDetailScreen', () => {
  const renderMember = (userId: string, manager = ADMIN) =>
    renderScreen(MemberDetailScreen, {
      documents: {
        ...buildDocuments([manager, ...WORKERS]),
        completions: [buildCompletion({ id: 'completion1', userId: 'minh', moduleTitle: 'Silica dust' })],
      },
      params: { userId },
    });

  it('shows the training that is outstanding at a site', async () => {
    await renderMember('minh');

    expect(await screen.findByText('1 to do')).toBeVisible();
    expect(screen.getByText('Working at heights')).toBeVisible();
  });

  it('opens a record from the history', async () => {
    const { requestedRoutes } = await renderMember('minh');

    await pressButton(/Silica dust/);

    expect(requestedRoutes).toMatchObject([
      { name: 'RecordDetail', params: { completionId: 'completion1' } },
    ]);
  });

  it('lets a supervisor mark a worker finished', async () => {
    const { services } = await renderMember('minh', SUPERVISOR);
    services.api.respond(api.updateMembers, () => ({ changedCount: 1 }));

    await pressButton('Finished at this site: Harbour Tower');
    await pressButton('Mark finished');

    expect(services.api.getRequests(api.updateMembers)).toMatchObject([
      { userIds: ['minh'], change: { type: 'finishAtSite', siteId: 'site1' } },
    ]);
  });

  it('offers a supervisor neither a role change nor removal', async () => {
    await renderMember('minh', SUPERVISOR);
    await screen.findByText('Minh Nguyễn');

    expect(screen.queryByRole('button', { name: /Role in Lanyard|Remove/ })).toBeNull();
  });

  it('explains why the last admin cannot be removed', async () => {
    const { services } = await renderMember(ADMIN.userId);
    services.api.reject(api.removeMember, 'last-admin');

    await pressButton('Remove from organisation');
    await pressButton('Remove');

    expect(await screen.findByText(/needs at least one admin/)).toBeVisible();
  });
});

describe('InvitePeopleScreen', () => {
  it('names an address that is not valid and sends nothing', async () => {
    const { services } = await renderScreen(InvitePeopleScreen, { documents: buildDocuments() });

    await user.paste(await screen.findByLabelText('Email addresses'), 'ana@example.com bo@example');
    await pressButton('Send invitation');

    expect(await screen.findByText('Fix or remove: bo@example')).toBeVisible();
    expect(services.api.getRequests(api.invitePeople)).toEqual([]);
  });

  it('keeps only the addresses whose mail was not sent', async () => {
    const { services } = await renderScreen(InvitePeopleScreen, { documents: buildDocuments() });
    services.api.respond(api.invitePeople, () => ({
      sentEmails: ['ana@example.com'],
      unsentEmails: ['bo@example.com'],
      memberEmails: [],
    }));

    await user.paste(await screen.findByLabelText('Email addresses'), 'ana@example.com, bo@example.com');
    await pressButton('Send 2 invitations');

    await waitFor(() =>
      expect(screen.getByLabelText('Email addresses')).toHaveDisplayValue('bo@example.com'),
    );
  });
});

it('InvitationsScreen withdraws an invitation', async () => {
  const invitation: Invitation = {
    id: 'invitation1',
    schemaVersion: 1,
    orgId: 'org1',
    email: 'ana@example.com',
    role: 'admin',
    siteIds: [],
    invitedByUserId: ADMIN.userId,
    createdAt: ADMIN.createdAt,
    expiresAt: ADMIN.createdAt,
  };
  const { services } = await renderScreen(InvitationsScreen, {
    documents: { ...buildDocuments(), invitations: [invitation] },
  });
  services.api.respond(api.withdrawInvitation, () => ({}));

  await pressButton('More actions for ana@example.com');
  await pressButton('Withdraw');
  await pressButton('Withdraw');

  expect(services.api.getRequests(api.withdrawInvitation)).toEqual([
    { orgId: 'org1', invitationId: 'invitation1' },
  ]);
});

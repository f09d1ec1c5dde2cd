import { renderScreen } from '@lanyard/dev/testing/app/renderScreen';
import { createAssignment } from '@lanyard/domain/api/assignments';
import { remindWorkers } from '@lanyard/domain/api/reminders';
import {
  buildAssignment,
  buildMembership,
  buildModule,
  buildOrganisation,
  buildSite,
} from '@lanyard/domain/testing/builders';
import { act, screen, userEvent } from '@testing-library/react-native';
import { AssignmentFormScreen } from '../assignments/AssignmentFormScreen';
import { DashboardScreen } from './DashboardScreen';
import { QuizResultsScreen } from './QuizResultsScreen';
import { WorkerListScreen } from './WorkerListScreen';

const admin = buildMembership({ role: 'admin', displayName: 'Alex Carter', siteIds: [] });
const worker = buildMembership({ userId: 'worker1', displayName: 'Sione Taufa' });
const completionSummary = {
  module1_v1: {
    completionId: 'completion1',
    moduleId: 'module1',
    version: 1,
    completedAt: '2026-02-01T00:00:00.000Z',
  },
};
const clearedWorker = buildMembership({ userId: 'worker2', displayName: 'Ana Souza', completionSummary });
const documents = {
  organisations: [buildOrganisation()],
  memberships: [admin, worker, clearedWorker],
  sites: [buildSite()],
  modules: [buildModule()],
  assignments: [buildAssignment()],
};

describe('Dashboard', () => {
  it('counts a completion as it arrives', async () => {
    const { services } = await renderScreen(DashboardScreen, { documents });
    await screen.findByRole('button', { name: 'Complete: 1' });

    await act(async () =>
      services.database.setDocuments({ memberships: [{ ...worker, completionSummary }] }),
    );

    expect(await screen.findByRole('button', { name: 'Complete: 2' })).toBeOnTheScreen();
  });

  it('opens the workers behind a figure', async () => {
    const { requestedRoutes } = await renderScreen(DashboardScreen, { documents });

    await userEvent.press(await screen.findByRole('button', { name: 'To do: 1' }));

    expect(requestedRoutes).toMatchObject([
      { name: 'WorkerList', params: { scope: { type: 'organisation' }, filter: 'toDo' } },
    ]);
  });

  it('gives a new organisation a checklist with a second admin on it', async () => {
    await renderScreen(DashboardScreen, {
      documents: { organisations: documents.organisations, memberships: [admin] },
    });

    expect(await screen.findByText('Add a second admin')).toBeOnTheScreen();
  });
});

describe('worker list', () => {
  it('reminds only the workers who are not cleared', async () => {
    const { services } = await renderScreen(WorkerListScreen, {
      documents,
      params: { scope: { type: 'site', id: 'site1' }, filter: 'all' },
    });
    services.api.respond(remindWorkers, () => ({ sentCount: 1, alreadyRemindedCount: 0, failedCount: 0 }));

    await userEvent.press(await screen.findByRole('button', { name: 'Send a reminder' }));

    await screen.findByText('Reminder sent');
    expect(services.api.getRequests(remindWorkers)).toEqual([{ orgId: 'org1', userIds: ['worker1'] }]);
  });
});

describe('assignment form', () => {
  it('shows how many workers the target reaches', async () => {
    await renderScreen(AssignmentFormScreen, { documents });

    expect(await screen.findByText('Reaches 2 workers now')).toBeOnTheScreen();
  });

  it('explains a refusal', async () => {
    const { services } = await renderScreen(AssignmentFormScreen, { documents });
    services.api.reject(createAssignment, 'already-assigned');

    await userEvent.press(await screen.findByRole('button', { name: 'Assign' }));

    expect(
      await screen.findByText('They already have this module. Edit that assignment instead.'),
    ).toBeOnTheScreen();
  });
});

describe('Quiz results', () => {
  it('stops loading when the module is not listed', async () => {
    await renderScreen(QuizResultsScreen, { documents, params: { moduleId: 'module2' } });

    expect(await screen.findByText('No results yet')).toBeOnTheScreen();
  });
});

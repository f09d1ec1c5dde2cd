import { createTestServices } from '@lanyard/dev/testing/app/createTestServices';
import { renderScreen } from '@lanyard/dev/testing/app/renderScreen';
import { ApiError, type ResponseOf } from '@lanyard/domain/api/callable';
import { continueIntegrityCheck, startIntegrityCheck } from '@lanyard/domain/api/records';
import type { Finding } from '@lanyard/domain/records/findings';
import { buildMembership } from '@lanyard/domain/testing/builders';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { IntegrityCheckScreen } from './IntegrityCheckScreen';

type Page = ResponseOf<typeof continueIntegrityCheck>;

const FIRST_PAGE: Page = {
  checkedCount: 1000,
  findings: [],
  cursor: { phase: 'completions', afterId: null },
};
const LAST_PAGE: Page = { checkedCount: 500, findings: [], cursor: null };

/** The server gives `responses` in order. */
function renderCheck(responses: (Page | ApiError)[]) {
  const services = createTestServices();
  services.api.respond(startIntegrityCheck, () => ({ totalCount: 1500, latestCheckpoint: null }));
  services.api.respond(continueIntegrityCheck, () => {
    const response = responses.shift()!;
    if (response instanceof ApiError) throw response;
    return response;
  });
  return renderScreen(IntegrityCheckScreen, {
    services,
    documents: { memberships: [buildMembership({ role: 'admin' })] },
  });
}

it('passes once every page is clean', async () => {
  await renderCheck([FIRST_PAGE, LAST_PAGE]);

  expect(await screen.findByText('Nothing has been altered')).toBeOnTheScreen();
  expect(screen.getByText(/1,500 checked/)).toBeOnTheScreen();
});

it('names a failed record once, though two pages report it', async () => {
  const findings: Finding[] = [
    { recordType: 'completion', recordId: 'c1', problem: 'missing', label: 'Ana · Ladders' },
  ];
  await renderCheck([
    { ...FIRST_PAGE, findings },
    { ...LAST_PAGE, findings },
  ]);

  expect(await screen.findByText('1 record failed')).toBeOnTheScreen();
  expect(screen.getByText('Ana · Ladders')).toBeOnTheScreen();
});

it('shows progress and no result when a page fails', async () => {
  await renderCheck([FIRST_PAGE, new ApiError('permission-denied', 'refused')]);

  expect(await screen.findByText('The check stopped')).toBeOnTheScreen();
  expect(screen.getByText('1,000 of 1,500 checked')).toBeOnTheScreen();
});

it('resumes at the page that failed', async () => {
  const { services } = await renderCheck([
    FIRST_PAGE,
    new ApiError('permission-denied', 'refused'),
    LAST_PAGE,
  ]);

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Resume check' }));

  expect(await screen.findByText('Nothing has been altered')).toBeOnTheScreen();
  const phases = services.api.getRequests(continueIntegrityCheck).map(({ cursor }) => cursor.phase);
  expect(phases).toEqual(['log', 'completions', 'completions']);
});

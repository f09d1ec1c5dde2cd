import { renderScreen } from '@lanyard/dev/testing/app/renderScreen';
import type { AuditEvent } from '@lanyard/domain/entities/auditEvent';
import type { Membership } from '@lanyard/domain/entities/membership';
import { buildMembership } from '@lanyard/domain/testing/builders';
import { buildAuditEvent } from '@lanyard/domain/testing/recordBuilders';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { AuditLogScreen } from './AuditLogScreen';

const signedEvent = buildAuditEvent();
const siteEvent = buildAuditEvent({
  id: 'event2',
  type: 'site.created',
  siteIds: ['site2'],
  details: { siteName: 'Penrith' },
});

function renderLog(auditEvents: AuditEvent[], membership: Partial<Membership> = { role: 'admin' }) {
  return renderScreen(AuditLogScreen, {
    documents: { auditEvents, memberships: [buildMembership(membership)] },
  });
}

it('opens the record of a signing', async () => {
  const { requestedRoutes } = await renderLog([signedEvent]);

  await fireEventAsync.press(await screen.findByRole('button', { name: /Minh Nguyễn signed/ }));

  expect(requestedRoutes).toMatchObject([{ name: 'RecordDetail', params: { completionId: 'completion1' } }]);
});

it('filters by category', async () => {
  await renderLog([signedEvent, siteEvent]);

  await fireEventAsync.press(await screen.findByRole('radio', { name: 'Organisation' }));

  expect(await screen.findByText('Minh Nguyễn added a site')).toBeOnTheScreen();
  expect(screen.queryByText('Minh Nguyễn signed')).toBeNull();
});

it('offers to clear a filter that matches nothing', async () => {
  await renderLog([signedEvent]);
  await fireEventAsync.press(await screen.findByRole('radio', { name: 'People' }));

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(await screen.findByText('Minh Nguyễn signed')).toBeOnTheScreen();
});

it('explains an empty log', async () => {
  await renderLog([]);

  expect(await screen.findByText('Nothing recorded yet')).toBeOnTheScreen();
});

it("shows a supervisor only their site's events", async () => {
  await renderLog([signedEvent, siteEvent], { role: 'supervisor', supervisedSiteIds: ['site1'] });

  expect(await screen.findByText('Minh Nguyễn signed')).toBeOnTheScreen();
  expect(screen.queryByText('Minh Nguyễn added a site')).toBeNull();
});

it('offers a supervisor no integrity check', async () => {
  await renderLog([signedEvent], { role: 'supervisor', supervisedSiteIds: ['site1'] });
  await screen.findByText('Minh Nguyễn signed');

  expect(screen.queryByRole('button', { name: 'Check integrity' })).toBeNull();
});

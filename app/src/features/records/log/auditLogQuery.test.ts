import { createTestServices } from '@lanyard/dev/testing/app/createTestServices';
import type { AuditEvent } from '@lanyard/domain/entities/auditEvent';
import { buildAuditEvent, buildPersonReference } from '@lanyard/domain/testing/recordBuilders';
import { createAuditLogQuery, type AuditLogFilters } from './auditLogQuery';

const NO_FILTERS: AuditLogFilters = {
  category: null,
  siteId: null,
  userId: null,
  fromDate: null,
  toDate: null,
};

async function listPage(
  auditEvents: AuditEvent[],
  filters: Partial<AuditLogFilters>,
  lastEvent: AuditEvent | null = null,
) {
  const { database } = createTestServices();
  database.setDocuments({ auditEvents });
  const query = createAuditLogQuery('org1', { ...NO_FILTERS, ...filters }, lastEvent);
  return (await database.listDocuments(query)) as AuditEvent[];
}

it('loses no event at a page boundary when events share their time', async () => {
  const events = Array.from({ length: 45 }, (_, index) => buildAuditEvent({ id: `event${index}` }));

  const firstPage = await listPage(events, {});
  const secondPage = await listPage(events, {}, firstPage.at(-1));

  expect([firstPage.length, secondPage.length]).toEqual([40, 5]);
  expect(new Set([...firstPage, ...secondPage].map(({ id }) => id)).size).toBe(45);
});

it("includes the whole of both dates, in the device's time zone", async () => {
  const localTimes = ['2027-01-09T23:59', '2027-01-10T00:00', '2027-01-11T23:59', '2027-01-12T00:00'];
  const events = localTimes.map((time, index) =>
    buildAuditEvent({ id: `event${index}`, at: new Date(time).toISOString() }),
  );

  expect(await listPage(events, { fromDate: '2027-01-10', toDate: '2027-01-11' })).toEqual([
    events[2],
    events[1],
  ]);
});

it('selects the events about one person', async () => {
  const events = [
    buildAuditEvent(),
    buildAuditEvent({ id: 'event2', subject: buildPersonReference('Ana', 'user2') }),
  ];

  expect(await listPage(events, { userId: 'user2' })).toEqual([events[1]]);
});

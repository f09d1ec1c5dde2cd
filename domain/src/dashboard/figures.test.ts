import { expect, it } from 'vitest';
import { buildAssignment, buildCrew, buildMembership, buildSite } from '../testing/builders';
import { calculateFigures, getCompletionPct, getCounts } from './figures';
import { selectWorkers, sortWorkers } from './workerList';
import { createStatusCalculator, getSiteDates } from './workerStatus';

const plan = {
  sites: getSiteDates([buildSite(), buildSite({ id: 'site2' })], new Date('2027-01-10T20:00:00.000Z')),
  crews: [buildCrew()],
  assignments: [buildAssignment({ targetId: 'site2', dueDate: '2027-01-01' })],
};

function getStatuses(...members) {
  return members.map((fields) => createStatusCalculator(plan)(buildMembership(fields)));
}

it('counts a worker of two sites once for the organisation', () => {
  const figures = calculateFigures(getStatuses({ siteIds: ['site1', 'site2'] }));

  expect(getCounts(figures, { type: 'organisation' })).toEqual({ cleared: 0, toDo: 0, overdue: 1 });
});

it("judges a crew's worker only at the crew's site", () => {
  const figures = calculateFigures(getStatuses({ siteIds: ['site1', 'site2'], crewIds: ['crew1'] }));

  expect(getCounts(figures, { type: 'crew', id: 'crew1' })).toEqual({ cleared: 1, toDo: 0, overdue: 0 });
});

it('leaves out a manager who works at no site', () => {
  expect(calculateFigures(getStatuses({ role: 'admin', siteIds: [] }))).toEqual({});
});

it('shows 100% only when everyone is cleared', () => {
  expect(getCompletionPct({ cleared: 999, toDo: 1, overdue: 0 })).toBe(99);
});

it("lists today's joiners first, by the site's calendar", () => {
  const workers = getStatuses(
    { displayName: 'Ali', siteJoinedAt: { site1: '2027-01-10T12:59:00.000Z' } },
    { displayName: 'Zoe', siteJoinedAt: { site1: '2027-01-10T13:01:00.000Z' } },
  );

  const list = sortWorkers(selectWorkers(workers, plan, { type: 'site', id: 'site1' }));

  expect(list.map(({ member }) => member.displayName)).toEqual(['Zoe', 'Ali']);
});

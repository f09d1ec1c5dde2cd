import { describe, expect, it } from 'vitest';
import { buildAssignment, buildMembership, buildSite } from '../testing/builders';
import { getRequirements } from './requirements';

const NOW = '2027-01-11T00:00:00.000Z';

function listRequirements({ member = {}, assignments = [{}], sites = [{}], now = NOW }) {
  return getRequirements(
    buildMembership(member),
    assignments.map(buildAssignment),
    sites.map(buildSite),
    new Date(now),
  );
}

function buildSummary(version, completedAt = '2026-03-01T00:00:00.000Z') {
  return {
    [`module1_v${version}`]: {
      completionId: `completion${version}`,
      moduleId: 'module1',
      version,
      completedAt,
    },
  };
}

describe('targets', () => {
  it('joins the assignments of the site, the crew and the role', () => {
    const requirements = listRequirements({
      member: { crewIds: ['crew1'], jobRoleId: 'role1' },
      assignments: [
        { moduleId: 'forSite' },
        { moduleId: 'forCrew', targetType: 'crew', targetId: 'crew1', siteId: 'site1' },
        { moduleId: 'forRole', targetType: 'role', targetId: 'role1', siteId: null },
        { moduleId: 'forOtherCrew', targetType: 'crew', targetId: 'crew2', siteId: 'site1' },
      ],
    });

    expect(requirements.map(({ moduleId }) => moduleId)).toEqual(['forSite', 'forCrew', 'forRole']);
  });

  it.each([
    ['an ended assignment', { assignments: [{ status: 'ended' }] }],
    ['an archived site', { sites: [{ archived: true }] }],
    ['a removed member', { member: { status: 'removed' } }],
  ])('requires nothing for %s', (_, fields) => {
    expect(listRequirements(fields)).toEqual([]);
  });

  it('shows a module assigned by two routes once, with the stricter terms', () => {
    const requirements = listRequirements({
      member: { jobRoleId: 'role1' },
      assignments: [
        { dueDate: '2027-02-01' },
        { version: 2, targetType: 'role', targetId: 'role1', siteId: null, dueDate: '2027-03-01' },
      ],
    });

    expect(requirements).toMatchObject([{ moduleVersionId: 'module1_v2', dueDate: '2027-02-01' }]);
  });
});

describe('versions', () => {
  it.each([
    [1, 'complete'],
    [2, 'outstanding'],
  ])('treats a completion of version 1 under minVersion %i as %s', (minVersion, expectedStatus) => {
    const [requirement] = listRequirements({
      member: { completionSummary: buildSummary(1) },
      assignments: [{ version: 2, minVersion }],
    });

    expect(requirement.status).toBe(expectedStatus);
  });
});

describe('a due date on the day that daylight saving ends', () => {
  it.each([
    ['Australia/Sydney', '2027-04-04T13:59:59.000Z', 'outstanding'],
    ['Australia/Sydney', '2027-04-04T14:00:00.000Z', 'overdue'],
    ['Australia/Perth', '2027-04-04T15:59:59.000Z', 'outstanding'],
    ['Australia/Perth', '2027-04-04T16:00:00.000Z', 'overdue'],
  ])('in %s at %s is %s', (timeZone, now, expectedStatus) => {
    const [requirement] = listRequirements({
      assignments: [{ dueDate: '2027-04-04' }],
      sites: [{ timeZone }],
      now,
    });

    expect(requirement.status).toBe(expectedStatus);
  });
});

describe('a completion of 1 March 2026 that is valid for 12 months', () => {
  it.each([
    ['2027-01-29', 'complete'],
    ['2027-01-30', 'refresherDue'],
    ['2027-03-01', 'refresherDue'],
    ['2027-03-02', 'overdue'],
  ])('on %s is %s', (date, expectedStatus) => {
    const [requirement] = listRequirements({
      member: { completionSummary: buildSummary(1) },
      assignments: [{ validityMonths: 12 }],
      now: `${date}T00:00:00.000Z`,
    });

    expect(requirement.status).toBe(expectedStatus);
  });
});

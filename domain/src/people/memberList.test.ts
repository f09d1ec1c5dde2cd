import { describe, expect, it } from 'vitest';
import type { Membership } from '../entities/membership';
import { buildCrew, buildJobRole, buildMembership, buildSite } from '../testing/builders';
import { countMembersByGroupId, createDirectory } from './directory';
import { createMemberLister, isInCategory } from './memberList';

const directory = createDirectory(
  [buildSite()],
  [buildCrew(), buildCrew({ id: 'archivedCrew', archived: true })],
  [buildJobRole()],
);

describe('createMemberLister', () => {
  it('sorts by name whatever the case and accents', () => {
    const members = ['Zoe', 'Đức', 'ana'].map((displayName) => buildMembership({ displayName }));

    expect(createMemberLister(directory)(members).map(({ member }) => member.displayName)).toEqual([
      'ana',
      'Đức',
      'Zoe',
    ]);
  });

  it('reuses the entry of an unchanged membership', () => {
    const listMembers = createMemberLister(directory);
    const member = buildMembership();

    expect(listMembers([member])[0]).toBe(listMembers([member])[0]);
  });
});

it.each<[string, Partial<Membership>, boolean]>([
  ['a crew and a job role', { crewIds: ['crew1'], jobRoleId: 'jobRole1' }, false],
  ['no crew', { jobRoleId: 'jobRole1' }, true],
  ['an archived crew', { crewIds: ['archivedCrew'], jobRoleId: 'jobRole1' }, true],
  ['no job role', { crewIds: ['crew1'] }, true],
  ['no site', { siteIds: [] }, false],
  ['a removed membership', { status: 'removed' }, false],
])('decides whether a member with %s is unplaced', (_name, fields, expected) => {
  const [entry] = createMemberLister(directory)([buildMembership(fields)]);

  expect(isInCategory(entry!, 'unplaced')).toBe(expected);
});

it('counts only active members in a group', () => {
  const members = [buildMembership({ crewIds: ['crew1'] }), buildMembership({ status: 'removed' })];

  expect(Object.fromEntries(countMembersByGroupId(members))).toEqual({ site1: 1, crew1: 1 });
});

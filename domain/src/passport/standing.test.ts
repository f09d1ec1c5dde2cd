import { describe, expect, it } from 'vitest';
import { buildAssignment, buildMembership } from '../testing/builders';
import { buildCompletion } from '../testing/recordBuilders';
import { getStanding, resolveTerms } from './standing';

// 2 March 2026 in Sydney.
const completion = buildCompletion({ signedAt: '2026-03-01T20:00:00.000Z' });
const member = buildMembership();
const YEARLY = { minVersion: 1, validityMonths: 12 };

describe('getStanding', () => {
  it('is current to the end of the last valid day at the site', () => {
    expect(getStanding(completion, YEARLY, new Date('2027-03-02T12:59:59Z'))).toEqual({
      status: 'current',
      validUntil: '2027-03-02',
    });
  });

  it('is expired from the next day at the site', () => {
    expect(getStanding(completion, YEARLY, new Date('2027-03-02T13:00:00Z')).status).toBe('expired');
  });

  it('requires a redo of a version below minVersion', () => {
    expect(getStanding(completion, { ...YEARLY, minVersion: 2 }, new Date('2026-04-01'))).toEqual({
      status: 'redoRequired',
      validUntil: null,
    });
  });

  it('gives a revoked record no valid-until date', () => {
    expect(getStanding(buildCompletion({ status: 'revoked' }), YEARLY, new Date('2026-04-01'))).toEqual({
      status: 'revoked',
      validUntil: null,
    });
  });
});

describe('resolveTerms', () => {
  it('takes the strictest terms of the assignments that apply', () => {
    const assignments = [
      buildAssignment({ validityMonths: 12, minVersion: 2 }),
      buildAssignment({ targetType: 'role', targetId: 'jobRole1', siteId: null, validityMonths: 6 }),
    ];

    expect(resolveTerms(completion, { ...member, jobRoleId: 'jobRole1' }, assignments)).toEqual({
      minVersion: 2,
      validityMonths: 6,
    });
  });

  it("ignores another crew's terms", () => {
    const assignments = [
      buildAssignment({ validityMonths: 12 }),
      buildAssignment({ targetType: 'crew', targetId: 'crew9', siteId: 'site1', validityMonths: 1 }),
    ];

    expect(resolveTerms(completion, member, assignments)).toEqual(YEARLY);
  });

  it("keeps the site's expiry after the worker leaves", () => {
    const assignments = [
      buildAssignment({ validityMonths: 12 }),
      buildAssignment({ targetId: 'site2', validityMonths: 1 }),
    ];

    expect(resolveTerms(completion, { ...member, status: 'removed' }, assignments)).toEqual(YEARLY);
  });

  it('keeps the latest terms after every assignment has ended', () => {
    const assignments = [
      buildAssignment({ status: 'ended', validityMonths: 12, createdAt: '2026-02-01T00:00:00.000Z' }),
      buildAssignment({ status: 'ended', validityMonths: 1, createdAt: '2026-01-01T00:00:00.000Z' }),
    ];

    expect(resolveTerms(completion, member, assignments)).toEqual(YEARLY);
  });

  it('sets no terms for a module that was never assigned', () => {
    const assignments = [buildAssignment({ moduleId: 'module2', validityMonths: 1 })];

    expect(resolveTerms(completion, member, assignments)).toEqual({ minVersion: 1, validityMonths: null });
  });
});

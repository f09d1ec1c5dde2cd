import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDaysToDate, addMonthsToDate, HOUR_MS } from '../dates';
import { buildAssignment } from '../testing/builders';
import { createValidityTest, getValidUntil } from './requirements';

it('never passes a completion that has expired in some time zone', () => {
  const property = fc.property(
    fc.nat(1500),
    fc.integer({ min: 1, max: 84 }),
    fc.integer({ min: -48, max: 200 }),
    fc.constantFrom('Australia/Perth', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'),
    (dayCount, validityMonths, hourCount, timeZone) => {
      const today = addDaysToDate('2026-01-01', dayCount);
      const completedAt = new Date(
        Date.parse(addMonthsToDate(today, -validityMonths)) + hourCount * HOUR_MS,
      ).toISOString();
      const isClearlyValid = createValidityTest(buildAssignment({ validityMonths }), today);

      fc.pre(isClearlyValid({ completionId: 'completion1', moduleId: 'module1', version: 1, completedAt }));
      expect(getValidUntil(completedAt, validityMonths, timeZone) >= today).toBe(true);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

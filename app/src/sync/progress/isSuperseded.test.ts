import { buildCompletion } from '@lanyard/domain/testing/recordBuilders';

import { isSuperseded } from './isSuperseded';

const completions = [
  buildCompletion({ moduleId: 'module1', version: 1, completedAt: '2026-03-02T00:00:00.000Z' }),
];

it.each([
  ['an attempt from before the completion', '2026-03-01T00:00:00.000Z', '2027-02-01', true],
  ['an attempt at the refresher', '2027-02-01T00:00:00.000Z', '2027-02-01', false],
  ['an attempt on a phone whose clock is reset', '2001-01-01T00:00:00.000Z', '2001-01-01', false],
])('judges %s', (_, finishedAt, today, expected) => {
  const progress = { moduleId: 'module1', version: 1, result: { passed: true, attempt: { finishedAt } } };

  expect(isSuperseded(progress, completions, new Date(today))).toBe(expected);
});

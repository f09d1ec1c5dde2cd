import { expect, it } from 'vitest';
import { buildQuestions } from '../testing/builders';
import { createOptionOrder, sortOptions } from './optionOrder';

it('shuffles the options of each question separately', () => {
  const questions = buildQuestions(2);
  const randomValues = [0.9, 0.1, 0.2, 0.8];

  const optionOrder = createOptionOrder(questions, () => randomValues.shift()!);

  expect(questions.map((question) => sortOptions(question, optionOrder).map(({ id }) => id))).toEqual([
    ['incorrect', 'correct'],
    ['correct', 'incorrect'],
  ]);
});

import type { Option, Question } from '../entities/moduleVersion';

/** Option ids in display order, by question id. */
type OptionOrder = Record<string, string[]>;

export function createOptionOrder(questions: Question[], getRandom = Math.random): OptionOrder {
  const shuffleOptionIds = ({ options }: Question) =>
    options
      .map(({ id }) => ({ id, sortKey: getRandom() }))
      .sort((first, second) => first.sortKey - second.sortKey)
      .map(({ id }) => id);
  return Object.fromEntries(questions.map((question) => [question.id, shuffleOptionIds(question)]));
}

export function sortOptions(question: Question, optionOrder: OptionOrder): Option[] {
  const ids = optionOrder[question.id] ?? [];
  return [...question.options].sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id));
}

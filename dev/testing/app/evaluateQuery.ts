import type { DatabaseQuery, FilterOperator, QueryOrder } from '@lanyard/app/src/services/database/Database';

export interface StoredDocument {
  id: string;
}

const includesValue = (list: unknown, value: unknown) => Array.isArray(list) && list.includes(value);

/** A range filter matches only values of the operand's type. */
const createRangeFilter = (isMatch: (order: number) => boolean) => (value: unknown, operand: unknown) =>
  typeof value === typeof operand && isMatch(compareValues(value, operand));

const FILTERS: Record<FilterOperator, (value: unknown, operand: unknown) => boolean> = {
  '==': (value, operand) => value === operand,
  '!=': (value, operand) => value !== operand && value !== undefined && value !== null,
  '<': createRangeFilter((order) => order < 0),
  '<=': createRangeFilter((order) => order <= 0),
  '>': createRangeFilter((order) => order > 0),
  '>=': createRangeFilter((order) => order >= 0),
  in: (value, operand) => includesValue(operand, value),
  'array-contains': includesValue,
  'array-contains-any': (value, operand) =>
    Array.isArray(operand) && operand.some((item) => includesValue(value, item)),
};

/** Filters, orders and pages `documents` as Firestore does. */
export function evaluateQuery(documents: StoredDocument[], query: DatabaseQuery): StoredDocument[] {
  const { where = [], orderBy = [], startAfter, limit } = query;
  const getOrderValues = (document: StoredDocument) =>
    orderBy.map(([field]) => getFieldValue(document, field));

  return documents
    .filter((document) =>
      where.every(([field, operator, operand]) => FILTERS[operator](getFieldValue(document, field), operand)),
    )
    .filter((document) => !getOrderValues(document).includes(undefined))
    .filter((document) => !startAfter || compareRows(getOrderValues(document), startAfter, orderBy) > 0)
    .sort(
      (first, second) =>
        compareRows(getOrderValues(first), getOrderValues(second), orderBy) ||
        compareValues(first.id, second.id),
    )
    .slice(0, limit);
}

function getFieldValue(document: StoredDocument, fieldPath: string): unknown {
  return fieldPath
    .split('.')
    .reduce<unknown>((value, field) => (value as Record<string, unknown> | null)?.[field], document);
}

function compareRows(
  firstValues: readonly unknown[],
  secondValues: readonly unknown[],
  orderBy: readonly QueryOrder[],
): number {
  const orders = secondValues.map(
    (secondValue, index) =>
      compareValues(firstValues[index], secondValue) * (orderBy[index]?.[1] === 'desc' ? -1 : 1),
  );
  return orders.find((order) => order !== 0) ?? 0;
}

/** Null sorts first. */
function compareValues(first: unknown, second: unknown): number {
  if (first === second) return 0;
  if (first === null) return -1;
  if (second === null) return 1;
  return (first as string | number) < (second as string | number) ? -1 : 1;
}

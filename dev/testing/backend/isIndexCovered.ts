import { isDeepStrictEqual } from 'node:util';

export interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

export interface CompositeIndex {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

/** Returns whether one of `declaredIndexes`, or a merge of several, serves a query that needs `requiredIndex`. */
export function isIndexCovered(requiredIndex: CompositeIndex, declaredIndexes: CompositeIndex[]): boolean {
  if (declaredIndexes.some((index) => isDeepStrictEqual(index, requiredIndex))) return true;

  // An ascending sort looks like an equality filter, so only a descending sort shows where filters end.
  const sortStart = requiredIndex.fields.findIndex(({ order }) => order === 'DESCENDING');
  if (sortStart <= 0) return false;
  const filterFields = requiredIndex.fields.slice(0, sortStart);
  const sortFields = requiredIndex.fields.slice(sortStart);

  // Firestore merges indexes that have the same sort, and that filter only on the query's fields.
  const mergedFields = declaredIndexes
    .filter(
      ({ collectionGroup, queryScope }) =>
        collectionGroup === requiredIndex.collectionGroup && queryScope === requiredIndex.queryScope,
    )
    .filter(({ fields }) => isDeepStrictEqual(fields.slice(-sortFields.length), sortFields))
    .map(({ fields }) => fields.slice(0, -sortFields.length))
    .filter((fields) => includesAll(filterFields, fields))
    .flat();
  return includesAll(mergedFields, filterFields);
}

function includesAll(fields: IndexField[], expectedFields: IndexField[]): boolean {
  return expectedFields.every((expected) => fields.some((field) => isDeepStrictEqual(field, expected)));
}

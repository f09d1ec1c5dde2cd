import { expect, it } from 'vitest';

import { isIndexCovered, type CompositeIndex } from './isIndexCovered';

/** A leading minus sign marks a descending field. */
function buildIndex(...fieldNames: string[]): CompositeIndex {
  const fields = fieldNames.map((name) => ({
    fieldPath: name.replace('-', ''),
    order: name.startsWith('-') ? 'DESCENDING' : 'ASCENDING',
  }));
  return { collectionGroup: 'auditEvents', queryScope: 'COLLECTION', fields };
}

it('accepts an identical index', () => {
  expect(isIndexCovered(buildIndex('orgId', 'at'), [buildIndex('orgId', 'at')])).toBe(true);
});

it('refuses an index that sorts the other way', () => {
  expect(isIndexCovered(buildIndex('orgId', '-at'), [buildIndex('orgId', 'at')])).toBe(false);
});

it('accepts a merge of one index for each filter', () => {
  const declaredIndexes = [buildIndex('orgId', '-at'), buildIndex('type', '-at')];

  expect(isIndexCovered(buildIndex('orgId', 'type', '-at'), declaredIndexes)).toBe(true);
});

it('refuses an index with a filter that the query lacks', () => {
  expect(isIndexCovered(buildIndex('orgId', '-at'), [buildIndex('orgId', 'type', '-at')])).toBe(false);
});

import { applyDocumentChanges } from './applyDocumentChanges';

it('applies a removal, an addition and a move in sequence', () => {
  const documents = applyDocumentChanges(
    ['a', 'b', 'c'],
    [
      { document: 'b', oldIndex: 1, newIndex: -1 },
      { document: 'd', oldIndex: -1, newIndex: 2 },
      { document: 'e', oldIndex: 0, newIndex: 2 },
    ],
  );

  expect(documents).toEqual(['c', 'd', 'e']);
});

it("leaves the previous snapshot's documents unchanged", () => {
  const previousDocuments = ['a'];

  applyDocumentChanges(previousDocuments, [{ document: 'a', oldIndex: 0, newIndex: -1 }]);

  expect(previousDocuments).toEqual(['a']);
});

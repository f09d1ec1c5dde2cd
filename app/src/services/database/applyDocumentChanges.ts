interface IndexedChange {
  document: unknown;
  /** -1 for an added document. */
  oldIndex: number;
  /** -1 for a removed document. */
  newIndex: number;
}

/** Each change's indexes assume that the changes before it have been applied, as Firestore's do. */
export function applyDocumentChanges(documents: unknown[], changes: IndexedChange[]): unknown[] {
  if (changes.length === 0) return documents;
  const updatedDocuments = [...documents];
  for (const { document, oldIndex, newIndex } of changes) {
    if (oldIndex !== -1) updatedDocuments.splice(oldIndex, 1);
    if (newIndex !== -1) updatedDocuments.splice(newIndex, 0, document);
  }
  return updatedDocuments;
}

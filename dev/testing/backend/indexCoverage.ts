import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../stack/paths';
import { isIndexCovered, type CompositeIndex, type IndexField } from './isIndexCovered';

interface IndexUsage {
  reports?: { index: { name: string; queryScope: string; fields: IndexField[] } }[];
}

/** Resolves with the composite indexes that the project's queries have needed, as the emulator reports them. */
async function fetchUsedIndexes(projectId: string): Promise<CompositeIndex[]> {
  const projectUrl = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}`;
  const response = await fetch(`${projectUrl}:indexUsage?database=projects/${projectId}/databases/(default)`);
  if (!response.ok) throw new Error(`indexUsage returned ${response.status} for projectId "${projectId}"`);

  const { reports = [] }: IndexUsage = await response.json();
  return reports.map(({ index }) => ({
    collectionGroup: index.name.split('/').at(-3)!,
    queryScope: index.queryScope,
    fields: omitImplicitNameField(index.fields),
  }));
}

/** Every index ends with the document name, in the direction of the field before it. */
function omitImplicitNameField(fields: IndexField[]): IndexField[] {
  const [lastField, nameField] = fields.slice(-2);
  return nameField?.order === (lastField?.order ?? 'ASCENDING') ? fields.slice(0, -1) : fields;
}

/** The emulator answers a query that production would refuse for lack of an index. This check does not. */
export async function assertQueriesIndexed(projectId: string): Promise<void> {
  const indexesPath = path.join(ROOT_DIRECTORY, 'firestore.indexes.json');
  const { indexes }: { indexes: CompositeIndex[] } = JSON.parse(readFileSync(indexesPath, 'utf8'));

  const missingIndexes = (await fetchUsedIndexes(projectId))
    .filter((index) => !isIndexCovered(index, indexes))
    .map((index) => JSON.stringify(index));
  if (missingIndexes.length > 0) {
    throw new Error(
      `Add these entries to "indexes" in firestore.indexes.json:\n${missingIndexes.join(',\n')}`,
    );
  }
}

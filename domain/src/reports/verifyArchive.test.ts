import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { createPublicKeys } from '../records/seals';
import keySet from './testing/archiveV1Keys.json';
import { verifyArchive } from './verifyArchive';

it('verifies the frozen archive of format version 1', async () => {
  const archive = readFileSync(new URL('testing/archiveV1.zip', import.meta.url));

  expect(await verifyArchive(archive, createPublicKeys(keySet))).toMatchObject({
    completionCount: 1,
    fileFindings: [],
    recordFindings: [],
  });
});

import { doc, updateDoc, type Firestore } from 'firebase/firestore';
import { describe, expect, it } from 'vitest';

import { useRulesEnvironment } from './rulesEnvironment';

const { seedDocument, listAllowedActors } = await useRulesEnvironment();

const DRAFT_PATH = 'moduleDrafts/module1';
const CONTENT_CHANGE = { content: { passMark: 90 }, updatedAt: '2026-02-01T00:00:00.000Z' };

function seedDraft(ownerId: string) {
  return seedDocument(DRAFT_PATH, {
    orgId: 'org1',
    ownerId,
    content: {},
    updatedAt: '2026-01-01T00:00:00.000Z',
  });
}

function updateDraft(fields: object) {
  return (db: Firestore) => updateDoc(doc(db, DRAFT_PATH), fields);
}

describe('a module draft', () => {
  it('is saved only by its owner', async () => {
    await seedDraft('admin');

    expect(await listAllowedActors(updateDraft(CONTENT_CHANGE))).toEqual(['admin']);
  });

  it.each(['removedAdmin', 'supervisor'])('is not saved by an owner who is now %s', async (ownerId) => {
    await seedDraft(ownerId);

    expect(await listAllowedActors(updateDraft(CONTENT_CHANGE))).toEqual([]);
  });

  it.each([{ ownerId: 'secondAdmin' }, { orgId: 'org2' }, { isPaid: true }, { content: 'text' }])(
    'refuses the change %o',
    async (fields) => {
      await seedDraft('admin');

      expect(await listAllowedActors(updateDraft({ ...CONTENT_CHANGE, ...fields }))).toEqual([]);
    },
  );
});

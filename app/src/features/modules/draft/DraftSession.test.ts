import { createTestServices } from '@lanyard/dev/testing/app/createTestServices';
import { refreshModuleSummary } from '@lanyard/domain/api/modules';
import { buildDraftContent, buildModuleDraft } from '@lanyard/domain/testing/draftBuilders';
import { createUserStorage } from '../../../storage/jsonStorage';
import { DraftSession } from './DraftSession';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openDraft() {
  const services = createTestServices();
  services.database.setDocuments({ moduleDrafts: [buildModuleDraft()] });
  services.api.respond(refreshModuleSummary, () => ({}));
  const storage = createUserStorage(services.storage, 'user1');

  /** A new session over the same storage, as after a restart. */
  async function startSession() {
    const newSession = new DraftSession('module1', { ...services, storage, userId: 'user1' });
    await newSession.sync();
    return newSession;
  }

  const session = await startSession();
  return {
    services,
    session,
    startSession,
    setTitle: (title: string) => session.edit((content) => ({ ...content, title })),
    getServerDraft: () => services.database.getDocument('moduleDrafts', 'module1'),
    editElsewhere: (title: string) =>
      services.database.setDocuments({
        moduleDrafts: [buildModuleDraft({ content: buildDraftContent({ title }) })],
      }),
  };
}

describe('DraftSession', () => {
  it('sends a burst of edits in one write', async () => {
    const { services, setTitle, getServerDraft } = await openDraft();

    ['L', 'La', 'Lad'].forEach(setTitle);
    await jest.runAllTimersAsync();

    expect(await getServerDraft()).toMatchObject({ content: { title: 'Lad' } });
    expect(services.api.getRequests(refreshModuleSummary)).toHaveLength(1);
  });

  it('keeps an offline edit across a restart', async () => {
    const { services, setTitle, startSession } = await openDraft();
    services.network.disconnect();

    setTitle('Ladders');
    await jest.runAllTimersAsync();

    expect((await startSession()).store.getState()).toMatchObject({
      hasUnsentEdits: true,
      draft: { content: { title: 'Ladders' } },
    });
  });

  it('rejects a flush while the server lacks an edit', async () => {
    const { services, session, setTitle } = await openDraft();
    services.network.disconnect();

    setTitle('Ladders');

    await expect(session.flush()).rejects.toMatchObject({ code: 'network' });
  });

  it('does not take its own unacknowledged write for a conflict', async () => {
    const { services, session, setTitle, getServerDraft } = await openDraft();
    services.api.reject(refreshModuleSummary, 'timeout');
    setTitle('Ladders');
    await session.sync();
    services.api.respond(refreshModuleSummary, () => ({}));

    setTitle('Ladders and steps');
    await session.sync();

    expect(await getServerDraft()).toMatchObject({ content: { title: 'Ladders and steps' } });
  });

  it('does not overwrite a change from another phone', async () => {
    const { session, setTitle, editElsewhere, getServerDraft } = await openDraft();
    editElsewhere('Scaffolds');

    setTitle('Ladders');
    await session.sync();

    expect(await getServerDraft()).toMatchObject({ content: { title: 'Scaffolds' } });
    expect(session.store.getState().conflictingDraft).not.toBeNull();
  });

  it.each([
    ['device', 'Ladders'],
    ['server', 'Scaffolds'],
  ] as const)('resolves a conflict with the %s copy', async (keptCopy, title) => {
    const { session, setTitle, editElsewhere, getServerDraft } = await openDraft();
    editElsewhere('Scaffolds');
    setTitle('Ladders');
    await session.sync();

    await session.resolveConflict(keptCopy);

    expect([session.getDraft(), await getServerDraft()]).toMatchObject([
      { content: { title } },
      { content: { title } },
    ]);
  });

  it('keeps unsent edits when another admin takes over', async () => {
    const { services, session, setTitle } = await openDraft();
    services.database.setDocuments({ moduleDrafts: [buildModuleDraft({ ownerId: 'user2' })] });

    setTitle('Ladders');
    await session.sync();

    expect(session.getDraft()).toMatchObject({ ownerId: 'user2', content: { title: 'Ladders' } });
  });

  it("still saves to the server when the phone's storage is full", async () => {
    const { services, session, setTitle, getServerDraft } = await openDraft();
    services.storage.capacity = 0;

    setTitle('Ladders');
    await session.sync();

    expect(await getServerDraft()).toMatchObject({ content: { title: 'Ladders' } });
  });
});

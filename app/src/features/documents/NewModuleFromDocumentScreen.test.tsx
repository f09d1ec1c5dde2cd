import { createTestServices } from '@lanyard/dev/testing/app/createTestServices';
import { renderScreen } from '@lanyard/dev/testing/app/renderScreen';
import { generateDraft } from '@lanyard/domain/api/ai';
import { extractDocumentText } from '@lanyard/domain/api/documents';
import { createModule } from '@lanyard/domain/api/modules';
import { buildMembership, buildOrganisation } from '@lanyard/domain/testing/builders';
import { buildDraftContent, buildModuleDraft } from '@lanyard/domain/testing/draftBuilders';
import { screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { NewModuleFromDocumentScreen } from './NewModuleFromDocumentScreen';

const PAGES = [
  { pageNumber: 1, text: '| Use a ladder | Falling | Face the ladder. • Hold on. |', usedOcr: false },
  { pageNumber: 2, text: 'Sign-on sheet', usedOcr: false },
];
const { title, steps, questions } = buildDraftContent();
const draft = buildModuleDraft();

let services: ReturnType<typeof createTestServices>;

function Editor() {
  return <Text>Editor</Text>;
}

function buildPdf(pageCount: number): string {
  return `%PDF-1.4\n1 0 obj<</Pages 2 0 R>>endobj\n2 0 obj<</Count ${pageCount}>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF`;
}

function openScreen(params?: { moduleId: string }) {
  const documents = {
    memberships: [buildMembership({ role: 'admin' })],
    organisations: [buildOrganisation()],
    moduleDrafts: [draft],
  };
  return renderScreen(NewModuleFromDocumentScreen, {
    services,
    params,
    documents,
    screens: { ModuleEditor: Editor },
  });
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function chooseFile(content: string, sizeBytes?: number) {
  services.pickers.enqueueFile({ fileName: 'swms.pdf', mime: 'application/pdf', content, sizeBytes });
  await pressButton('Choose a file');
}

async function uploadDocument(params?: { moduleId: string }) {
  const result = await openScreen(params);
  await chooseFile(buildPdf(2));
  await pressButton('Upload');
  return result;
}

beforeEach(() => {
  services = createTestServices();
  services.api.respond(extractDocumentText, () => ({ sourceDocumentId: 'document', pages: PAGES }));
  services.api.respond(generateDraft, () => ({ title, steps, questions }));
  services.api.respond(createModule, () => ({ moduleId: 'module', draftHash: '0'.repeat(64) }));
});

it.each([
  ['its size', buildPdf(1), 31_457_280, /It is 30 MB and the limit is 25 MB/],
  ['its page count', buildPdf(88), undefined, /It has 88 pages and the limit is 40/],
  ['its content', 'not a PDF', undefined, /can't read this type of file/],
])('refuses a file by %s', async (_, content, sizeBytes, message) => {
  await openScreen();

  await chooseFile(content, sizeBytes);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('offers settings when the camera is denied', async () => {
  services.pickers.isCameraDenied = true;
  await openScreen();

  await pressButton('Photograph a page');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

it('sends the chosen kind of document', async () => {
  await openScreen();
  await chooseFile(buildPdf(2));

  await userEvent.press(await screen.findByRole('radio', { name: /^SOP/ }));
  await pressButton('Upload');

  await screen.findByRole('button', { name: 'Generate draft' });
  expect(services.api.getRequests(extractDocumentText)).toMatchObject([
    { fileName: 'swms.pdf', kind: 'sop' },
  ]);
});

it('continues a queued upload on Retry', async () => {
  services.mediaStore.isUnreachable = true;
  await uploadDocument();
  await screen.findByText('Upload queued');

  services.mediaStore.isUnreachable = false;
  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Generate draft' })).toBeOnTheScreen();
});

it('offers manual steps when no text can be read', async () => {
  services.api.respond(extractDocumentText, () => ({
    sourceDocumentId: 'document',
    pages: [{ pageNumber: 1, text: '', usedOcr: true }],
  }));
  await uploadDocument();
  await screen.findByText('No text could be read');

  await pressButton('Write steps manually');

  expect(await screen.findByText('Editor')).toBeOnTheScreen();
});

it("shows a page's extracted text", async () => {
  await uploadDocument();

  await pressButton('Read text of page 1');

  expect(await screen.findByText('• Face the ladder.\n• Hold on.')).toBeOnTheScreen();
});

it('keeps a left-out page out after a restart', async () => {
  const { unmountAsync } = await uploadDocument();
  await userEvent.press(await screen.findByRole('switch', { name: 'Include page 2' }));
  await unmountAsync();
  await openScreen();

  await pressButton('Generate draft');

  await screen.findByText('Editor');
  expect(services.api.getRequests(generateDraft)).toMatchObject([{ excludedPageNumbers: [2] }]);
});

it('saves the same draft again when saving fails', async () => {
  services.api.reject(createModule, 'network');
  await uploadDocument();
  await pressButton('Generate draft');
  await screen.findByText("Couldn't save the draft");

  services.api.respond(createModule, () => ({ moduleId: 'module', draftHash: '0'.repeat(64) }));
  await pressButton('Retry');

  await screen.findByText('Editor');
  expect(services.api.getRequests(generateDraft)).toHaveLength(1);
  expect(services.api.getRequests(createModule)[1]).toMatchObject({
    content: { steps, sourceDocIds: ['document'] },
  });
});

it('asks before it replaces the steps of an existing draft', async () => {
  await uploadDocument({ moduleId: draft.id });

  await pressButton('Generate draft');

  expect(await screen.findByText('Replace your steps and quiz?')).toBeOnTheScreen();
  expect(services.api.getRequests(generateDraft)).toEqual([]);
});

it('drops a draft that arrives after the screen has closed', async () => {
  let deliverDraft = () => {};
  services.api.respond(
    generateDraft,
    () => new Promise((resolve) => (deliverDraft = () => resolve({ title, steps, questions }))),
  );
  const { unmountAsync } = await uploadDocument();
  await pressButton('Generate draft');
  await screen.findByText('Writing your draft');

  await unmountAsync();
  deliverDraft();
  await openScreen();

  await screen.findByRole('button', { name: 'Generate draft' });
  expect(services.api.getRequests(createModule)).toEqual([]);
});

import { createTestServices } from '@lanyard/dev/testing/app/createTestServices';
import { mockHardwareBack } from '@lanyard/dev/testing/app/mockHardwareBack';
import { renderScreen } from '@lanyard/dev/testing/app/renderScreen';
import { translateDraft } from '@lanyard/domain/api/ai';
import {
  archiveModule,
  deleteModule,
  publishModule,
  refreshModuleSummary,
  transferDraftOwnership,
} from '@lanyard/domain/api/modules';
import type { Module } from '@lanyard/domain/entities/module';
import type { ModuleDraft } from '@lanyard/domain/entities/moduleDraft';
import { buildMembership, buildModule, buildOrganisation } from '@lanyard/domain/testing/builders';
import {
  addTranslation,
  buildDraftContent,
  buildDraftSteps,
  buildModuleDraft,
} from '@lanyard/domain/testing/draftBuilders';
import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import { ModuleEditorScreen } from './editor/ModuleEditorScreen';
import { ModulesScreen } from './ModulesScreen';

const DRAFT_MODULE = buildModule({ status: 'draft', currentVersion: 0 });

function renderAsAdmin(
  component: Parameters<typeof renderScreen>[0],
  modules: Module[],
  draft: Partial<ModuleDraft> = {},
) {
  const services = createTestServices();
  services.api.respond(refreshModuleSummary, () => ({}));
  const documents = {
    memberships: [
      buildMembership({ role: 'admin' }),
      buildMembership({
        userId: 'user2',
        role: 'admin',
        displayName: 'Alex Carter',
        preferredLanguage: 'sm',
      }),
    ],
    organisations: [buildOrganisation()],
    modules,
    moduleDrafts: [buildModuleDraft(draft)],
  };
  return renderScreen(component, { services, documents, params: { moduleId: 'module1' } });
}

const renderEditor = (draft?: Partial<ModuleDraft>) =>
  renderAsAdmin(ModuleEditorScreen, [DRAFT_MODULE], draft);

async function press(name: string | RegExp, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

describe('ModulesScreen', () => {
  it('finds a module by its title', async () => {
    await renderAsAdmin(ModulesScreen, [buildModule(), buildModule({ id: 'module2', title: 'Forklifts' })]);

    fireEvent.changeText(await screen.findByLabelText('Search modules'), 'fork');

    expect(screen.getByText('Forklifts')).toBeOnTheScreen();
    expect(screen.queryByText('Working at heights')).toBeNull();
  });

  it('shows the edited title of a published module', async () => {
    await renderAsAdmin(ModulesScreen, [buildModule({ hasUnpublishedChanges: true })], {
      content: buildDraftContent({ title: 'Ladders' }),
    });

    expect(await screen.findByText('Ladders')).toBeOnTheScreen();
  });

  it('answers Delete on a published module with the retention rule and Archive', async () => {
    const { services } = await renderAsAdmin(ModulesScreen, [buildModule()]);
    services.api.respond(archiveModule, () => ({}));

    await press('More actions for Working at heights');
    await press('Delete');
    expect(screen.getByText(/kept for seven years/)).toBeOnTheScreen();
    await press('Archive');

    expect(await screen.findByText('Module archived')).toBeOnTheScreen();
    expect(services.api.getRequests(deleteModule)).toEqual([]);
  });
});

describe('ModuleEditorScreen', () => {
  it('keeps a long paste and says how far to shorten it', async () => {
    await renderEditor();
    await press('Step 1: Step title 1');

    fireEvent.changeText(screen.getByLabelText('Step text'), 'a'.repeat(320));

    expect(screen.getByText('320 / 300')).toBeOnTheScreen();
    expect(screen.getByText('Shorten this to 300 characters.')).toBeOnTheScreen();
  });

  it('renders no other step while one of 60 is typed in', async () => {
    await renderEditor({ content: buildDraftContent({ steps: buildDraftSteps(60) }) });
    fireEvent.press(await screen.findByLabelText('Step 1: Step title 1'));
    const otherStepProps = screen.getByLabelText('Step 2: Step title 2').props;

    fireEvent.changeText(screen.getByLabelText('Step text'), 'Typed');

    expect(screen.getByLabelText('Step 2: Step title 2').props).toBe(otherStepProps);
  });

  it('moves a step with a screen reader action', async () => {
    await renderEditor();

    fireEvent(await screen.findByRole('button', { name: 'Step 1: Step title 1' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });

    expect(screen.getByRole('button', { name: 'Step 2: Step title 1' })).toBeOnTheScreen();
  });

  it('puts a deleted step back in its position on Undo', async () => {
    await renderEditor();
    await press('Step 1: Step title 1');
    await press('Delete step');
    expect(screen.getByRole('button', { name: 'Step 1: Step title 2' })).toBeOnTheScreen();

    await press('Undo');

    expect(screen.getByRole('button', { name: 'Step 2: Step title 2' })).toBeOnTheScreen();
  });

  it('asks before it deletes a recording', async () => {
    const steps = buildDraftSteps(1).map((step) => ({ ...step, narrationKeys: { en: 'org1/narration' } }));
    await renderEditor({ content: buildDraftContent({ steps }) });
    await press('Step 1: Step title 1');
    await press(/^Narration/);

    await press('Delete recording');

    expect(screen.getByText('Delete this recording?')).toBeOnTheScreen();
  });

  it('explains a refused microphone permission', async () => {
    const granted = await requestRecordingPermissionsAsync();
    jest.mocked(requestRecordingPermissionsAsync).mockResolvedValueOnce({ ...granted, granted: false });
    await renderEditor();
    await press('Step 1: Step title 1');
    await press('Narration');

    await press('Record');

    expect(await screen.findByText('Allow microphone access to record.')).toBeOnTheScreen();
  });

  it("goes back one stage on Android's back button", async () => {
    const pressBack = mockHardwareBack();
    await renderEditor();
    await press(/Publish/, 'tab');

    await pressBack();

    expect(screen.getByRole('tab', { name: /Translate/ })).toBeSelected();
  });

  it("closes on Android's back button at the first stage", async () => {
    const pressBack = mockHardwareBack();
    const { navigation } = await renderEditor();
    await screen.findByLabelText('Module title');

    await pressBack();

    expect(navigation.getCurrentRoute()?.name).toBe('Previous');
  });

  it('shows the pass mark as a number of right answers', async () => {
    await renderEditor();

    await press('Next: Quiz');

    expect(screen.getByText('4 of 5 right')).toBeOnTheScreen();
  });

  it("translates into a worker's language after a retry", async () => {
    const { services } = await renderEditor();
    services.api.reject(translateDraft, 'ai-failed');
    await press(/Translate/, 'tab');
    await press('Samoan · 1 person');
    services.api.respond(translateDraft, ({ texts }) => ({ texts }));

    await press('Retry: Samoan');

    expect(await screen.findByText('Unreviewed')).toBeOnTheScreen();
  });

  it('opens the step that blocks publishing', async () => {
    const steps = buildDraftSteps(2).map((step, index) => (index === 1 ? { ...step, body: '' } : step));
    await renderEditor({ content: buildDraftContent({ steps }) });
    await press(/Publish/, 'tab');

    await press(/^Add the step's text/);

    expect(screen.getByLabelText('Step title')).toHaveDisplayValue('Step title 2');
  });

  it('warns before it publishes an unreviewed translation', async () => {
    const { services } = await renderEditor({ content: addTranslation(buildDraftContent(), 'vi') });
    await press(/Publish/, 'tab');
    await screen.findByText('Ready to publish');

    await press('Publish');

    expect(screen.getByText(/Not approved yet: Vietnamese/)).toBeOnTheScreen();
    expect(services.api.getRequests(publishModule)).toEqual([]);
  });

  it('does not publish while an edit cannot be saved', async () => {
    const { services } = await renderEditor();
    fireEvent.changeText(await screen.findByLabelText('Module title'), 'Ladders');
    services.database.setError('moduleDrafts', 'unavailable');
    await press(/Publish/, 'tab');
    await screen.findByText('Ready to publish');

    await press('Publish');

    expect(await screen.findByText("Couldn't publish")).toBeOnTheScreen();
    expect(services.api.getRequests(publishModule)).toEqual([]);
  });

  it("opens another admin's draft only after taking it over", async () => {
    const { services } = await renderEditor({ ownerId: 'user2' });
    services.api.respond(transferDraftOwnership, () => {
      services.database.setDocuments({ moduleDrafts: [buildModuleDraft()] });
      return {};
    });
    expect(await screen.findByText('Alex Carter is editing this module')).toBeOnTheScreen();

    await press('Take over editing');

    expect(await screen.findByLabelText('Module title')).toBeOnTheScreen();
  });
});

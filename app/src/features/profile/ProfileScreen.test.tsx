import { createTestServices } from '@lanyard/dev/testing/app/createTestServices';
import { pressButton } from '@lanyard/dev/testing/app/pressButton';
import { renderScreen } from '@lanyard/dev/testing/app/renderScreen';
import {
  deleteAccount,
  exportMyData,
  previewDeletion,
  updateProfile,
  type DeletionPreview,
} from '@lanyard/domain/api/profile';
import { submitCompletion } from '@lanyard/domain/api/records';
import { buildMembership, buildModuleVersion, buildOrganisation } from '@lanyard/domain/testing/builders';
import { buildCompletion, buildCompletionSubmission } from '@lanyard/domain/testing/recordBuilders';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getUserPrefix } from '../../storage/jsonStorage';
import { createSync } from '../../sync/createSync';
import { getMediaDirectory } from '../../sync/downloads/mediaPaths';
import { DeleteAccountScreen } from './deletion/DeleteAccountScreen';
import { EditNameScreen } from './EditNameScreen';
import { ProfileScreen } from './ProfileScreen';

/** Returns services whose outbox holds one completion that cannot be sent. */
async function createServicesWithUnsentItem() {
  const services = createTestServices();
  const version = buildModuleVersion();
  await createSync('user1', services).outbox.addCompletion(version, buildCompletionSubmission(version));
  services.api.reject(submitCompletion, 'network');
  return services;
}

describe('Profile', () => {
  it('saves a chosen language', async () => {
    const { services } = await renderScreen(ProfileScreen);
    services.api.respond(updateProfile, () => ({}));

    await pressButton(/Language/);
    fireEvent.press(await screen.findByRole('radio', { name: /Vietnamese/ }));

    await waitFor(() =>
      expect(services.api.getRequests(updateProfile)).toEqual([{ preferredLanguage: 'vi' }]),
    );
  });

  it('keeps a typed name when saving fails', async () => {
    const { services } = await renderScreen(EditNameScreen);
    services.api.reject(updateProfile, 'network');

    fireEvent.changeText(screen.getByDisplayValue('Minh Nguyễn'), 'Minh Trần');
    await pressButton('Save');

    expect(await screen.findByText(/No signal/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Minh Trần')).toBeOnTheScreen();
  });

  it('switches an admin to their own training', async () => {
    const documents = {
      memberships: [buildMembership({ role: 'admin' })],
      organisations: [buildOrganisation()],
    };
    await renderScreen(ProfileScreen, { documents });

    fireEvent.press(await screen.findByRole('radio', { name: /My training/, checked: false }));

    expect(await screen.findByRole('radio', { name: /My training/, checked: true })).toBeOnTheScreen();
  });

  it('hands the data export to the share sheet', async () => {
    const { services } = await renderScreen(ProfileScreen);
    services.api.respond(exportMyData, () => ({ json: '{}' }));

    await pressButton(/Download my data/);

    await waitFor(() =>
      expect(services.shareSheet.sharedFiles).toMatchObject([{ mime: 'application/json' }]),
    );
  });

  it('warns before an offline sign-out that signing in needs signal', async () => {
    const { services } = await renderScreen(ProfileScreen);
    act(() => services.network.disconnect());

    await pressButton('Sign out');

    expect(await screen.findByText(/You need signal to sign in again/)).toBeOnTheScreen();
  });

  it('counts the unsent items before a sign-out', async () => {
    await renderScreen(ProfileScreen, { services: await createServicesWithUnsentItem() });

    await pressButton('Sign out');

    expect(await screen.findByText(/^1 item is not sent yet/)).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  async function renderDeletion(services = createTestServices(), fields: Partial<DeletionPreview> = {}) {
    services.api.respond(deleteAccount, () => ({}));
    services.api.respond(previewDeletion, () => ({
      organisationsToHandOver: [],
      organisationsToClose: [],
      retainedRecords: [{ orgId: 'org1', name: 'Southbank', completionCount: 1, retainUntil: '2033-03-02' }],
      logRetainUntil: '2033-06-01',
      ...fields,
    }));
    await renderScreen(DeleteAccountScreen, { services });
    return services;
  }

  async function confirmDeletion() {
    await pressButton('Delete my data');
    await pressButton('Delete for good');
  }

  it('says until when records are kept', async () => {
    await renderDeletion();

    expect(await screen.findByText('1 signed induction, until 2 Mar 2033')).toBeOnTheScreen();
  });

  it('is not offered to a sole admin', async () => {
    await renderDeletion(undefined, { organisationsToHandOver: [{ orgId: 'org1', name: 'Southbank' }] });

    expect(await screen.findByText(/only admin of Southbank/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete my data' })).toBeDisabled();
  });

  it('deletes nothing while an item cannot be sent', async () => {
    const services = await renderDeletion(await createServicesWithUnsentItem());

    await confirmDeletion();

    expect(await screen.findByText(/nothing was deleted/)).toBeOnTheScreen();
    expect(services.api.getRequests(deleteAccount)).toEqual([]);
  });

  it('sends an unsent item first', async () => {
    const services = await renderDeletion(await createServicesWithUnsentItem());
    await screen.findByText('1 unsent item is sent first.');
    let wasSentFirst = false;
    services.api.respond(submitCompletion, () => {
      wasSentFirst = services.api.getRequests(deleteAccount).length === 0;
      return { completion: buildCompletion() };
    });

    await confirmDeletion();

    await waitFor(() => expect(services.auth.getUserId()).toBeNull());
    expect(wasSentFirst).toBe(true);
  });

  it("erases this user's downloads", async () => {
    const services = await renderDeletion();
    await services.files.write(`${getMediaDirectory('user1')}/video.mp4`, 'video');

    await confirmDeletion();

    await waitFor(async () => expect(await services.files.listFiles(getMediaDirectory('user1'))).toEqual([]));
  });

  it("leaves only another user's entries in storage", async () => {
    const services = await renderDeletion();
    await services.storage.setItem(`${getUserPrefix('user2')}outbox/1`, '{}');

    await confirmDeletion();

    await waitFor(async () =>
      expect(await services.storage.listKeys('users/')).toEqual(['users/user2/outbox/1']),
    );
  });
});

import { createTestServices } from '@lanyard/dev/testing/app/createTestServices';
import { pressButton } from '@lanyard/dev/testing/app/pressButton';
import { renderScreen } from '@lanyard/dev/testing/app/renderScreen';
import {
  checkPassport,
  createCertificate,
  createPassportShare,
  revokePassportShare,
  verifyPassport,
} from '@lanyard/domain/api/passport';
import type { Completion } from '@lanyard/domain/entities/completion';
import type { PassportShare } from '@lanyard/domain/entities/passportShare';
import { OPEN_TERMS } from '@lanyard/domain/passport/standing';
import { buildVerification } from '@lanyard/domain/passport/verification';
import { buildCompletion, buildSignature } from '@lanyard/domain/testing/recordBuilders';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PassportEntryScreen } from './PassportEntryScreen';
import { PassportScreen } from './PassportScreen';
import { PassportLinkScreen } from './share/PassportLinkScreen';
import { PassportLinksScreen } from './share/PassportLinksScreen';
import { SharePassportScreen } from './share/SharePassportScreen';
import { VerifyPassportScreen } from './verify/VerifyPassportScreen';

const heights = buildCompletion();
const handling = buildCompletion({
  id: 'completion2',
  moduleId: 'module2',
  moduleTitle: 'Manual handling',
  orgId: 'org2',
  organisationName: 'Riverina Fresh Packing',
});
const share: PassportShare = {
  id: 'share1',
  schemaVersion: 1,
  userId: 'user1',
  token: 'TOKEN',
  completionIds: [heights.id],
  createdAt: '2026-03-02T00:00:00.000Z',
  expiresAt: '2099-04-01T00:00:00.000Z',
  revoked: false,
};

function createOptions(completions: Completion[], { terms = OPEN_TERMS, shares = [share] } = {}) {
  const services = createTestServices();
  services.api.respond(checkPassport, () =>
    Object.fromEntries(completions.map(({ id }) => [id, { isIntact: true, terms }])),
  );
  return { services, documents: { completions, passportShares: shares, signatures: [buildSignature()] } };
}

describe('Passport', () => {
  it('ticks each current completion under its organisation', async () => {
    await renderScreen(PassportScreen, createOptions([heights, handling]));

    expect(await screen.findByRole('heading', { name: 'Riverina Fresh Packing' })).toBeOnTheScreen();
    expect(screen.getAllByLabelText('Verified')).toHaveLength(2);
  });

  it.each([
    ['Revoked', buildCompletion({ status: 'revoked' }), OPEN_TERMS],
    ['Expired', heights, { minVersion: 1, validityMonths: 1 }],
    ['Must be redone', heights, { minVersion: 2, validityMonths: null }],
  ])('marks a record "%s", without a tick', async (label, completion, terms) => {
    await renderScreen(PassportScreen, createOptions([completion], { terms }));

    expect(await screen.findByText(label)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Verified')).toBeNull();
  });

  it('offers nothing to share without completions', async () => {
    await renderScreen(PassportScreen, createOptions([]));

    expect(await screen.findByText('No inductions yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });

  it('shows an error rather than ticks when the records were never checked', async () => {
    const options = createOptions([heights]);
    options.services.api.reject(checkPassport, 'permission-denied');
    await renderScreen(PassportScreen, options);

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Verified')).toBeNull();
  });

  it('shares a certificate under a file name that holds no path', async () => {
    const options = createOptions([buildCompletion({ moduleTitle: '../Heights / ladders' })]);
    options.services.api.respond(createCertificate, () => ({ pdfBase64: 'JVBERg==' }));
    await renderScreen(PassportEntryScreen, { ...options, params: { completionId: heights.id } });

    await pressButton('PDF certificate');

    await waitFor(() =>
      expect(options.services.shareSheet.sharedFiles).toMatchObject([
        { path: 'cache/exports/Certificate-Heights-ladders-2026-03-02.pdf' },
      ]),
    );
  });
});

describe('sharing', () => {
  it('shares only the picked records', async () => {
    const options = createOptions([heights, handling]);
    options.services.api.respond(createPassportShare, () => ({ share }));
    await renderScreen(SharePassportScreen, { ...options, screens: { PassportLink: PassportLinkScreen } });

    fireEvent.press(await screen.findByRole('radio', { name: 'Let me pick' }));
    fireEvent.press(screen.getByRole('checkbox', { name: /Manual handling/ }));
    await pressButton('Create link');

    expect(await screen.findByLabelText('QR code of your Passport link')).toBeOnTheScreen();
    expect(options.services.api.getRequests(createPassportShare)).toMatchObject([
      { completionIds: [handling.id] },
    ]);
  });

  it('offers only the existing links offline', async () => {
    const { services } = await renderScreen(SharePassportScreen, createOptions([heights]));
    await screen.findByText(/Works until/);

    act(() => services.network.disconnect());

    expect(screen.getByRole('button', { name: 'Create link' })).toBeDisabled();
    expect(screen.getByText(/Works until/)).toBeOnTheScreen();
  });

  it('lists no expired or revoked link', async () => {
    const shares = [
      { ...share, revoked: true },
      { ...share, id: 'share2', expiresAt: '2026-04-01T00:00:00.000Z' },
    ];
    await renderScreen(PassportLinksScreen, createOptions([heights], { shares }));

    expect(await screen.findByText('No active links')).toBeOnTheScreen();
  });

  it('sends the link through the share sheet', async () => {
    const { services } = await renderScreen(PassportLinkScreen, { ...createOptions([]), params: { share } });

    await pressButton('Send link');

    expect(services.shareSheet.sharedTexts).toEqual([`${services.settings.publicOrigin}/verify/TOKEN`]);
  });

  it('says why a link could not be revoked', async () => {
    const options = createOptions([]);
    options.services.api.reject(revokePassportShare, 'network');
    await renderScreen(PassportLinkScreen, { ...options, params: { share } });

    await pressButton('Revoke link');
    await screen.findByText('Revoke this link?');
    await pressButton('Revoke link');

    expect(await screen.findByText(/No signal/)).toBeOnTheScreen();
  });
});

describe('checking a scanned Passport', () => {
  async function renderVerification(completions: Completion[] | null) {
    const services = createTestServices();
    const verification =
      completions &&
      buildVerification({
        intactRecords: completions.map((completion) => ({ completion, terms: OPEN_TERMS })),
        sharedCount: completions.length,
        profileName: 'Minh Nguyễn',
        expiresAt: share.expiresAt,
        now: new Date(),
      });
    services.api.respond(verifyPassport, () => ({ verification }));
    await renderScreen(VerifyPassportScreen, { services, params: { token: 'TOKEN' } });
  }

  it('ticks only the current record', async () => {
    await renderVerification([handling, buildCompletion({ status: 'revoked' })]);

    expect(await screen.findByText('Current inductions: 1 of 2')).toBeOnTheScreen();
    expect(screen.getAllByLabelText('Verified')).toHaveLength(1);
  });

  it('shows nothing for a link that no longer works', async () => {
    await renderVerification(null);

    expect(await screen.findByText("This link doesn't work")).toBeOnTheScreen();
  });
});

import { createPassportFixtures } from '@lanyard/dev/testing/backend/passportFixtures';
import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import { revokePassportShare, verifyPassport } from '@lanyard/domain/api/passport';
import { updateProfile } from '@lanyard/domain/api/profile';
import { revokeCompletion } from '@lanyard/domain/api/records';
import { DAY_MS } from '@lanyard/domain/dates';
import type { Completion } from '@lanyard/domain/entities/completion';
import { createVerifyLink } from '@lanyard/domain/links';
import { PICTURE_IDS } from '@lanyard/domain/pictures/pictureLibrary';
import { describe, expect, it } from 'vitest';

const backend = await useTestBackend();
const { callAs, clock, firestore, fixtures } = backend;
const { createEmployer, createTrainedWorker, createShare } = createPassportFixtures(backend);

async function fetchPage({ token }: { token: string }) {
  const response = await fetch(createVerifyLink(backend.origin, token));
  const markup = await response.text();
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    markup,
    tone: /<header class="(\w+)"/.exec(markup)?.[1],
    tickCount: markup.split('aria-label="Verified"').length - 1,
  };
}

describe('a current record', async () => {
  const user = await fixtures.createUser();
  const employer = await createEmployer(user, {
    abn: '51824753556',
    creatorEmailDomain: 'southbank.example',
  });
  const { completion } = await employer.completeTraining({
    submission: { location: { lat: -33.8688, lng: 151.2093 } },
  });
  const share = await createShare(completion);

  it('has a tick under a green header', async () => {
    expect(await fetchPage(share)).toMatchObject({ status: 200, tone: 'success', tickCount: 1 });
  });

  it.each([
    'Minh Nguyễn',
    'Working at heights',
    'Southbank Constructions',
    'ABN 51 824 753 556 (as declared)',
    '@southbank.example',
    'photo ID',
    'White Card',
  ])('shows "%s"', async (text) => {
    expect((await fetchPage(share)).markup).toContain(text);
  });

  it('gives a signed-out caller nothing but the public fields', async () => {
    const { verification } = await callAs(null, verifyPassport, { token: share.token });

    expect(verification).toEqual({
      workerName: 'Minh Nguyễn',
      hasProfileNameChanged: false,
      unverifiedCount: 0,
      checkedAt: expect.any(String),
      expiresAt: share.expiresAt,
      timeZone: 'Australia/Sydney',
      issuers: [
        {
          name: 'Southbank Constructions',
          abn: '51824753556',
          creatorEmailDomain: 'southbank.example',
          records: [
            {
              moduleTitle: 'Working at heights',
              pictureId: 'ladder',
              completedDate: completion.completedDate,
              validUntil: null,
              status: 'current',
              isSelfIssued: false,
              otherName: null,
            },
          ],
        },
      ],
    });
  });

  it('is sent with headers that forbid caching, indexing, referrers, scripts and requests', async () => {
    expect((await fetchPage(share)).headers).toMatchObject({
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex, nofollow',
      'referrer-policy': 'no-referrer',
      'content-security-policy': expect.stringMatching(
        /^default-src 'none'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'; img-src data:; style-src 'sha256-[^']+'$/,
      ),
    });
  });

  it('does not reveal an employer that came after the share', async () => {
    const laterEmployer = await createEmployer(user, { name: 'Riverina Fresh Packing' });
    await laterEmployer.completeTraining();

    expect((await fetchPage(share)).markup).not.toContain('Riverina');
  });
});

describe('a link', async () => {
  const { user, completion } = await createTrainedWorker();
  const unknownTokenPage = await fetchPage({ token: 'UNKNOWN' });

  async function fetchPageAfter(ageMs: number) {
    clock.setNow(new Date());
    const share = await createShare(completion);
    clock.advance(ageMs);
    return fetchPage(share);
  }

  it('works until 30 days have passed', async () => {
    expect((await fetchPageAfter(30 * DAY_MS - 1)).status).toBe(200);
  });

  it('gets the page of an unknown token at 30 days', async () => {
    expect(await fetchPageAfter(30 * DAY_MS)).toMatchObject({ status: 404, markup: unknownTokenPage.markup });
  });

  it('gets the page of an unknown token once revoked', async () => {
    const share = await createShare(completion);
    await callAs(user.id, revokePassportShare, { shareId: share.id });

    expect(await fetchPage(share)).toMatchObject({ status: 404, markup: unknownTokenPage.markup });
  });

  it('gets the page of an unknown token when it is far too long', async () => {
    expect((await fetchPage({ token: 'A'.repeat(4000) })).markup).toBe(unknownTokenPage.markup);
  });
});

describe('a record that is not current', () => {
  it('says that it was revoked after sharing, without the reason', async () => {
    const { employer, completion } = await createTrainedWorker();
    const { completion: other } = await employer.completeTraining({ title: 'Manual handling' });
    const share = await createShare(completion, other);
    const { adminId, orgId } = employer;
    await callAs(adminId, revokeCompletion, { orgId, completionId: completion.id, reason: 'Wrong person' });

    const page = await fetchPage(share);

    expect(page).toMatchObject({
      tone: 'warning',
      tickCount: 1,
      markup: expect.stringContaining('>Revoked<'),
    });
    expect(page.markup).not.toContain('Wrong person');
  });

  it('says that it expired, even after its assignment ended', async () => {
    const { completion } = await createTrainedWorker(
      {},
      {
        assignment: { validityMonths: 1, status: 'ended' },
        submission: { signedAt: '2026-02-10T01:00:00.000Z' },
      },
    );

    expect(await fetchPage(await createShare(completion))).toMatchObject({
      tone: 'danger',
      tickCount: 0,
      markup: expect.stringMatching(/Was valid until 10 Mar 2026.*>Expired</s),
    });
  });

  it('says that it must be redone once the employer asks for a newer version', async () => {
    const { completion, assignment } = await createTrainedWorker();
    const share = await createShare(completion);
    await backend.collections.assignments.doc(assignment.id).update({ minVersion: 2 });

    expect(await fetchPage(share)).toMatchObject({
      tickCount: 0,
      markup: expect.stringContaining('Must be redone'),
    });
  });

  it.each([
    { moduleTitle: 'Forged' },
    { workerName: 'Forged' },
    { receipt: 'Forged' },
    { moduleId: { id: 'Forged' } },
  ])('shows nothing of a record with the tampered field %o', async (fields) => {
    const { completion } = await createTrainedWorker();
    const share = await createShare(completion);
    await firestore.doc(`completions/${completion.id}`).update(fields);

    const page = await fetchPage(share);

    expect(page).toMatchObject({
      tone: 'danger',
      tickCount: 0,
      markup: expect.stringContaining('could not be verified'),
    });
    expect(page.markup).not.toContain('Forged');
  });

  it('gives no tick to a revoked record whose status was set back', async () => {
    const { employer, completion } = await createTrainedWorker();
    const { adminId, orgId } = employer;
    await callAs(adminId, revokeCompletion, { orgId, completionId: completion.id, reason: 'Wrong person' });
    await firestore.doc(`completions/${completion.id}`).update({ status: 'verified', revocation: null });

    expect((await fetchPage(await createShare(completion))).tickCount).toBe(0);
  });
});

describe('names', () => {
  it('keeps the name at signing, and says that the profile differs', async () => {
    const { user, completion } = await createTrainedWorker();
    const share = await createShare(completion);
    await callAs(user.id, updateProfile, { displayName: 'Somebody Else' });

    const { markup } = await fetchPage(share);

    expect(markup).toMatch(/Minh Nguyễn.*profile now has a different name/s);
    expect(markup).not.toContain('Somebody Else');
  });

  it('keeps markup as text', async () => {
    const user = await fixtures.createUser({ displayName: '<b>x</b>' });
    const employer = await createEmployer(user, { name: '"><script>alert(1)</script>' });
    const { completion } = await employer.completeTraining({ title: '<img src=x>' });

    const { markup } = await fetchPage(await createShare(completion));

    expect(markup).toContain('&#60;b&#62;x&#60;/b&#62;');
    expect(markup).not.toMatch(/<script|<img src=x/);
  });

  it('marks a record that an admin of its organisation signed as self-issued', async () => {
    const employer = await createEmployer(await fixtures.createUser(), {}, { role: 'admin' });
    const { completion } = await employer.completeTraining();

    expect((await fetchPage(await createShare(completion))).markup).toContain('>Self-issued<');
  });
});

it('lists 60 completions in under 50 KB', { timeout: 120_000 }, async () => {
  const { employer, completion } = await createTrainedWorker();
  const others: Completion[] = [];
  for (const pictureId of PICTURE_IDS.slice(0, 59)) {
    const title = `Safe work method statement for ${pictureId}`;
    const training = await employer.completeTraining({
      title,
      version: { pictureId },
      assignment: { validityMonths: 12 },
    });
    others.push(training.completion);
  }

  const { markup, tickCount } = await fetchPage(await createShare(completion, ...others));

  expect(tickCount).toBe(60);
  expect(Buffer.byteLength(markup)).toBeLessThan(50_000);
});

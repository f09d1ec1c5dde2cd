import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import { submitCompletion } from '@lanyard/domain/api/records';
import { remindWorkers } from '@lanyard/domain/api/reminders';
import { DAY_MS } from '@lanyard/domain/dates';
import { buildCompletionSubmission } from '@lanyard/domain/testing/recordBuilders';
import { expect, it } from 'vitest';

const backend = await useTestBackend();

async function setUp(versionFields = {}) {
  const fixture = await backend.fixtures.createOrganisationWithTraining(versionFields);
  const { orgId, supervisorId, workerId } = fixture;
  return {
    ...fixture,
    remind: (callerId = supervisorId, userId = workerId) =>
      backend.callAs(callerId, remindWorkers, { orgId, userIds: [userId] }),
    listMessages: () => backend.inbox.listMessages(`${workerId}@example.com`),
  };
}

it("mails the outstanding titles in the worker's language", async () => {
  const { workerId, remind, listMessages } = await setUp({
    title: { en: 'Heights', vi: 'Làm việc trên cao' },
  });
  await backend.collections.users.doc(workerId).update({ preferredLanguage: 'vi' });

  await remind();

  expect((await listMessages())[0].text).toContain('- Làm việc trên cao');
});

it('keeps markup in a title as text', async () => {
  const { remind, listMessages } = await setUp({ title: { en: '<b>x</b>' } });

  await remind();

  expect((await listMessages())[0].html).toContain('&#60;b&#62;x&#60;/b&#62;');
});

it("reminds a worker of their job role's and their crew's training", async () => {
  const { fixtures } = backend;
  const { orgId, site, remind } = await setUp();
  const [jobRole, crew] = await Promise.all([fixtures.createJobRole(orgId), fixtures.createCrew(site)]);
  const assign = async (title, fields) =>
    fixtures.assignModule(await fixtures.publishModule(orgId, { title: { en: title } }), site.id, fields);
  await assign('Rigging', { targetType: 'role', targetId: jobRole.id, siteId: null });
  await assign('Formwork', { targetType: 'crew', targetId: crew.id, siteId: site.id });
  const { userId } = await fixtures.createMember(orgId, {
    siteIds: [site.id],
    crewIds: [crew.id],
    jobRoleId: jobRole.id,
  });

  await remind(undefined, userId);

  const [{ text }] = backend.inbox.listMessages(`${userId}@example.com`);
  expect(text.match(/^- .*/gm).sort()).toEqual(['- Formwork', '- Rigging', '- Working at heights']);
});

it('sends one mail when two managers remind at once', async () => {
  const { adminId, remind, listMessages } = await setUp();

  await Promise.all([remind(), remind(adminId)]);

  expect(await listMessages()).toHaveLength(1);
});

it('reminds again on the next day', async () => {
  const { remind } = await setUp();
  await remind();
  backend.clock.advance(DAY_MS + DAY_MS / 24);

  expect((await remind()).sentCount).toBe(1);
});

it('skips a worker who has finished', async () => {
  const { workerId, moduleVersion, remind } = await setUp();
  await backend.callAs(workerId, submitCompletion, buildCompletionSubmission(moduleVersion));

  expect(await remind()).toEqual({ sentCount: 0, alreadyRemindedCount: 0, failedCount: 0 });
});

it('allows another try on the same day after the mail failed', async () => {
  const { remind } = await setUp();
  await backend.setFault('mail', 'fail');
  expect((await remind()).failedCount).toBe(1);
  await backend.setFault('mail', 'none');

  expect((await remind()).sentCount).toBe(1);
});

it('refuses a worker', async () => {
  const { workerId, remind } = await setUp();

  await expect(remind(workerId)).rejects.toMatchObject({ code: 'permission-denied' });
});

it('refuses a supervisor of another site', async () => {
  const { orgId, supervisorId, remind } = await setUp();
  const { site } = await backend.fixtures.createSite(orgId);
  const { userId } = await backend.fixtures.createMember(orgId, { siteIds: [site.id] });

  await expect(remind(supervisorId, userId)).rejects.toMatchObject({ code: 'permission-denied' });
});

import { createPassportFixtures } from '@lanyard/dev/testing/backend/passportFixtures';
import { updateProfile } from '@lanyard/domain/api/profile';
import { TRANSLATED_LANGUAGES } from '@lanyard/domain/testing/translations';
import { captureScreen, expect, signInAs, test } from '../support';

test('My Training in each language, on a small phone', async ({ page, backend }) => {
  const { fixtures } = backend;
  const { user } = await createPassportFixtures(backend).createTrainedWorker();
  const { orgId, siteId } = await fixtures.createOrganisation();
  await fixtures.createMember(orgId, { userId: user.id, siteIds: [siteId] });
  const version = await fixtures.publishModule(orgId, {
    title: { en: 'Silica dust' },
    pictureId: 'respirator',
  });
  await fixtures.assignModule(version, siteId, { dueDate: '2099-09-15' });
  await page.setViewportSize({ width: 320, height: 1050 });
  await signInAs(page, user.id);
  const firstTab = page.getByRole('tab').first();

  for (const preferredLanguage of TRANSLATED_LANGUAGES) {
    const previousLabel = await firstTab.innerText();
    await backend.callAs(user.id, updateProfile, { preferredLanguage });
    await page.reload();
    await expect(firstTab).not.toHaveText(previousLabel, { useInnerText: true });
    await expect(page.getByRole('switch')).toHaveCount(2);
    await captureScreen(page, `languages/${preferredLanguage}`);
  }
});

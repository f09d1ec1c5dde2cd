import { exportReport } from '@lanyard/domain/api/reports';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { readFile } from 'node:fs/promises';
import { createSignedRecords, exportFile, openReports } from '../reportActions';
import { captureScreen, expect, failRequests, goOffline, holdRequests, test } from '../support';
import { captureWhenVisible, pressButton } from './adminNavigation';

test('reports and exports', async ({ page }) => {
  await openReports(
    page,
    (await createSignedRecords(['张伟', 'Priya Sharma', 'محمد حداد', '김민준'])).adminId,
  );
  await expect(page.getByText('8 completions')).toBeVisible();
  await captureScreen(page, 'reports/full', { variants: true });
  await page.getByRole('button', { name: /^Filters/ }).click();
  await captureScreen(page, 'reports/filters');
  await page.getByRole('button', { name: 'Show 8 completions' }).click();

  await page.getByRole('button', { name: 'Export' }).click();
  await captureScreen(page, 'reports/export', { variants: true });
  const restore = await failRequests(page, exportReport);
  await page.getByRole('button', { name: /^PDF report/ }).click();
  await expect(page.getByText('Something went wrong. Try again.')).toBeVisible();
  await captureScreen(page, 'reports/export-error');
  await restore();

  const release = await holdRequests(page, exportReport);
  await page.getByRole('button', { name: /^PDF report/ }).click();
  await captureScreen(page, 'reports/export-building');
  await release();
  await expect(page.getByRole('button', { name: 'Share' })).toBeVisible();
  await page.waitForTimeout(2000);
  await captureScreen(page, 'reports/pdf-preview');

  // The viewer page posts a message when it cannot render the file.
  await page.frames().at(-1)!.evaluate("ReactNativeWebView.postMessage('Rendering failed')");
  await captureWhenVisible(page, "can't show the preview", 'reports/pdf-preview-failed', { variants: true });
});

test('reports with no records', async ({ page, backend }) => {
  await openReports(page, (await backend.fixtures.createOrganisation()).adminId);

  await expect(page.getByText('No records yet')).toBeVisible();
  await captureScreen(page, 'reports/empty');

  await pressButton(page, /^Filters/);
  await pressButton(page, /^Site/);
  await page.getByRole('radio', { name: 'Harbour Tower' }).click();
  await pressButton(page, /^Show/);
  await captureWhenVisible(page, 'Nothing matches', 'reports/no-match');

  await goOffline(page);
  await page.reload();
  await page.getByRole('tab', { name: 'Reports' }).click();
  await expect(page.getByText("You're offline").last()).toBeVisible();
  await captureScreen(page, 'reports/offline');
});

test('archive checker', async ({ page, backend }) => {
  await openReports(page, (await createSignedRecords(['Ana Souza'])).adminId);
  const archivePath = await exportFile(page, /^Audit archive/);
  await page.goto(`${backend.origin}/check`);
  await captureScreen(page, 'pages/checker');

  await page.getByLabel('Audit archive').setInputFiles(archivePath);
  await expect(page.getByText('Nothing in this archive was altered')).toBeVisible();
  await captureScreen(page, 'pages/checker-passed');

  const buffer = Buffer.from(
    zipSync({ ...unzipSync(await readFile(archivePath)), 'records/signatures.json': strToU8('[]') }),
  );
  await page
    .getByLabel('Audit archive')
    .setInputFiles({ name: 'archive.zip', mimeType: 'application/zip', buffer });
  await expect(page.getByText('This archive failed the check')).toBeVisible();
  await captureScreen(page, 'pages/checker-failed');
});

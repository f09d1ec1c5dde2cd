import { createTestServices } from '@lanyard/dev/testing/app/createTestServices';
import { renderScreen } from '@lanyard/dev/testing/app/renderScreen';
import { exportReport, listFormerNames, previewReport } from '@lanyard/domain/api/reports';
import { buildMembership, buildOrganisation } from '@lanyard/domain/testing/builders';
import { buildCompletion } from '@lanyard/domain/testing/recordBuilders';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { ReportsScreen } from './ReportsScreen';

async function openExportSheet(rowCount: number) {
  const services = createTestServices();
  services.api.respond(previewReport, () => ({ rowCount, latestRows: [buildCompletion()] }));
  services.api.respond(listFormerNames, () => ({ people: [] }));
  services.api.respond(exportReport, () => ({
    url: 'https://store.example/1',
    fileName: 'report.pdf',
    mime: 'application/pdf',
    rowCount,
  }));
  services.files.sources.set('https://store.example/1', new Blob(['%PDF']));
  const documents = {
    memberships: [buildMembership({ role: 'admin' })],
    organisations: [buildOrganisation()],
  };
  const result = await renderScreen(ReportsScreen, { services, documents });
  await screen.findByText(/^[\d,]+ completions$/);
  await userEvent.press(screen.getByRole('button', { name: 'Export' }));
  return result;
}

it.each([
  [1000, 'pdfWithSignatures'],
  [1001, 'pdf'],
])('exports a PDF of %i rows as %s', async (rowCount, format) => {
  const { services, requestedRoutes } = await openExportSheet(rowCount);

  await userEvent.press(screen.getByText('PDF report'));

  await waitFor(() => expect(requestedRoutes).toMatchObject([{ name: 'ReportPreview' }]));
  expect(services.api.getRequests(exportReport)).toMatchObject([{ format }]);
});

it('names the limit of a format that the report is too large for', async () => {
  await openExportSheet(50_001);

  expect(screen.getByText('Up to 50,000 records. Narrow the filters.')).toBeOnTheScreen();
});

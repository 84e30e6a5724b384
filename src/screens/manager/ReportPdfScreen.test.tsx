import { screen } from '@testing-library/react-native';

import { TODAY } from '../../../dev/testing/clock';
import { pressButton } from '../../../dev/testing/interactions';
import { chooseMenuAction, openPlanEditor } from '../../../dev/testing/planEditor';
import { adapters, openScreen, renderApp, server } from '../../../dev/testing/renderApp';

const FILE_URI = 'file:///cache/hours-2026-05-01-2026-05-31.pdf';

async function openPreview() {
  await renderApp({ role: 'manager' });
  await openScreen('ReportPdf', { type: 'hours', from: '2026-05-01', to: '2026-05-31' });
}

test('shares the previewed file', async () => {
  await openPreview();

  await pressButton('Share');

  expect(adapters.sharing.sharedFiles).toMatchObject([{ uri: FILE_URI }]);
});

test('shows progress while the PDF is generated', async () => {
  server.failures['GET /reports'] = 'pending';

  await openPreview();

  expect(await screen.findByText('Preparing your report')).toBeVisible();
});

test('shows the PDF after a retry', async () => {
  server.failures['GET /reports'] = 'timeout';
  await openPreview();
  await screen.findByText('That took too long. Try again.');
  delete server.failures['GET /reports'];

  await pressButton('Retry');

  expect(await screen.findByText(FILE_URI)).toBeVisible();
});

test('points to sharing when the viewer fails', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await openPreview();

  await pressButton(/Fail PDF rendering/i);

  expect(await screen.findByText(/Share it to open it in another app/)).toBeVisible();
});

test('opens the job board of the day in the Plan Editor', async () => {
  await openPlanEditor({ date: TODAY });

  await chooseMenuAction('Share job board');

  expect(await screen.findByText(`file:///cache/jobBoard-${TODAY}-${TODAY}.pdf`)).toBeVisible();
});

test('asks for tasks when the job board is empty', async () => {
  server.reports.setReadiness({ rowCount: 0 });
  await openPlanEditor({ date: TODAY });

  await chooseMenuAction('Share job board');

  expect(await screen.findByText(/^Add tasks to this day’s plan/)).toBeVisible();
});

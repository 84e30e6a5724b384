import { pressButton, pressControl } from './interactions';
import { openScreen, renderApp, server } from './renderApp';

export async function openIssueForm(params?: object) {
  await renderApp({ role: 'crew' });
  await openScreen('IssueForm', params);
}

export async function takePhoto() {
  await pressButton('Add photo');
  await pressButton('Take photo');
}

export async function sendReport() {
  await pressControl('radio', 'Irrigation');
  await pressButton('Send report');
}

export function getSentIssue() {
  return server.listRequests('POST /issues')[0]?.body;
}

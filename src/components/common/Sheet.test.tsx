import { screen, within } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { pressButton } from '../../../dev/testing/interactions';
import {
  failNextStorageWrite,
  openScreen,
  renderApp,
  server,
} from '../../../dev/testing/renderApp';

async function openStatusSheet() {
  const issueId = server.issues.addIssue().id;
  await renderApp({ role: 'crew' });
  await openScreen('IssueDetail', { issueId });
  await pressButton('Resolve');
  const [modal] = screen.container.queryAll(({ type }) => type === 'Modal');
  return within(modal);
}

test('closes the keyboard when it opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await openStatusSheet();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('shows an error toast inside its own modal', async () => {
  const sheet = await openStatusSheet();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await failNextStorageWrite();

  await pressButton('Mark resolved');

  expect(sheet.getByText(/try again/i)).toBeOnTheScreen();
});

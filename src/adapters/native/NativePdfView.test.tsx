import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';

import { NativePdfView } from './NativePdfView';

jest.mock('react-native-pdf', () => jest.fn(() => null));

async function renderLibraryProps() {
  await render(<NativePdfView uri="file:///cache/hours.pdf" onError={jest.fn()} />);
  return jest.mocked(Pdf).mock.lastCall?.[0];
}

test('opens the local file', async () => {
  expect(await renderLibraryProps()).toMatchObject({ source: { uri: 'file:///cache/hours.pdf' } });
});

test('keeps certificate validation enabled', async () => {
  expect(await renderLibraryProps()).toMatchObject({ trustAllCerts: false });
});

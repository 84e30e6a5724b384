import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { openPicker, pressButton } from '../../../dev/testing/interactions';
import { adapters, openScreen, renderApp, server } from '../../../dev/testing/renderApp';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';

/** Android opens a dialog, and iOS renders a view in a sheet. */
function getPickerProps() {
  return (isAndroid ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall[0];
}

beforeEach(async () => {
  adapters.DatePicker = NativeDatePicker;
  server.machines.addMachine();
  await renderApp({ role: 'crew' });
  await openScreen('MachineLogForm');
  await openPicker('Date');
});

test("opens on the field's date, whatever the phone's timezone", () => {
  expect(getPickerProps()).toMatchObject({
    mode: 'date',
    value: new Date('2027-06-15T12:00:00Z'),
    timeZoneName: 'UTC',
  });
});

test('puts the confirmed date in the field', async () => {
  await act(() => getPickerProps().onValueChange({}, new Date('2027-06-10T12:00:00Z')));
  if (!isAndroid) await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Date: Thu 10 Jun' })).toBeOnTheScreen();
});

test('keeps the date when the picker is dismissed', async () => {
  await (isAndroid ? act(getPickerProps().onDismiss) : pressButton('Close'));

  expect(screen.getByRole('button', { name: 'Date: Tue 15 Jun' })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { advanceTime, user } from './renderApp';

/** Long enough for a sheet to close, a write to be sent and its queries to be refetched. */
const SETTLE_TIME_MS = 300;

export async function pressControl(role: string, name: string | RegExp) {
  await user.press(await screen.findByRole(role, { name }));
  await advanceTime(SETTLE_TIME_MS);
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string) {
  await user.paste(await screen.findByLabelText(label), text);
}

export function openPicker(label: string) {
  return pressButton(new RegExp(`^${label}:`));
}

export async function chooseOption(label: string, optionName: string) {
  await openPicker(label);
  await pressControl('radio', optionName);
}

/** value is "YYYY-MM-DD" or "HH:mm". */
export async function pickDateOrTime(label: string, value: string) {
  await openPicker(label);
  await fillField('Picker value', value);
  await pressButton('Confirm picker value');
}

import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { readSignInCode } from './app';
import { fakeDevice } from './fakeDevice';

/** Waits for the control with `role` and `name` and presses it. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  // userEvent.press would hold each press for 130 ms, a fifth of the suite's duration.
  await act(async () => {
    fireEvent.press(control);
  });
}

export const pressButton = (name) => pressControl('button', name);
export const pressTab = (name) => pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name);

/** Focuses the field labelled `label`, replaces its text and blurs it. */
export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Replaces the text of the field labelled `label` and leaves it focused. */
export async function typeWithoutBlur(label, text) {
  const field = await screen.findByLabelText(label);
  fireEvent(field, 'focus');
  fireEvent.changeText(field, text);
}

export async function runRowAction(rowName, actionName) {
  const row = await screen.findByRole('button', { name: rowName });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
}

export async function chooseMenuAction(name) {
  await pressButton('More actions');
  await pressButton(name);
}

/** Chooses the option with `value` in a PickerInput: from a sheet on iOS, directly on Android. */
export async function choosePickerValue(label, value) {
  if (Platform.OS === 'ios') await pressButton(new RegExp(`^${label}:`));
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find(({ props }) => props.accessibilityLabel === label);
  act(() => {
    picker.props.onValueChange(value);
  });
  if (Platform.OS === 'ios') await pressButton('Done');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Done' })).not.toBeOnTheScreen());
}

export async function chooseDateTime(label, date) {
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByLabelText(label), 'change', {
      nativeEvent: { timestamp: date.getTime() },
    });
  } else {
    fakeDevice.androidPickerDate = date;
    await pressButton(new RegExp(`^${label}:`));
  }
}

export function findHeading(name) {
  return screen.findByRole('heading', { name });
}

export async function requestCode(email) {
  await fillField('E-mail address', email);
  await pressButton('E-mail me a code');
  await screen.findByLabelText('6-digit code');
}

export async function signInWithCode(email) {
  await requestCode(email);
  await fillField('6-digit code', await readSignInCode(email));
  await findHeading('Surgeons');
}

/** Signs out from the Settings screen. */
export async function signOut() {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await findHeading('Scrubfolio');
}

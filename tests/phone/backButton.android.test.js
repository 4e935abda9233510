import { DeviceEventEmitter } from 'react-native';

import {
  act,
  createEmail,
  fillField,
  findHeading,
  launchApp,
  launchSignedIn,
  requestCode,
  screen,
} from '../support/phone';

function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('returns from the code to the e-mail address', async () => {
  await launchApp();
  await requestCode(createEmail());

  pressBackButton();

  expect(await screen.findByLabelText('E-mail address')).toBeVisible();
});

test('asks before it leaves a changed form', async () => {
  await launchSignedIn({}, 'surgeons/edit');
  await fillField('First name', 'Lena');

  pressBackButton();

  expect(await findHeading('Discard your changes?')).toBeVisible();
});

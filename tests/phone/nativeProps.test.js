// These behaviours show only on a device, so the tests check what the app passes to it.
import { Platform } from 'react-native';

import { KNEE_CARD, launchSignedIn, SAFE_AREA_INSETS, screen } from '../support/phone';

test('card text is not autocorrected', async () => {
  await launchSignedIn({ procedures: [KNEE_CARD] }, 'procedures/:knee');

  expect(screen.getByLabelText('Medications')).toHaveProp('autoCorrect', false);
});

test('each field of the surgeon form has its keyboard', async () => {
  await launchSignedIn({}, 'surgeons/edit');

  expect(
    ['First name', 'Phone', 'E-mail'].map((label) => screen.getByLabelText(label).props),
  ).toMatchObject([
    { autoCapitalize: 'words', returnKeyType: 'next' },
    { keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'phone-pad' }) },
    { keyboardType: 'email-address', autoCapitalize: 'none' },
  ]);
});

test('the tab bar stays above the home indicator', async () => {
  await launchSignedIn();

  const tabBar = screen.root.find(({ type, props }) => type === 'View' && props.role === 'tablist');
  expect(tabBar).toHaveStyle({ paddingBottom: SAFE_AREA_INSETS.bottom });
});

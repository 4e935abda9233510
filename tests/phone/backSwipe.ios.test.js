import { ScreenStackItem } from 'react-native-screens';

import {
  act,
  fillField,
  KNEE_CARD,
  launchSignedIn,
  ORTIZ,
  pressButton,
  screen,
} from '../support/phone';

test('the screen under a back swipe shows the latest edits', async () => {
  await launchSignedIn({ surgeons: [ORTIZ], procedures: [KNEE_CARD] }, 'procedures/:knee');
  await pressButton(/Dr. Ortiz/);
  await fillField('General preferences', 'No music.');
  const cardScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-2);

  act(() => cardScreen.props.onWillAppear());

  expect(screen.getByText('No music.', { includeHiddenElements: true })).toBeOnTheScreen();
});

import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { advanceTime, launchApp, pressButton } from '../../test/testApp';

// The library's mock has no portal. Its scroll view needs worklets, which Jest does not compile there.
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet'),
  BottomSheetScrollView: 'ScrollView',
}));

const ANIMATION_DURATION_MS = 2000;

async function openLanguageSheet() {
  await launchApp({ route: 'Account' });
  await pressButton(/Language/);
  await screen.findByRole('button', { name: 'Close' });
}

test('an open sheet hides the screen behind it from screen readers', async () => {
  await openLanguageSheet();

  expect(screen.queryByRole('button', { name: /Appearance/ })).toBeNull();
});

test('closing a sheet returns the screen to screen readers', async () => {
  await openLanguageSheet();

  await pressButton('Close');
  await advanceTime(ANIMATION_DURATION_MS);

  expect(screen.getByRole('button', { name: /Appearance/ })).toBeVisible();
});

test('the Android back button closes the sheet', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openLanguageSheet();
  const [, onBackPress] = addEventListener.mock.lastCall;

  await act(async () => onBackPress());
  await advanceTime(ANIMATION_DURATION_MS);

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

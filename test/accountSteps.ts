import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { advanceTime, fillField, pressButton } from './testApp';

/** Fills in the email step of the open sign-in screen. */
export async function requestCode(email) {
  await fillField('Email', email);
  await pressButton('Send code');
}

/** A complete code submits itself and unmounts the field, which `user.paste` would then try to blur. */
export async function enterCode(text) {
  const input = await screen.findByLabelText('6-digit code');
  await act(async () => fireEvent.changeText(input, text));
}

/** Sends the app to the background and brings it back. */
export async function returnToForeground() {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  for (const state of ['background', 'active']) {
    await act(async () => activeCalls.forEach(([, listener]) => listener(state)));
    await advanceTime(1000);
  }
}

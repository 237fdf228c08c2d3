import { screen } from '@testing-library/react-native';

import { api, pressButton } from './testApp';

/** Saves the open console editor, and returns the body that it sent to `route`. */
export async function saveEditor(route) {
  await pressButton('Save changes');
  await screen.findByText('Changes saved');
  return api.getRequests(route)[0].body;
}

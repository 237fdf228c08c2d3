import { screen } from '@testing-library/react-native';

import { user } from './testApp';

/** Replaces the text of the field named `label`. */
export async function fillField(label, text) {
  await user.paste(await screen.findByLabelText(label), text);
}

import { Alert } from 'react-native';

import { requestAlertConfirmation } from './requestAlertConfirmation';

const OPTIONS = {
  title: 'Delete?',
  message: 'This is permanent.',
  confirmLabel: 'Delete',
  cancelLabel: 'Keep',
};

test.each([
  ['Delete', true],
  ['Keep', false],
])('the button %s resolves to %s', async (label, expected) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) =>
      buttons.find(({ text }) => text === label).onPress(),
    );

  expect(await requestAlertConfirmation(OPTIONS)).toBe(expected);
});

test('dismissing the alert resolves to false', async () => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, _buttons, { onDismiss }) => onDismiss());

  expect(await requestAlertConfirmation(OPTIONS)).toBe(false);
});

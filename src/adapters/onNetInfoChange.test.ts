import NetInfo from '@react-native-community/netinfo';

import { onNetInfoChange } from './onNetInfoChange';

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is reported as isOnline %s', (isConnected, expected) => {
  NetInfo.addEventListener.mockImplementation((handler) => handler({ isConnected }));
  const listener = jest.fn();

  onNetInfoChange(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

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

test('the connection is read again on a return to the foreground', () => {
  onNetInfoChange(jest.fn());
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;

  onAppStateChange('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

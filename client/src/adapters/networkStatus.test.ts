import { addEventListener } from '@react-native-community/netinfo';

import { networkStatus } from './networkStatus';

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn() }));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %p as %p', (isConnected, expected) => {
  addEventListener.mockImplementation((emitState) => emitState({ isConnected }));
  const listener = jest.fn();

  networkStatus.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

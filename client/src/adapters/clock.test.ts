import { AppState } from 'react-native';

import { clock } from './clock';

test.each([
  ['active', 1],
  ['background', 0],
])('reports the app state %s as a jump %d times', (state, expectedCount) => {
  const onJump = jest.fn();
  clock.subscribe(onJump);

  const [, emitAppState] = AppState.addEventListener.mock.calls[0];
  emitAppState(state);

  expect(onJump).toHaveBeenCalledTimes(expectedCount);
});

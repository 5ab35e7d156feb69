import { AppState } from 'react-native';

import type { Clock } from '../ports/clock';

export const clock: Clock = {
  getNow: () => new Date(),
  subscribe(onJump) {
    // Timers are suspended while the app is in the background.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') onJump();
    });
    return () => subscription.remove();
  },
};

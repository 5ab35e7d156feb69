import { Linking } from 'react-native';

import type { SystemSettings } from '../ports/systemSettings';

export const systemSettings: SystemSettings = {
  open: () => Linking.openSettings(),
};

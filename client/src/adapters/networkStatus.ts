import { addEventListener } from '@react-native-community/netinfo';

import type { NetworkStatus } from '../ports/networkStatus';

export const networkStatus: NetworkStatus = {
  // `isConnected` is null while unknown; a request is then worth trying.
  subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
};

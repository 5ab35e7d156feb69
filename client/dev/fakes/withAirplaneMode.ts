import { AxiosError } from 'axios';

import type { Transport } from '../../src/ports/transport';
import type { DeviceSettingsStore } from './deviceSettings';

/** Wraps `transport` so that requests fail and sockets close while airplane mode is on. */
export function withAirplaneMode(transport: Transport, settings: DeviceSettingsStore): Transport {
  return {
    apiUrl: transport.apiUrl,

    async httpAdapter(config) {
      if (settings.getState().isAirplaneMode)
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      return transport.httpAdapter(config);
    },

    openSocket(path, handlers) {
      if (settings.getState().isAirplaneMode) {
        const timer = setTimeout(() => handlers.onClose(undefined));
        return { send: () => undefined, close: () => clearTimeout(timer) };
      }
      const unsubscribe = settings.subscribe(({ isAirplaneMode }) => {
        if (isAirplaneMode) socket.close();
      });
      const socket = transport.openSocket(path, {
        ...handlers,
        onClose(code) {
          unsubscribe();
          handlers.onClose(code);
        },
      });
      return socket;
    },
  };
}

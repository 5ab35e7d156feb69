import { getAdapter } from 'axios';

import type { Transport } from '../ports/transport';
import { uploadAdapter } from './uploadAdapter';

export function createTransport(apiUrl: string): Transport {
  const xhrAdapter = getAdapter('xhr');
  return {
    apiUrl,
    httpAdapter: (config) => (config.data instanceof FormData ? uploadAdapter(config) : xhrAdapter(config)),
    openSocket(path, handlers) {
      const socket = new WebSocket(apiUrl.replace(/^http/, 'ws') + path);
      socket.onopen = () => handlers.onOpen();
      socket.onmessage = (event) => handlers.onMessage(String(event.data));
      socket.onclose = (event) => handlers.onClose(event.code);
      return socket;
    },
  };
}

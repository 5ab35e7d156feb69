import { getAdapter } from 'axios';

import type { Transport } from '../ports/transport';

export function createTransport(apiUrl: string): Transport {
  return {
    apiUrl,
    // Unlike fetch, React Native's XMLHttpRequest streams a multipart file from disk and reports progress.
    httpAdapter: getAdapter('xhr'),
    openSocket(path, handlers) {
      const socket = new WebSocket(apiUrl.replace(/^http/, 'ws') + path);
      socket.onopen = () => handlers.onOpen();
      socket.onmessage = (event) => handlers.onMessage(String(event.data));
      socket.onclose = (event) => handlers.onClose(event.code);
      return socket;
    },
  };
}

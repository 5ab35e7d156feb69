import type { AxiosAdapter } from 'axios';

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also reports a failure to connect. */
  onClose(code: number | undefined): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

/** The connection to the Spokeland server. */
export interface Transport {
  /** Without a trailing slash. */
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  openSocket(path: string, handlers: SocketHandlers): Socket;
}

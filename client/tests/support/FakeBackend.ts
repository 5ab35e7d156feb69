import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorBody, ErrorCode, LiveCommand, LiveEvent } from '../../src/api/schema';
import type { SocketHandlers, Transport } from '../../src/ports/transport';
import { DEFAULT_ROUTES } from './defaultRoutes';

export interface FakeRequest {
  route: string;
  path: Record<string, string>;
  query: Record<string, string>;
  headers: Record<string, unknown>;
  body: unknown;
}

/** A response body, undefined for status 204, a failure, or a function, possibly async, that returns one. */
type Responder = ((request: FakeRequest) => unknown) | object | undefined;

/** Keyed as in openapi.yaml, for example `PATCH /packs/{packId}`. */
export type Routes = Record<string, Responder>;

class Failure {
  constructor(readonly response?: { status: number; data: ErrorBody }) {}
}

/** The request reaches the backend, and the app gets no response. */
export const NETWORK_FAILURE = new Failure();

export function buildFailure(status: number, code: ErrorCode, details: Partial<ErrorBody> = {}): Failure {
  return new Failure({ status, data: { code, message: `fake ${code}`, ...details } });
}

/** A responder that leaves the request in flight, for a loading state. */
export function respondNever(): Promise<never> {
  return new Promise(() => undefined);
}

function matchRoute(route: string, requestLine: string) {
  return new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(requestLine);
}

/** Stands in for the server below axios and the WebSocket, and records what the app sends. */
export class FakeBackend implements Transport {
  readonly apiUrl = 'http://backend.test';
  readonly requests: FakeRequest[] = [];
  readonly liveCommands: LiveCommand[] = [];
  readonly openSockets = new Set<SocketHandlers>();
  /** While true, no request or socket reaches the backend. */
  isDown = false;
  private readonly routes: Routes;

  constructor(routes: Routes = {}) {
    this.routes = { ...DEFAULT_ROUTES, ...routes };
  }

  setRoute(route: string, responder: Responder): void {
    this.routes[route] = responder;
  }

  listRequests(route: string): FakeRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  emitLiveEvent(topic: LiveEvent['topic']): void {
    this.openSockets.forEach((socket) => socket.onMessage(JSON.stringify({ topic })));
  }

  closeSockets(code: number): void {
    const sockets = [...this.openSockets];
    this.openSockets.clear();
    sockets.forEach((socket) => socket.onClose(code));
  }

  httpAdapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const result = this.isDown ? NETWORK_FAILURE : await this.handleRequest(config);
    const envelope = { config, headers: {}, statusText: '' };
    if (result instanceof Failure) {
      const response = result.response && { ...envelope, ...result.response };
      throw new AxiosError('fake request failure', undefined, config, undefined, response);
    }
    return { ...envelope, status: result === undefined ? 204 : 200, data: JSON.stringify(result) };
  };

  openSocket = (_path: string, handlers: SocketHandlers) => {
    const timer = setTimeout(() => {
      if (this.isDown) return handlers.onClose(undefined);
      this.openSockets.add(handlers);
      handlers.onOpen();
    });
    return {
      send: (text: string) => void this.liveCommands.push(JSON.parse(text)),
      close: () => {
        clearTimeout(timer);
        this.openSockets.delete(handlers);
      },
    };
  };

  private handleRequest(config: InternalAxiosRequestConfig): unknown {
    const url = new URL(config.url ?? '', this.apiUrl);
    const requestLine = `${config.method?.toUpperCase()} ${url.pathname}`;
    const route = Object.keys(this.routes).find((candidate) => matchRoute(candidate, requestLine));
    if (!route) {
      console.error(`FakeBackend has no route for ${requestLine}`);
      return buildFailure(404, 'not_found');
    }

    const request: FakeRequest = {
      route,
      path: { ...matchRoute(route, requestLine)?.groups },
      query: Object.fromEntries(url.searchParams),
      headers: { ...config.headers.toJSON() },
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    this.requests.push(request);
    const responder = this.routes[route];
    return typeof responder === 'function' ? responder(request) : responder;
  }
}

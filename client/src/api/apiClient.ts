import { create as createAxios, isAxiosError, isCancel } from 'axios';

import type { Transport } from '../ports/transport';
import { type ApiError, toApiError } from './apiError';
import type { HttpMethod, RequestFunction, TransferOptions } from './operationTypes';

const DEFAULT_TIMEOUT_MS = 15_000;

/** Each call resolves with the response body, and rejects with an `ApiError` unless it was aborted. */
export type ApiClient = { [Method in HttpMethod]: RequestFunction<Method> };

interface ApiClientOptions {
  transport: Pick<Transport, 'apiUrl' | 'httpAdapter'>;
  token?: string;
  onError?: (error: ApiError) => void;
}

interface RequestOptions extends TransferOptions {
  path?: Record<string, string>;
  query?: Record<string, string | number | boolean | number[] | undefined>;
  body?: unknown;
}

/** An array is written as comma-separated values, the only array style in openapi.yaml. */
function formatUrl(template: string, { path = {}, query = {} }: RequestOptions): string {
  const pathname = template.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(path[name] ?? ''));
  const search = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return search ? `${pathname}?${search}` : pathname;
}

export function createApiClient({ transport, token, onError }: ApiClientOptions): ApiClient {
  const http = createAxios({
    baseURL: transport.apiUrl,
    adapter: transport.httpAdapter,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  async function sendRequest(method: HttpMethod, template: string, options: RequestOptions = {}) {
    try {
      const response = await http.request<unknown>({
        method,
        url: formatUrl(template, options),
        data: options.body,
        headers: options.idempotencyKey ? { 'Idempotency-Key': options.idempotencyKey } : {},
        signal: options.signal,
        timeout: options.timeoutMs ?? (options.body instanceof FormData ? 0 : DEFAULT_TIMEOUT_MS),
        onUploadProgress: options.onUploadProgress,
      });
      return response.status === 204 ? undefined : response.data;
    } catch (error) {
      if (isCancel(error) || !isAxiosError(error)) throw error;
      const apiError = toApiError(error);
      onError?.(apiError);
      throw apiError;
    }
  }

  // The cast is where the generated types are trusted to describe the server's responses.
  const bindMethod = <Method extends HttpMethod>(method: Method) =>
    sendRequest.bind(null, method) as RequestFunction<Method>;

  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
  };
}

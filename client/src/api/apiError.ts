import type { AxiosError } from 'axios';
import { z } from 'zod';

import { type ErrorCode, errorCodeValues } from './schema';

/** `network` stands for a request that got no response, a timeout included. */
export type ApiErrorCode = ErrorCode | 'network';

interface ApiErrorDetails {
  code: ApiErrorCode;
  message: string;
  status?: number;
  field?: string;
  retryAfterS?: number;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly status: number | undefined;
  readonly field: string | undefined;
  readonly retryAfterS: number | undefined;

  constructor({ code, message, status, field, retryAfterS }: ApiErrorDetails) {
    super(message);
    this.code = code;
    this.status = status;
    this.field = field;
    this.retryAfterS = retryAfterS;
  }

  /** The network or the server failed, whatever the request held. */
  get isOutage(): boolean {
    return this.status === undefined || this.status >= 500;
  }

  /** The server rejected the request itself, so repeating it cannot succeed. */
  get isRefusal(): boolean {
    return !this.isOutage && this.status !== 401 && this.status !== 408 && this.status !== 429;
  }
}

const errorBodySchema = z.object({
  code: z.enum(errorCodeValues),
  message: z.string(),
  field: z.string().optional(),
  retryAfterS: z.number().optional(),
});

const CODES_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  401: 'unauthenticated',
  408: 'unavailable',
  413: 'limit_exceeded',
  429: 'rate_limited',
};

export function toApiError({ response, message }: AxiosError): ApiError {
  if (!response) return new ApiError({ code: 'network', message });

  const { status } = response;
  const body = errorBodySchema.safeParse(response.data);
  if (body.success) return new ApiError({ ...body.data, status });

  // The response came from a proxy, or has a code that is newer than this app.
  const code = CODES_BY_STATUS[status] ?? (status >= 500 ? 'unavailable' : 'invalid_request');
  return new ApiError({ code, message, status });
}

import type { AxiosProgressEvent } from 'axios';

import type { paths } from './schema';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export interface TransferOptions {
  signal?: AbortSignal;
  /** The server applies a write once per key. */
  idempotencyKey?: string;
  /** 0 disables the timeout, which is the default for a multipart body. */
  timeoutMs?: number;
  onUploadProgress?: (event: AxiosProgressEvent) => void;
}

export type PathWith<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends undefined ? never : Path;
}[keyof paths];

type BodyOption<Operation> = Operation extends { requestBody: { content: infer Content } }
  ? { body: Content extends { 'application/json': infer Body } ? Body : FormData }
  : { body?: never };

type ParameterOptions<Operation> = Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

export type OperationInput<Operation> = ParameterOptions<Operation> & BodyOption<Operation>;

type JsonContent<Response> = Response extends { content: { 'application/json': infer Body } } ? Body : void;

export type OperationOutput<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 204)]>
  : never;

/** The options may be omitted when the operation has no required input. */
type OptionsArgument<Input> = object extends Input
  ? [options?: Input & TransferOptions]
  : [options: Input & TransferOptions];

export type RequestFunction<Method extends HttpMethod> = <Path extends PathWith<Method>>(
  path: Path,
  ...options: OptionsArgument<OperationInput<paths[Path][Method]>>
) => Promise<OperationOutput<paths[Path][Method]>>;

import { type AxiosAdapter, AxiosError, type AxiosResponse } from 'axios';
import { File, UploadType } from 'expo-file-system';

/**
 * Sends a `FormData` whose only field holds a file's URI, streaming the file from disk.
 * React Native's XMLHttpRequest builds the whole body in memory on iOS, which an archive does not fit into.
 */
export const uploadAdapter: AxiosAdapter = async (config) => {
  const [field] = config.data as Iterable<[string, string]>;
  if (!field) throw new Error(`upload to ${config.url}: the form has no field`);
  const [fieldName, uri] = field;

  const { status, headers, body } = await new File(uri)
    .upload(`${config.baseURL}${config.url}`, {
      uploadType: UploadType.MULTIPART,
      fieldName,
      // The task sets its own content type, with the multipart boundary.
      headers: config.headers.concat({ 'Content-Type': null }).toJSON(true),
      signal: config.signal as AbortSignal | undefined,
      onProgress: ({ bytesSent, totalBytes }) =>
        config.onUploadProgress?.({
          loaded: bytesSent,
          bytes: bytesSent,
          progress: bytesSent / totalBytes,
          lengthComputable: true,
        }),
    })
    .catch((error: unknown) => {
      throw AxiosError.from(error, AxiosError.ERR_NETWORK, config);
    });

  const response: AxiosResponse = { status, statusText: '', headers, data: body, config };
  if (config.validateStatus?.(status)) return response;
  throw new AxiosError(`upload to ${config.url}: status ${status}`, undefined, config, undefined, response);
};

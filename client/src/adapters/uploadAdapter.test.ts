import { File } from 'expo-file-system';

import { createApiClient } from '../api/apiClient';
import { uploadAdapter } from './uploadAdapter';

jest.mock('expo-file-system', () => ({ File: jest.fn(), UploadType: { MULTIPART: 1 } }));

const FILE_URI = 'file:///cache/export.zip';
const upload = jest.fn();

function postFile(options) {
  const transport = { apiUrl: 'https://api.example.com', httpAdapter: uploadAdapter };
  const body = new FormData();
  body.append('file', FILE_URI);
  return createApiClient({ transport, token: 'secret' }).post('/rides/upload', { body, ...options });
}

beforeEach(() => {
  File.mockReturnValue({ upload });
  upload.mockResolvedValue({ status: 200, headers: {}, body: '{"results":[]}' });
});

test('uploads the file as a multipart field', async () => {
  await postFile();

  expect(File).toHaveBeenCalledWith(FILE_URI);
  expect(upload).toHaveBeenCalledWith(
    'https://api.example.com/rides/upload',
    expect.objectContaining({ uploadType: 1, fieldName: 'file' }),
  );
});

test('sends the token and no content type', async () => {
  await postFile();

  const [, { headers }] = upload.mock.lastCall;
  expect(headers).toEqual({ Accept: expect.any(String), Authorization: 'Bearer secret' });
});

test('resolves with the parsed response', async () => {
  expect(await postFile()).toEqual({ results: [] });
});

test('reports progress as a fraction', async () => {
  const onUploadProgress = jest.fn();
  await postFile({ onUploadProgress });

  const [, { onProgress }] = upload.mock.lastCall;
  onProgress({ bytesSent: 25, totalBytes: 100 });

  expect(onUploadProgress).toHaveBeenCalledWith(expect.objectContaining({ progress: 0.25 }));
});

test('passes on the abort signal', async () => {
  const { signal } = new AbortController();
  await postFile({ signal });

  const [, options] = upload.mock.lastCall;
  expect(options.signal).toBe(signal);
});

test("rejects with the server's error code", async () => {
  upload.mockResolvedValue({
    status: 413,
    headers: {},
    body: '{"code":"limit_exceeded","message":"too large"}',
  });

  await expect(postFile()).rejects.toMatchObject({ code: 'limit_exceeded', message: 'too large' });
});

test('rejects with a network error when the transfer fails', async () => {
  upload.mockRejectedValue(new Error('connection lost'));

  await expect(postFile()).rejects.toMatchObject({ code: 'network' });
});

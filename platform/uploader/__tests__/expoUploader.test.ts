import { File } from 'expo-file-system';

import { expoUploader } from '../expoUploader';

const REQUEST = {
  uri: 'file:///cache/take.m4a',
  url: 'https://api.test/takes/1/audio',
  headers: { 'Content-Type': 'audio/mp4' },
};

afterEach(() => jest.restoreAllMocks());

test('sends a PUT and resolves to a refusal as a response', async () => {
  const upload = jest
    .spyOn(File.prototype, 'upload')
    .mockResolvedValue({ status: 413, body: 'too large', headers: {} });

  expect(await expoUploader.uploadFile(REQUEST)).toEqual({ status: 413, body: 'too large' });
  expect(upload).toHaveBeenCalledWith(
    REQUEST.url,
    expect.objectContaining({ httpMethod: 'PUT', headers: REQUEST.headers }),
  );
});

test('reports progress as a fraction once the total is known', async () => {
  jest.spyOn(File.prototype, 'upload').mockImplementation(async (_url, options) => {
    options?.onProgress?.({ bytesSent: 0, totalBytes: -1 });
    options?.onProgress?.({ bytesSent: 50, totalBytes: 200 });
    return { status: 204, body: '', headers: {} };
  });
  const onProgress = jest.fn();

  await expoUploader.uploadFile({ ...REQUEST, onProgress });

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test('rejects when aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(expoUploader.uploadFile({ ...REQUEST, signal: controller.signal })).rejects.toThrow(
    'aborted',
  );
});

import axios, {
  CanceledError,
  type AxiosProgressEvent,
  type InternalAxiosRequestConfig,
} from 'axios';

import { createHttpClient, type RequestOptions } from '../httpClient';

/** Sends a request that never gets a response. */
async function startRequest(options: RequestOptions) {
  let requestConfig: InternalAxiosRequestConfig | undefined;
  jest.replaceProperty(axios.defaults, 'adapter', (config) => {
    requestConfig = config;
    return new Promise((_resolve, reject) =>
      config.signal?.addEventListener?.('abort', () => reject(new CanceledError())),
    );
  });

  const onError = jest.fn();
  createHttpClient('https://prepline.example', jest.fn())('POST', '/photos', options).catch(
    onError,
  );
  await jest.advanceTimersByTimeAsync(0);

  const reportProgress = (progress: number) =>
    requestConfig?.onUploadProgress?.({ progress } as AxiosProgressEvent);
  return { onError, reportProgress };
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a request without a response fails as a network error after 15 s', async () => {
  const { onError } = await startRequest({});

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'network' }));
});

test('an upload that makes progress runs longer than 15 s', async () => {
  const onUploadProgress = jest.fn();
  const { onError, reportProgress } = await startRequest({ onUploadProgress });

  for (const progress of [0.2, 0.4, 0.6]) {
    await jest.advanceTimersByTimeAsync(14_000);
    reportProgress(progress);
  }

  expect(onError).not.toHaveBeenCalled();
  expect(onUploadProgress).toHaveBeenLastCalledWith(0.6);
});

test('an upload fails after 15 s without progress', async () => {
  const { onError, reportProgress } = await startRequest({ onUploadProgress: jest.fn() });
  await jest.advanceTimersByTimeAsync(10_000);
  reportProgress(0.5);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'network' }));
});

import { configureApiClient, REQUEST_TIMEOUT_MS } from './apiClient';
import { listPrefectures } from './generated';

test('a response whose body never arrives fails after the timeout', async () => {
  configureApiClient('http://api.test', jest.fn());
  global.fetch = async () => ({ status: 200, text: () => new Promise(() => {}) });
  const onError = jest.fn();

  listPrefectures().catch(onError);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(onError).toHaveBeenCalledWith(new Error('Reading the response body was aborted'));
});

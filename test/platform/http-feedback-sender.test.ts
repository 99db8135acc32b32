import { readFileSync, rmSync, writeFileSync } from 'node:fs';

import { createHttpFeedbackSender } from '@/platform/http-feedback-sender';
import { DIAGNOSTICS, JPEG_BASE64 } from '@test/helpers/feedback';
import { startFeedbackServer } from '@test/helpers/feedback-server';

const REQUEST = { message: 'Hello' };

function sendRequest(url, request = REQUEST) {
  return createHttpFeedbackSender(url).sendFeedback(request);
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('resolves once the endpoint has written the message and its images', async () => {
  const server = await startFeedbackServer();
  const fields = { message: 'Größer 🎲', email: 'ann@example.com', diagnostics: DIAGNOSTICS };
  await sendRequest(server.url, { ...fields, screenshots: [JPEG_BASE64] });

  const [submission] = server.listSubmissions();
  expect(JSON.parse(readFileSync(`${submission}/feedback.json`, 'utf8'))).toEqual({
    receivedAt: expect.any(String),
    ...fields,
  });
  expect(readFileSync(`${submission}/screenshot-1.jpg`, 'base64')).toBe(JPEG_BASE64);
});

test('sends no cookies', async () => {
  const server = await startFeedbackServer();
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  await sendRequest(server.url);
  expect(fetchSpy.mock.calls).toMatchObject([[server.url, { credentials: 'omit' }]]);
});

test('rejects on status 400', async () => {
  const server = await startFeedbackServer();
  await expect(sendRequest(server.url, { message: '' })).rejects.toThrow('status 400');
});

test('rejects on status 413', async () => {
  // The endpoint answers before the upload ends, which a client can see as a broken connection.
  const statusCodes = [];
  const server = await startFeedbackServer({}, (instance) =>
    instance.addHook('onSend', async (_request, reply) => void statusCodes.push(reply.statusCode)),
  );
  await expect(sendRequest(server.url, { message: 'a'.repeat(10_000_000) })).rejects.toThrow();
  expect(statusCodes).toEqual([413]);
});

test('rejects on status 429', async () => {
  const server = await startFeedbackServer({ FEEDBACK_REQUESTS_PER_HOUR: '1' });
  await sendRequest(server.url);
  await expect(sendRequest(server.url)).rejects.toThrow('status 429');
});

test('rejects on status 500 when the endpoint cannot write', async () => {
  const server = await startFeedbackServer();
  rmSync(server.directory, { recursive: true });
  writeFileSync(server.directory, '');
  await expect(sendRequest(server.url)).rejects.toThrow('status 500');
});

test.each([302, 307])('does not follow a %i redirect', async (statusCode) => {
  const server = await startFeedbackServer({}, (instance) => {
    instance.post('/moved', (_request, reply) => reply.redirect('/feedback', statusCode));
    instance.get('/feedback', async () => 'OK');
  });
  await expect(sendRequest(`${server.origin}/moved`)).rejects.toThrow('fetch failed');
  expect(server.listSubmissions()).toEqual([]);
});

test('rejects when the connection is refused', async () => {
  const server = await startFeedbackServer();
  await server.stop();
  await expect(sendRequest(server.url)).rejects.toMatchObject({ cause: { code: 'ECONNREFUSED' } });
});

test('times out after 15 seconds without a response', async () => {
  const server = await startFeedbackServer({}, (instance) =>
    instance.addHook('preHandler', () => new Promise(() => {})),
  );
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const response = sendRequest(server.url);
  jest.advanceTimersByTime(15_000);
  await expect(response).rejects.toThrow('timed out after 15000 ms');
});

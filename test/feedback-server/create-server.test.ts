import { readFileSync } from 'node:fs';
import path from 'node:path';

import { DIAGNOSTICS, JPEG_BASE64 } from '@test/helpers/feedback';
import { startFeedbackServer } from '@test/helpers/feedback-server';

import { parseServerOptions } from '../../feedback-server/server-options';

const REQUEST = { message: 'Hello' };

async function postJson(url, body, forwardedFor?) {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(forwardedFor && { 'X-Forwarded-For': forwardedFor }),
    },
    body: JSON.stringify(body),
  });
  return response.status;
}

test('binds to loopback by default', () => {
  expect(parseServerOptions({}).FEEDBACK_HOST).toBe('127.0.0.1');
});

test('names an invalid option', () => {
  expect(() => parseServerOptions({ FEEDBACK_PORT: 'eighty' })).toThrow('FEEDBACK_PORT');
});

test.each([
  ['an unknown field', { ...REQUEST, plays: [] }],
  ['an unknown diagnostic', { ...REQUEST, diagnostics: { ...DIAGNOSTICS, deviceName: 'Ann' } }],
  ['a blank message', { message: '  ' }],
  ['a message of 5,001 characters', { message: 'a'.repeat(5001) }],
  ['an invalid email address', { ...REQUEST, email: 'ann' }],
  ['four screenshots', { ...REQUEST, screenshots: Array(4).fill(JPEG_BASE64) }],
  ['a screenshot that is not a JPEG', { ...REQUEST, screenshots: [btoa('<html>')] }],
  ['a screenshot that is not base64', { ...REQUEST, screenshots: ['/9j/!!!!'] }],
  ['a null body', null],
])('answers 400 to %s and writes nothing', async (_description, body) => {
  const server = await startFeedbackServer();
  expect(await postJson(server.url, body)).toBe(400);
  expect(server.listSubmissions()).toEqual([]);
});

test('accepts the longest message with three screenshots just under 10 MB', async () => {
  const server = await startFeedbackServer();
  const screenshots = Array(3).fill(`/9j/${'A'.repeat(3_320_000)}`);
  expect(await postJson(server.url, { message: '🎲'.repeat(5000), screenshots })).toBe(204);
});

test('gives identical submissions their own generated directories', async () => {
  const server = await startFeedbackServer();
  await Promise.all([postJson(server.url, REQUEST), postJson(server.url, REQUEST)]);
  const generatedName = expect.stringMatching(/^\d{4}-[\dT-]+Z-[\da-f-]{36}$/);
  const names = server.listSubmissions().map((submission) => path.basename(submission));
  expect(names).toEqual([generatedName, generatedName]);
});

test.each([
  ['another client', '192.0.2.1', '192.0.2.2', 204],
  ['the same client', '192.0.2.1', '192.0.2.1', 429],
  ['the same client with a header of its own', '192.0.2.1', '192.0.2.9, 192.0.2.1', 429],
  ['the same IPv6 network', '2001:db8:0:1::1', '2001:db8:0:1::2', 429],
  ['another IPv6 network', '2001:db8:0:1::1', '2001:db8:0:2::1', 204],
])('behind a proxy, limits per client: %s', async (_description, first, second, expectedStatus) => {
  const server = await startFeedbackServer({ FEEDBACK_REQUESTS_PER_HOUR: '1' });
  await postJson(server.url, REQUEST, first);
  expect(await postJson(server.url, REQUEST, second)).toBe(expectedStatus);
});

test('ignores X-Forwarded-For from a peer that is not a trusted proxy', async () => {
  const server = await startFeedbackServer({
    FEEDBACK_REQUESTS_PER_HOUR: '1',
    FEEDBACK_TRUSTED_PROXIES: '192.0.2.100',
  });
  await postJson(server.url, REQUEST, '192.0.2.1');
  expect(await postJson(server.url, REQUEST, '192.0.2.2')).toBe(429);
});

test('stores and logs no IP address for accepted, invalid and limited requests', async () => {
  const server = await startFeedbackServer({ FEEDBACK_REQUESTS_PER_HOUR: '2' });
  server.logLines.length = 0;
  for (const body of [REQUEST, {}, REQUEST]) await postJson(server.url, body, '192.0.2.1');

  const storedJson = readFileSync(`${server.listSubmissions()[0]}/feedback.json`, 'utf8');
  expect(server.logLines.length).toBeGreaterThan(0);
  expect(storedJson + server.logLines.join('')).not.toMatch(/192\.0\.2\.1|127\.0\.0\.1/);
});

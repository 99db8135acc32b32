import { withPooledBuffer } from '@/lib/backup/pooled-buffer';

function acquireBytes(byteCount: number) {
  return withPooledBuffer(byteCount, async (bytes) => bytes);
}

test('a returned buffer is reused', async () => {
  const first = await acquireBytes(100);
  expect((await acquireBytes(103)).buffer).toBe(first.buffer);
});

test.each([10, 5000])('a request for %i bytes gets exactly that many', async (byteCount) => {
  await acquireBytes(100);
  expect(await acquireBytes(byteCount)).toHaveLength(byteCount);
});

test('a buffer that is in use is not reused', async () => {
  await acquireBytes(100);
  const [first, second] = await Promise.all([acquireBytes(100), acquireBytes(100)]);
  expect(second.buffer).not.toBe(first.buffer);
});

import { withPooledBuffer } from '@/lib/backup/pooled-buffer';

function borrowBytes(byteCount: number) {
  return withPooledBuffer(byteCount, async (bytes) => bytes);
}

test('a returned buffer is reused', async () => {
  const first = await borrowBytes(100);
  expect((await borrowBytes(103)).buffer).toBe(first.buffer);
});

test.each([10, 5000])('a request for %i bytes gets exactly that many', async (byteCount) => {
  await borrowBytes(100);
  expect(await borrowBytes(byteCount)).toHaveLength(byteCount);
});

test('a buffer that is in use is not lent again', async () => {
  await borrowBytes(100);
  const [first, second] = await Promise.all([borrowBytes(100), borrowBytes(100)]);
  expect(second.buffer).not.toBe(first.buffer);
});

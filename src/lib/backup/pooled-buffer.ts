/** Lets the buffer of a backup also hold the checkpoint of a slightly larger ledger. */
const CAPACITY_FACTOR = 1.05;

let idleBuffer: WeakRef<ArrayBuffer> | undefined;

/**
 * Passes `byteCount` bytes with undefined content to `consumeBytes`. A restore needs two buffers of
 * up to 320 MB in quick succession, and the first may not have been collected when the second is
 * allocated, so it is reused. The reference is weak, so an idle buffer is still collected.
 */
export async function withPooledBuffer<Result>(
  byteCount: number,
  consumeBytes: (bytes: Uint8Array) => Promise<Result>,
): Promise<Result> {
  let buffer = idleBuffer?.deref();
  idleBuffer = undefined;
  if (!buffer || buffer.byteLength < byteCount) {
    buffer = new ArrayBuffer(Math.ceil(byteCount * CAPACITY_FACTOR));
  }
  try {
    return await consumeBytes(new Uint8Array(buffer, 0, byteCount));
  } finally {
    idleBuffer = new WeakRef(buffer);
  }
}

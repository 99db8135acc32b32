export interface Progress {
  /** The current step, in the user's words. */
  label: string;
  /** The completed part of the current step, from 0 to 1. */
  fraction: number;
}

export type ProgressListener = (progress: Progress) => void;

export interface ProgressOptions {
  onProgress?: ProgressListener;
  /** Once it is aborted, the next `reportProgress` call rejects. */
  signal?: AbortSignal;
}

export interface ProgressReporter {
  /** Long loops await this, which also yields to the event loop so that the UI can render. */
  reportProgress(label: string, fraction: number): Promise<void>;
}

const TIME_SLICE_MS = 80;

export function createProgressReporter({ onProgress, signal }: ProgressOptions): ProgressReporter {
  let sliceStartMs = -Infinity;
  return {
    async reportProgress(label, fraction) {
      if (signal?.aborted) throw new Error(`signal was aborted during "${label}"`);
      if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
      onProgress?.({ label, fraction });
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    },
  };
}

const ITEMS_PER_CHUNK = 500;

/** Calls `processChunk` on consecutive slices of `items`, and reports progress between them. */
export async function processInChunks<Item>(
  reporter: ProgressReporter,
  label: string,
  items: readonly Item[],
  processChunk: (chunk: Item[]) => void | Promise<void>,
): Promise<void> {
  for (let index = 0; index < items.length; index += ITEMS_PER_CHUNK) {
    await reporter.reportProgress(label, index / items.length);
    await processChunk(items.slice(index, index + ITEMS_PER_CHUNK));
  }
}

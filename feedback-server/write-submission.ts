import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { FeedbackRequest } from '@/schemas/feedback';

const FILE_OPTIONS = { mode: 0o600, flush: true };

/** Writes one directory per submission. It gets its final name only when it is complete. */
export async function writeSubmission(
  outputDirectory: string,
  { screenshots = [], ...fields }: FeedbackRequest,
): Promise<void> {
  const receivedAt = new Date().toISOString();
  const directoryName = `${receivedAt.replace(/[:.]/g, '-')}-${randomUUID()}`;
  const stagingDirectory = path.join(outputDirectory, `.${directoryName}`);

  await mkdir(stagingDirectory, { recursive: true, mode: 0o700 });
  try {
    const json = JSON.stringify({ receivedAt, ...fields }, null, 2);
    await writeFile(path.join(stagingDirectory, 'feedback.json'), json, FILE_OPTIONS);
    for (const [index, base64] of screenshots.entries()) {
      const imagePath = path.join(stagingDirectory, `screenshot-${index + 1}.jpg`);
      await writeFile(imagePath, Buffer.from(base64, 'base64'), FILE_OPTIONS);
    }
    await rename(stagingDirectory, path.join(outputDirectory, directoryName));
  } catch (error) {
    await rm(stagingDirectory, { recursive: true, force: true });
    throw error;
  }
}

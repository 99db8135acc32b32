import type { FileLocation } from '@/platform/file-storage';
import { EMPTY_FEEDBACK_DRAFT, feedbackDraftSchema, type FeedbackDraft } from '@/schemas/feedback';

import type { FeedbackContext } from './feedback-context';

const DRAFT_FILE: FileLocation = { directory: 'feedback', name: 'draft.json' };
const STAGED_DRAFT_FILE: FileLocation = { directory: 'feedback', name: 'staged-draft.json' };

export function getScreenshotLocation(name: string): FileLocation {
  return { directory: 'feedback', name };
}

function parseDraft(bytes: Uint8Array): FeedbackDraft {
  try {
    return feedbackDraftSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    // A corrupt draft must not block the form through which it could be reported.
    return EMPTY_FEEDBACK_DRAFT;
  }
}

/** Returns the stored draft, without the screenshots whose files no longer exist. */
export async function getFeedbackDraft({ files }: FeedbackContext): Promise<FeedbackDraft> {
  const fileNames = (await files.listFiles('feedback')).map(({ name }) => name);
  // A save that was interrupted between its delete and its move leaves only the staged file.
  const draftFile = fileNames.includes(DRAFT_FILE.name) ? DRAFT_FILE : STAGED_DRAFT_FILE;
  const byteCount = await files.getByteCount(draftFile);
  if (byteCount === null) return EMPTY_FEEDBACK_DRAFT;
  const draft = parseDraft(await files.readBytes(draftFile, 0, byteCount));
  const screenshotNames = draft.screenshotNames.filter((name) => fileNames.includes(name));
  return { ...draft, screenshotNames };
}

/** A failed write leaves the previous draft in place. Calls must not overlap. */
export async function saveFeedbackDraft(
  { files }: FeedbackContext,
  draft: FeedbackDraft,
): Promise<void> {
  await files.writeBytes(STAGED_DRAFT_FILE, new TextEncoder().encode(JSON.stringify(draft)));
  await files.deleteFile(DRAFT_FILE);
  await files.moveFile(STAGED_DRAFT_FILE, DRAFT_FILE);
}

export async function deleteFeedbackDraft({ files }: FeedbackContext): Promise<void> {
  for (const { name } of await files.listFiles('feedback')) {
    await files.deleteFile({ directory: 'feedback', name });
  }
}

/** Returns the name for the draft's `screenshotNames`, or null if the user cancels. */
export async function pickScreenshot({
  files,
  photoPicker,
}: FeedbackContext): Promise<string | null> {
  const result = await photoPicker.pickPhoto('library');
  if (result.status !== 'picked') return null;
  await files.moveFile(result.photo, getScreenshotLocation(result.photo.name));
  return result.photo.name;
}

export function deleteScreenshot({ files }: FeedbackContext, name: string): Promise<void> {
  return files.deleteFile(getScreenshotLocation(name));
}

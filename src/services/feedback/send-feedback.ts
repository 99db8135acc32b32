import { AppError } from '@/lib/errors';
import { feedbackFormSchema, type FeedbackDraft, type FeedbackRequest } from '@/schemas/feedback';

import type { FeedbackContext } from './feedback-context';
import { deleteFeedbackDraft, getScreenshotLocation } from './feedback-draft';

/** Returns the one object that the review step shows and `sendFeedback` sends. */
export async function buildFeedbackRequest(
  context: FeedbackContext,
  draft: FeedbackDraft,
): Promise<FeedbackRequest> {
  const form = feedbackFormSchema.parse(draft);
  const request: FeedbackRequest = { message: form.message };
  if (form.email) request.email = form.email;
  if (form.includeDiagnostics) request.diagnostics = context.getDiagnostics();
  if (form.attachScreenshots && form.screenshotNames.length > 0) {
    request.screenshots = await Promise.all(
      form.screenshotNames.map((name) => context.files.readBase64(getScreenshotLocation(name))),
    );
  }
  return request;
}

/** Deletes the draft only after the endpoint has accepted `request`. */
export async function sendFeedback(
  context: FeedbackContext,
  request: FeedbackRequest,
): Promise<void> {
  try {
    await context.feedbackSender.sendFeedback(request);
  } catch (cause) {
    throw new AppError('The feedback request failed', {
      userMessage: "Couldn't send; try later",
      cause,
    });
  }
  await deleteFeedbackDraft(context);
}

import { EMPTY_FEEDBACK_DRAFT, feedbackRequestSchema } from '@/schemas/feedback';
import {
  getFeedbackDraft,
  pickScreenshot,
  saveFeedbackDraft,
} from '@/services/feedback/feedback-draft';
import { buildFeedbackRequest, sendFeedback } from '@/services/feedback/send-feedback';
import { createFeedbackContext, DIAGNOSTICS, JPEG_BASE64 } from '@test/helpers/feedback';

async function createSavedDraft(context, overrides = {}) {
  const screenshotNames = [await pickScreenshot(context)];
  const draft = { ...EMPTY_FEEDBACK_DRAFT, message: ' Hello ', screenshotNames, ...overrides };
  await saveFeedbackDraft(context, draft);
  return draft;
}

test.each([
  [{}, {}],
  [{ email: '  ' }, {}],
  [{ email: ' ann@example.com ' }, { email: 'ann@example.com' }],
  [{ includeDiagnostics: true }, { diagnostics: DIAGNOSTICS }],
  [{ attachScreenshots: true }, { screenshots: [JPEG_BASE64] }],
  [{ attachScreenshots: true, screenshotNames: [] }, {}],
])('the choices %j add only %j to the message', async (choices, expectedFields) => {
  const context = createFeedbackContext();
  const request = await buildFeedbackRequest(context, await createSavedDraft(context, choices));
  expect(request).toStrictEqual({ message: 'Hello', ...expectedFields });
  expect(feedbackRequestSchema.parse(request)).toEqual(request);
});

test('a successful send deletes the draft and its screenshots', async () => {
  const context = createFeedbackContext('success');
  await createSavedDraft(context);
  await sendFeedback(context, { message: 'Hello' });
  expect(await context.files.listFiles('feedback')).toEqual([]);
});

test('a failed send keeps the draft and says to try later', async () => {
  const context = createFeedbackContext('error');
  const draft = await createSavedDraft(context);
  await expect(sendFeedback(context, { message: 'Hello' })).rejects.toMatchObject({
    userMessage: "Couldn't send; try later",
  });
  expect(await getFeedbackDraft(context)).toEqual(draft);
});

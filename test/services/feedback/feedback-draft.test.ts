import { EMPTY_FEEDBACK_DRAFT } from '@/schemas/feedback';
import {
  deleteScreenshot,
  getFeedbackDraft,
  pickScreenshot,
  saveFeedbackDraft,
} from '@/services/feedback/feedback-draft';
import { createFeedbackContext } from '@test/helpers/feedback';

const DRAFT = { ...EMPTY_FEEDBACK_DRAFT, message: 'Größer 🎲 ', email: 'unfinished@' };

test('a new draft has both toggles off', async () => {
  expect(await getFeedbackDraft(createFeedbackContext())).toMatchObject({
    includeDiagnostics: false,
    attachScreenshots: false,
  });
});

test('the latest draft is kept exactly as typed, valid or not', async () => {
  const context = createFeedbackContext();
  await saveFeedbackDraft(context, { ...DRAFT, message: 'An earlier, longer message' });
  await saveFeedbackDraft(context, DRAFT);
  expect(await getFeedbackDraft(context)).toEqual(DRAFT);
});

test('a write that fails part way leaves the previous draft', async () => {
  const context = createFeedbackContext();
  await saveFeedbackDraft(context, DRAFT);
  const { writeBytes } = context.files;
  context.files.writeBytes = async (location, bytes) => {
    await writeBytes(location, bytes.subarray(0, 5));
    throw new Error('ENOSPC');
  };
  await expect(saveFeedbackDraft(context, { ...DRAFT, message: 'New' })).rejects.toThrow('ENOSPC');
  expect(await getFeedbackDraft(context)).toEqual(DRAFT);
});

test('a save that is interrupted before its move keeps the new draft', async () => {
  const context = createFeedbackContext();
  await saveFeedbackDraft(context, { ...DRAFT, message: 'Earlier' });
  context.files.moveFile = () => Promise.reject(new Error('Killed'));
  await expect(saveFeedbackDraft(context, DRAFT)).rejects.toThrow('Killed');
  expect(await getFeedbackDraft(context)).toEqual(DRAFT);
});

test('a corrupt draft file reads as an empty draft', async () => {
  const context = createFeedbackContext();
  await context.files.writeBytes({ directory: 'feedback', name: 'draft.json' }, Buffer.from('{"m'));
  expect(await getFeedbackDraft(context)).toEqual(EMPTY_FEEDBACK_DRAFT);
});

test('a picked screenshot leaves the temporary directory, which a launch empties', async () => {
  const context = createFeedbackContext();
  const name = await pickScreenshot(context);
  expect(await context.files.listFiles('feedback')).toMatchObject([{ name }]);
  expect(await context.files.listFiles('temporary')).toEqual([]);
});

test('a screenshot whose file is missing is left out of the draft', async () => {
  const context = createFeedbackContext();
  const screenshotNames = [await pickScreenshot(context), await pickScreenshot(context)];
  await saveFeedbackDraft(context, { ...DRAFT, screenshotNames });
  await deleteScreenshot(context, screenshotNames[0]);
  expect((await getFeedbackDraft(context)).screenshotNames).toEqual([screenshotNames[1]]);
});

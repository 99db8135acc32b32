import { act, screen } from '@testing-library/react-native';

import { createSampleLedger } from '@dev/sample-ledger/create-sample-ledger';
import { insertLedger } from '@dev/sample-ledger/insert-ledger';
import { createFakeFeedbackSender } from '@dev/stand-ins/fake-feedback-sender';
import { createFullStorage } from '@dev/stand-ins/full-storage';
import { createScreenshotPicker, JPEG_BASE64 } from '@test/helpers/feedback';
import { fillField, openTab, pressControl, renderApp } from '@test/helpers/render-app';
import { createTestContext } from '@test/helpers/test-context';

let context;

async function openFeedback(overrides = {}) {
  const feedbackSender = createFakeFeedbackSender('success');
  const photoPicker = createScreenshotPicker(context.files);
  await renderApp(context, { feedbackSender, photoPicker, ...overrides });
  await openTab('More');
  await pressControl('Feedback');
  return feedbackSender.requestBodies;
}

async function reviewAndSend() {
  await pressControl('Review');
  await pressControl('Send');
}

async function addScreenshots(count) {
  await pressControl(/Attach screenshots/, 'switch');
  for (let number = 1; number <= count; number += 1) {
    await pressControl('Add a screenshot');
    await screen.findByLabelText(`Screenshot ${number}`);
  }
}

beforeEach(async () => {
  context = await createTestContext();
});

test('acceptance 11: with a full ledger and diagnostics off, only message and email are sent', async () => {
  await insertLedger(context, createSampleLedger(context.getCurrentTime()));
  const requestBodies = await openFeedback();
  await fillField('Message', 'Hello');
  await fillField(/Email/, 'ann@example.com');
  await reviewAndSend();

  await screen.findByText('Feedback sent');
  expect(requestBodies).toStrictEqual([{ message: 'Hello', email: 'ann@example.com' }]);
  expect(await context.files.listFiles('feedback')).toEqual([]);
});

test('the review shows the diagnostics and screenshots that are then sent', async () => {
  const requestBodies = await openFeedback();
  await fillField('Message', 'Hello');
  await pressControl(/Include diagnostics/, 'switch');
  await addScreenshots(1);
  await pressControl('Review');

  await screen.findByText('Test OS 1');
  expect(screen.getByText('Test Phone')).toBeOnTheScreen();
  expect(screen.getByLabelText('Screenshot 1')).toHaveProp('source', [
    { uri: `data:image/jpeg;base64,${JPEG_BASE64}` },
  ]);
  await pressControl('Send');
  await screen.findByText('Feedback sent');
  const diagnostics = { appVersion: '1.0.0', os: 'Test OS 1', deviceModel: 'Test Phone' };
  expect(requestBodies).toEqual([{ message: 'Hello', diagnostics, screenshots: [JPEG_BASE64] }]);
});

test('an empty message and an invalid email are explained under their fields', async () => {
  await openFeedback();
  await fillField(/Email/, 'ann@');
  await pressControl('Review');
  expect(await screen.findByText('Write a message first.')).toBeOnTheScreen();
  expect(screen.getByText(/Enter an address like/)).toBeOnTheScreen();
});

test('a failed send says to try later, and the draft survives a restart', async () => {
  await openFeedback({ feedbackSender: createFakeFeedbackSender('error') });
  await fillField('Message', 'Hello');
  await reviewAndSend();
  await screen.findByText("Couldn't send; try later");

  await screen.unmount();
  await openFeedback();
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Hello');
});

test('a request in progress cannot be sent again', async () => {
  let finishRequest;
  const sendFeedback = jest.fn(() => new Promise((resolve) => (finishRequest = resolve)));
  await openFeedback({ feedbackSender: { sendFeedback } });
  await fillField('Message', 'Hello');
  await reviewAndSend();
  await pressControl('Sending…');

  await act(async () => finishRequest());
  await screen.findByText('Feedback sent');
  expect(sendFeedback).toHaveBeenCalledTimes(1);
});

test('a fourth screenshot can be added only after one is removed', async () => {
  await openFeedback();
  await addScreenshots(3);
  expect(screen.queryByRole('button', { name: 'Add a screenshot' })).toBeNull();
  await pressControl('Remove screenshot 2');
  expect(await screen.findByRole('button', { name: 'Add a screenshot' })).toBeOnTheScreen();
});

test('discarding the draft clears the form and deletes its screenshots', async () => {
  await openFeedback();
  await fillField('Message', 'Hello');
  await addScreenshots(1);
  await pressControl('Discard draft');
  await pressControl('Discard');

  await screen.findByRole('switch', { name: /Attach screenshots/, checked: false });
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  const fileNames = (await context.files.listFiles('feedback')).map(({ name }) => name);
  expect(fileNames.filter((name) => name.endsWith('.jpg'))).toEqual([]);
});

test('on a full disk, leaving asks before the unsaved draft is lost', async () => {
  await openFeedback({ files: createFullStorage(context).files });
  await fillField('Message', 'Hello');
  await screen.findByText('Your draft isn’t saved');
  await pressControl('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

import { ImageManipulator } from 'expo-image-manipulator';

import { encodePhoto } from '@/platform/expo/encode-photo';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockSourceImage(width, height) {
  const images = [];
  const context = {
    resize: jest.fn(() => context),
    release: jest.fn(),
    renderAsync: jest.fn(async () => {
      const renderIndex = images.length;
      const saveAsync = async ({ format }) => ({ uri: `render-${renderIndex}.${format}` });
      images.push({ width, height, saveAsync, release: jest.fn() });
      return images[renderIndex];
    }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, images };
}

test.each([
  [4000, 3000, { width: 1600 }],
  [900, 1601, { height: 1600 }],
])('resizes %i × %i by its longer edge only', async (width, height, expectedSize) => {
  const { context } = mockSourceImage(width, height);
  expect(await encodePhoto('source')).toBe('render-1.jpeg');
  expect(context.resize.mock.calls).toEqual([[expectedSize]]);
});

test('re-encodes an image within the limit without enlarging it', async () => {
  const { context } = mockSourceImage(1600, 200);
  expect(await encodePhoto('source')).toBe('render-0.jpeg');
  expect(context.resize).not.toHaveBeenCalled();
});

test('releases the context and every bitmap once', async () => {
  const { context, images } = mockSourceImage(4000, 3000);
  await encodePhoto('source');
  expect([context, ...images].map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
});

test('explains an image that cannot be decoded', async () => {
  const { context } = mockSourceImage(1, 1);
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));
  await expect(encodePhoto('source')).rejects.toMatchObject({
    userMessage: "That picture can't be opened. Try another one.",
  });
});

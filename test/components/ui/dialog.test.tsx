import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Dialog } from '@/components/ui/dialog';
import { ThemeProvider } from '@/contexts/theme-context';

async function pressScrim({ isKeyboardVisible }) {
  jest.mocked(KeyboardController.isVisible).mockReturnValue(isKeyboardVisible);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
  const onClose = jest.fn();
  await render(<Dialog title="Void this play?" onClose={onClose} />, { wrapper: ThemeProvider });
  await fireEvent.press(screen.getByTestId('scrim', { includeHiddenElements: true }));
  return { dismissKeyboard, onClose };
}

test('a tap outside the dialog closes it', async () => {
  const { onClose } = await pressScrim({ isKeyboardVisible: false });
  expect(onClose).toHaveBeenCalled();
});

test('while the keyboard is visible, a tap outside the dialog hides only the keyboard', async () => {
  const { dismissKeyboard, onClose } = await pressScrim({ isKeyboardVisible: true });
  expect(dismissKeyboard).toHaveBeenCalled();
  expect(onClose).not.toHaveBeenCalled();
});

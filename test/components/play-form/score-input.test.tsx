import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { createLedger } from '@test/helpers/plays';
import { pressControl, renderApp } from '@test/helpers/render-app';

// On iOS the input replaces the keyboard itself, and a dismissal would end its focus.
test('focusing a score hides the system keyboard on Android only', async () => {
  await renderApp((await createLedger()).context);
  for (const name of ['Record a play', 'Azul', 'Add Ann']) await pressControl(name);
  await fireEvent(screen.getByLabelText('Score for Ann'), 'focus');
  expect(jest.mocked(KeyboardController.dismiss).mock.calls).toEqual(
    Platform.OS === 'android' ? [[{ keepFocus: true }]] : [],
  );
});

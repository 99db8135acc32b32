import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Calls the listeners of React Native's AppState mock, which emits no events itself. */
export async function returnToForeground() {
  await act(() => {
    for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (eventName === 'change') listener('active');
    }
  });
}

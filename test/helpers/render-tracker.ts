import { act } from '@testing-library/react-native';

import * as textModule from '@/components/ui/text';
import * as touchableModule from '@/components/ui/touchable';

// Every visible part draws through Text or Touchable. Neither is memoized, so each renders
// whenever its parent does.
const textSpy = jest.spyOn(textModule, 'Text');
const touchableSpy = jest.spyOn(touchableModule, 'Touchable');

/** Queries and their notifications each take one turn of the event loop. */
const SETTLING_TURN_COUNT = 5;

async function flushUpdates() {
  for (let turnIndex = 0; turnIndex < SETTLING_TURN_COUNT; turnIndex += 1) {
    await act(() => new Promise((resolve) => setTimeout(resolve, 0)));
  }
}

/** Returns one entry for each render of a text or a labelled control that `runAction` causes. */
export async function listRenders(runAction: () => Promise<unknown>) {
  await flushUpdates();
  textSpy.mockClear();
  touchableSpy.mockClear();
  await runAction();
  await flushUpdates();
  return [
    ...textSpy.mock.calls.map(([{ children }]) => [children].flat().join('')),
    ...touchableSpy.mock.calls.flatMap(([props]) => props['aria-label'] ?? []),
  ];
}

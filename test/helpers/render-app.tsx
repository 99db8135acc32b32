import { render, screen, userEvent } from '@testing-library/react-native';

import { App } from '@/app';
import { Button } from '@/components/ui/button';
import type { PlatformServices } from '@/platform/platform-services';

import { createTestContext, type TestContext } from './test-context';

/** Mock functions for everything that needs a device. The date picker confirms `pickedDate`. */
export function createDeviceMocks(pickedDate = new Date(2027, 0, 2, 20, 30)) {
  return {
    photoPicker: {
      pickPhoto: jest.fn().mockResolvedValue({ status: 'cancelled' }),
      getPendingPhoto: jest.fn().mockResolvedValue(null),
    },
    filePicker: { pickFile: jest.fn().mockResolvedValue(null) },
    shareSheet: {
      shareFile: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
      saveToDirectory: null,
    },
    feedbackSender: { sendFeedback: jest.fn().mockResolvedValue(undefined) },
    DateTimePicker: ({ onConfirm }) => (
      <Button label="Confirm date" onPress={() => onConfirm(pickedDate)} />
    ),
    getDiagnostics: () => ({ appVersion: '1.0.0', os: 'Test OS 1', deviceModel: 'Test Phone' }),
    uses24HourClock: () => true,
    getFirstWeekday: () => 1,
    openSettings: jest.fn().mockResolvedValue(undefined),
    playSaveHaptic: jest.fn(),
  };
}

/**
 * Renders the whole app over real SQLite. The app shares the connection of `context`, so a test
 * can seed the ledger before and inspect it after. Rendering again simulates a relaunch.
 */
export async function renderApp(context?: TestContext, overrides: Partial<PlatformServices> = {}) {
  const testContext = context ?? (await createTestContext());
  const databaseFile = { ...testContext.databaseFile, open: async () => testContext.connection };
  const platform = { ...testContext, databaseFile, ...createDeviceMocks(), ...overrides };
  await render(<App platform={platform} />);
  return { context: testContext, platform };
}

export async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function openTab(name: string) {
  await pressControl(name, 'tab');
}

export async function fillField(label: string | RegExp, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

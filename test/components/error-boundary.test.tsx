import { screen } from '@testing-library/react-native';

import { PrivacyStatement } from '@/components/more/privacy-statement';
import { openTab, pressControl, renderApp } from '@test/helpers/render-app';

jest.mock('@/components/more/privacy-statement');

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  PrivacyStatement.mockImplementation(() => {
    throw new Error('Raw exception');
  });
  await renderApp();
  await openTab('More');
  await pressControl(/About/);
  await screen.findByText('This screen stopped working');
});

afterEach(() => jest.restoreAllMocks());

test('a screen that throws does not show the exception', () => {
  expect(screen.queryByText(/Raw exception/)).toBeNull();
});

test('Try again renders the screen again', async () => {
  PrivacyStatement.mockReturnValue(null);
  await pressControl('Try again');
  expect(await screen.findByRole('button', { name: 'Open-source licences' })).toBeOnTheScreen();
});

test('Go back returns to the previous screen', async () => {
  await pressControl('Go back');
  expect(await screen.findByRole('button', { name: /Backups/ })).toBeOnTheScreen();
});

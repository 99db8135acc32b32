import { screen } from '@testing-library/react-native';

import { openTab, renderApp } from '@test/helpers/render-app';

test('each tab opens its screen', async () => {
  await renderApp();
  for (const name of ['Games', 'Players', 'Tonight', 'More', 'Plays']) {
    await openTab(name);
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name })).toBeSelected();
  }
});

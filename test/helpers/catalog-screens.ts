import { screen } from '@testing-library/react-native';

import { openTab, pressControl } from './render-app';

/** Listed games and players have accessible names such as "Azul, 2–4 players, …". */
const ROW_NAME_PATTERN = /^(.+?), .*(plays? · latest|No plays yet)/;

export function getListedNames(role = 'button') {
  return screen
    .queryAllByRole(role, { name: ROW_NAME_PATTERN })
    .map((row) => ROW_NAME_PATTERN.exec(row.props.accessibilityLabel)?.[1]);
}

export async function openEditor(tabName: 'Games' | 'Players', name: string) {
  await openTab(tabName);
  await pressControl(new RegExp(`^${name},`));
  await pressControl(/^Edit/);
  await screen.findByRole('button', { name: 'Save' });
}

export async function openNewGameForm() {
  await openTab('Games');
  await pressControl('Add your first game');
}

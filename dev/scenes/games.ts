import { openTab } from '../browser/preview-page';
import type { Scene } from '../browser/scene';

export const SCENES: Scene[] = [
  { name: 'games-list', runSteps: (page) => openTab(page, 'Games') },
  { name: 'games-empty', query: { ledger: 'empty' }, runSteps: (page) => openTab(page, 'Games') },
];

import { openTab } from '../browser/preview-page';
import type { Scene } from '../browser/scene';
import { searchTonight } from '../browser/statistics-steps';

export const SCENES: Scene[] = [
  { name: 'tonight-matches', runSteps: (page) => openTab(page, 'Tonight') },
  { name: 'tonight-no-match', runSteps: (page) => searchTonight(page, '10') },
  { name: 'tonight-invalid', runSteps: (page) => searchTonight(page, '5000') },
  {
    name: 'tonight-empty',
    query: { ledger: 'empty' },
    runSteps: (page) => openTab(page, 'Tonight'),
  },
];

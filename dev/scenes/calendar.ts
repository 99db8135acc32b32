import type { Page } from '@playwright/test';

import { pressButton } from '../browser/preview-page';
import type { Scene } from '../browser/scene';

function pressInCalendar(buttonName: string | RegExp): (page: Page) => Promise<void> {
  return async (page) => {
    await pressButton(page, 'Calendar');
    await pressButton(page, buttonName);
  };
}

export const SCENES: Scene[] = [
  { name: 'calendar-today', runSteps: (page) => pressButton(page, 'Calendar') },
  { name: 'calendar-previous-month', runSteps: pressInCalendar('Previous month') },
  { name: 'calendar-month-picker', runSteps: pressInCalendar(/choose a month$/) },
];

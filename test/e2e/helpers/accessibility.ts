import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_POINTS = 44;
const CONTROL_ROLES = ['button', 'link', 'tab', 'checkbox', 'radio', 'switch', 'menuitem'];
const CONTROL_SELECTOR = [
  'a[href], button, input, textarea, select',
  ...CONTROL_ROLES.map((role) => `[role="${role}"]`),
].join(', ');

/** Returns one line for each element that violates a rule. By default, all rules run. */
export async function findAxeViolations(page: Page, ruleId?: string) {
  // Legacy mode saves opening a second page, which only cross-origin frames need.
  const builder = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await (ruleId ? builder.withRules(ruleId) : builder).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

/** Returns the name and size of each visible control that is narrower or lower than 44 pt. */
export function findSmallTouchTargets(page: Page) {
  const controls = page.locator(CONTROL_SELECTOR).filter({ visible: true });
  return controls.evaluateAll(
    (elements: HTMLElement[], minPoints) =>
      elements
        .filter((element) => !element.closest('[aria-hidden="true"], [inert]'))
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minPoints)
        .map((element) => {
          const name = element.ariaLabel ?? element.textContent;
          return `${name}: ${element.offsetWidth}×${element.offsetHeight}`;
        }),
    MIN_TARGET_POINTS,
  );
}

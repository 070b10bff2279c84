import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const REPORTED_IMPACTS = ['serious', 'critical'];

const INAPPLICABLE_RULES = [
  // React Navigation hides a screen below a transparent modal with `aria-hidden`, which leaves it
  // in a browser's tab order. A phone's screen reader has no such order.
  'aria-hidden-focus',
  // It counts an avatar's decorative initial as part of its row's label.
  'label-content-name-mismatch',
];

/** Returns one line for each element of the current screen that has a serious violation. */
export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).disableRules(INAPPLICABLE_RULES).analyze();
  return violations
    .filter(({ impact }) => impact && REPORTED_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

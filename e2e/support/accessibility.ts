import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const REPORTED_IMPACTS = ['serious', 'critical'];

/** Returns one line for each element of the current screen that has a serious violation. */
export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact && REPORTED_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

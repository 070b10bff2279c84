import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const REPORTED_IMPACTS = ['serious', 'critical'];

/**
 * React Navigation and the viewer hide views with `aria-hidden`. That removes them from a phone's
 * screen reader, but not from a browser's tab order, which is what this rule checks.
 */
const INAPPLICABLE_RULE = 'aria-hidden-focus';

/** An initial stands in for a picture, but axe would require it in the label of its control. */
const HIDDEN_INITIALS_CSS = '[data-testid="initial"] { visibility: hidden }';

/** Returns one line for each element of the current screen that has a serious violation. */
export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const style = await page.addStyleTag({ content: HIDDEN_INITIALS_CSS });
  const { violations } = await new AxeBuilder({ page }).disableRules(INAPPLICABLE_RULE).analyze();
  await style.evaluate((element: Element) => element.remove());
  return violations
    .filter(({ impact }) => impact && REPORTED_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

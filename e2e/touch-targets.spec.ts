import { expect, test } from '@playwright/test';

import { SCREEN_PATHS } from '../testing/accessibility/screen-paths';
import { DEMO_ENTRIES } from './support/demo-state';
import { openApp } from './support/open-app';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=slider]';

/** Offset sizes ignore the scale of a control that is still animating. */
function measureControls(controls: HTMLElement[]) {
  return controls.map((control) => ({
    name: control.ariaLabel ?? control.textContent,
    width: control.offsetWidth,
    height: control.offsetHeight,
  }));
}

test.use({ viewport: { width: 320, height: 568 } });

for (const { name, route, controlLabels = [] } of SCREEN_PATHS) {
  test(`${name}: every control is at least 44 × 44 points`, async ({ page }) => {
    await openApp(page, { route, storageEntries: DEMO_ENTRIES });
    for (const label of controlLabels) {
      await page.getByLabel(label, { exact: true }).last().tap();
    }

    const controls = page.locator(CONTROL_SELECTOR).filter({ visible: true });
    const targets = await controls.evaluateAll(measureControls);

    expect(targets).not.toEqual([]);
    expect(
      targets.filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE),
    ).toEqual([]);
  });
}

import { expect, test } from '@playwright/test';
import { listViolations } from './accessibility';
import { pressButton } from './page-steps';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const NARROW_VIEWPORT = { width: 320, height: 640 };
const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

/** Lists text and controls past a side of the window. The page clips them, so it never scrolls. */
function listOverflowingElements(page) {
  const elements = page.locator('[dir=auto], [role], input, textarea').filter({ visible: true });
  return elements.evaluateAll((visibleElements) => {
    function isInHorizontalList({ parentElement }) {
      if (parentElement === null) return false;
      const { overflowX, overflowY } = getComputedStyle(parentElement);
      return (overflowX === 'auto' && overflowY === 'hidden') || isInHorizontalList(parentElement);
    }
    return visibleElements
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return (left < -1 || right > innerWidth + 1) && !isInHorizontalList(element);
      })
      .map((element) => element.ariaLabel ?? element.textContent);
  });
}

// The last variant restores the configured viewport and colour scheme.
const VARIANTS = [
  { name: 'dark', viewport: PHONE_VIEWPORT, colorScheme: 'dark', listFaults: listViolations },
  { name: 'desktop', viewport: DESKTOP_VIEWPORT, listFaults: listOverflowingElements },
  { name: 'narrow', viewport: NARROW_VIEWPORT, listFaults: listOverflowingElements },
  { name: 'light', viewport: PHONE_VIEWPORT, listFaults: listViolations },
];

// Soft assertions let one tour report the faults of all its screens.
const expectSoftly = expect.configure({ soft: true, timeout: 10_000 });

/**
 * Waits for `expectedText`, runs axe in both themes, checks the narrowest and the widest layout,
 * and saves `<variant>/<screenName>.png` in the test's output directory.
 */
export async function auditScreen(page, screenName, expectedText) {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await page.mouse.move(0, 0);
  for (const { name, viewport, colorScheme = 'light', listFaults } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await expectSoftly.poll(() => listFaults(page), `${screenName} (${name})`).toEqual([]);
    await page.screenshot({ path: test.info().outputPath(name, `${screenName}.png`) });
  }
}

/** Opens the dialog of the button `buttonName`, audits it and closes it with Escape. */
export async function auditDialog(page, screenName, buttonName, expectedText) {
  await pressButton(page, buttonName);
  await expect(page.getByRole('dialog')).toBeVisible();
  await auditScreen(page, screenName, expectedText);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

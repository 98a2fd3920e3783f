import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './app';

const PHONES = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const CONTROLS = 'button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';

function smallTargets(controls) {
  return controls
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
    .map((control) => control.ariaLabel ?? control.textContent);
}

async function inspect(page, name) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
      name,
    )
    .toEqual([]);
}

/**
 * Walks through screens. Each `shoot(name)` writes the screen to build/screens, light and dark at two widths, and
 * checks its targets' sizes and its accessibility.
 */
export function tour(title, walk) {
  test(title, async ({ app, page }) => {
    await walk(app, async (name) => {
      for (const phone of PHONES) {
        await page.setViewportSize(phone);
        // Long enough for a save to end, and for lists that measure themselves to do it again.
        await page.waitForTimeout(800);
        for (const colorScheme of ['dark', 'light'] as const) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(150);
          await page.screenshot({
            path: `build/screens/${name}.${phone.width}.${colorScheme}.png`,
            animations: 'disabled',
          });
        }
        expect.soft(await page.locator(CONTROLS).evaluateAll(smallTargets), `small targets on ${name}`).toEqual([]);
      }
      await inspect(page, name);
    });
  });
}

import { expect, test } from '../support/app';

test('@schedule each second changes only the countdown, and nothing once it is out of view', async ({ app, page }) => {
  await app.start();
  await app.importRoster('day-columns-1');
  await expect(app.button(/^Checklist/)).toBeVisible();
  await expect(app.button(/^How rested are you/)).toBeVisible();

  async function changesOverSeconds() {
    const changes = await page.evaluateHandle(() => {
      const found = new Set();
      const note = ({ target }) => found.add(target.parentElement?.closest('[role=timer]') ? 'countdown' : 'other');
      new MutationObserver((records) => records.forEach(note)).observe(document.body, {
        subtree: true,
        characterData: true,
      });
      return found;
    });
    await page.clock.runFor(3000);
    return changes.evaluate((found) => [...found]);
  }

  await page.clock.pauseAt('2027-02-27T08:30:10Z');
  expect(await changesOverSeconds()).toEqual(['countdown']);
  await app.tab('Profile');
  await expect(app.text('Report offset')).toBeVisible();
  expect(await changesOverSeconds()).toEqual([]);
});

import { expect, test } from '../support/app';
import { fillCheckIn, startTight } from '../support/readiness';

test.describe('@wellness', () => {
  test('acceptance 7: a bad night scores 100, high, with rest advice', async ({ app }) => {
    await app.start();
    await app.press(/^How rested are you/);
    await fillCheckIn(app, { sleep: 4, quality: 2, stress: 4, mood: 2, awake: 14 });
    await app.press('Save check-in');
    await expect(app.role('img', 'Fatigue score 100 of 100')).toBeVisible();
    await expect(app.text('High fatigue')).toBeVisible();
    await expect(app.text('Rest advice')).toBeVisible();
    await expect(app.text(/^\+\d+$/)).toHaveText(['+40', '+24', '+18', '+18', '+6']);
    await app.press('Back');
    await expect(app.text('No duties yet')).toBeVisible();
    await expect(app.text('How rested are you?')).toBeHidden();
  });

  test('editing replaces the day’s check-in, and a day without one is a gap', async ({ app, page }) => {
    await startTight(app);
    await app.press(/^Wellness/);
    await app.press('Check in');
    await app.field('Hours of sleep').fill('25');
    await app.press('Save check-in');
    await expect(app.text('Enter hours from 0 to 24')).toBeVisible();
    await expect(app.text('Choose from 1 to 5.')).toHaveCount(3);
    await fillCheckIn(app, { sleep: '6,5', quality: 4, stress: 2, mood: 4, awake: 3 });
    await app.press('Save check-in');
    await expect(app.role('img', 'Fatigue score 35 of 100')).toBeVisible();
    await expect(app.text('Moderate fatigue')).toBeVisible();
    await expect(app.text('Rest advice')).toBeHidden();

    await app.press('Edit today’s check-in');
    await app.press('Hours of sleep: more');
    await app.press('Save check-in');
    await expect(app.text('Low fatigue')).toBeVisible();

    await page.clock.setSystemTime('2027-03-03T08:00:00Z');
    await page.goto('/');
    await expect(app.text('How rested are you?')).toBeVisible();
    await app.press(/^Wellness/);
    await expect(app.role('img', /1 Mar: 30, worked\. 2 Mar: no check-in, worked\. 3 Mar: no check-in$/)).toBeVisible();
  });
});

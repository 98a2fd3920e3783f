import { expect } from '../support/app';
import { test } from '../support/online';

test.describe('@pro', () => {
  test('the invite page shows the code and opens the app', async ({ page, server }) => {
    await page.goto(`${server.url}/invite/acde3467`);
    await expect(page.getByText('ACDE3467')).toBeVisible();
    await expect(page.getByRole('link')).toHaveAttribute('href', 'crosscheck://invite/ACDE3467');
  });
});

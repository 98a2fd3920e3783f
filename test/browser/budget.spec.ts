import { expect, test } from '../support/app';
import { setBudget, spend, startInNewYork } from '../support/layovers';
import { buyPro } from '../support/pro';

const RED_ON_DARK = 'rgb(255, 122, 102)';

async function budgetByHand(app, iata) {
  await app.start();
  await app.press(/^Budget/);
  await app.press('New budget');
  await app.pickAirport('Destination', iata);
  await app.field('Allowance').fill('100');
  await app.choose('More…');
  await app.press('USD · US Dollar');
  await app.press('Save budget');
}

test.describe('@layovers', () => {
  test('acceptance 8: 30 and 80 USD from 100 USD leave −10, in red', async ({ app }) => {
    await budgetByHand(app, 'JFK');
    await spend(app, '30');
    await expect(app.text(/^70.00 USD$/)).not.toHaveCSS('color', RED_ON_DARK);
    await spend(app, '80', 'Shopping');
    await expect(app.text('−10.00 USD')).toHaveCSS('color', RED_ON_DARK);
    await expect(app.text('Overspent by 10.00 USD')).toBeVisible();

    await app.press(/^Shopping/);
    await app.press('Delete expense');
    await expect(app.text('30.00 spent of 100.00 USD')).toBeVisible();
    await app.press('Undo');
    await app.press(/^Shopping/);
    await app.field('Amount').fill('70,00');
    await app.press('Save expense');
    await expect(app.text(/^0.00 USD$/)).not.toHaveCSS('color', RED_ON_DARK);

    await app.press('Edit budget');
    await app.press('Delete budget');
    await expect(app.text('No budgets yet')).toBeVisible();
    await app.press('Undo');
    await expect(app.button(/^New York City.*2 expenses/)).toBeVisible();
  });

  test('yen are suggested in Tokyo, need a rate, and are offered the same rate next time', async ({ app }) => {
    await budgetByHand(app, 'HND');
    await spend(app, '3,000');
    await expect(app.text('Enter the exchange rate.')).toBeVisible();
    await app.choose('USD → JPY');
    await app.field('1 USD is').fill('150');
    await expect(app.text('3,000 JPY counts as 20.00 USD')).toBeVisible();
    await app.press('Save expense');
    await spend(app, '1500');
    await expect(app.text('30.00 spent of 100.00 USD')).toBeVisible();

    await app.press('Add expense');
    await app.choose('GBP');
    await expect(app.field('1 GBP is')).toHaveValue('');
    await app.choose('USD');
    await app.field('Amount').fill('1,250');
    await app.press('Save expense');
    await app.press('1.25 (decimals)');
    await app.press('Save expense');
    await expect(app.text('31.25 spent of 100.00 USD')).toBeVisible();

    await app.press(/1.25 USD/);
    await app.choose('GBP');
    await expect(app.field('1 GBP is')).toHaveValue('');
    await app.press('Back');
    await expect(app.text('Discard your changes?')).toBeVisible();
  });

  test('a budget outlives its duty, and exports with Pro', async ({ app }) => {
    await startInNewYork(app);
    await setBudget(app, '100');
    await spend(app, '12.50', 'Food', '=1+1, café');
    await expect(app.text('12.50 spent of 100.00 USD')).toBeVisible();
    await app.press('Back');
    await app.press(/ZQ114/);
    await app.press('Delete duty');
    await app.press(/^Budget/);
    await app.press(/^New York City.*87.50 USD left/);
    await app.press(/^Export this trip/);
    await buyPro(app);
    expect(await app.sharedFile('Export CSV')).toBe(
      '\ufeffDate,City,Trip start,Category,Note,Amount,Currency,Rate,Budget amount,Budget currency\r\n' +
        `2027-03-03,New York City,2027-03-03,Food,"'=1+1, café",12.5,USD,1,12.5,USD\r\n`,
    );

    await app.press('Back');
    await app.press('Back');
    await app.press(/^Export a date range/);
    await app.choose('12,50');
    expect(await app.sharedFile('Export CSV')).toContain(';12,5;USD;1;12,5;USD');
    await app.pickDate('First day', '2027-03-04');
    await app.press('Export CSV');
    await expect(app.text('There are no expenses on those dates.')).toBeVisible();
  });
});

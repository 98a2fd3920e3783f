import { rosterPdf } from './rosters';
import { FROM_NEW_YORK, TO_NEW_YORK, TO_TOKYO } from './trips';

export const tripRoster = (homeward = FROM_NEW_YORK) => rosterPdf([TO_NEW_YORK, homeward, TO_TOKYO]);

/** Home, an hour and a half into the New York layover. */
export async function startInNewYork(app) {
  await app.start({ now: '2027-03-03T23:00:00Z', base: 'LHR' });
  await app.importRoster(await tripRoster());
}

export async function setPickup(app, time) {
  await app.press(/^Set pickup time/);
  await app.field('Pickup').fill(time);
  await app.press('Save pickup');
}

export async function setBudget(app, allowance, currency = 'USD') {
  await app.press(/^Set a budget/);
  await app.field('Allowance').fill(allowance);
  await app.choose(currency);
  await app.press('Save budget');
}

export async function spend(app, amount, category = 'Food', note = '') {
  await app.press('Add expense');
  await app.field('Amount').fill(amount);
  await app.choose(category);
  await app.field('Note').fill(note);
  await app.press('Save expense');
}

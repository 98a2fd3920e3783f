import { rosterPdf } from './rosters';

export const STANDARD_ITEMS = ['Passport', 'Licence', 'Uniform', 'Torch', 'Manuals current'];

/** A late finish on 1 March, then a trip to Geneva from the 2nd to the 4th. */
export const tightRoster = (report = '09:15') =>
  rosterPdf([
    'Date|Flight|Route|Report|Dep|Arr|Release',
    '1 Mar|ZQ101|LGW-AMS|16:00|17:00|19:15|',
    '1 Mar|ZQ102|AMS-LGW||21:15|21:30|22:00',
    `2 Mar|ZQ201|LGW-CPH|${report}|10:15|13:10|`,
    '2 Mar|ZQ202|CPH-GVA||14:00|16:00|16:30',
    '4 Mar|ZQ203|GVA-LGW|09:00|10:00|10:40|11:10',
  ]);

/** On Home after the late duty, so that the next one follows 11 h 15 of rest. */
export async function startTight(app) {
  await app.start({ now: '2027-03-01T22:30:00Z' });
  await app.importRoster(await tightRoster());
}

/** From the Readiness screen. */
export async function addDocument(app, kind, expiresOn, name = '') {
  await app.press('Add a document');
  await app.choose(kind);
  await app.pickDate('Expiry date', expiresOn);
  await app.field('Which one (optional)').fill(name);
  await app.press('Save document');
}

/** From any screen with the Rest rule row. */
export async function chooseRule(app, name) {
  await app.press(/^Rest rule/);
  await app.choose(new RegExp(`^${name}`));
  await app.press('Save rule');
}

export async function fillCheckIn(app, { sleep, quality, stress, mood, awake }) {
  await app.field('Hours of sleep').fill(String(sleep));
  await app.field('Hours since last rest').fill(String(awake));
  for (const [scale, value] of Object.entries({ 'Sleep quality': quality, Stress: stress, Mood: mood }))
    await app
      .role('radiogroup', new RegExp(`^${scale}`))
      .getByRole('radio', { name: String(value) })
      .click();
}

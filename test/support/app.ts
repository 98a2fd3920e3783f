import { test as base, expect, type Page } from '@playwright/test';

/** Drives the app as a user would. Screens behind the current one stay mounted, so only visible things are found. */
export function drive(page: Page) {
  const role = (kind, name) => page.getByRole(kind, { name, exact: true }).filter({ visible: true });
  const app = {
    page,
    role,
    text: (text) => page.getByText(text).filter({ visible: true }).and(page.locator(':not([aria-hidden="true"] *)')),
    button: (name) => role('button', name),
    field: (name) => role('textbox', name),
    press: (name) => app.button(name).last().click(),
    choose: (name) => role('radio', name).last().click(),
    tab: (name) => role('tab', name).click(),

    /** A fresh install at the given moment, with the clock running on from there. */
    async install(now = '2027-02-27T08:00:00Z', path = '/') {
      await page.clock.install({ time: new Date(now) });
      await page.goto(path);
    },

    async onboard(baseIata = 'LGW') {
      await app.pickAirport('Base airport', baseIata);
      await app.press('Get started');
    },

    /** A fresh install, taken through onboarding to Home. */
    async start({ now = undefined, base = undefined } = {}) {
      await app.install(now);
      await app.onboard(base);
      await expect(app.text('No duties yet')).toBeVisible();
    },

    async pickAirport(label, iata) {
      await app.press(new RegExp(`^${label}: `));
      await role('searchbox', 'Airport code or city').fill(iata);
      await app.press(new RegExp(`^${iata} · `));
    },

    async pickDate(label, date) {
      await app.press(new RegExp(`^${label}: `));
      await page.getByLabel('Pick a date').fill(date);
      await app.press('Done');
    },

    /** Presses a button that opens the file picker. Files are paths, or `{ name, mimeType, buffer }`. */
    async pickFiles(buttonName, files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.press(buttonName)]);
      await chooser.setFiles(files);
    },

    /** Presses a button that shares a file, and gives that file's text. */
    async sharedFile(buttonName) {
      const [download] = await Promise.all([page.waitForEvent('download'), app.press(buttonName)]);
      return Buffer.concat(await (await download.createReadStream()).toArray()).toString();
    },

    /** From Home to the preview of a fixture, given by name, or of a PDF's bytes. */
    async previewRoster(roster) {
      await app.press(/^Roster import/);
      const file =
        typeof roster === 'string'
          ? `test/fixtures/rosters/${roster}.pdf`
          : { name: 'roster.pdf', mimeType: 'application/pdf', buffer: Buffer.from(roster) };
      await app.pickFiles('Choose PDF', file);
    },

    async importRoster(roster) {
      await app.previewRoster(roster);
      await app.press(/^Import \d+ dut/);
      await app.press('Done');
    },

    /** When each alert that the reminders stand-in holds will fire. */
    reminders: () =>
      page.evaluate(() =>
        JSON.parse(localStorage.getItem('dev.reminders') ?? '[]')
          .map(({ fireAt }) => new Date(fireAt).toISOString().slice(0, 16))
          .sort(),
      ),
  };
  return app;
}

/** Gives each test an `app`, and fails it if the page throws or complains. */
export const test = base.extend<{ app: ReturnType<typeof drive> }>({
  app: async ({ page }, run) => {
    const complaints = [];
    page.on('pageerror', (error) => complaints.push(error.message));
    page.on('console', (message) => {
      // The browser logs every refused request itself, and some tests refuse them on purpose.
      if (/error|warning/.test(message.type()) && !message.text().startsWith('Failed to load resource'))
        complaints.push(message.text());
    });
    await run(drive(page));
    expect(complaints).toEqual([]);
  },
});

export { expect };

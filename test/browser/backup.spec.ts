import { expo } from '@/app.json';
import { drive, expect, test } from '../support/app';
import { backupFile, exportedBackup, openBackup } from '../support/backup';
import { setPin, typePin } from '../support/lock';

async function appWithRoster(app) {
  await app.start({ base: 'LHR' });
  await app.importRoster('accept-20-rows');
  await expect.poll(app.reminders).not.toEqual([]);
}

test.describe('@backup', () => {
  test('a backup moves the schedule, the settings and the reminders to a new phone', async ({ app, browser }) => {
    await appWithRoster(app);
    await app.tab('Profile');
    await app.choose('Dark');
    await expect(app.text('Never exported')).toBeVisible();
    const text = await exportedBackup(app);
    const { settings, tables, appVersion } = JSON.parse(text);
    expect([appVersion, tables.duties.length, settings.appearance]).toEqual([expo.version, 18, 'dark']);

    const other = drive(await (await browser.newContext()).newPage());
    await other.install();
    await other.pickFiles('Restore from a backup', backupFile(text));
    await expect(other.role('group', 'Duties: 0 now, 18 in the backup')).toBeVisible();
    await other.press('Restore backup');
    await expect(other.text('Next duty in')).toBeVisible();
    await expect.poll(other.reminders).toEqual(await app.reminders());
    await other.page.reload();
    expect(JSON.parse(await exportedBackup(other))).toMatchObject({ settings, tables });

    await app.press('Back');
    await app.page.clock.fastForward('05:30:00');
    await expect(app.text('Last exported 5 hours ago')).toBeVisible();
  });

  test('a restore shows what it replaces, and can be undone after a restart and redone', async ({ app, page }) => {
    await appWithRoster(app);
    const reminders = await app.reminders();
    const backup = JSON.parse(await exportedBackup(app));
    backup.tables.duties = [];
    backup.settings.baseIata = 'DXB';
    await app.pickFiles('Import backup', backupFile(JSON.stringify(backup)));
    await expect(app.role('group', 'Duties: 18 now, 0 in the backup')).toBeVisible();
    await expect(app.role('group', 'Base: LHR now, DXB in the backup')).toBeVisible();
    expect(await app.reminders()).toEqual(reminders);
    await app.press('Replace my data');
    await expect(app.text('Backup restored')).toBeVisible();
    await expect.poll(app.reminders).toEqual([]);

    await page.reload();
    for (const [action, expected, next] of [
      ['Undo restore', reminders, 'Redo restore'],
      ['Redo restore', [], 'Undo restore'],
    ]) {
      await app.press(action);
      await page.getByRole('dialog').getByRole('button', { name: action }).click();
      await expect(app.button(next)).toBeVisible();
      await expect.poll(app.reminders).toEqual(expected);
    }
    await app.press('Back');
    await app.tab('Profile');
    await expect(app.text(/^DXB · /)).toBeVisible();
  });

  test('a bad file is refused with its cause, and changes nothing', async ({ app }) => {
    await appWithRoster(app);
    const text = await exportedBackup(app);
    const backup = JSON.parse(text);
    const refusals = {
      'from a newer version': JSON.stringify({ ...backup, schemaVersion: backup.schemaVersion + 1 }),
      'cut short': text.slice(0, -200),
      'isn’t a Crosscheck backup': '{"name":"something else"}',
      'that isn’t in the file': JSON.stringify({ ...backup, tables: { ...backup.tables, importBatches: [] } }),
    };
    for (const [cause, content] of Object.entries(refusals)) {
      await app.pickFiles('Import backup', backupFile(content));
      await expect(app.text(cause)).toBeVisible();
      await app.press('OK');
    }
    expect(JSON.parse(await app.sharedFile('Export backup')).tables).toEqual(backup.tables);
  });

  test('a backup holds no secret, and an edited one neither grants Pro nor turns the lock off', async ({
    app,
    page,
  }) => {
    await app.start();
    await setPin(app);
    await app.press('Back');
    const text = await exportedBackup(app);
    expect(text).not.toMatch(/pinHash|pinSalt|lockEnabled|token|entitlement/i);

    const backup = JSON.parse(text);
    const wishes = { lockEnabled: false, pinHash: null, proActive: true, entitlement: { proActive: true } };
    const storage = () => page.evaluate(() => ({ ...localStorage }));
    const before = await storage();
    await app.pickFiles(
      'Import backup',
      backupFile(JSON.stringify({ ...backup, ...wishes, settings: { ...backup.settings, ...wishes } })),
    );
    await app.press('Replace my data');
    await expect(app.text('Backup restored')).toBeVisible();
    expect(await storage()).toEqual(before);
    await page.goto('/');
    await typePin(app, '1234');
    await expect(app.text('No duties yet')).toBeVisible();
  });

  test('erasing leaves a new installation, with no copy to undo to', async ({ app }) => {
    await appWithRoster(app);
    await app.pickFiles('Import backup', backupFile(await exportedBackup(app)));
    await app.press('Replace my data');
    await app.press('Back');
    await setPin(app);
    await app.press('Back');
    await app.press('Erase all data');
    await app.role('checkbox', /^I understand/).click();
    await app.press('Erase everything');
    await app.onboard();
    await expect(app.text('No duties yet')).toBeVisible();
    expect(await app.reminders()).toEqual([]);

    await app.page.reload();
    await openBackup(app);
    await expect(app.text(/^Never$/)).toBeVisible();
    await expect(app.button('Undo restore')).toBeHidden();
  });

  test('Privacy says what the server keeps, and About gives the version and credits', async ({ app }) => {
    await app.start();
    await app.tab('Profile');
    await app.press(/^Privacy/);
    await expect(app.role('heading', 'What the server keeps')).toBeVisible();
    await expect(app.text('iCloud')).toBeVisible();
    await app.press('Back');
    await app.press(/^About/);
    for (const text of [`Version ${expo.version}`, 'CC BY 4.0', 'model-written'])
      await expect(app.text(text)).toBeVisible();
  });
});

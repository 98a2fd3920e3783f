export const backupFile = (text) => ({
  name: 'crosscheck-backup-2027-02-27.json',
  mimeType: 'application/json',
  buffer: Buffer.from(text),
});

/** From any tab. */
export async function openBackup(app) {
  await app.tab('Profile');
  await app.press(/^Export or import backup/);
}

/** From any tab, exports a backup and gives its text. */
export async function exportedBackup(app) {
  await openBackup(app);
  return app.sharedFile('Export backup');
}

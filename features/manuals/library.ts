import type { Instant } from '@/lib/time';
import type { Database, Reader } from '@/services/db';
import { isProManual, type LibraryText } from './manual';
import { markdownPassages } from './passages';
import { allManuals, bulkWrite, packPassage, writeManuals } from './store';

/** Without Pro, a Pro document is installed as its title alone, so no search, link or backup can show its text. */
function libraryFor(isPro: boolean) {
  const texts: LibraryText[] = require('../../assets/library.json');
  return texts
    .map((text) => ({ ...text, source: 'library' as const }))
    .map((text) => (isPro || !isProManual(text) ? text : { ...text, body: '' }));
}

export async function isLibraryCurrent(db: Reader, isPro: boolean): Promise<boolean> {
  const installed = (await allManuals(db)).filter(({ source }) => source === 'library');
  const stamps = new Set(installed.map(({ id, version, bytes }) => [id, version, bytes > 0].join()));
  const wanted = libraryFor(isPro).map(({ id, version, body }) => [id, version, body !== ''].join());
  return stamps.size === wanted.length && wanted.every((stamp) => stamps.has(stamp));
}

export function installLibrary(database: Database, isPro: boolean, updatedAt: Instant): Promise<void> {
  return bulkWrite(database, async (tx) => {
    if (await isLibraryCurrent(tx, isPro)) return;
    await tx.query("DELETE FROM manualDocs WHERE source = 'library'");
    const manuals = libraryFor(isPro).map(({ body, ...label }) => ({
      ...label,
      content: { format: 'markdown' as const, passages: Array.from(markdownPassages(body), packPassage) },
    }));
    await writeManuals(tx, manuals, { source: 'library', updatedAt });
  });
}

import { sumOf } from '@/lib/lists';
import type { Instant } from '@/lib/time';
import { IN_LIST, upsertRows, type Database, type Reader, type Transaction } from '@/services/db';
import {
  importedAs,
  MANUAL_LIMITS,
  MEGABYTE,
  passageIdsOf,
  sameName,
  type ManualDoc,
  type ManualFormat,
  type ManualLabel,
  type Passage,
  type StoredPassage,
} from './manual';
import { fromStored, toStored } from './storedText';

/** Few enough that the screen stays alive while a large manual is indexed. */
const PASSAGES_PER_WRITE = 500;

/** A passage as it is written, with its size. */
export type PackedPassage = Passage & { bytes: number };

export interface ManualContent {
  format: ManualFormat;
  passages: PackedPassage[];
}

export type ContentsEntry = Omit<StoredPassage, 'body'>;

export function packPassage(passage: Passage): PackedPassage {
  const [heading, body] = [toStored(passage.heading), toStored(passage.body)];
  return { ...passage, heading, body, bytes: new TextEncoder().encode(heading + body).length };
}

export function unpackPassage(row: StoredPassage): StoredPassage {
  return { ...row, heading: fromStored(row.heading), body: fromStored(row.body) };
}

const sizeOf = (items: readonly { bytes: number }[]) => sumOf(items, ({ bytes }) => bytes);

/** The user's own come first, since the airline's manual takes precedence. */
export async function allManuals(db: Reader): Promise<ManualDoc[]> {
  const rows = await db.query<ManualDoc>('SELECT * FROM manualDocs ORDER BY source, title COLLATE NOCASE');
  return rows.map((row) => ({ ...row, title: fromStored(row.title) }));
}

export async function passagesBetween(db: Reader, firstId: number, lastId: number): Promise<StoredPassage[]> {
  const rows = await db.query<StoredPassage>('SELECT * FROM manualPassages WHERE id BETWEEN ? AND ? ORDER BY id', [
    firstId,
    lastId,
  ]);
  return rows.map(unpackPassage);
}

/** The headings, or for a PDF without any, the pages. */
export async function contentsOf(db: Reader, docNo: number): Promise<ContentsEntry[]> {
  const headings = await db.query<ContentsEntry>(
    'SELECT id, heading, level, page FROM manualPassages WHERE docNo = ? AND level > 0 ORDER BY id',
    [docNo],
  );
  if (headings.length > 0) return headings.map((row) => ({ ...row, heading: fromStored(row.heading) }));
  return db.query<ContentsEntry>(
    `SELECT min(id) AS id, 'Page ' || page AS heading, 1 AS level, NULL AS page FROM manualPassages AS passage
     WHERE docNo = ? AND passage.page IS NOT NULL GROUP BY passage.page`,
    [docNo],
  );
}

/** A transaction that leaves no large write-ahead log behind, which the next launch would have to read through. */
export async function bulkWrite(database: Database, work: (tx: Transaction) => Promise<unknown>): Promise<void> {
  await database.transaction(work);
  // The work is saved whether or not this succeeds.
  await database.query('PRAGMA wal_checkpoint(TRUNCATE)').catch(() => undefined);
}

/** Writes manuals in place of any with the same ids, in few statements, since each adds a segment to the indexes. */
export async function writeManuals(
  tx: Transaction,
  manuals: readonly (ManualLabel & { id: string; content: ManualContent })[],
  origin: Pick<ManualDoc, 'source' | 'updatedAt'>,
  onProgress?: (share: number) => void,
): Promise<void> {
  const [next] = await tx.query<{ docNo: number | null }>('SELECT max(docNo) + 1 AS docNo FROM manualDocs');
  const numbered = manuals.map((manual, index) => ({
    ...manual,
    ...manual.content,
    docNo: (next?.docNo ?? 1) + index,
  }));
  await tx.query(`DELETE FROM manualDocs WHERE id ${IN_LIST}`, [JSON.stringify(manuals.map(({ id }) => id))]);
  const docs = numbered.map(({ docNo, id, title, category, version, format, passages }) => {
    return { docNo, id, title: toStored(title), category, version, format, bytes: sizeOf(passages), ...origin };
  });
  await upsertRows(tx, 'manualDocs', docs);

  const rows = numbered.flatMap(({ docNo, passages }) =>
    passages.map(({ bytes, ...passage }, index) => ({ id: passageIdsOf(docNo)[0] + index, docNo, ...passage })),
  );
  for (let start = 0; start < rows.length; start += PASSAGES_PER_WRITE) {
    await upsertRows(tx, 'manualPassages', rows.slice(start, start + PASSAGES_PER_WRITE));
    onProgress?.(Math.min(1, (start + PASSAGES_PER_WRITE) / rows.length));
  }
}

/** "first aid" joins "First aid" and starts no category of its own. */
const knownSpelling = (labels: readonly ManualLabel[], category: string) =>
  labels.find((label) => sameName(label.category, category))?.category ?? category;

function refuseTakenTitle(manuals: readonly ManualDoc[], title: string, ownId: string): void {
  if ((importedAs(manuals, title)?.id ?? ownId) !== ownId)
    throw new Error(`Another manual is called “${title}”. Choose another title.`);
}

export interface IncomingManual extends ManualLabel {
  content: ManualContent;
  /** The manual that it is a new version of. Otherwise that is the one with the same title, if any. */
  replacesId?: string;
}

/** Saves all of the manuals or none. */
export function importManuals(
  database: Database,
  incoming: readonly IncomingManual[],
  updatedAt: Instant,
  onProgress?: (share: number) => void,
): Promise<void> {
  return bulkWrite(database, async (tx) => {
    const existing = await allManuals(tx);
    const placed = incoming.map((manual) => ({
      ...manual,
      id: manual.replacesId ?? importedAs(existing, manual.title)?.id ?? tx.newId(),
      category: knownSpelling([...existing, ...incoming], manual.category),
    }));
    const kept = existing.filter(({ id, source }) => source === 'import' && placed.every((manual) => manual.id !== id));
    const added = sumOf(incoming, ({ content }) => sizeOf(content.passages));
    const megabytes = Math.ceil((sizeOf(kept) + added) / MEGABYTE);
    if (megabytes > MANUAL_LIMITS.libraryMegabytes)
      throw new Error(
        `Your manuals would hold ${megabytes} MB of text, and the limit is ${MANUAL_LIMITS.libraryMegabytes} MB. Delete one that you no longer need, or import fewer.`,
      );

    for (const { title, id } of placed) refuseTakenTitle(existing, title, id);
    await writeManuals(tx, placed, { source: 'import', updatedAt }, onProgress);
  });
}

export function relabelManual(database: Database, id: string, { title, category, version }: ManualLabel) {
  return database.transaction(async (tx) => {
    const others = (await allManuals(tx)).filter((manual) => manual.id !== id);
    refuseTakenTitle(others, title, id);
    await tx.query("UPDATE manualDocs SET title = ?, category = ?, version = ? WHERE id = ? AND source = 'import'", [
      toStored(title),
      knownSpelling(others, category),
      version,
      id,
    ]);
  });
}

export function deleteManual(database: Database, id: string): Promise<void> {
  return bulkWrite(database, (tx) => tx.query('DELETE FROM manualDocs WHERE id = ?', [id]));
}

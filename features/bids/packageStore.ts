import type { BidLine, BidPackage } from '@/lib/bids/line';
import type { DateKey, DateSpan, Instant, MonthKey } from '@/lib/time';
import { IN_LIST, upsertRows, type Database, type Reader, type SqlRow } from '@/services/db';
import { compareIssues } from './reissue';
import type { LineView } from './view';

export interface StoredPackage extends Pick<BidPackage, 'month' | 'clock'> {
  id: string;
  periodStart: DateKey;
  periodEnd: DateKey;
  fileName: string;
  importedAt: Instant;
  view: string;
}

export interface StoredLine extends BidLine {
  id: string;
  packageId: string;
  revision: 'added' | 'changed' | 'withdrawn' | null;
  changes: string;
}

const BRING_TO_FRONT = 'UPDATE bidPackages SET openOrder = (SELECT max(openOrder) + 1 FROM bidPackages) WHERE id = ?';

export const periodOf = ({ periodStart, periodEnd }: StoredPackage): DateSpan => ({ from: periodStart, to: periodEnd });

/** Patterns are most of a package's size, and lists do without them. */
export async function selectLines(
  db: Reader,
  by: 'id' | 'packageId',
  value: string,
  { patterns = true } = {},
): Promise<StoredLine[]> {
  const rows = await db.query<SqlRow & { layovers: string | null; warnings: string; pattern: string }>(
    `SELECT id, packageId, page, lineNo, kind, creditMinutes, blockMinutes, awayMinutes, daysOff, layovers, days,
       warnings, revision, changes, ${patterns ? '' : "'[]' AS"} pattern FROM bidLines WHERE ${by} = ? ORDER BY position`,
    [value],
  );
  return rows.map(
    (row) =>
      ({
        ...row,
        layovers: JSON.parse(row.layovers ?? 'null'),
        warnings: JSON.parse(row.warnings),
        pattern: JSON.parse(row.pattern),
      }) as StoredLine,
  );
}

export function listPackages(db: Reader) {
  return db.query<StoredPackage & { lineCount: number }>(
    `SELECT *, (SELECT count(*) FROM bidLines WHERE packageId = bidPackages.id AND revision IS NOT 'withdrawn') AS lineCount
     FROM bidPackages ORDER BY month DESC, importedAt DESC`,
  );
}

/** The packages of a month, any of which a new file could be correcting. */
export async function earlierIssues(db: Reader, month: MonthKey) {
  const packages = await db.query<StoredPackage>('SELECT * FROM bidPackages WHERE month = ? ORDER BY openOrder DESC', [
    month,
  ]);
  return Promise.all(
    packages.map(async (stored) => ({ ...stored, lines: await selectLines(db, 'packageId', stored.id) })),
  );
}

/**
 * Stores a package and opens it. Over an earlier issue, lines keep their ids, and so their ranks, stars and notes. A
 * line that has gone is kept as withdrawn if the user starred it or wrote on it.
 */
export function savePackage(
  database: Database,
  read: BidPackage,
  fileName: string,
  now: Instant,
  earlierId?: string,
): Promise<void> {
  return database.transaction(async (tx) => {
    const packageId = earlierId ?? tx.newId();
    const { month, period, clock } = read;
    const facts = { month, periodStart: period.from, periodEnd: period.to, clock, fileName, importedAt: now };
    await upsertRows(tx, 'bidPackages', [{ id: packageId, ...facts, openOrder: 0, view: '{}' }], Object.keys(facts));
    await tx.query(BRING_TO_FRONT, [packageId]);

    const { matches, gone } = compareIssues(await selectLines(tx, 'packageId', packageId), read);
    const rows = matches.map(({ line, before, changes }, position) => ({
      ...line,
      id: before?.id ?? tx.newId(),
      packageId,
      month,
      position,
      layovers: line.layovers && JSON.stringify(line.layovers),
      warnings: JSON.stringify(line.warnings),
      pattern: JSON.stringify(line.pattern),
      revision: changes
        ? 'changed'
        : before && before.revision !== 'withdrawn'
          ? before.revision
          : earlierId
            ? 'added'
            : null,
      changes: changes || (before?.changes ?? ''),
    }));
    await upsertRows(tx, 'bidLines', rows);

    const goneIds = [JSON.stringify(gone.map(({ id }) => id))];
    await tx.query(`UPDATE bidLines SET revision = 'withdrawn' WHERE id ${IN_LIST}`, goneIds);
    await tx.query(
      `DELETE FROM bidLines WHERE id ${IN_LIST} AND id NOT IN (SELECT bidLineId FROM bidPlanEntries WHERE starred OR note <> '')`,
      goneIds,
    );
  });
}

export const openPackage = (database: Database, id: string) =>
  database.transaction((tx) => tx.query(BRING_TO_FRONT, [id]));

export const deletePackage = (database: Database, id: string) =>
  database.transaction((tx) => tx.query('DELETE FROM bidPackages WHERE id = ?', [id]));

export const saveView = (database: Database, id: string, view: LineView) =>
  database.transaction((tx) => tx.query('UPDATE bidPackages SET view = ? WHERE id = ?', [JSON.stringify(view), id]));

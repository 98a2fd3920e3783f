import { distinct } from '@/lib/lists';
import { IN_LIST, upsertRows, type Database, type Reader } from '@/services/db';
import { selectLines, type StoredLine, type StoredPackage } from './packageStore';
import { measuresOf, type Measures } from './view';

interface PlanEntry {
  bidLineId: string;
  rank: number;
  starred: number;
  note: string;
  ticked: number;
}

export interface ListedLine extends Omit<StoredLine, 'pattern'> {
  measures: Measures;
}

export interface Choice {
  line: ListedLine;
  /** From 1, counting no withdrawn line. */
  rank: number;
  note: string;
  ticked: boolean;
}

export interface Bidding {
  bidPackage: StoredPackage;
  lines: ListedLine[];
  /** The starred lines in order. A withdrawn line is never among them. */
  bid: Choice[];
  withdrawn: Omit<Choice, 'rank'>[];
}

function selectEntries(db: Reader, packageId: string) {
  return db.query<PlanEntry & { inBid: number }>(
    `SELECT bidPlanEntries.*, starred AND revision IS NOT 'withdrawn' AS inBid
     FROM bidLines JOIN bidPlanEntries ON bidLineId = id WHERE packageId = ? ORDER BY rank, position`,
    [packageId],
  );
}

/** Lines change only with an import, while every star, drag and keystroke is a commit after which screens read again. */
const listed = new WeakMap<Reader, { issue: string; lines: ListedLine[] }>();

async function listLines(db: Reader, { id, importedAt, fileName, periodStart }: StoredPackage): Promise<ListedLine[]> {
  const issue = [id, importedAt, fileName].join();
  const kept = listed.get(db);
  if (kept?.issue === issue) return kept.lines;
  const stored = await selectLines(db, 'packageId', id, { patterns: false });
  const lines = stored.map((line) => ({ ...line, measures: measuresOf(line, periodStart) }));
  listed.set(db, { issue, lines });
  return lines;
}

/** The open package with its plan, or null when there is no package. */
export async function loadBidding(db: Reader): Promise<Bidding | null> {
  const [bidPackage] = await db.query<StoredPackage>('SELECT * FROM bidPackages ORDER BY openOrder DESC LIMIT 1');
  if (!bidPackage) return null;
  const lines = await listLines(db, bidPackage);
  const byId = new Map(lines.map((line) => [line.id, line]));
  const entries = (await selectEntries(db, bidPackage.id)).flatMap((entry) => {
    const line = byId.get(entry.bidLineId);
    return line ? { ...entry, line, ticked: Boolean(entry.ticked) } : [];
  });
  return {
    bidPackage,
    lines: lines.filter(({ revision }) => revision !== 'withdrawn'),
    bid: entries.filter(({ inBid }) => inBid).map((entry, index) => ({ ...entry, rank: index + 1 })),
    withdrawn: entries.filter(({ line }) => line.revision === 'withdrawn'),
  };
}

/** Null when the line no longer exists. Its `rank` is 0 when it is not in the bid. */
export async function loadLine(db: Reader, id: string) {
  const [line] = await selectLines(db, 'id', id);
  const [bidPackage] = await db.query<StoredPackage>('SELECT * FROM bidPackages WHERE id = ?', [line?.packageId ?? '']);
  if (!line || !bidPackage) return null;
  const entries = await selectEntries(db, bidPackage.id);
  const isOwn = ({ bidLineId }: PlanEntry) => bidLineId === id;
  return {
    line,
    bidPackage,
    rank: entries.filter(({ inBid }) => inBid).findIndex(isOwn) + 1,
    note: entries.find(isOwn)?.note ?? '',
  };
}

/** Gives the bid's line ids in their new order. */
export type BidChange = (ids: string[]) => string[];

export const adding =
  (added: string[]): BidChange =>
  (ids) =>
    distinct([...ids, ...added]);

export const removing =
  (id: string): BidChange =>
  (ids) =>
    ids.filter((other) => other !== id);

export const moving =
  (id: string, rank: number): BidChange =>
  (ids) => {
    const others = removing(id)(ids);
    others.splice(Math.max(0, rank - 1), 0, id);
    return others;
  };

/** Resolves to the order before the change. A line that moves loses its tick, since it has to be typed in again. */
export function changeBid(database: Database, packageId: string, change: BidChange): Promise<string[]> {
  return database.transaction(async (tx) => {
    const entries = (await selectEntries(tx, packageId)).filter(({ inBid }) => inBid);
    const before = entries.map(({ bidLineId }) => bidLineId);
    const rows = change(before).map((bidLineId, index) => ({
      bidLineId,
      rank: index + 1,
      starred: true,
      note: '',
      ticked: before[index] === bidLineId && Boolean(entries[index]?.ticked),
    }));
    await tx.query(`UPDATE bidPlanEntries SET starred = 0, rank = 0, ticked = 0 WHERE bidLineId ${IN_LIST}`, [
      JSON.stringify(before),
    ]);
    await upsertRows(tx, 'bidPlanEntries', rows, ['rank', 'starred', 'ticked']);
    return before;
  });
}

export const saveLineNote = (database: Database, bidLineId: string, note: string) =>
  database.transaction((tx) =>
    upsertRows(tx, 'bidPlanEntries', [{ bidLineId, rank: 0, starred: false, note, ticked: false }], ['note']),
  );

export const saveTicks = (database: Database, ids: string[], ticked: boolean) =>
  database.transaction((tx) =>
    tx.query(`UPDATE bidPlanEntries SET ticked = ? WHERE bidLineId ${IN_LIST}`, [Number(ticked), JSON.stringify(ids)]),
  );

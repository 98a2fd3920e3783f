import type { Reader } from '@/services/db';
import { passageIdsOf } from '../manual';
import { ftsPhrases } from './terms';

/** Where one term occurs: the numbers of manuals with it in their title, and ids of passages, each in order. */
export type Postings = Record<'titles' | 'headings' | 'passages', number[]>;

/** The lists cross from SQLite as JSON, which is many times quicker than a row for each id. */
export async function postingsOf(db: Reader, phrases: string[], [firstId, lastId] = [0, Number.MAX_SAFE_INTEGER]) {
  const idsIn = (index: string) =>
    `(SELECT json_group_array(rowid) FROM ${index}(value) WHERE rowid BETWEEN ${firstId} AND ${lastId})`;
  const rows = await db.query<Record<keyof Postings, string>>(
    `SELECT (SELECT json_group_array(rowid) FROM manualTitleIndex(value)) AS titles,
       ${idsIn('manualHeadingIndex')} AS headings, ${idsIn('manualTextIndex')} AS passages
     FROM json_each(?)`,
    [JSON.stringify(phrases)],
  );
  return rows.map(({ titles, headings, passages }): Postings => ({
    titles: JSON.parse(titles),
    headings: JSON.parse(headings),
    passages: JSON.parse(passages),
  }));
}

function countBelow(sorted: number[], limit: number): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sorted[middle] ?? limit) < limit) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The ids that the most lists have in common, in order, and how many lists that is. */
function mostShared(lists: number[][]): { ids: number[]; count: number } {
  const [only, ...others] = lists.filter((ids) => ids.length > 0);
  if (others.length === 0) return { ids: only ?? [], count: only ? 1 : 0 };
  const counts = new Map<number, number>();
  let best = { ids: [] as number[], count: 0 };
  for (const ids of lists) {
    for (const id of ids) {
      const count = (counts.get(id) ?? 0) + 1;
      counts.set(id, count);
      if (count > best.count) best = { ids: [], count };
      if (count === best.count) best.ids.push(id);
    }
  }
  return { ...best, ids: best.ids.sort((a, b) => a - b) };
}

/**
 * How well a manual matches, or null unless each term is in its title or somewhere in its text. Terms in the title
 * count most, then terms together in one passage, then terms in that passage's heading.
 */
export function matchOf(docNo: number, everywhere: Postings[]) {
  const [firstId, lastId] = passageIdsOf(docNo);
  const within = (ids: number[]) => ids.slice(countBelow(ids, firstId), countBelow(ids, lastId + 1));
  const terms = everywhere.map(({ titles, headings, passages }) => ({
    inTitle: titles.includes(docNo),
    headings: within(headings),
    passages: within(passages),
  }));
  const untitled = terms.filter(({ inTitle }) => !inTitle);
  if (untitled.some(({ passages }) => passages.length === 0)) return null;

  // All of "Choking" is about choking, so "infant choking" should lead to its part on infants.
  const sought = untitled.length > 0 ? untitled : terms;
  const places = mostShared(sought.map(({ passages }) => passages));
  const isPlace = (id: number) => places.ids[countBelow(places.ids, id)] === id;
  const headed = mostShared(sought.map(({ headings }) => headings.filter(isPlace)));
  const together = untitled.length > 0 ? 2 * places.count + headed.count : 0;
  return { places: places.ids, headed: headed.ids, score: 4 * (terms.length - untitled.length) + together };
}

/** The passages to step through when searching inside one manual. */
export async function placesIn(db: Reader, docNo: number, query: string): Promise<number[]> {
  return matchOf(docNo, await postingsOf(db, ftsPhrases(query), passageIdsOf(docNo)))?.places ?? [];
}

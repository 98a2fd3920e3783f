import { groupBy } from '@/lib/lists';
import { IN_LIST, type Reader } from '@/services/db';
import { docNoOf, passageIdsOf, type ManualDoc, type StoredPassage } from '../manual';
import { allManuals } from '../store';
import { fromStored } from '../storedText';
import { ftsPhrases } from './terms';

const MANUALS_SHOWN = 50;
const PASSAGES_SHOWN = 3;
/** Ranking by relevance costs time for each passage, so only this many of the likeliest are ranked. */
const PASSAGES_RANKED = 300;

export interface FoundPassage extends StoredPassage {
  /** The nearest heading at or above it. */
  section: string;
}

export interface FoundManual {
  manual: ManualDoc;
  /** The best first. None if only the title matches. */
  passages: FoundPassage[];
  /** How many places match as well as these. */
  placeCount: number;
}

/** The ids of the titles, headings and passages that hold a term. */
type Postings = Record<'titles' | 'headings' | 'passages', number[]>;

async function postingsOf(db: Reader, phrases: string[], [firstId, lastId] = [0, Number.MAX_SAFE_INTEGER]) {
  const inText = (match: string) =>
    `(SELECT json_group_array(rowid) FROM manualTextIndex(${match}) WHERE rowid BETWEEN ${firstId} AND ${lastId})`;
  const rows = await db.query<{ postings: string }>(
    `SELECT json_object(
       'titles', (SELECT json_group_array(rowid) FROM manualTitleIndex(value)),
       'headings', ${inText("'heading:' || value")},
       'passages', ${inText('value')}
     ) AS postings FROM json_each(?)`,
    [JSON.stringify(phrases)],
  );
  return rows.map((row): Postings => JSON.parse(row.postings));
}

function tally(lists: number[][]): Map<number, number> {
  const counts = new Map<number, number>();
  for (const ids of lists) for (const id of ids) counts.set(id, (counts.get(id) ?? 0) + 1);
  return counts;
}

/** Of one manual's passages for each term, those that hold the most terms together, in reading order. */
function bestPlaces(idsByTerm: number[][]): { ids: number[]; together: number } {
  const [only, ...others] = idsByTerm.filter((ids) => ids.length > 0);
  if (others.length === 0) return { ids: only ?? [], together: only ? 1 : 0 };
  const counts = [...tally(idsByTerm)];
  const together = counts.reduce((most, [, count]) => Math.max(most, count), 0);
  const ids = counts.filter(([, count]) => count === together).map(([id]) => id);
  return { ids: ids.sort((a, b) => a - b), together };
}

/** The passages to step through when searching inside one manual. */
export async function placesIn(db: Reader, docNo: number, query: string): Promise<number[]> {
  const terms = await postingsOf(db, ftsPhrases(query), passageIdsOf(docNo));
  const hasAll = terms.every(({ titles, passages }) => passages.length > 0 || titles.includes(docNo));
  return hasAll ? bestPlaces(terms.map(({ passages }) => passages)).ids : [];
}

/** Each manual's most relevant few among the given passages, by BM25. The lower the relevance, the better. */
async function mostRelevant(db: Reader, phrases: string[], ids: number[]) {
  // The plus keeps SQLite from running the whole search once for each id.
  const ranked = await db.query<{ id: number; relevance: number }>(
    `SELECT rowid AS id, bm25(manualTextIndex, 8, 1) AS relevance FROM manualTextIndex(?)
     WHERE +rowid ${IN_LIST} ORDER BY relevance, id`,
    [phrases.join(' OR '), JSON.stringify(ids)],
  );
  const best = [...groupBy(ranked, ({ id }) => docNoOf(id)).values()].flatMap((all) => all.slice(0, PASSAGES_SHOWN));
  const rows = await db.query<FoundPassage>(
    `SELECT passage.*, coalesce((
       SELECT heading FROM manualPassages WHERE docNo = passage.docNo AND id <= passage.id AND level > 0
       ORDER BY id DESC LIMIT 1
     ), '') AS section
     FROM json_each(?) AS wanted CROSS JOIN manualPassages AS passage ON passage.id = wanted.value ORDER BY wanted.key`,
    [JSON.stringify(best.map(({ id }) => id))],
  );
  return rows.map(({ heading, body, section, ...row }) => ({
    ...row,
    heading: fromStored(heading),
    body: fromStored(body),
    section: fromStored(section),
  }));
}

/**
 * The manuals that hold every term, in their title or anywhere in their text, the best first: terms in the title count
 * most, then terms close together, then terms in a heading, and then how much a passage is about them.
 */
export async function searchManuals(db: Reader, query: string): Promise<FoundManual[]> {
  const phrases = ftsPhrases(query);
  if (phrases.length === 0) return [];
  const terms = (await postingsOf(db, phrases)).map((term) => ({ ...term, byManual: groupBy(term.passages, docNoOf) }));
  const inHeading = tally(terms.map(({ headings }) => headings));
  const headed = (id = 0) => inHeading.get(id) ?? 0;

  const matching = (await allManuals(db))
    .filter(({ docNo }) => terms.every(({ titles, byManual }) => byManual.has(docNo) || titles.includes(docNo)))
    .map((manual) => {
      const { ids, together } = bestPlaces(terms.map(({ byManual }) => byManual.get(manual.docNo) ?? []));
      const likeliest = ids.filter(headed).sort((a, b) => headed(b) - headed(a));
      likeliest.push(...ids.slice(0, PASSAGES_RANKED));
      const inTitle = terms.filter(({ titles }) => titles.includes(manual.docNo)).length;
      return { manual, likeliest, placeCount: ids.length, score: 4 * inTitle + 2 * together + headed(likeliest[0]) };
    })
    .sort((a, b) => b.score - a.score)
    .slice(0, MANUALS_SHOWN);
  if (matching.length === 0) return [];

  const candidates = matching.flatMap(({ likeliest }) => likeliest.slice(0, PASSAGES_RANKED / matching.length));
  const found = groupBy(await mostRelevant(db, phrases, candidates), ({ id }) => docNoOf(id));
  const byRelevance = [...found.keys()];
  return matching
    .sort((a, b) => b.score - a.score || byRelevance.indexOf(a.manual.docNo) - byRelevance.indexOf(b.manual.docNo))
    .map(({ manual, placeCount }) => ({ manual, placeCount, passages: found.get(manual.docNo) ?? [] }));
}

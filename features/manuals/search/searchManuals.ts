import { distinct, groupBy, sumOf } from '@/lib/lists';
import { IN_LIST, type Reader } from '@/services/db';
import { docNoOf, type ManualDoc, type StoredPassage } from '../manual';
import { allManuals, unpackPassage } from '../store';
import { fromStored } from '../storedText';
import { matchOf, postingsOf } from './postings';
import { ftsPhrases } from './terms';

const MANUALS_SHOWN = 100;
const PASSAGES_SHOWN = 3;
/** Ranking by relevance costs time for each passage, so only about this many of the likeliest are ranked. */
const PASSAGES_RANKED = 150;
/** For words in more passages than this, headings and then reading order are as good a guide, in half the time. */
const COMMON_PASSAGE_COUNT = 2000;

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

/** The passages in the order of how much each is about the terms, by BM25. */
async function byRelevance(db: Reader, phrases: string[], ids: number[]): Promise<number[]> {
  // The plus keeps SQLite from running the whole search once for each id.
  const ranked = await db.query<{ id: number }>(
    `SELECT rowid AS id FROM manualTextIndex(?) WHERE +rowid ${IN_LIST} ORDER BY bm25(manualTextIndex, 8, 1), id`,
    [phrases.join(' OR '), JSON.stringify(ids)],
  );
  return ranked.map(({ id }) => id);
}

async function readFound(db: Reader, ids: number[]): Promise<FoundPassage[]> {
  const rows = await db.query<FoundPassage>(
    `SELECT passage.*, coalesce((
       SELECT heading FROM manualPassages WHERE docNo = passage.docNo AND id <= passage.id AND level > 0
       ORDER BY id DESC LIMIT 1
     ), '') AS section
     FROM json_each(?) AS wanted CROSS JOIN manualPassages AS passage ON passage.id = wanted.value ORDER BY wanted.key`,
    [JSON.stringify(ids)],
  );
  return rows.map((row) => ({ ...unpackPassage(row), section: fromStored(row.section) }));
}

/** The manuals that hold every term, the best first, each with its best few passages. */
export async function searchManuals(db: Reader, query: string): Promise<FoundManual[]> {
  const phrases = ftsPhrases(query);
  if (phrases.length === 0) return [];
  const terms = await postingsOf(db, phrases);
  const matching = (await allManuals(db))
    .flatMap((manual) => {
      const match = matchOf(manual.docNo, terms);
      return match ? { manual, ...match } : [];
    })
    .sort((a, b) => b.score - a.score)
    .slice(0, MANUALS_SHOWN);

  const share = Math.max(PASSAGES_SHOWN, PASSAGES_RANKED / matching.length);
  const likeliest = matching.flatMap(({ headed, places }) =>
    distinct([...headed.slice(0, share), ...places.slice(0, share)]).slice(0, share),
  );
  const isCommon = sumOf(terms, ({ passages }) => passages.length) > COMMON_PASSAGE_COUNT;
  const ranked = groupBy(isCommon ? likeliest : await byRelevance(db, phrases, likeliest), docNoOf);
  const shown = [...ranked.values()].flatMap((ids) => ids.slice(0, PASSAGES_SHOWN));
  const found = groupBy(await readFound(db, shown), ({ id }) => docNoOf(id));
  const worstFirst = [...found.keys()].reverse();
  return matching
    .sort((a, b) => b.score - a.score || worstFirst.indexOf(b.manual.docNo) - worstFirst.indexOf(a.manual.docNo))
    .map(({ manual, places }) => ({ manual, placeCount: places.length, passages: found.get(manual.docNo) ?? [] }));
}

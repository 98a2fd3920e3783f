import { readFileSync } from 'node:fs';
import { tablePdf } from '@/dev/tablePdf';
import { extractPages } from '@/lib/pdf';
import { readRoster, ROSTER_LIMITS } from '@/lib/roster';
import { DEFAULT_SETTINGS } from '@/lib/settings';

export const ROSTERS = 'test/fixtures/rosters';

export const answerTo = (name) => JSON.parse(readFileSync(`${ROSTERS}/${name}.json`, 'utf8'));

export async function readPdf(bytes, options = {}) {
  const pages = await extractPages(bytes, { limits: ROSTER_LIMITS });
  return readRoster(pages, { ...DEFAULT_SETTINGS, baseIata: 'LHR', today: '2027-03-01', ...options });
}

export function readFixture(name) {
  const { base = 'LHR', month = '2027-03' } = answerTo(name);
  return readPdf(readFileSync(`${ROSTERS}/${name}.pdf`), { baseIata: base, today: `${month}-01` });
}

/** Typesets rows, with cells parted by "|", as a real PDF. */
export const rosterPdf = (rows, titles = ['March 2027', 'All times local']) =>
  tablePdf(
    titles,
    rows.map((row) => row.split('|')),
  );

export const readRows = async (rows, { titles = undefined, ...options } = {}) =>
  readPdf(await rosterPdf(rows, titles), options);

/** A roster as short lines, with instants as "day hour:minute" in UTC and a question mark on what must be checked. */
export function summaryOf({ duties, flagged }) {
  const time = (at) => at && new Date(at).toISOString().slice(8, 16).replace('T', ' ');
  return [
    ...duties.map(({ date, type, flightNo, depIata, arrIata, reportAt, depAt, arrAt, releaseAt, warnings }) =>
      [
        date.slice(5),
        type,
        flightNo,
        arrIata && `${depIata}-${arrIata}`,
        [reportAt, depAt, arrAt, releaseAt].filter(Boolean).map(time).join(', '),
        warnings.length > 0 && '?',
      ]
        .filter(Boolean)
        .join(' '),
    ),
    ...flagged.map(({ entry }) => `flagged: ${entry.text}`),
  ];
}

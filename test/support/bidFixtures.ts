import { readFileSync } from 'node:fs';
import { BID_LIMITS, readBids } from '@/lib/bids';
import { extractPages } from '@/lib/pdf';

export const answerFor = (name) => JSON.parse(readFileSync(`test/fixtures/bids/${name}.json`, 'utf8'));

/** Reads a PDF as if it were imported on the first of the month. */
export async function readPackage(bytes, { base = 'CLT', month = '2027-03' } = {}) {
  return readBids(await extractPages(bytes, { limits: BID_LIMITS }), { baseIata: base, today: `${month}-01` });
}

export const readFixture = (name) => readPackage(readFileSync(`test/fixtures/bids/${name}.pdf`), answerFor(name));

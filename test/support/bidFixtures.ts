import { readFileSync } from 'node:fs';
import { PDFDocument, StandardFonts } from 'pdf-lib';
import { BID_LIMITS, readBids } from '@/lib/bids';
import { groupBy } from '@/lib/lists';
import { centreOf, extractPages, toCells } from '@/lib/pdf';
import { clockText } from '@/lib/time';
import { dice } from './bidLines';

export const answerFor = (name) => JSON.parse(readFileSync(`test/fixtures/bids/${name}.json`, 'utf8'));

/** Reads a PDF as if it were imported on the first of the month. */
export async function readPackage(bytes, { base = 'CLT', month = '2027-03' } = {}) {
  return readBids(await extractPages(bytes, { limits: BID_LIMITS }), { baseIata: base, today: `${month}-01` });
}

export const readFixture = (name) => readPackage(readFileSync(`test/fixtures/bids/${name}.pdf`), answerFor(name));

/** A fixture's text in another font, with other margins, column widths and row heights. */
export async function reprint(name, seed) {
  const { int, pick } = dice(seed);
  const document = await PDFDocument.create();
  const font = await document.embedFont(
    pick(StandardFonts.TimesRoman, StandardFonts.Courier, StandardFonts.HelveticaBold),
  );
  const [margin, wider, taller, larger] = [int(10, 80), int(100, 130) / 100, int(95, 125) / 100, int(88, 100) / 100];
  for (const { words } of await extractPages(readFileSync(`test/fixtures/bids/${name}.pdf`), { limits: BID_LIMITS })) {
    const page = document.addPage([1500, 1200]);
    const top = Math.min(...words.map(({ y }) => y));
    page.setFont(font);
    for (const cell of [...groupBy(words, ({ y }) => y).values()].flatMap(toCells)) {
      const size = cell.size * larger;
      const left =
        cell.left < 50 ? cell.left * wider : centreOf(cell) * wider - font.widthOfTextAtSize(cell.text, size) / 2;
      page.drawText(cell.text, { x: margin + left, y: 1200 - margin - (cell.y - top) * taller, size });
    }
  }
  return document.save();
}

/** Reads pages of typewritten text under a title. A row that begins with "^" stands at the foot of its page. */
export async function readTyped(...pages) {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.Courier);
  for (const text of pages) {
    const page = document.addPage([842, 595]);
    for (const [index, row] of ['CLT bid lines March 2027', ...text.split('\n')].entries()) {
      const y = /^\s*\^/.test(row) ? 20 : 560 - index * 11;
      page.drawText(row.replace('^', ''), { x: 20, y, size: 8, font });
    }
  }
  return readPackage(await document.save());
}

/** Each line as "number kind credit days-off layovers days warnings", without the working days at the end. */
export async function linesIn(...pages) {
  return (await readTyped(...pages)).lines.map(({ lineNo, kind, creditMinutes, daysOff, layovers, days, warnings }) =>
    [
      lineNo,
      kind,
      creditMinutes ? clockText(creditMinutes) : '?',
      daysOff ?? '?',
      layovers?.join(),
      days.replace(/^U+$|W+$/, ''),
      ...warnings,
    ]
      .filter(Boolean)
      .join(' '),
  );
}

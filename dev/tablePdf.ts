import { PDFDocument, StandardFonts } from 'pdf-lib';
import { sumOf } from '@/lib/lists';

const SIZE = 9;
const LINE_HEIGHT = 15;
const MARGIN = 40;
const COLUMN_GAP = 16;

/** Typesets title lines and a plain table, as a spreadsheet would print them. */
export async function tablePdf(titles: string[], rows: string[][]): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.Helvetica);
  const widths: number[] = [];
  for (const row of rows)
    row.forEach((cell, column) => (widths[column] = Math.max(widths[column] ?? 0, font.widthOfTextAtSize(cell, SIZE))));

  let page = document.addPage();
  let y = page.getHeight() - MARGIN;
  for (const row of [...titles.map((title) => [title]), ...rows]) {
    if (y < MARGIN) [page, y] = [document.addPage(), page.getHeight() - MARGIN];
    for (const [column, cell] of row.entries()) {
      page.drawText(cell, {
        x: MARGIN + sumOf(widths.slice(0, column), (width) => width + COLUMN_GAP),
        y,
        size: SIZE,
        font,
      });
    }
    y -= LINE_HEIGHT;
  }
  return document.save();
}

import {
  beginText,
  degrees,
  endText,
  moveText,
  PDFDocument,
  PDFHexString,
  PDFString,
  setFontAndSize,
  showText,
  StandardFonts,
} from 'pdf-lib';

/** A repeatable source of choices. */
export function chance(seed) {
  let state = seed;
  const next = () => {
    state = (state + 0x9e3779b9) | 0;
    const mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    const spread = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return ((spread ^ (spread >>> 15)) >>> 0) / 2 ** 32;
  };
  const between = (least, most) => least + Math.floor(next() * (most - least + 1));
  return {
    between,
    maybe: (odds = 0.5) => next() < odds,
    pick: (choices) => choices[between(0, choices.length - 1)],
    shuffled: (items) =>
      items
        .map((item) => [next(), item])
        .sort(([a], [b]) => a - b)
        .map(([, item]) => item),
  };
}

export const randomPrinter = ({ pick, between }) => ({
  font: pick([StandardFonts.Helvetica, StandardFonts.HelveticaBold, StandardFonts.TimesRoman, StandardFonts.Courier]),
  size: between(6, 10),
  turn: pick([0, 0, 90, 180, 270]),
  pieces: pick([/.+/g, /.+/g, /\S+ ?/g, /.{1,3}/g, /./g]),
});

const MARGIN = 30;
const ALIGNMENTS = { left: 0, centre: 0.5, right: 1 };

/** Writes text on a real PDF. x is in points and y in lines, from the top left as the page is read. */
export async function createPrinter({
  font: name = StandardFonts.Helvetica,
  size = 8,
  turn = 0,
  pieces = /.+/g,
  leading = 1.5,
} = {}) {
  const document = await PDFDocument.create();
  const font = await document.embedFont(name);
  const symbols = await document.embedFont(StandardFonts.Symbol);
  const fontFor = (text) => (/[→↓]/.test(text) ? symbols : font);
  // pdf-lib measures with kerning but prints without it, so characters are measured one by one.
  const widthOf = (text) =>
    [...text].reduce((sum, character) => sum + fontFor(character).widthOfTextAtSize(character, size), 0);
  const pages = [];

  function put(text, x, y, { page = 0, align = 'left', width = 0 } = {}) {
    let left = x + (width - widthOf(text)) * ALIGNMENTS[align];
    for (const piece of text.split(/([→↓])/).flatMap((part) => part.match(pieces) ?? [])) {
      (pages[page] ??= []).push({ piece, left: left + MARGIN, top: y * size * leading + MARGIN });
      left += widthOf(piece);
    }
  }

  /** Cells may hold several lines. Titles and headings are repeated on each page. Gives the last line used. */
  function table(
    rows,
    {
      titles = [],
      headings = [],
      footer = '',
      align = 'left',
      headingAlign = align,
      gap = 2,
      rowsPerPage = 999,
      middle = false,
      x = 0,
      y: top = 0,
    } = {},
  ) {
    const widths = [];
    for (const row of [...headings, ...rows].filter(({ length }) => length > 1))
      row.forEach((cell, column) => (widths[column] = Math.max(widths[column] ?? 0, ...cell.split('\n').map(widthOf))));
    let [page, y] = [-1, top];
    const putRow = (row, how) => {
      const height = Math.max(...row.map((cell) => cell.split('\n').length));
      let left = x;
      row.forEach((cell, column) => {
        const lines = cell.split('\n');
        const options = { page, align: row.length > 1 ? how : 'left', width: widths[column] };
        lines.forEach((line, index) =>
          put(line, left, y + index + (middle ? (height - lines.length) / 2 : 0), options),
        );
        left += widths[column] + gap * size;
      });
      y += height + (middle ? 0.4 : 0);
    };
    for (let first = 0; first < rows.length; first += rowsPerPage) {
      [page, y] = [page + 1, top];
      for (const title of titles) putRow([title]);
      y += Math.sign(titles.length);
      for (const heading of headings) putRow(heading, headingAlign);
      for (const row of rows.slice(first, first + rowsPerPage)) putRow(row, align);
      put(footer, x, y + 2, { page });
    }
    return y;
  }

  function save() {
    const side = Math.max(...pages.flat().map(({ left, top, piece }) => Math.max(left + widthOf(piece), top))) + MARGIN;
    for (const marks of pages) {
      const page = document.addPage([side, side]);
      page.setFont(font);
      for (const { piece, left, top } of marks) {
        const [x, y] = {
          0: [left, side - top],
          90: [top, left],
          180: [side - left, top],
          270: [side - top, side - left],
        }[turn];
        page.drawText(piece, {
          x,
          y,
          size,
          rotate: degrees(turn),
          ...(fontFor(piece) === symbols && { font: symbols }),
        });
      }
    }
    return document.save();
  }
  return { put, table, widthOf, size, save };
}

/** Lines in a Japanese font that is not embedded, whose text can be recovered only through predefined character maps. */
export async function cjkPdf(lines) {
  const document = await PDFDocument.create();
  const page = document.addPage();
  const named = { Type: 'Font', BaseFont: 'HeiseiKakuGo-W5' };
  const glyphs = {
    ...named,
    Subtype: 'CIDFontType0',
    DW: 500,
    CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Japan1'), Supplement: 2 },
    FontDescriptor: { Type: 'FontDescriptor', FontName: named.BaseFont, Flags: 4 },
  };
  const font = document.context.obj({
    ...named,
    Subtype: 'Type0',
    Encoding: 'UniJIS-UCS2-H',
    DescendantFonts: [glyphs],
  });
  const name = page.node.newFontDictionary('Japanese', document.context.register(font));
  lines.forEach((line, index) => {
    const codes = PDFHexString.of(Buffer.from(line, 'utf16le').swap16().toString('hex'));
    page.pushOperators(
      beginText(),
      setFontAndSize(name, 9),
      moveText(MARGIN, 800 - 14 * index),
      showText(codes),
      endText(),
    );
  });
  return document.save();
}

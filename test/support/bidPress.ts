import { utc } from 'moment';
import { degrees, PDFDocument, StandardFonts } from 'pdf-lib';
import { clockText, monthSpan } from '@/lib/time';
import { BASE } from './bidLines';

export const printDate = (date, format) => utc(date).format(format);

/** One package's way of spelling things. */
export function houseStyle({ int, pick, shuffle, maybe }) {
  const hours = pick(
    clockText,
    clockText,
    (minutes) => clockText(minutes).replace(':', '.'),
    (minutes) => (minutes / 60).toFixed(2),
    (minutes) => clockText(minutes).replace(':', 'h'),
    (minutes) => `${clockText(minutes).replace(':', 'h ')}m`,
    (minutes) => clockText(minutes).replace(':', ''),
  );
  const cased = pick(
    (text) => text,
    (text) => text.toUpperCase(),
  );
  const label = (...spellings) => cased(pick(...spellings));
  const others = [
    [label('Block', 'Blk', 'Block Hrs', 'Flight time'), (line) => hours(line.creditMinutes - 300)],
    [label('TAFB', 'Time away'), (line) => hours(line.creditMinutes * 3)],
    [label('Duty days', 'Legs', 'Pos', 'Weekends off'), () => String(int(1, 18))],
    [label('C/O Credit', 'Carry-in', 'Avg credit'), () => hours(3 * int(0, 200))],
  ];
  const tripLetter = pick('', 'C', 'T1');
  return {
    cased,
    label,
    line: label('Line', 'Line', 'Line #', 'Line No.', 'Ln', 'Bid Line', 'Line Number'),
    totals: shuffle([
      [
        label('Credit', 'Cr', 'Cr.', 'Crd', 'Credit Hours', 'Total Credit', 'Cr Hrs', 'Pay', 'Credit (h)'),
        (line) => hours(line.creditMinutes),
      ],
      [label('Days Off', 'Days off', 'Off', 'DO', 'D/O', 'Off Days', 'Free days'), (line) => String(line.daysOff)],
      ...others.filter(maybe),
    ]),
    layovers: label('Layovers', 'Overnights', 'Layover cities', 'RON', 'Night stops'),
    offDates: label('Dates off', 'Off dates'),
    colon: pick(': ', ': ', ' ', ' = '),
    comma: pick(', ', ', ', ' ', ','),
    reserve: pick('R', 'RSV', 'R1', 'RES', 'LCR'),
    trip: (day) => tripLetter + day.id,
  };
}

/** Pages in a random font, size, margin and rotation. Places are in font sizes from the top left margin. */
export async function openPress({ int, pick, maybe }, { month, period }) {
  const document = await PDFDocument.create();
  const font = await document.embedFont(
    pick(StandardFonts.Helvetica, StandardFonts.TimesRoman, StandardFonts.Courier, StandardFonts.HelveticaBold),
  );
  const [size, margin, turned, height, leading] = [
    int(10, 20) / 2,
    int(2, 8),
    pick(false, false, true),
    int(60, 90),
    int(12, 16) / 10,
  ];
  const format = pick('DD MMM YYYY', 'DDMMMYY', 'YYYY-MM-DD', 'MM/DD/YYYY', 'DD/MM/YYYY', 'MMM D, YYYY', 'DD.MM.YYYY');
  const named = JSON.stringify(period) === JSON.stringify(monthSpan(month)) && maybe();
  const when = named
    ? printDate(period.to, pick('MMMM YYYY', 'MMM YYYY'))
    : [period.from, period.to].map((date) => printDate(date, format)).join(pick(' - ', ' to '));
  const widthOf = (text) => font.widthOfTextAtSize(text, 1);
  let page;

  const press = {
    y: 0,
    leading,
    widthOf,
    /** `align` is 0 for left, 0.5 for centred and 1 for right, within `width`. */
    put(text, x, y, width = 0, align = 0) {
      if (!text) return;
      const [along, down] = [margin + x + (width - widthOf(text)) * align, margin + y].map((place) => place * size);
      page.drawText(
        text,
        turned
          ? { x: down, y: along, rotate: degrees(90), size, font }
          : { x: along, y: page.getHeight() - down, size, font },
      );
    },
    /** Starts a page if this much does not fit, and says whether it did. */
    need(room) {
      if (page && press.y + room < height) return false;
      const sides = [460 * size, (height + 6 + 2 * margin) * size];
      page = document.addPage(turned ? sides.reverse() : sides);
      if (turned) page.setRotation(degrees(90));
      press.put(`${BASE} Flight Attendant Bid Lines`, 0, 0);
      press.put(`Bid period: ${when}`, 0, 1.5);
      press.put(`Page ${document.getPageCount()}`, 30, height + 4);
      press.y = 5;
      return true;
    },
    save: () => document.save(),
  };
  if (maybe()) {
    press.need(0);
    press.put('Bids open 02 Jan 2027 and close 09 Jan 2027.', 0, 6);
    press.put('Example only: Line 999 Credit 81:45 Days Off 14, with a layover in BOS.', 0, 8);
    press.y = height;
  }
  return press;
}

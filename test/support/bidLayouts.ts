// Ways of printing a line package. Each draws one in a random arrangement, and returns the facts that it printed.
import { addDays, weekdayOf } from '@/lib/time';
import { BASE, dice, inventPackage } from './bidLines';
import {
  captioner,
  chunks,
  dayCell,
  dayColumns,
  drawCards,
  drawTable,
  labelled,
  listsOf,
  totalColumns,
} from './bidParts';
import { houseStyle, openPress, printDate } from './bidPress';

const TOTALS = ['lineNo', 'creditMinutes', 'daysOff'];
const EVERYTHING = [...TOTALS, 'kind', 'layovers', 'offDates'];

export const LAYOUTS = {
  'a summary table'(random, press, style, { lines }) {
    const lists = listsOf(random, style);
    const type = {
      head: [style.label('Type', 'Line type')],
      rows: ({ kind }) => [kind === 'reserve' ? 'Reserve' : 'Regular'],
    };
    drawTable(
      random,
      press,
      [...totalColumns(random, style), type, ...lists.map((list) => ({ ...list, head: [list.label] }))],
      lines,
    );
    return [...TOTALS, 'kind', ...lists.map(({ fact }) => fact)];
  },

  'a day grid with columns of totals'(random, press, style, { lines, dates }) {
    const columns = totalColumns(random, style);
    columns.splice(random.pick(1, 2, columns.length), 0, ...dayColumns(random, style, dates));
    drawTable(random, press, columns, lines);
    return EVERYTHING;
  },

  'a day grid with labelled totals'(random, press, style, { lines, dates }) {
    const [split, bare] = [random.pick(1, 9), random.maybe()];
    const left = {
      head: [],
      fact: 'lineNo',
      rows: (line) =>
        labelled(style, line)
          .with(0, bare ? line.lineNo : labelled(style, line)[0])
          .slice(0, split),
    };
    const right = { head: [], fact: 'totals', rows: (line) => labelled(style, line).slice(split) };
    drawTable(random, press, [left, ...dayColumns(random, style, dates), right], lines);
    return EVERYTHING;
  },

  'cards with lists'(random, press, style, { lines }) {
    const [caption, lists] = [captioner(random, press, style), listsOf(random, style)];
    drawCards(random, press, lines, 22, (line, x, top) => {
      const rows = lists.flatMap(({ label, rows }) => [`${label}: ${rows(line)[0] ?? 'none'}`, ...rows(line).slice(1)]);
      const y = caption(line, x, top);
      rows.forEach((text, index) => press.put(text, x, y + index * press.leading));
      return y + rows.length * press.leading;
    });
    return [...TOTALS, 'kind', ...lists.map(({ fact }) => fact)];
  },

  'a calendar for each line'(random, press, style, { lines, dates }) {
    const { pick, int } = random;
    const [caption, cell, width, beside] = [
      captioner(random, press, style),
      dayCell(random, style),
      int(7, 11),
      pick(0, 0, 1),
    ];
    const [numberAlign, textAlign] = beside ? [0, 0.5] : pick([0, 0], [0, 0.5], [0.5, 0.5], [1, 0]);
    const [lead, format] = [(weekdayOf(dates[0]) + int(0, 1)) % 7, pick('ddd', 'dd', 'dddd')];
    const [named, plain] = beside ? ['D', 'D'] : pick(['D', 'D'], ['MMM D', 'D'], ['D MMM', 'D'], ['DD MMM', 'DD MMM']);
    const weekHeight = (3 - beside) * press.leading + 0.4;
    drawCards(random, press, lines, 46, (line, x, top) => {
      const y = caption(line, x, top);
      const put = (text, slot, down, align) =>
        press.put(text, x + (slot % 7) * width + 0.3, y + down, width - 0.6, align);
      for (let slot = 0; slot < 7; slot++)
        put(style.cased(printDate(addDays(dates[0], slot - lead), format)), slot, 0, 0.5);
      line.days.forEach((day, index) => {
        const down = 1.6 + Math.floor((lead + index) / 7) * weekHeight;
        put(
          style.cased(printDate(day.date, !index || day.date.endsWith('01') ? named : plain)),
          lead + index,
          down,
          numberAlign,
        );
        cell(day).forEach((text, row) => put(text, lead + index, down + (row + 1 - beside) * press.leading, textAlign));
      });
      return y + 1.6 + Math.ceil((lead + dates.length) / 7) * weekHeight;
    });
    return EVERYTHING;
  },

  'a strip of days under each line'(random, press, style, { lines, dates }) {
    const [caption, columns] = [captioner(random, press, style), dayColumns(random, style, dates)];
    const strips = chunks(columns, random.pick(40, 40, 17, 14, 10));
    for (const line of lines) {
      press.need(26);
      press.y = caption(line, 0, press.y);
      for (const strip of strips) {
        strip.forEach(({ head, rows }, index) =>
          [...head, ...rows(line)].forEach((text, row) =>
            press.put(text, index * 5, press.y + row * press.leading, 5, 0.5),
          ),
        );
        press.y += 4 * press.leading + 1;
      }
    }
    return EVERYTHING;
  },

  'a row for each day'(random, press, style, { lines }) {
    const { pick } = random;
    const caption = captioner(random, press, style);
    const [format, off, route] = [
      pick('DD MMM', 'ddd DD MMM', 'DDMMM ddd', 'YYYY-MM-DD', 'MM/DD', 'ddd D', 'MMM D'),
      pick('OFF', 'Day off', ''),
      pick('-', ' - ', '    '),
    ];
    for (const line of lines) {
      press.need(14);
      press.y = caption(line, 0, press.y + 1);
      for (const day of line.days.filter((one) => off || !one.off)) {
        press.need(1);
        const stops = [day.from, ...(day.length === 1 ? ['ATL'] : []), day.to];
        const duty = day.off ? [off] : day.reserve ? [style.reserve] : [style.trip(day), stops.join(route)];
        [style.cased(printDate(day.date, format)), ...duty].forEach((text, index) =>
          press.put(text, 1 + index * 9, press.y),
        );
        press.y += press.leading;
      }
    }
    return EVERYTHING;
  },

  'a row for each trip'(random, press, style, { lines }) {
    const [caption, format, link] = [
      captioner(random, press, style),
      random.pick('DD MMM', 'DDMMM', 'MM/DD'),
      random.pick(' - ', '-', ' to '),
    ];
    drawCards(random, press, lines, 28, (line, x, top) => {
      let y = caption(line, x, top);
      line.days.forEach((day, index) => {
        if (!day.first && !day.reserve) return;
        const days = line.days.slice(index, index + (day.length ?? 1));
        const span = [...new Set([day.date, days.at(-1).date])].map((date) => printDate(date, format)).join(link);
        const nights = days
          .slice(0, -1)
          .map(({ to }) => to)
          .join(style.comma);
        [span, day.reserve ? style.reserve : style.trip(day), nights].forEach((text, column) =>
          press.put(text, x + column * 12, y),
        );
        y += press.leading;
      });
      return y;
    });
    return EVERYTHING;
  },

  'a column for each line'(random, press, style, { lines, dates }) {
    const [cell, format] = [dayCell(random, style), random.pick('DD MMM', 'ddd D', 'MM/DD')];
    const labels = [
      style.line,
      ...style.totals.map(([label]) => label),
      ...dates.map((date) => printDate(date, format)),
    ];
    for (const abreast of chunks(lines, Math.ceil(lines.length / 2))) {
      press.need(Infinity);
      labels.forEach((text, row) => press.put(text, 0, 5 + row * 1.3));
      abreast.forEach((line, index) => {
        const texts = [
          line.lineNo,
          ...style.totals.map(([, value]) => value(line)),
          ...line.days.map((day) => cell(day).join(' ').trim()),
        ];
        texts.forEach((text, row) => press.put(text, 10 + index * 8, 5 + row * 1.3, 8, 0.5));
      });
    }
    return EVERYTHING;
  },
};

/** A random package as a PDF, and what a reader should find in it. */
export async function typesetPackage(layout, seed, count = undefined) {
  const random = dice(seed);
  const invented = inventPackage(random, count);
  const press = await openPress(random, invented);
  const facts = LAYOUTS[layout](random, press, houseStyle(random), invented);
  return {
    bytes: await press.save(),
    answer: {
      base: BASE,
      month: invented.month,
      periodStart: invented.period.from,
      periodEnd: invented.period.to,
      lines: invented.lines.map((line) => Object.fromEntries(facts.map((fact) => [fact, line[fact]]))),
    },
  };
}

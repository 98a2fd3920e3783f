// The parts from which the layouts of line packages are put together.
import { addDays } from '@/lib/time';
import { BASE } from './bidLines';
import { printDate } from './bidPress';

export const chunks = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) => items.slice(index * size, (index + 1) * size));

/** Gives a day's rows in a grid or a calendar. */
export function dayCell({ pick, maybe }, style) {
  const off = pick('', '', 'X', 'OFF', '*', '---', 'DO', '-', '.');
  const [runsOn, showsBase] = [off === '-' ? '>' : pick('-', '>', 'id'), maybe()];
  return (day) => {
    if (day.off || day.reserve) return [day.off ? off : style.reserve];
    return [day.first || runsOn === 'id' ? style.trip(day) : runsOn, day.to === BASE && !showsBase ? '' : day.to];
  };
}

export function listsOf({ pick, maybe }, style) {
  const [format, ranges] = [pick('D', 'DD', 'DDMMM', 'D MMM', 'MMM D', 'MM/DD'), maybe()];
  const wrap = (items, comma) =>
    chunks(items, 6).map((row, index, rows) => row.join(comma) + (index < rows.length - 1 ? comma.trim() : ''));
  const runs = ({ offDates }) =>
    offDates.flatMap((date) => {
      if (!ranges) return printDate(date, format);
      if (offDates.includes(addDays(date, -1))) return [];
      const last = offDates.find((one) => one >= date && !offDates.includes(addDays(one, 1)));
      return [...new Set([date, last])].map((end) => printDate(end, format)).join('-');
    });
  return [
    { fact: 'layovers', label: style.layovers, rows: (line) => wrap(line.layovers, style.comma) },
    {
      fact: 'offDates',
      label: style.offDates,
      rows: (line) => wrap(runs(line), format.includes(' ') ? ', ' : style.comma),
    },
  ].filter(() => pick(true, true, false));
}

/** Columns have rows of headings, and give each line's rows. */
export function drawTable({ pick, maybe }, press, columns, lines) {
  const [gap, align, middle, padding, repeats] = [
    pick(1, 1.5, 2.5),
    pick(0, 0.5, 0.5, 1),
    maybe(),
    pick(0.5, 1),
    pick(true, true, false),
  ];
  const cells = lines.map((line) => columns.map(({ rows }) => rows(line)));
  const fitted = columns.map(({ head }, index) =>
    Math.max(...[...head, ...cells.flatMap((row) => row[index])].map(press.widthOf)),
  );
  const dayWidth = pick(0, 0, 4) + Math.max(...fitted.filter((_, index) => columns[index].isDay));
  const drawRow = (row) => {
    const tallest = Math.max(...row.map((texts) => texts.length));
    let x = 0;
    row.forEach((texts, index) => {
      const { isDay, fact } = columns[index];
      const [width, drop] = [isDay ? dayWidth : fitted[index], middle && !isDay ? (tallest - texts.length) / 2 : 0];
      texts.forEach((text, at) => press.put(text, x, press.y + (at + drop) * press.leading, width, fact ? 0 : align));
      x += width + gap;
    });
    press.y += tallest * press.leading + padding;
  };
  cells.forEach((row, index) => {
    if (press.need(12) && (repeats || index === 0 || columns[0].head.length === 0))
      drawRow(columns.map(({ head }) => head));
    drawRow(row);
  });
}

export function totalColumns({ maybe }, style) {
  const stacked = maybe();
  return [[style.line, (line) => line.lineNo], ...style.totals].map(([label, value]) => ({
    head: stacked ? label.split(' ') : [label],
    rows: (line) => [value(line)],
  }));
}

export function dayColumns(random, style, dates) {
  const formats = random.pick(
    ['D'],
    ['dd', 'D'],
    ['DD', 'ddd'],
    ['ddd', 'DDMMM'],
    ['ddd D'],
    ['M/D', 'dd'],
    ['MMM', 'D'],
  );
  const cell = dayCell(random, style);
  return dates.map((date, index) => ({
    isDay: true,
    head: formats.map((format) => style.cased(printDate(date, format))),
    rows: (line) => cell(line.days[index]),
  }));
}

export const labelled = (style, line) => [
  `${style.line} ${line.lineNo}`,
  ...style.totals.map(([label, value]) => label + style.colon + value(line)),
];

/** Draws a line's number and totals: along one row, one below another, or with the values under their labels. */
export function captioner({ pick }, press, style) {
  const [shape, spacer] = [pick('row', 'row', 'list', 'stacked'), pick('     ', '  |  ', ' · ')];
  return (line, x, y) => {
    const [title, ...totals] = labelled(style, line);
    const name = line.kind === 'reserve' ? `${title} (Reserve)` : title;
    const rows = { row: [[name, ...totals].join(spacer)], list: [name, ...totals], stacked: [name, '', ''] }[shape];
    rows.forEach((text, index) => press.put(text, x, y + index * press.leading));
    for (const [index, [label, value]] of shape === 'stacked' ? style.totals.entries() : []) {
      press.put(label, x + index * 10, y + press.leading);
      press.put(value(line), x + index * 10, y + 2 * press.leading);
    }
    return y + rows.length * press.leading + 0.4;
  };
}

/** Lines as cards, one or two abreast. `draw` gives the card's foot. */
export function drawCards(random, press, lines, room, draw) {
  for (const abreast of chunks(lines, random.pick(1, 1, 2))) {
    press.need(room);
    press.y = Math.max(...abreast.map((line, index) => draw(line, index * 120, press.y))) + 1.5;
  }
}

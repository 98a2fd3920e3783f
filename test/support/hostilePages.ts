const pageOf = (lines) => ({
  words: lines.flatMap((cells, line) =>
    cells.map((text, column) => ({ text, left: column * 40, right: column * 40 + 25, y: line * 10, size: 8 })),
  ),
});
const repeated = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const SECTOR = ['ZQ1', 'LHR', 'MAN', '06:00', '07:00', '08:00'];
const HEADING = ['Date', 'Flight', 'From', 'To', 'Report', 'Dep', 'Arr'];

/** Pages of about `7 * size` words that aim at the reader's loops. */
export const HOSTILE_PAGES = {
  'one endless duty': (size) => pageOf([HEADING, ...repeated(size, () => ['01/03/2027', ...SECTOR])]),
  'undated sectors': (size) =>
    pageOf([['01/03/2027', ...SECTOR], ...repeated(size, (index) => ['-', `ZQ${index % 999}`, ...SECTOR.slice(1)])]),
  'a heading over every row': (size) =>
    pageOf(repeated(size, (index) => (index % 2 ? ['01/03/2027', ...SECTOR] : HEADING))),
  'one line': (size) =>
    pageOf([repeated(7 * size, (index) => HEADING[index % 7]), repeated(size, (index) => String((index % 28) + 1))]),
  'one word': (size) => pageOf(['1', 'A', '[', 'A1/', '+1 '].map((unit) => [unit.repeat(7 * size)])),
  'nothing but dates': (size) =>
    pageOf(repeated(size, (line) => repeated(7, (column) => String(((line * 7 + column) % 28) + 1)))),
  'endless columns': (size) =>
    pageOf([repeated(7, (day) => `0${day + 1}/03`), ...repeated(size, (line) => repeated(7, () => SECTOR[line % 6]))]),
  'totals and legends': (size) =>
    pageOf([
      ['01/03/2027', ...SECTOR],
      ...repeated(size, (index) => (index % 2 ? ['Block hours', '10:00'] : ['Legend', `X${index} = Day off`])),
    ]),
};

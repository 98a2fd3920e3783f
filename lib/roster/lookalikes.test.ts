// Text that could pass for something else: a report for a flight, a time for a year, a title for a day.
import { expect, test } from 'vitest';
import { readPdf, readRows, summaryOf } from '@/test/support/rosters';
import { createPrinter } from '@/test/support/typeset';

const RETURN = [
  '03-01 flight ZQ101 LHR-MAN 01 06:00, 01 07:00, 01 08:00, 01 10:30',
  '03-01 flight ZQ102 MAN-LHR 01 06:00, 01 09:00, 01 10:00, 01 10:30',
];
const HEADING = 'Date|Flight|Route|Report|STD|STA|Release';
const OUT = 'ZQ101|LHR-MAN|06:00|07:00|08:00|';
const BACK = 'ZQ102|MAN-LHR||09:00|10:00|10:30';
const TITLE = 'Roster March 2027, all times local';

const read = async (rows, options) => summaryOf(await readRows(rows, options));

async function readTyped(...pages) {
  const printer = await createPrinter({ font: 'Courier' });
  pages.forEach((lines, page) => [TITLE, ...lines].forEach((line, y) => printer.put(line, 0, y, { page })));
  return summaryOf(await readPdf(await printer.save()));
}

test.each([
  [['01MAR R0600 ZQ101 LHR0700 MAN0800', '      ZQ102 MAN0900 LHR1000 C/O1030']],
  [['01MAR R0600', '      ZQ101 LHR 0700 MAN 0800', '      ZQ102 MAN 0900 LHR 1000 C/O 1030']],
])('R0600 is a report in %j', async (lines) => {
  expect(await readTyped(lines)).toEqual(RETURN);
});

test('R and four digits may also be a trip or a flight', async () => {
  expect(await read(['1 Mar|R1234|ZQ101|LHR-MAN|07:00|08:00'])).toEqual([
    '03-01 flight ZQ101 LHR-MAN 01 06:00, 01 07:00, 01 08:00',
  ]);
  expect(await read(['1 Mar|R2130|LHR-MAN|22:00|23:00'])).toEqual([
    '03-01 flight R2130 LHR-MAN 01 21:00, 01 22:00, 01 23:00',
  ]);
});

test.each(['Y ', 'MK'])('the booking classes “%s” are not suffixes', async ([out, back]) => {
  expect(
    await readTyped([
      `01MAR C/I 0600 ZQ101 ${out} LHR 0700 MAN 0800`,
      `01MAR          ZQ102 ${back} MAN 0900 LHR 1000 C/O 1030`,
    ]),
  ).toEqual(RETURN);
});

test('a letter under another heading is not a suffix, but one under Flight is', async () => {
  const lines = [
    'DATE  FLIGHT  CL FROM TO  REPORT DEP  ARR  RELEASE',
    '01MAR ZQ  101 M  LHR  MAN 0600   0700 0800',
    '01MAR ZQ102 A    MAN  LHR        0900 1000 1030',
  ];
  expect(await readTyped(lines)).toEqual([RETURN[0], RETURN[1].replace('ZQ102', 'ZQ102A')]);
});

test('a time after its date is not a year', async () => {
  const rows = [
    '01Mar27|ZQ101|LHR-MAN|01Mar 1800|01Mar 1900|01Mar 2005|',
    '|ZQ102|MAN-LHR||01Mar 2045|01Mar 2145|01Mar 2215',
  ];
  expect(await read([HEADING, ...rows])).toEqual([
    '03-01 flight ZQ101 LHR-MAN 01 18:00, 01 19:00, 01 20:05, 01 22:15',
    '03-01 flight ZQ102 MAN-LHR 01 18:00, 01 20:45, 01 21:45, 01 22:15',
  ]);
});

test('a return to the stand is a flight, though the legend explains its code', async () => {
  expect(
    await read([
      'Date|Duty|Flight|Route|Report|STD|STA',
      '1 Mar|FLY|ZQ101|LHR-LHR|06:00|07:00|07:30',
      '1 Mar|FLY|ZQ101|LHR-MAN||09:00|10:00',
      'FLY = Operating',
    ]),
  ).toEqual([
    '03-01 flight ZQ101 LHR-LHR 01 06:00, 01 07:00, 01 07:30',
    '03-01 flight ZQ101 LHR-MAN 01 06:00, 01 09:00, 01 10:00',
  ]);
});

test('a note may make an ordinary word the mark of a deadhead', async () => {
  const rows = [
    'Data|Voo|Rota|Apres.|Decolagem|Pouso|Fim da jornada|Função',
    `1 Mar|${OUT}|Extra`,
    `1 Mar|${BACK}|CMS`,
  ];
  expect(await read(rows)).toEqual(RETURN);
  expect(
    await read(rows, {
      titles: [TITLE, 'Extra = tripulante extra a serviço. Os horários podem ser alterados sem aviso prévio.'],
    }),
  ).toEqual([RETURN[0].replace('flight', 'deadhead'), RETURN[1]]);
});

test('sectors may be listed among the details, beside the whole duty’s start, finish and length', async () => {
  const rows = [
    'Date|Start|Finish|Duty details|Block|Duty',
    '1 Mar|06:00|10:30|ZQ101 LHR 07:00 - MAN 08:00|2:00|4:30',
    '|||ZQ102 MAN 09:00 - LHR 10:00',
  ];
  expect(await read(rows)).toEqual(RETURN);
});

test('flights listed under a legend are not its codes', async () => {
  const appendix = ['Key', 'OFF|Day off', 'Colleagues', 'ZQ101|LHR-MAN|Purser'];
  expect(await read([HEADING, `1 Mar|${OUT}`, `1 Mar|${BACK}`, ...appendix])).toEqual(RETURN);
});

test('the dates of a running title and of an expiry are not days', async () => {
  const top = ['CABIN SERVICES   ISSUED 21FEB27 1432', 'DATE   REPORT  FLIGHT  FROM  DEP   TO   ARR   RELEASE'];
  expect(
    await readTyped(
      [...top, '01MAR  0600    ZQ101   LHR   0700  MAN  0800'],
      [...top, '               ZQ102   MAN   0900  LHR  1000  1030', 'PASSPORT EXPIRES 14JUN31   SEP DUE 09AUG28'],
    ),
  ).toEqual(RETURN);
});

const TYPED = [
  '01.03.2027 C/I 06:00',
  '           ZQ101 LHR 07:00 MAN 08:00',
  '           ZQ102 MAN 09:00 LHR 10:00',
  '           C/O 10:30',
];

async function readFramed(head, foot, pages) {
  const printer = await createPrinter({ font: 'Courier' });
  pages.forEach((lines, page) =>
    [...head, TITLE, ...lines, foot.replace('#', page + 1)].forEach((line, y) => printer.put(line, 0, y, { page })),
  );
  return summaryOf(await readPdf(await printer.save()));
}

test.each([
  [[], 'Stand 18.02.2027 11:05      #', [TYPED.slice(0, 2), TYPED.slice(2)]],
  [[], 'Ohne Gewähr. Stand 18.02.2027 11:05      1/1', [TYPED]],
  [['18.02.2027, 20:14      Crew Portal'], 'https://crew.example/schedule', [TYPED]],
])('the time of printing in %j or “%s” is not a duty', async (head, foot, pages) => {
  expect(await readFramed(head, foot, pages)).toEqual(RETURN);
});

test('an unknown duty on a page’s last line is not a time of printing', async () => {
  expect(await readFramed([], '02.03.2027 09:00 QQZX 1/1', [TYPED])).toEqual([...RETURN, '03-02 training 02 09:00 ?']);
});

test('a short Polish month is not an airport', async () => {
  const rows = [HEADING, 'pon 1 lis|ZQ101|LHR|22:30|23:30', 'wt 2 lis|ZQ101|MAN|||00:30', 'czw 4 lis|OFF'];
  expect(await read(rows, { titles: ['Plan listopad 2027', 'All times local'] })).toEqual([
    '11-01 flight ZQ101 LHR-MAN 01 22:30, 01 23:30, 02 00:30',
    '11-04 off',
  ]);
});

test('day headings may run down two columns, out of step', async () => {
  const left = [
    'Mon 01 Mar',
    'Report 06:00',
    'ZQ101 LHR 07:00 MAN 08:00',
    'ZQ102 MAN 09:00 LHR 10:00',
    'Release 10:30',
    'Tue 02 Mar',
    'OFF',
  ];
  const right = ['Wed 03 Mar', 'OFF', 'Thu 04 Mar', 'OFF', 'Fri 05 Mar', 'OFF', ''];
  expect(await readTyped(left.map((line, index) => line.padEnd(32) + right[index]))).toEqual([
    ...RETURN,
    ...[2, 3, 4, 5].map((day) => `03-0${day} off`),
  ]);
});

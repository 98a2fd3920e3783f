// Layouts in the manner of crew systems for which there is no sample. They are typeset from general descriptions.
import { groupBy, sumOf } from '@/lib/lists';
import { addDays, datesIn, daysBetween, MINUTE, monthSpan } from '@/lib/time';
import { dateParts, SPELLINGS } from './randomMonth';

const { compact, colon } = SPELLINGS;
const CODES = { off: 'OFF', standby: 'SBY', reserve: 'RSV', training: 'TRG' };
const NAMES = { off: 'Day off', standby: 'Home standby', reserve: 'Reserve', training: 'Ground training' };
const NOTES = { station: 'All times local', utc: 'All times UTC', base: 'All times in base time' };

const spelled = (date, pattern) => pattern.replace(/[a-z]+/g, (part) => dateParts(date)[part]);
const titlesOf = ({ month, basis }) => [`Specimen Air, ${spelled(`${month}-01`, 'month yyyy')}`, NOTES[basis]];
const minutesOf = ({ depAt, arrAt }) => (arrAt - depAt) / MINUTE;
const ifDeadhead = ({ type }, text) => (type === 'deadhead' ? text : '');

/** Runs of periods that leave the base and come back to it. */
function tripsOf({ periods, base }) {
  const trips = [];
  for (const period of periods) {
    if (period.from === base) trips.push([]);
    trips.at(-1).push(period);
  }
  return trips;
}

/** Rows for each sector, and one for each other duty. */
const rowsOf = (periods, sectorRow, groundRow) =>
  periods.flatMap((period) =>
    period.sectors
      ? period.sectors.map((sector, index) =>
          sectorRow(sector, period, index === 0, index === period.sectors.length - 1),
        )
      : [groundRow(period)],
  );

function calendar(printer, roster, { pick, maybe }, linesOf) {
  const { month, periods } = roster;
  const [weekStart, align, neighbours, namePart] = [
    pick([0, 6]),
    pick(['left', 'right', 'centre']),
    maybe(),
    pick(['wd', 'weekday']),
  ];
  const columnOf = (date) => (dateParts(date).column - weekStart + 7) % 7;
  const { from, to } = monthSpan(month);
  const days = datesIn({ from: addDays(from, -columnOf(from)), to: addDays(to, 6 - columnOf(to)) });
  const cells = days.map((date) => periods.filter((period) => period.date === date).flatMap(linesOf));
  const width = Math.max(...[...cells.flat(), 'Wednesday'].map(printer.widthOf));
  const height = Math.max(...cells.map(({ length }) => length)) + 2;
  titlesOf(roster).forEach((title, line) => printer.put(title, 0, line));
  days.forEach((date, index) => {
    const week = Math.floor(index / 7);
    const [page, x, y] = [Number(week > 3), columnOf(date) * (width + printer.size), 4 + (week % 4) * height];
    if (index < 7) printer.put(dateParts(date)[namePart], x, 3, { width, align: 'centre' });
    if (neighbours || date.startsWith(month)) printer.put(dateParts(date).d, x, y, { page, width, align });
    cells[index].forEach((text, line) => printer.put(text, x, y + 1 + line, { page }));
  });
}

/** Each prints a random month, and gives the fields of a sector that it leaves out. */
export const CREW_SYSTEMS = {
  'a US trip sheet, with the next report printed beside each release'(printer, roster, { maybe }) {
    const sideList = maybe();
    const day = (on) => [dateParts(on).wd.slice(0, 2).toUpperCase(), dateParts(on).dd];
    const time = (at, iata) => roster.clock(at, iata, compact);
    const rows = tripsOf(roster).flatMap((trip, number) => {
      const [{ date, type, reportAt, releaseAt, from, sectors }] = trip;
      if (sideList && type === 'off') return [];
      if (!sectors) return [[...day(date), '', CODES[type], '', time(reportAt, from), time(releaseAt, from)]];
      return [
        [
          `J${2030 + number} : ${spelled(date, 'dd mon').replace(' ', '').toUpperCase()}    BSE REPT: ${time(reportAt, from)}    Operates: ${spelled(date, 'mon d')} Only`,
        ],
        [`Base/Equip: ${roster.base}/320    FA01FA02`],
        ['DY', 'DD', 'DH', 'FLTNO', 'DPS-ARS', 'DEP', 'ARR', 'BLKT', 'GRNT', 'EQP', 'LAYOVER'],
        ...trip.flatMap((period, index) => [
          ...rowsOf([period], (sector, _, __, last) => [
            ...day(roster.wall(sector.depAt, sector.from).date),
            ifDeadhead(sector, 'DH'),
            sector.number,
            `${sector.from}-${sector.to}`,
            time(sector.depAt, sector.from),
            time(sector.arrAt, sector.to),
            compact(minutesOf(sector)),
            last ? '' : '0045',
            '320',
            last ? `${sector.to} 1450` : '',
          ]),
          [
            `    D-END: ${time(period.releaseAt, period.to)} (NR 900)    ${trip[index + 1] ? `REPT: ${time(trip[index + 1].reportAt, period.to)}    Example Inn (555) 555-0100` : 'TAFB: 3300'}`,
          ],
        ]),
        ['Total: 1234 0000 1234'],
      ];
    });
    printer.table(rows, { titles: titlesOf(roster), rowsPerPage: 60, x: sideList ? 12 * printer.size : 0 });
    for (const [line, date] of (sideList ? datesIn(monthSpan(roster.month)) : []).entries()) {
      const period = roster.periods.find((one) => one.date === date);
      const summary = period?.sectors ? `J2030 ${period.to}` : period?.type === 'off' ? 'OFF' : '';
      printer.put(`${day(date).join(' ')} ${summary}`, 0, 3 + line * 1.2);
    }
  },

  'a pairing print whose days are numbered from the start of the trip'(printer, roster) {
    const { clock, carrier } = roster;
    const rows = tripsOf(roster).flatMap((trip, number) => {
      const [{ date, type, reportAt, releaseAt, from, sectors }] = trip;
      const day = spelled(date, 'mm/dd/yyyy');
      if (!sectors)
        return [
          [`${day}    ${CODES[type]}    ${clock(reportAt, from)} ${reportAt ? '-' : ''} ${clock(releaseAt, from)}`],
        ];
      return [
        [`${day}    Pairing C${4030 + number}`],
        ['Day', 'Flight', 'Org', 'Dep', 'Dst', 'Arr', 'Blk'],
        ...trip.flatMap((period) => [
          ['', 'Report', '', clock(period.reportAt, period.from)],
          ...rowsOf([period], (sector) => [
            String(roster.daysOn(date, sector.depAt, sector.from) + 1),
            `${ifDeadhead(sector, 'DH ')}${carrier}${sector.number}`,
            sector.from,
            clock(sector.depAt, sector.from),
            sector.to,
            clock(sector.arrAt, sector.to),
            colon(minutesOf(sector)),
          ]),
          ['', 'Release', '', '', '', clock(period.releaseAt, period.to)],
        ]),
      ];
    });
    printer.table(rows, { titles: titlesOf(roster) });
  },

  'an activity list with a date beside every time'(printer, roster, { pick }) {
    const pattern = pick(['dd/mm/yyyy', 'dd mon', 'yyyy-mm-dd', 'wd dd-mon-yy']);
    const stamp = (at, iata) => `${spelled(roster.wall(at, iata).date, pattern)} ${roster.clock(at, iata)}`;
    const rows = rowsOf(
      roster.periods,
      (sector, { reportAt, releaseAt }, first, last) => [
        roster.carrier + sector.number,
        ifDeadhead(sector, 'PAX') || 'CC',
        first ? stamp(reportAt, sector.from) : '',
        sector.from,
        stamp(sector.depAt, sector.from),
        sector.to,
        stamp(sector.arrAt, sector.to),
        last ? stamp(releaseAt, sector.to) : '',
        'G-ZQAB',
      ],
      ({ date, type, from, reportAt, releaseAt }) => [
        CODES[type],
        '',
        '',
        from,
        reportAt ? stamp(reportAt, from) : `${spelled(date, pattern)} 00:00`,
        from,
        releaseAt ? stamp(releaseAt, from) : `${spelled(addDays(date, 1), pattern)} 00:00`,
      ],
    );
    printer.table(rows, {
      titles: titlesOf(roster),
      headings: [['Activity', 'Pos', 'Check in', 'Dep', 'Start', 'Arr', 'End', 'Check out', 'Reg']],
      rowsPerPage: 25,
    });
  },

  'a weekly table with ranges of leave, subtotals and headings over groups'(printer, roster, { pick }) {
    const { clock, periods } = roster;
    const subtotal = pick(['Block hours', 'Week total', 'Subtotal', 'Flight time']);
    const merged = [];
    for (const period of periods) {
      const last = merged.at(-1);
      if (period.type === 'off' && last?.type === 'off' && daysBetween(last.until ?? last.date, period.date) === 1)
        last.until = period.date;
      else merged.push({ ...period });
    }
    const rows = [...groupBy(merged, ({ date }) => addDays(date, -dateParts(date).column)).values()].flatMap((week) => [
      ...rowsOf(
        week,
        (sector, { date, reportAt, releaseAt }, first, last) => [
          first ? spelled(date, 'dd mon') : '',
          `${roster.carrier} ${sector.number}${ifDeadhead(sector, ' (DH)')}`,
          first ? clock(reportAt, sector.from) : '',
          sector.from,
          clock(sector.depAt, sector.from),
          sector.to,
          clock(sector.arrAt, sector.to),
          last ? clock(releaseAt, sector.to) : '',
        ],
        ({ date, until, type, from, reportAt, releaseAt }) => [
          [date, until].flatMap((day) => (day ? spelled(day, 'dd mon') : [])).join(' - '),
          NAMES[type],
          clock(reportAt, from),
          '',
          '',
          '',
          '',
          clock(releaseAt, from),
        ],
      ),
      [
        `${subtotal}    ${colon(
          sumOf(
            week.flatMap(({ sectors }) => sectors ?? []),
            minutesOf,
          ),
        )}`,
      ],
    ]);
    const headings = [
      ['', '', '', 'Departure', '', 'Arrival', '', ''],
      ['Date', 'Duty', 'Start', 'Port', 'Time', 'Port', 'Time', 'End'],
    ];
    printer.table(rows, { titles: titlesOf(roster), headings, rowsPerPage: 30 });
  },

  'a row per duty, with its sectors stacked in the cells'(printer, roster, { maybe }) {
    const { clock } = roster;
    const rows = roster.periods.map(({ date, type, from, to, reportAt, releaseAt, sectors = [] }) => {
      const stacked = (cell) => sectors.map(cell).join('\n');
      return [
        spelled(date, 'dd/mm/yyyy wd'),
        clock(reportAt, from),
        CODES[type] ?? stacked(({ number }) => roster.carrier + number),
        stacked((sector) => `${ifDeadhead(sector, '*')}${sector.from} - ${sector.to}`),
        stacked((sector) => clock(sector.depAt, sector.from)),
        stacked((sector) => clock(sector.arrAt, sector.to)),
        clock(releaseAt, to),
      ];
    });
    printer.table(rows, {
      titles: titlesOf(roster),
      headings: [['Date', 'Report', 'Duties', 'Route', 'STD', 'STA', 'Debrief']],
      middle: maybe(),
      rowsPerPage: 14,
    });
  },

  'a line per day, with its sectors side by side'(printer, roster, { pick }) {
    const spell = pick([colon, compact]);
    const time = (at, iata) => roster.clock(at, iata, spell);
    const rows = roster.periods.map(({ date, type, from, to, reportAt, releaseAt, sectors = [] }) => [
      spelled(date, 'wd dd mon'),
      [
        CODES[type],
        time(reportAt, from),
        ...sectors.map(
          (sector) =>
            `${ifDeadhead(sector, 'DH ')}${roster.carrier}${sector.number} ${sector.from} ${time(sector.depAt, sector.from)} ${time(sector.arrAt, sector.to)} ${sector.to}`,
        ),
        time(releaseAt, to),
      ]
        .filter(Boolean)
        .join(' '),
    ]);
    printer.table(rows, { titles: titlesOf(roster) });
  },

  'an agenda with a card of several lines for each sector'(printer, roster, { maybe }) {
    const { clock } = roster;
    const together = maybe();
    const lines = roster.periods.flatMap(({ date, type, from, to, reportAt, releaseAt, sectors }) => [
      spelled(date, 'weekday, month d, yyyy'),
      ...(sectors
        ? [
            together
              ? `Flight duty ${clock(reportAt, from)} - ${clock(releaseAt, to)}`
              : `Check-in: ${clock(reportAt, from)}`,
            ...sectors.flatMap((sector) => [
              `${ifDeadhead(sector, 'Deadhead') || 'Flight'} ${roster.carrier} ${sector.number}`,
              `Departure: ${sector.from} ${clock(sector.depAt, sector.from)}`,
              `Arrival: ${sector.to} ${clock(sector.arrAt, sector.to)}`,
              'Aircraft: A320',
            ]),
            together ? '' : `Check-out: ${clock(releaseAt, to)}`,
            to === roster.base ? '' : 'Hotel: Example Inn, pickup 05:40',
          ]
        : [NAMES[type], reportAt ? `${clock(reportAt, from)} - ${clock(releaseAt, to)}` : '']),
    ]);
    printer.table(
      lines.map((line) => [line]),
      { titles: titlesOf(roster), rowsPerPage: 70 },
    );
  },

  'two half months side by side'(printer, roster, { maybe }) {
    const { clock } = roster;
    const headings = maybe() ? [['Date', 'Duty', 'Route', 'Rpt', 'Dep', 'Arr']] : [];
    const rows = rowsOf(
      roster.periods,
      (sector, { date, reportAt }, first) => [
        spelled(date, 'wd dd'),
        ifDeadhead(sector, 'DH ') + roster.carrier + sector.number,
        `${sector.from}-${sector.to}`,
        first ? clock(reportAt, sector.from) : '',
        clock(sector.depAt, sector.from),
        clock(sector.arrAt, sector.to),
      ],
      ({ date, type, from, reportAt, releaseAt }) => [
        spelled(date, 'wd dd'),
        CODES[type],
        '',
        '',
        clock(reportAt, from),
        clock(releaseAt, from),
      ],
    );
    titlesOf(roster).forEach((title, line) => printer.put(title, 0, line));
    printer.table(rows.slice(0, rows.length / 2), { headings, y: 3 });
    printer.table(rows.slice(rows.length / 2), { headings, y: 3, x: 38 * printer.size });
    return ['releaseAt'];
  },

  'a calendar with a line for each sector'(printer, roster, random) {
    const { clock } = roster;
    const timesFirst = random.maybe();
    const line = (what, start, end) => (timesFirst ? `${start}-${end} ${what}` : `${what} ${start}-${end}`);
    calendar(printer, roster, random, ({ type, from, to, reportAt, releaseAt, sectors }) =>
      sectors
        ? [
            `C/I ${clock(reportAt, from)}`,
            ...sectors.map((sector) =>
              line(
                `${ifDeadhead(sector, 'DH ')}${roster.carrier}${sector.number} ${sector.from}-${sector.to}`,
                clock(sector.depAt, sector.from),
                clock(sector.arrAt, sector.to),
              ),
            ),
            `C/O ${clock(releaseAt, to)}`,
          ]
        : reportAt
          ? line(NAMES[type], clock(reportAt, from), clock(releaseAt, to))
          : NAMES[type],
    );
  },

  'a calendar with narrow squares'(printer, roster, random) {
    const [spell, prefix] = [random.pick([colon, compact]), random.pick([roster.carrier, ''])];
    const range = (start, from, end, to) => `${roster.clock(start, from, spell)}-${roster.clock(end, to, spell)}`;
    calendar(printer, roster, random, ({ type, from, reportAt, releaseAt, sectors }) =>
      sectors
        ? [
            `Rpt ${roster.clock(reportAt, from, spell)}`,
            ...sectors.flatMap((sector) => [
              prefix + sector.number + ifDeadhead(sector, ' DH'),
              `${sector.from}-${sector.to}`,
              range(sector.depAt, sector.from, sector.arrAt, sector.to),
            ]),
          ]
        : [CODES[type], ...(reportAt ? [range(reportAt, from, releaseAt, from)] : [])],
    );
    return ['releaseAt'];
  },

  'bands of day columns'(printer, roster, { pick }) {
    const [spell, across, align, pattern] = [
      pick([colon, compact]),
      pick([7, 10, 16]),
      pick(['left', 'centre']),
      pick(['wd dd', 'dd mon', 'dd/mm']),
    ];
    const time = (at, iata) => roster.clock(at, iata, spell);
    const days = datesIn(monthSpan(roster.month));
    const cells = days.map((day) =>
      roster.periods
        .filter(({ date }) => date === day)
        .flatMap(({ type, from, to, reportAt, releaseAt, sectors = [] }) => [
          CODES[type],
          time(reportAt, from),
          ...sectors.flatMap((sector) => [
            ifDeadhead(sector, 'DH ') + roster.carrier + sector.number,
            `${sector.from} ${time(sector.depAt, sector.from)}`,
            `${sector.to} ${time(sector.arrAt, sector.to)}`,
          ]),
          time(releaseAt, to),
        ])
        .filter(Boolean),
    );
    const [width, height] = [6.5 * printer.size, Math.max(...cells.map(({ length }) => length)) + 3];
    titlesOf(roster).forEach((title, line) => printer.put(title, 0, line));
    days.forEach((day, index) =>
      [spelled(day, pattern), ...cells[index]].forEach((text, line) =>
        printer.put(text, (index % across) * width, 3 + Math.floor(index / across) * height + line, { width, align }),
      ),
    );
  },
};

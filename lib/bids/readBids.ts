import { commonest, distinct, groupBy, lowest, sumOf } from '../lists';
import { toLines, type Line, type Page } from '../pdf';
import { datesIn, type DateKey, type DateSpan } from '../time';
import { chooseAnchors, findAnchors, orderOf } from './anchors';
import { toBlocks, type Panel } from './blocks';
import { isTimeline, toBands } from './cells';
import { readLegend } from './days';
import { chooseOffRule } from './daysOff';
import { spreadDelimited } from './delimited';
import { createDater, mergeDrafts, toDrafts, type Draft } from './drafts';
import { interpret, toLine, type Reading } from './finish';
import { cutFooters } from './footers';
import { warnOfGaps, warnOfLeftovers } from './leftovers';
import type { BidPackage } from './line';
import { pairingRows, readPairings, startsPairing } from './pairings';
import { toPanels } from './panels';
import { mainMonth, possiblePeriods, readCalendar, shiftYears } from './period';
import { rowText } from './pieces';
import { toRows } from './rows';
import { dottedHoursIn, toMinutes } from './totals';
import { clockNamed } from './vocabulary';

interface BidOptions {
  baseIata: string;
  today: DateKey;
  /** Awaited between pages and between lines, so that a screen can respond. Throwing from it stops the reading. */
  pause?: () => Promise<unknown>;
}

/** How many lines are enough to tell how a package is laid out. */
const SAMPLE = 40;
const TITLE_ROWS = 8;
/** In words. No legible row is longer, and searching one would take minutes. */
const LONGEST_ROW = 500;

const linesOf = (page: Page) => toLines(page.words).filter(({ words }) => words.length <= LONGEST_ROW);

async function mapPausing<T, R>(items: T[], { pause }: BidOptions, work: (item: T, index: number) => R): Promise<R[]> {
  const results: R[] = [];
  for (const item of items) {
    results.push(work(item, results.length));
    await pause?.();
  }
  return results;
}

async function readPanels(pages: Line[][], options: BidOptions): Promise<Panel[]> {
  const panels: Panel[] = [];
  const titles = new Set<string>();
  await mapPausing(pages, options, (page, index) => {
    for (const lines of toPanels(page)) {
      const before = panels.at(-1);
      const last = before?.anchors.filter(({ style }) => style === 'column').at(-1);
      let rows = toRows(lines);
      if (before && last && !rows.some(({ heads }) => heads)) {
        // A spreadsheet prints its headings once. Its next page is known by the numbers carrying on.
        const carried = toRows(
          lines.filter((line) => !titles.has(rowText(line.words))),
          before.rows[last.row],
        );
        const next = findAnchors(carried).find(({ style }) => style === 'column');
        const { credit, pay, daysOff } = (next && carried[next.row]?.columns) ?? {};
        if (next && orderOf(next) >= orderOf(last) && toMinutes(credit ?? pay ?? daysOff ?? '', true) >= 0)
          rows = carried;
      }
      for (const { text, header, headings } of rows.slice(0, TITLE_ROWS)) if (!header && !headings) titles.add(text);
      panels.push({ page: index + 1, rows, anchors: findAnchors(rows) });
    }
  });
  const chosen = chooseAnchors(panels);
  return panels.map((panel, index) => ({ ...panel, anchors: chosen[index] ?? [] }));
}

function gridSpan(drafts: Draft[]): DateSpan | undefined {
  const ends = drafts.filter(({ cells }) => cells.size > 0).map(({ cells }) => [...cells.keys()].sort());
  const [from, to] = [commonest(ends.map((dates) => dates[0])), commonest(ends.map((dates) => dates.at(-1)))];
  return from && to ? { from, to } : undefined;
}

/** Crew also read other bases' packages. The base is the airport in the titles at which the trips end. */
function baseOf(readings: Reading[], titles: string[], ownBase: string): string {
  const tripEnds = readings.flatMap(({ days }) =>
    days.flatMap(({ airports }, index) => (days[index + 1]?.shows === 'off' ? airports.slice(-1) : [])),
  );
  const pairingStarts = readings.flatMap(({ joined }) => [...joined.values()][0]?.[0]?.dep ?? []);
  const home = commonest([...tripEnds, ...pairingStarts]);
  return home && titles.some((title) => title.split(/\W/).includes(home)) ? home : ownBase;
}

/** A number with nothing else is no line, unless it stands in a table of lines or says what kind it is. */
function isLine({ draft, days, creditMinutes, daysOff }: Reading, titled: boolean): boolean {
  if (draft.style === 'column')
    return draft.totals.length + draft.cells.size + days.length > 0 || Boolean(draft.stated);
  if (draft.style !== 'labelled') return daysOff !== null || (titled && days.length > 0);
  return (
    creditMinutes !== null ||
    daysOff !== null ||
    days.length > 0 ||
    Boolean(draft.stated) ||
    draft.totals.some(({ total }) => total === 'offDates')
  );
}

/** Reads a line package. Null when it holds no lines. */
export async function readBids(pages: Page[], options: BidOptions): Promise<BidPackage | null> {
  const { bodies, footers } = cutFooters(await mapPausing(pages, options, linesOf));
  const panels = await readPanels(spreadDelimited(bodies), options);
  const { blocks, titles, rest, unread } = toBlocks(panels, ({ rows }) => rows.some(({ text }) => startsPairing(text)));
  if (blocks.length === 0) return null;

  const restPages = distinct(rest.map(({ page }) => page));
  const restRows = (await mapPausing(restPages, options, (page) => pairingRows(bodies[page - 1] ?? []))).flat();
  const details = panels.flatMap(({ rows }) => rows.filter(({ detail }) => detail).map(({ text }) => text));
  const notices = distinct(
    rest.flatMap(({ rows }) =>
      rows
        .slice(0, TITLE_ROWS)
        .filter(({ sentence, text }) => !sentence || /\bBID (PERIOD|MONTH)\b/.test(text))
        .map(({ text }) => text),
    ),
  ).slice(0, SAMPLE);
  const sample = blocks.slice(0, SAMPLE);
  const calendarAt = (today: DateKey) =>
    readCalendar(
      titles.slice(0, SAMPLE),
      [...notices, ...footers.filter((text) => /20\d\d/.test(text)).slice(0, SAMPLE)],
      sample.flatMap(({ rows }) => rows.map(({ text }) => text)),
      today,
    );
  const timeline = isTimeline(sample.flatMap(({ rows }) => toBands(rows).bands));
  const dater = createDater(calendarAt(options.today));
  const drafts = mergeDrafts((await mapPausing(blocks, options, (block) => toDrafts(block, timeline, dater))).flat());

  const calendar = calendarAt(shiftYears(options.today, dater.years()));
  const periods = possiblePeriods(calendar, gridSpan(drafts));
  const prose = distinct([
    ...titles,
    ...footers,
    ...drafts.flatMap(({ remarks }) => remarks),
    ...panels.flatMap(({ rows }) =>
      rows.filter(({ sentence, text }) => sentence || /=|TIMES/.test(text)).map(({ text }) => text),
    ),
  ]);
  const dottedHours = dottedHoursIn(
    drafts.flatMap(({ totals }) =>
      totals.filter(({ total }) => /credit|pay|block|away/.test(total)).map(({ value }) => value),
    ),
  );
  const likeliest = periods[0] ?? calendar.expected;
  const conventions = {
    decimal: dottedHours === 'decimal',
    timeline,
    legend: readLegend(prose),
    pairings: groupBy(readPairings([...details, ...restRows]), ({ id }) => id),
    period: likeliest,
    dates: datesIn(likeliest),
  };
  const titled = titles.some((title) => /\b(LINES?|BID|RESERVE)\b/.test(title));
  const all = await mapPausing(drafts, options, (draft) => interpret(draft, conventions));
  const readings = all.filter((reading) => isLine(reading, titled));
  if (
    readings.every(
      ({ creditMinutes, daysOff, days, draft }) =>
        creditMinutes === null &&
        daysOff === null &&
        days.length === 0 &&
        !draft.totals.some(({ total }) => total === 'offDates'),
    )
  )
    return null;

  // Each part of a package may mark days off in its own way, and the printed totals tell which way and which period.
  const base = baseOf(readings, [...titles, ...notices], options.baseIata);
  const parts = [...groupBy(readings, ({ draft }) => `${draft.style} ${draft.section}`)];
  const settle = (period: DateSpan) => ({
    period,
    rules: new Map(parts.map(([part, lines]) => [part, chooseOffRule(lines, period, base, timeline)])),
  });
  const { period, rules } =
    lowest(periods.map(settle), (one) => -sumOf([...one.rules.values()], ({ agreeing }) => agreeing)) ??
    settle(likeliest);
  const settled = {
    period,
    base,
    dates: datesIn(period),
    showsAirports: readings.some(
      ({ stops, days }) => stops.length > 0 || days.some(({ airports }) => airports.length > 0),
    ),
  };
  const read = await mapPausing(readings, options, (reading) => ({
    reading,
    line: toLine(reading, { ...settled, rule: rules.get(`${reading.draft.style} ${reading.draft.section}`)?.rule }),
  }));
  const lines = read.map(({ line }) => line);
  warnOfLeftovers(read, base);
  warnOfGaps(lines);

  unread.push(
    ...all.filter((reading) => !isLine(reading, titled)).map(({ draft: { page, text } }) => ({ page, text })),
    ...pages.flatMap(({ words }, index) =>
      words.length === 0 ? { page: index + 1, text: 'No text: the page is blank or a picture' } : [],
    ),
  );
  return {
    month: calendar.month ?? mainMonth(period),
    period,
    monthAssumed:
      !calendar.range &&
      !calendar.month &&
      !blocks.some(({ rows }) => rows.some(({ header }) => header?.columns[0]?.month)),
    dottedHours,
    clock: clockNamed(prose.join('\n')) ?? null,
    lines,
    unread: unread.sort((a, b) => a.page - b.page),
  };
}

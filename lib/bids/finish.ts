import { distinct } from '../lists';
import { counted } from '../text';
import type { DateKey, DateSpan } from '../time';
import { settleTotal } from './blockTotals';
import { listedDates } from './dates';
import { airportTest, readDays, type Day } from './days';
import { datesOff, type OffRule } from './daysOff';
import type { Draft } from './drafts';
import { DAY_OFF, DAY_ON, DAY_UNKNOWN, type BidLine, type LineKind } from './line';
import { listedCells, spelledCells, withListedTrips } from './listedDays';
import type { Pairing } from './pairings';
import { joinPairings, toPattern } from './pattern';
import { toMinutes } from './totals';
import { kindNamed, markOf, namesAirport, NOTHING, type Mark, type Total } from './vocabulary';

/** What holds for every line of a package. */
export interface Conventions {
  decimal: boolean;
  timeline: boolean;
  legend: Map<string, Mark>;
  pairings: Map<string, Pairing[]>;
  period: DateSpan;
  dates: DateKey[];
}

/** No line pays more than this for each day of its period. */
const MOST_CREDIT_A_DAY = 10 * 60;

const valuesOf = ({ totals }: Draft, name: Total) => totals.filter(({ total }) => total === name);

function readTotals(draft: Draft, { decimal, dates }: Conventions) {
  const settle = (name: Total, read: (value: string) => number, most = Infinity) =>
    settleTotal(valuesOf(draft, name), draft.payPeriods, (value) => (read(value) <= most ? read(value) : NaN));
  const minutes = (value: string) => toMinutes(value, decimal);
  const credit = settle(
    valuesOf(draft, 'credit').length > 0 ? 'credit' : 'pay',
    minutes,
    MOST_CREDIT_A_DAY * dates.length,
  );
  const daysOff = settle(
    'daysOff',
    (value) => Number(/^(\d+)(?:\.0+)? ?(?:DAYS?|D|\*|(?:OF|\/) ?(?:2[89]|3[01]))?$/.exec(value)?.[1]),
    dates.length,
  );
  return {
    creditMinutes: credit.value,
    blockMinutes: settle('block', minutes).value,
    awayMinutes: settle('away', minutes).value,
    daysOff: daysOff.value,
    doubts: { credit: credit.doubt, daysOff: daysOff.doubt },
  };
}

/** Reads a draft's totals and days. Which of those days are off is settled later, for the package as a whole. */
export function interpret(draft: Draft, conventions: Conventions) {
  const { legend, pairings, period, dates, timeline } = conventions;
  const gridded = [...draft.cells.values()].some((tokens) => tokens.length > 0);
  const spelled = gridded ? undefined : spelledCells(draft.leftovers, dates);
  const listed =
    spelled || timeline
      ? undefined
      : gridded
        ? withListedTrips(draft.cells, draft.dayRows, period)
        : listedCells(draft.dayRows, period);
  const [cells, trips] = [spelled ?? listed?.cells ?? draft.cells, listed?.trips ?? []];
  const spanned = [...draft.spanned, ...trips.flatMap(({ tokens }) => tokens)];
  if (!gridded && cells.size > 0) for (const date of dates) cells.set(date, cells.get(date) ?? []);
  const context = { legend, tripIds: new Set(draft.tripTimes.keys()), stated: draft.stated ?? draft.section };
  const isAirport = airportTest([...cells.values(), spanned], context);
  const printed = readDays(cells, isAirport, context);
  // Between bars, an empty day may be off or away, unless the days off are marked.
  const days =
    timeline && !printed.some(({ shows }) => shows === 'off')
      ? printed.filter(({ tokens, airports }) => tokens.length > airports.length)
      : printed;
  const joined = joinPairings(timeline ? [] : days, pairings);
  for (const day of days) if (joined.has(day.date)) day.shows = 'trip';
  return { draft, gridded, days, joined, trips, stops: spanned.filter(isAirport), ...readTotals(draft, conventions) };
}

export type Reading = ReturnType<typeof interpret>;

/** Null where the package has no way of showing them. */
function layoversOf(
  { draft, days, joined, stops }: Reading,
  base: string,
  showsAirports: boolean,
  daily: boolean,
): string[] | null {
  const printed = valuesOf(draft, 'layovers').map(({ value }) => value);
  const lists = printed.filter(
    (list) => !NOTHING.test(list) && !kindNamed(list.split(/[\t,]/)[0] ?? '') && !/^(DAY TRIP|TURNS)/i.test(list),
  );
  const listed = lists.flatMap((list) => list.match(/\b[A-Z]{3}\b/g) ?? []);
  const inGrid = [...stops, ...days.flatMap(({ airports }) => (daily ? airports.slice(-1) : airports))];
  const paired = [...joined.values()].flatMap((entries) => entries.at(-1)?.arr ?? []);
  const found = listed.length > 0 ? listed : showsAirports ? inGrid : paired;
  if (found.length === 0 && !showsAirports && (printed.length === 0 || lists.length > 0)) return null;
  return distinct(found)
    .filter((code) => code !== base)
    .sort();
}

function kindOf(
  { draft, days, joined, creditMinutes, blockMinutes }: Reading,
  layovers: string[] | null,
  base: string,
): LineKind {
  const shown = new Set(days.map(({ shows }) => shows));
  if (layovers?.length || joined.size > 0 || days.some(({ airports }) => airports.some((code) => code !== base)))
    return 'flying';
  if (draft.stated) return draft.stated;
  if (shown.has('trip')) {
    // Blocks of several days that never leave the base, and log no flying, are days on call.
    const staysHome = days.some(
      ({ tokens }, index) =>
        tokens.join() === base && days[index - 1]?.airports.join() === base && days[index - 1]?.tokens.length === 2,
    );
    return blockMinutes === 0 || (staysHome && !blockMinutes) ? 'reserve' : (draft.section ?? 'flying');
  }
  if (shown.has('reserve')) return 'reserve';
  if (shown.has('open')) return 'other';
  if (/^R(ES|SV)?-?\d/.test(draft.lineNo)) return 'reserve';
  return draft.section ?? (creditMinutes && blockMinutes !== 0 ? 'flying' : 'other');
}

/** Codes that may have been misread: one in the place of a layover, or those on which the line's kind depends. */
function strangeCodes({ draft, days }: Reading, layovers: string[], showsAirports: boolean): string[] {
  const kindShown =
    draft.stated ??
    draft.section ??
    (layovers.length > 0 || days.some(({ shows }) => ['trip', 'reserve', 'open'].includes(shows)));
  const isStrange = ({ shows, tokens }: Day) => {
    const code = tokens.at(-1) ?? '';
    if (!kindShown || !showsAirports) return !kindShown && shows === 'unknown';
    const shape = tokens.length > 1 ? /^[A-Z]{3}\d{0,2}$/ : /^[A-Z]{3}$/;
    return (
      (shows === 'unknown' || shows === 'trip') &&
      shape.test(code) &&
      !namesAirport(code) &&
      !markOf(code) &&
      !draft.tripTimes.has(code)
    );
  };
  return distinct([
    ...days.filter(isStrange).flatMap(({ tokens }) => tokens.slice(-1)),
    ...layovers.filter((code) => !namesAirport(code)),
    ...(!kindShown && draft.kindCode && markOf(draft.kindCode) ? [draft.kindCode] : []),
  ]);
}

/** Where layovers are worked out from the days, a connection may be taken for one, or one for a connection. */
function layoverDoubts({ trips, days }: Reading, layovers: string[], base: string, daysKnown: boolean): string[] {
  if (trips.some(({ tokens, nights }) => layovers.filter((code) => tokens.includes(code)).length > nights))
    return ['A trip lists more airports than it has nights, so some may not be layovers.'];
  const passed = daysKnown
    ? []
    : days.flatMap(({ airports }) => airports.filter((code) => code !== base && !layovers.includes(code)));
  return passed.length > 0 ? [`Check its layovers: it may also stay in ${distinct(passed).join(', ')}.`] : [];
}

interface Settled extends Pick<Conventions, 'period' | 'dates'> {
  base: string;
  rule?: OffRule;
  /** Some line of the package prints an airport among its days. */
  showsAirports: boolean;
}

export function toLine(reading: Reading, { period, dates, base, rule, showsAirports }: Settled): BidLine {
  const { draft, days, joined, creditMinutes, blockMinutes, awayMinutes, daysOff, doubts } = reading;
  const warnings = [...draft.warnings];
  if (doubts.credit) warnings.push(`Its credit is unclear: the package prints “${doubts.credit}”.`);
  const listed = listedDates(
    valuesOf(draft, 'offDates')
      .map(({ value }) => value)
      .join(' '),
    period,
  );
  const off = new Set(listed.length > 0 ? listed : rule ? datesOff(days, rule, period, base) : []);
  const offKnown = listed.length > 0 || (rule !== undefined && days.length > 0);

  const working = days.filter(({ date, shows }) => {
    const inPeriod = date >= period.from && date <= period.to;
    return !off.has(date) && ((inPeriod && rule) || !['blank', 'off', 'dash'].includes(shows));
  });
  const on = new Set(listed.length > 0 ? dates : working.map(({ date }) => date));
  const letters = dates.map((date) => (off.has(date) ? DAY_OFF : on.has(date) ? DAY_ON : DAY_UNKNOWN));

  const found = layoversOf(
    reading,
    base,
    showsAirports,
    reading.gridded || rule !== undefined || days.some(({ airports }) => airports.includes(base)),
  );
  const worked = { ...reading, days: working };
  const kind = kindOf(worked, found, base);
  const count = letters.filter((letter) => letter === DAY_OFF).length;
  if (doubts.daysOff && !(offKnown && count === daysOff))
    warnings.push(`Its days off are unclear: the package prints “${doubts.daysOff}”.`);
  if (offKnown && daysOff !== null && count !== daysOff)
    warnings.push(`The package prints ${counted(daysOff, 'day')} off, but ${count} could be found among its dates.`);
  else if (offKnown && letters.includes(DAY_UNKNOWN)) warnings.push('Some of its days could not be found.');

  if (valuesOf(draft, 'layovers').every(({ value }) => !value))
    warnings.push(...layoverDoubts(reading, found ?? [], base, offKnown));

  const strange = strangeCodes(worked, found ?? [], kind === 'flying' && showsAirports);
  if (strange.length > 0) warnings.push(`Not a known airport or code: ${strange.join(', ')}.`);

  return {
    lineNo: draft.lineNo,
    kind,
    creditMinutes,
    blockMinutes,
    awayMinutes,
    daysOff,
    layovers: found ?? (kind === 'flying' ? null : []),
    days: letters.join(''),
    pattern: toPattern(working, joined, draft.tripTimes),
    warnings: distinct(warnings),
    page: draft.page,
  };
}

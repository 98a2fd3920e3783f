import { lowest } from '../../lists';
import { gapBetween, type Extent } from '../../pdf';
import type { CodeBook } from '../codes';
import type { SettledDate } from '../dates';
import { airportZone, roughOffset } from '../flightTime';
import { toStacks, type Stack } from '../shapes/stacks';
import { countOf, isThreeLetters, tagged, type Token } from '../tokens';
import { AIRCRAFT_TYPE } from '../vocabulary';
import { partsOf, type Parts } from './parts';
import { isEnding, isRemark, isTimeRole } from './rowTimes';
import { nameTimeColumns, type Naming, type TimeColumn } from './timeColumns';

interface Cell {
  token: Token;
  /** Which sector's row it is on. */
  leg: number;
}

/** A column, what it turned out to hold, and which tokens in it that is true of. */
interface Finding extends Extent, Naming {
  covers: (token: Token) => unknown;
}

const FEWEST_SECTORS = 3;
const MOST_ROWS = 0.8;

const isNumber = ({ kind }: Token) => kind === 'flight' || kind === 'number';
const isClock = ({ time, kind, text }: Token) =>
  time ?? (kind === 'badTime' || (kind === 'number' && text.length === 4));
const share = ({ items }: Stack<Cell>, matches: (token: Token) => unknown) =>
  countOf(items, ({ token }) => matches(token)) / items.length;

/** Undefined where the text only flows, so that a stack holds two of a row's tokens. */
function columnsOf(sectors: Parts[], matches: (token: Token) => unknown): Stack<Cell>[] | undefined {
  const cells: Cell[] = [];
  sectors.forEach(({ row }, leg) => row.tokens.forEach((token) => matches(token) && cells.push({ token, leg })));
  const stacks = toStacks(cells, ({ token }) =>
    token.time && token.text.length > 5 ? { left: token.left + 1, right: token.right - 1 } : token,
  );
  for (const { items } of stacks) items.sort((a, b) => a.leg - b.leg);
  const doubled = ({ items }: Stack<Cell>) =>
    items.filter(({ leg }, index) => leg === items[index - 1]?.leg).length > sectors.length / 10;
  return stacks.some(doubled) ? undefined : stacks;
}

function byLeg<T>({ items }: Stack<Cell>, valueOf: (token: Token) => T): (T | undefined)[] {
  const values: T[] = [];
  for (const { token, leg } of items) values[leg] = valueOf(token);
  return values;
}

/** The two columns of airports in which most sectors start where the last one ended. */
function findRoute(sectors: Parts[]) {
  const full =
    columnsOf(
      sectors,
      (token) => isThreeLetters(token) && airportZone(token.text) && !/^[A-Z][a-z]/.test(token.printed),
    )?.filter(({ items }) => items.length >= sectors.length * MOST_ROWS) ?? [];
  const columns = full.slice(0, 6).map((stack) => ({ stack, codes: byLeg(stack, ({ text }) => text) }));
  const pairs = columns.flatMap((from) => columns.flatMap((to) => (from === to ? [] : { from, to })));
  return lowest(
    pairs,
    ({ from, to }) => -from.codes.filter((code, leg) => code === to.codes[leg - 1] && code !== to.codes[leg]).length,
  );
}

/** Unlike trip ids, aircraft and leg counts, flight numbers are long and change from row to row. */
function findFlights(stacks: Stack<Cell>[]): Stack<Cell> | undefined {
  const likeness = (stack: Stack<Cell>) =>
    (2 * stack.items.filter(({ token }, index) => token.text !== stack.items[index - 1]?.token.text).length) /
      stack.items.length -
    share(stack, ({ text }) => AIRCRAFT_TYPE.test(text) || /^(?:\d[A-Z]?|0\d*)$/.test(text)) -
    share(stack, ({ time }) => time) / 2;
  return lowest(
    stacks.filter((stack) => likeness(stack) > 1.1),
    (stack) => -likeness(stack),
  );
}

function readContents(sectors: Parts[], dates: SettledDate[]): Finding[] {
  const findings: Finding[] = [];
  const found = ({ left, right }: Extent, covers: Finding['covers'], { role, basis }: Naming) =>
    findings.push({ left, right, covers, role, basis });

  const route = sectors.some(({ places }) => isTimeRole(places[0]?.role)) ? undefined : findRoute(sectors);
  if (route) {
    found(route.from.stack, isThreeLetters, { role: 'dep' });
    found(route.to.stack, isThreeLetters, { role: 'arr' });
  }
  const legs = sectors.map(({ places, row }, leg) => {
    const [from = '', to = ''] = route ? [route.from.codes[leg], route.to.codes[leg]] : places.map(({ text }) => text);
    const date = dates[row.tokens[0]?.day ?? -1]?.date;
    return { from, to, fromOffset: date ? roughOffset(from, date) : 0, toOffset: date ? roughOffset(to, date) : 0 };
  });

  const stacks = columnsOf(sectors, (token) => isClock(token) && !isRemark(token) && token.role !== 'flight') ?? [];
  const columns = new Map<TimeColumn, Stack<Cell>>();
  for (const stack of stacks.filter((one) => share(one, ({ time }) => time) > 0.7).slice(0, 14)) {
    const { role, time } = stack.items[Math.floor(stack.items.length / 2)]?.token ?? {};
    columns.set(
      {
        role: isTimeRole(role) || role === 'block' ? role : undefined,
        basis: time?.basis,
        minutes: byLeg(stack, (token) => token.time?.minutes),
      },
      stack,
    );
  }
  const names = nameTimeColumns([...columns.keys()], legs);
  const timed = [...columns].flatMap(([column, stack]) => (!names || names.has(column) || column.role ? stack : []));

  const numbers = sectors.some(({ number }) => number[0]?.role === 'flight')
    ? []
    : columnsOf(sectors, (token) => isNumber(token) && token.role !== 'ignored');
  const flights = findFlights(
    numbers?.filter(
      (stack) =>
        stack.items.length >= sectors.length * MOST_ROWS && timed.every((other) => gapBetween(stack, other) >= 0),
    ) ?? [],
  );
  if (flights) found(flights, isNumber, { role: 'flight' });
  if (names)
    for (const [column, stack] of columns)
      found(stack, isClock, names.get(column) ?? { role: column.role ?? 'ignored' });
  return findings;
}

/** A row of only a number, a route and a range says all that its columns could. */
const isPlain = ({ row, times, places, number }: Parts) => {
  const open = times.filter(({ role }) => !role);
  const isRange = open.length === 2 && open[1]?.token.before.includes('-');
  return (
    isRange &&
    places.length === 2 &&
    /[-/]/.test(places[1]?.before ?? '') &&
    row.tokens.every((token) => !isNumber(token) || isRemark(token) || number.includes(token))
  );
};

const isNamed = ({ times }: Parts) =>
  times.every(
    ({ role, basis }, index) =>
      role && times.findIndex((other) => other.role === role && other.basis === basis) === index,
  );

/** Names the columns that no heading names by what they hold, and reads the rows' parts again. */
export function nameColumns(rows: Parts[], dates: SettledDate[], codes: CodeBook): Parts[] {
  const sectors = rows.filter(
    ({ places, places: { 0: from }, row }) =>
      from &&
      !row.flows &&
      places.some(({ text }) => text !== from.text) &&
      !codes(from.text).known &&
      countOf(row.tokens, ({ time }) => time) >= 2,
  );
  if (sectors.length < FEWEST_SECTORS || sectors.every((parts) => isNamed(parts) || isPlain(parts))) return rows;
  const findings = readContents(sectors, dates);
  const isSector = new Set(sectors);
  return rows.map((parts) => {
    if (parts.row.flows) return parts;
    const tokens = parts.row.tokens.map((token) => {
      const finding = findings.find((column) => gapBetween(column, token) < 0 && column.covers(token));
      if (!finding || (finding.role === token.role && !finding.basis)) return token;
      const { role, basis } = finding;
      return tagged(token, role, token.day, token.time && basis ? { ...token.time, basis } : token.time);
    });
    // A ground duty's start and end may stand under no column in particular.
    const roles = tokens.filter(({ time }) => time).map(({ role }) => role);
    const fits =
      isSector.has(parts) ||
      (roles.length !== 2 && !parts.times[1]?.token.before.includes('-')) ||
      (roles.every(isTimeRole) && (countOf(roles, isEnding) === 1 || roles[0] === roles[1]));
    return fits && tokens.some((token, index) => token !== parts.row.tokens[index])
      ? partsOf({ ...parts.row, tokens }, dates, codes)
      : parts;
  });
}

import { groupBy, lowest } from '../../lists';
import { centreOf, gapBetween, startsCell, textOf, toCells, type Extent, type Word } from '../../pdf';
import { fold } from '../../text';
import type { CodeBook } from '../codes';
import type { TimeBasis } from '../entry';
import type { Sheet, TextLine } from '../sheet';
import { countOf, isFlightNumber, isThreeLetters, isTime, opensCell, tagged, type Token } from '../tokens';
import {
  DUTY_EDGES,
  HEADING_BASES,
  HEADING_TAIL,
  HEADINGS,
  lookUp,
  SPAN_HEADINGS,
  WRAPPED_HEADING,
  type Role,
} from '../vocabulary';

export interface Column extends Extent {
  role: Role | undefined;
  /** The clock of its times, or those of a cell's first and second time. */
  bases: TimeBasis[];
  /** What two times or airports in one of its cells are. */
  pair: [Role, Role] | undefined;
  /** The second of the pair is named under the first, as a record of two lines has them. */
  stacked: boolean;
}

const FEWEST_HEADINGS = 3;
/** In font sizes: how far apart the lines of one heading row may be. */
const LINE_REACH = 2.5;
const SENTENCE = /\d\d|=|\b(?:ALL|ARE|THE|IS|FOR|AND)\b/;

const ANY_HEADING = new RegExp(HEADINGS.map(([, { source }]) => source).join('|'), 'g');

const roleOf = ({ text }: { text: string }) => lookUp(HEADINGS, fold(text));
const basisOf = ({ text }: { text: string }) => lookUp(HEADING_BASES, fold(text));

function namesAtLeast(count: number, parts: Word[]): boolean {
  const named = new Set<string>();
  return parts.some((part) => roleOf(part) && named.add(part.text).size >= count);
}

export function isHeading(line: TextLine): boolean {
  if (line.words.length < FEWEST_HEADINGS || SENTENCE.test(line.text)) return false;
  return (line.isHeading ??= (line.text.match(ANY_HEADING)?.length ?? 0) >= FEWEST_HEADINGS && namesColumns(line));
}

function namesColumns({ words }: TextLine): boolean {
  return (
    namesAtLeast(FEWEST_HEADINGS, toCells(words)) ||
    namesAtLeast(Math.max(FEWEST_HEADINGS + 1, words.length / 6), words)
  );
}

/** A heading row's lines, top to bottom, given one of them. */
export function headingLines(sheet: Sheet, main: TextLine): TextLine[] {
  const index = sheet.indexOf(main);
  return sheet.slice(Math.max(index - 1, 0), index + 3).filter((line) => {
    if (line === main) return true;
    if (Math.abs(line.y - main.y) > LINE_REACH * main.size || SENTENCE.test(line.text)) return false;
    const [first, second] = toCells(line.words);
    const isTitle = line.y < main.y && !second && first && first.left < (main.words[0]?.right ?? 0);
    const known = countOf(
      line.words,
      (word) =>
        roleOf(word) ?? basisOf(word) ?? [HEADING_TAIL, WRAPPED_HEADING].some((tail) => tail.test(fold(word.text))),
    );
    return (
      !isTitle && known >= line.words.length / 2 && !/^(?:[Dd]ay [Oo]ff|(?:DAY )?OFF|D\/?HD?)$/.test(textOf(line.words))
    );
  });
}

/** Headings that stand only a space apart are told apart by the rows below: nothing there runs from one to the next. */
function splitHeadings({ words, tokens }: TextLine, isLower: boolean, body: Token[]): Word[] {
  const cells: Word[] = [];
  for (const word of words) {
    const cell = cells.at(-1);
    const gap = cell && { left: cell.right, right: word.left };
    const parted =
      !gap ||
      startsCell(cell, word) ||
      ((isLower || !HEADING_TAIL.test(fold(word.text))) &&
        !tokens.some(({ left, right }) => left < gap.left && right > gap.right) &&
        countOf(body, ({ left, right }) => left < gap.left && right > gap.right) <= body.length / 200);
    if (parted) cells.push({ ...word });
    else Object.assign(cell, { text: `${cell.text} ${word.text}`, right: word.right });
  }
  return cells;
}

/** Puts an upper line's headings on those below. One over a group, like "UTC" over "Dep" and "Arr", goes on each. */
function stack(lower: Word[], upper: Word[]): Word[] {
  const flushLeft = upper.every((top) =>
    lower.every((cell) => gapBetween(top, cell) >= 0 || Math.abs(cell.left - top.left) < 1),
  );
  const used = new Set<Word | undefined>();
  const stacked = lower.map((cell) => {
    const twins = lower.filter(({ text }) => text === cell.text);
    const nearest = lowest(upper, (top) => gapBetween(top, cell));
    const group = flushLeft
      ? upper.filter(({ left }) => left < cell.right).at(-1)
      : lowest(upper, (top) => Math.abs(centreOf(top) - centreOf(cell)));
    const top = nearest && gapBetween(nearest, cell) < 0 ? nearest : twins.length > 1 ? group : undefined;
    used.add(top);
    return top ? { ...cell, text: `${top.text} ${cell.text}`.replace('- ', '-') } : cell;
  });
  return [...stacked, ...upper.filter((top) => !used.has(top))].sort((a, b) => a.left - b.left);
}

/** A column reaches as far as the numbers under its heading do, so that a short one beside them is still in it. */
function reachOf(heading: Extent, before: Extent | undefined, after: Extent | undefined, figures: Token[]): Extent {
  let { left, right } = heading;
  for (const figure of figures) {
    if (figure.right <= heading.left || figure.left >= heading.right) continue;
    if (figure.left > (before?.right ?? -Infinity)) left = Math.min(left, figure.left);
    if (figure.right < (after?.left ?? Infinity)) right = Math.max(right, figure.right);
  }
  return { left, right };
}

const PAIRS: [Role, Role][] = [
  ['report', 'release'],
  ['dep', 'arr'],
  ['start', 'end'],
];

/** "Report/Release", "STD - STA". */
const pairNamedBy = (text: string) =>
  PAIRS.find((pair) => pair.every((end) => HEADINGS.some(([role, words]) => role === end && words.test(text))));

/** "STD LT/UTC" names two clocks, in that order. */
function basesNamedBy(text: string, basis: TimeBasis): TimeBasis[] {
  const [utc = -1, , local = -1] = HEADING_BASES.map(([, words]) => text.search(words));
  return utc < 0 || local < 0 ? [basis] : utc < local ? ['utc', 'station'] : ['station', 'utc'];
}

/** Where one column of text lists the sectors with their times, the other columns' times are the whole duty's. */
function aroundListedSectors(columns: Column[], body: Token[]): Column[] | undefined {
  if (!columns.some(({ role }) => role === 'words') || columns.some(({ role }) => role === 'dep')) return undefined;
  let column: Column | undefined;
  const held = groupBy(body, (token) =>
    opensCell(token) ? (column = lowest(columns, (one) => gapBetween(one, token))) : column,
  );
  const count = (one: Column, matches: (token: Token) => unknown) => countOf(held.get(one) ?? [], matches);
  const isClock = ({ time }: Token) => time;
  const places = countOf(body, isThreeLetters);
  const list = columns.find(
    (one) => one.role === 'words' && Math.min(count(one, isThreeLetters), count(one, isClock)) > places * 0.6,
  );
  return (
    list &&
    columns.map((one) => {
      const isLength = one.role === 'duty' && held.get(one)?.every(isTime);
      return {
        ...one,
        role: one === list ? 'duty' : isLength ? 'ignored' : one.role && (DUTY_EDGES[one.role] ?? one.role),
      };
    })
  );
}

/** `body` is a sample of what stands under the headings. */
export function readColumns(lines: TextLine[], body: Token[]): Column[] {
  const cells = lines.map((line, index) => splitHeadings(line, index > 0, body)).reduceRight(stack);
  const columns: Column[] = [];
  const figures = body.filter(({ kind }) => kind === 'number' || kind === 'flight');
  for (const [index, cell] of cells.entries()) {
    const basis = basisOf(cell);
    // A bare "UTC" repeats the column before it.
    const before = basis && columns.at(-1)?.role;
    const role = roleOf(cell) ?? (/^(?:report|dep|arr|release)$/.test(before ?? '') ? before : undefined);
    const text = fold(cell.text);
    const named = /\W/.test(text) ? pairNamedBy(text) : undefined;
    const stacked = named !== undefined && !lines.some((line) => line.text.includes(text));
    const { left, right } = reachOf(cell, cells[index - 1], cells[index + 1], figures);
    columns.push({
      left,
      right,
      role: named ? undefined : role,
      bases: basis ? basesNamedBy(text, basis) : [],
      pair: named ?? lookUp(SPAN_HEADINGS, text),
      stacked,
    });
  }
  // With no column of their own, the times must be among the words.
  const hasTimes =
    columns.some(({ role, pair }) => role === 'dep' || role === 'start' || (pair && !role)) ||
    cells.some(({ text }) => /times/i.test(text));
  return (
    aroundListedSectors(columns, body) ??
    columns.map((column) => (column.role === 'words' && !hasTimes ? { ...column, role: undefined } : column))
  );
}

/** The heading over the first of a cell's tokens that has one. Right-aligned text can start far from its heading. */
function headingOverCell(tokens: Token[], start: number, candidates: (Column | undefined)[]): Column | undefined {
  for (let at = start + 1, token = tokens[at]; token && !opensCell(token); token = tokens[++at])
    for (const column of candidates) if (column && gapBetween(column, token) < 0) return column;
  return undefined;
}

function roleIn({ role, pair, stacked }: Column, tokens: Token[], at: number, isSecondLine: () => boolean) {
  const [before, token, next] = [tokens[at - 1], tokens[at], tokens[at + 1]];
  if (!pair || !token || !(token.time ?? (!role && isThreeLetters(token)))) return role;
  const arePair = (first?: Token, second?: Token) =>
    first && second && !opensCell(second) && first.kind === second.kind && (!role || second.before.includes('-'));
  if (arePair(before, token)) return pair[1];
  if (arePair(token, next)) return pair[0];
  return stacked ? pair[Number(isSecondLine())] : role;
}

/** Gives each token its column's role, and each time its column's clock. */
export function applyColumns(tokens: Token[], columns: Column[], codes: CodeBook): Token[] {
  const isSecondLine = () =>
    !tokens.some(
      (token) =>
        token.kind === 'date' ||
        (isFlightNumber(token) && !token.time) ||
        (codes(token.text).type && token.text === token.printed),
    );
  let column: Column | undefined;
  let index = 0;
  const gapTo = (candidate: Column | undefined, token: Token) => (candidate ? gapBetween(candidate, token) : Infinity);
  return tokens.map((token, at) => {
    while (gapTo(columns[index + 1], token) < gapTo(columns[index], token)) index++;
    const nearest = columns[index];
    const { time } = token;
    const isUnder = gapTo(nearest, token) < 0;
    // Text that runs past its heading stays in its column, and so does the end of a range.
    if (opensCell(token))
      column = isUnder || time ? nearest : (headingOverCell(tokens, at, [nearest, columns[index + 1]]) ?? nearest);
    else if (isUnder && !(time && tokens[at - 1]?.time && token.before.includes('-'))) column = nearest;
    const basis =
      !time || column?.role === 'date'
        ? undefined
        : column?.bases.at(time && tokens[at - 1]?.time && !opensCell(token) ? -1 : 0);
    return tagged(
      token,
      column?.pair ? roleIn(column, tokens, at, isSecondLine) : column?.role,
      token.day,
      time && basis && !time.basis ? { ...time, basis } : time,
    );
  });
}

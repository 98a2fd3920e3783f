// Cells of two lines, whose second line says something that its row must not lose.
import { lowest } from '../../lists';
import { gapBetween } from '../../pdf';
import type { CodeBook } from '../codes';
import { isTimeRole } from '../duties/rowTimes';
import type { Weekdays } from '../languages';
import { countOf, isFlightNumber, isThreeLetters, opensCell, type Token } from '../tokens';
import type { ShapeContext } from './shape';
import type { TableLine } from './table';

/** In font sizes: how far apart the lines of one cell may be. */
const CELL_REACH = 2;

const apart = (one: TableLine, other: TableLine) => Math.abs(one.y - other.y);

const linesNear = (lines: TableLine[], line: TableLine, index: number) =>
  lines
    .slice(Math.max(index - 2, 0), index + 3)
    .filter((other) => other !== line && other.sheet === line.sheet && apart(line, other) < CELL_REACH * other.size);

const datesATime = ({ kind, role }: Token) => kind === 'date' && isTimeRole(role);

/** Where a time's date stands over or under it, makes one line of the row, with each date before its time. */
function joinDatesToTimes(line: TableLine, near: TableLine[]): void {
  const dates = line.tokens.filter(datesATime);
  const timeAt = (date: Token, { tokens }: TableLine) =>
    tokens.find((token) => token.time && gapBetween(token, date) < 0);
  const timed = lowest(
    near.filter((other) => !other.tokens.some(datesATime) && dates.every((date) => timeAt(date, other))),
    (other) => apart(line, other),
  );
  if (!timed || line.tokens.some(({ time, role }) => time && isTimeRole(role))) return;
  const row = [line, ...near.filter(({ y }) => (y - line.y) * (y - timed.y) <= 0)];
  const place = (token: Token) => (dates.includes(token) ? (timeAt(token, timed) ?? token) : token).left;
  line.tokens = row.flatMap((one) => one.tokens).sort((a, b) => place(a) - place(b));
  for (const other of row.slice(1)) other.tokens = [];
}

/** "Deadhead" on a line with no sector belongs to the nearest one. Midway between two, it puts both in doubt. */
function moveDeadheadMark(line: TableLine, mark: Token, near: TableLine[], codes: CodeBook): void {
  const others = line.tokens.filter((token) => token !== mark);
  const explains = ({ kind, text }: Token) =>
    kind === 'deadhead' || kind === 'mark' || codes(text).deadhead || codes(text).known;
  if (others.some((token) => token.time ?? (isFlightNumber(token) || explains(token)))) return;
  if (countOf(others, (token) => isThreeLetters(token) && token.text === token.printed) > 1) return;
  const [owner, rival] = near
    .filter(({ tokens }) => tokens.some(isFlightNumber))
    .sort((a, b) => Math.round(apart(line, a) - apart(line, b)));
  if (!owner) return;
  line.tokens = others;
  owner.tokens = [...owner.tokens, mark];
  if (!rival || apart(line, rival) > apart(line, owner) + 1 || rival.tokens.some(({ kind }) => kind === 'date')) return;
  for (const one of [owner, rival])
    one.tokens = [...one.tokens, { ...mark, kind: 'mark', text: '?', role: 'deadhead' }];
}

/** Where each date stands under its weekday, the day starts at the weekday. */
function raiseDates(lines: TableLine[], weekdays: Weekdays): void {
  const isLoneWeekday = ({ tokens: [first, second] }: TableLine) =>
    weekdays.has(first?.text ?? '') && (!second || (opensCell(second) && !second.date));
  const first = lines.find((line) => line.tokens[0]?.date ?? isLoneWeekday(line));
  if (!first || !isLoneWeekday(first)) return;
  lines.forEach((line, index) => {
    const below = lines[index + 1];
    const [weekday, date] = [line.tokens[0], below?.tokens[0]];
    if (!below || !weekday || !date?.date || !isLoneWeekday(line) || gapBetween(weekday, date) > 0) return;
    line.tokens = [weekday, date, ...line.tokens.slice(1)];
    below.tokens = below.tokens.slice(1);
  });
}

export function mendTallCells(lines: TableLine[], { codes, weekdays }: ShapeContext): TableLine[] {
  raiseDates(lines, weekdays);
  lines.forEach((line, index) => {
    if (countOf(line.tokens, datesATime) > 1) joinDatesToTimes(line, linesNear(lines, line, index));
    const mark = line.tokens.find(({ kind, role }) => kind === 'deadhead' && role !== 'ignored');
    if (mark && (opensCell(mark) || line.tokens.length <= 3))
      moveDeadheadMark(line, mark, linesNear(lines, line, index), codes);
  });
  return lines.filter(({ tokens }) => tokens.length > 0);
}

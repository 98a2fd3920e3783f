import { daysBetween } from '../../time';
import type { CodeBook } from '../codes';
import type { SettledDate } from '../dates';
import type { Row } from '../shapes/shape';
import { countOf, type Token } from '../tokens';
import { AIRCRAFT_TYPE, NOT_A_DUTY } from '../vocabulary';
import { partsOf, type Parts } from './parts';
import { isEnding, isRemark } from './rowTimes';

const MOST_TOKENS = 60;

/** An arrow before its first time, and not between its airports: "~ 02:16", or "→ JFK 06:10". */
export function followsArrow({ row: { tokens }, times, places }: Parts): boolean {
  const arrow = tokens.findIndex(({ kind }) => kind === 'arrow');
  if (arrow < 0 || !times[0] || tokens.indexOf(times[0].token) < arrow) return false;
  return places.length < 2 || (tokens[arrow + 1] === times[0].token && times.length === 1);
}

const hasEnd = ({ times }: Parts) =>
  times.some(({ role }) => role === 'arr' || role === 'end') ||
  countOf(times, ({ role }) => !role || role === 'dep' || role === 'start') >=
    (times.some(({ basis }) => basis !== times[0]?.basis) ? 4 : 2);

/** Before the columns are named, a trip id or an aircraft type may pass for the first row's flight number. */
const sharesNumber = (first: Parts, second: Parts) =>
  second.row.tokens.every(
    (token) =>
      (token !== second.number.at(-1) &&
        (token.kind !== 'flight' || isRemark(token) || AIRCRAFT_TYPE.test(token.text))) ||
      first.row.tokens.some(({ text }) => text === token.text),
  );

const routeOf = ({ places }: Parts) => `${places[0]?.text}${places[1]?.text}`;
const clocksOf = ({ times }: Parts) => times.map(({ minutes }) => minutes).join();

const codeOf = ({ row, places }: Parts, codes: CodeBook): Token | undefined =>
  row.tokens.find(
    (token) => !isRemark(token) && (codes(token.text).known || (token.kind === 'word' && !places.includes(token))),
  );

/** Whether a row finishes the one before it: over midnight, or on the next line of a card. */
function finishes(first: Parts, second: Parts, daysApart: number, codes: CodeBook): boolean {
  const [code, ownCode] = [codeOf(first, codes), codeOf(second, codes)];
  if (
    ownCode &&
    ownCode.text !== code?.text &&
    (codes(ownCode.text).known || !first.flightNo || !(second.flightNo || isEnding(second.times[0]?.role)))
  )
    return false;
  const starts = second.times.some(({ role }) => role === 'dep' || role === 'start' || role === 'report');
  if (starts && first.times.some(({ role }) => role !== 'report')) return false;

  const flies = first.flightNo ?? first.row.tokens.find(({ kind }) => kind === 'deadhead');
  if (flies && !codes(code?.text ?? '').known) {
    if (second.times.length > 0 && second.times.every(({ role }) => role === 'release' || role === 'report'))
      return false;
    const repeated =
      daysApart > 0 &&
      second.flightNo &&
      routeOf(first) === routeOf(second) &&
      first.times.length + second.times.length <= 6;
    return (
      Boolean(repeated) ||
      (second.times.length > 0 && !hasEnd(first)) ||
      (second.places.length > 0 && first.places.length < 2 && (second.times.length > 0 || daysApart === 0))
    );
  }
  if (
    second.times.length === 0 ||
    hasEnd(first) ||
    first.times.some(({ role, labelled }) => role === 'release' || (labelled && !code))
  )
    return false;
  if (followsArrow(second)) return first.times.length > 0;
  return (
    code !== undefined &&
    (first.times.length > 0
      ? second.times.every(({ role }) => isEnding(role))
      : daysApart === 0 && !ownCode && second.places.length < 2 && second.times.length > 1)
  );
}

/** Reads each row's parts, joining the two halves of a duty that is printed on two rows. */
export function joinHalves(rows: Row[], dates: SettledDate[], codes: CodeBook): Parts[] {
  const joined: Parts[] = [];
  for (const row of rows) {
    const parts = partsOf(row, dates, codes);
    const lead = row.tokens.findIndex((token) => !isRemark(token));
    const isAside = NOT_A_DUTY.test(
      row.tokens
        .slice(Math.max(lead, 0), lead + 4)
        .map(({ text }) => text)
        .join(' '),
    );
    const holdsDuty =
      (parts.flightNo && parts.places.length > 1 && parts.times.length > 1) ||
      parts.times.some(({ role, labelled }) => labelled && (role === 'report' || role === 'release'));
    if (isAside && !holdsDuty && !codes(row.tokens[lead]?.text ?? '').type) continue;

    const first = joined.at(-1);
    const unrelated =
      !first ||
      first.row.tokens.length > MOST_TOKENS ||
      (parts.flightNo && !sharesNumber(first, parts)) ||
      parts.times.length + parts.places.length === 0;
    const [from, to] = [first?.row, row].map((one) => dates[one?.tokens[0]?.day ?? -1]?.date);
    const daysApart = unrelated || !from || !to ? -1 : from === to ? 0 : daysBetween(from, to);
    // A calendar may print a night flight in full on both of its days.
    if (
      first &&
      daysApart === 1 &&
      parts.flightNo &&
      parts.places[0]?.text !== parts.places[1]?.text &&
      parts.places.length > 1 &&
      routeOf(first) === routeOf(parts) &&
      clocksOf(first) === clocksOf(parts)
    )
      continue;
    if (!first || daysApart < 0 || daysApart > 2 || !finishes(first, parts, daysApart, codes)) {
      joined.push(parts);
      continue;
    }
    const repeats = (token: Token) =>
      parts.number.includes(token) ||
      (token.kind === 'word' &&
        (first.places.length > 1 || parts.places.length > 1 || !first.flightNo) &&
        first.row.tokens.some(({ text }) => text === token.text));
    const tokens = [...first.row.tokens, ...row.tokens.filter((token) => !repeats(token))];
    joined[joined.length - 1] = partsOf({ ...first.row, tokens }, dates, codes);
  }
  return joined;
}

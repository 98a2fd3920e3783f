import { gapBetween, textOf } from '../../pdf';
import { DAY } from '../../time';
import type { CodeBook } from '../codes';
import type { SettledDate } from '../dates';
import { midnightOf } from '../flightTime';
import type { Row } from '../shapes/shape';
import { countOf, isTime, type Token } from '../tokens';
import {
  AIRCRAFT_TYPE,
  DAILY_TOTAL,
  FLIGHT_WORDS,
  GROUND_TRANSFER,
  HOTEL_WORDS,
  NO_TICK,
  NOT_A_DUTY,
} from '../vocabulary';
import { partsOf, type Parts } from './parts';
import { isEnding, isRemark, isTimeRole } from './rowTimes';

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
      ((token !== second.number.at(-1) ||
        (second.row.undated && AIRCRAFT_TYPE.test(token.text) && second.places.length < 2)) &&
        (token.kind !== 'flight' || isRemark(token) || AIRCRAFT_TYPE.test(token.text))) ||
      first.row.tokens.some(({ text }) => text === token.text),
  );

const routeOf = ({ places }: Parts) => `${places[0]?.text}${places[1]?.text}`;
const clocksOf = ({ times }: Parts) => times.map(({ minutes }) => minutes).join();

function codeOf({ row, places }: Parts, codes: CodeBook): Token | undefined {
  const own = row.tokens.filter(
    (token) => !isRemark(token) && !token.time && !NO_TICK.test(token.text) && !FLIGHT_WORDS.test(token.text),
  );
  return (
    own.find(({ text }) => codes(text).known) ?? own.find((token) => token.kind === 'word' && !places.includes(token))
  );
}

/** Whether a row finishes the one before it: over midnight, or on the next line of a card. */
function finishes(first: Parts, second: Parts, daysApart: number, codes: CodeBook): boolean {
  if (hasEnd(first) && !second.flightNo && (first.places.length > 1 || !first.flightNo)) return false;
  const [code, ownCode] = [codeOf(first, codes), codeOf(second, codes)];
  // A card's labels and a city's name are words too, so only a code or a day of its own makes another duty.
  if (
    ownCode &&
    ownCode.text !== code?.text &&
    (codes(ownCode.text).known ||
      !first.flightNo ||
      !(
        second.flightNo ||
        isEnding(second.times[0]?.role) ||
        (second.times.length < 2 && (second.row.undated || ownCode.text !== ownCode.printed))
      ))
  )
    return false;
  const starts = second.times.some(({ role }) => role === 'dep' || role === 'start' || role === 'report');
  if (starts && first.times.some(({ role }) => role !== 'report')) return false;

  const flies = first.flightNo ?? first.row.tokens.find(({ kind }) => kind === 'deadhead');
  if (flies && !codes(code?.text ?? '')[second.flightNo ? 'type' : 'known']) {
    if (second.times.length > 0 && second.times.every(({ role }) => role === 'release' || role === 'report'))
      return false;
    if (
      second.flightNo &&
      first.places[1] &&
      second.places[1] &&
      second.places[0]?.text !== second.places[1].text &&
      routeOf(first) !== routeOf(second)
    )
      return false;
    const repeated = daysApart > 0 && second.flightNo && first.times.length > 0 && routeOf(first) === routeOf(second);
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
      : daysApart === 0 &&
        !ownCode &&
        second.places.length < 2 &&
        (second.times.length > 1 || second.times[0]?.role === 'start'))
  );
}

/** A hotel, a pick-up or a note on a duty, unless the row holds a sector, a report or a release as well. */
function isAside({ row: { tokens, loose }, flightNo, places, times }: Parts, codes: CodeBook): boolean {
  if (flightNo && places.length > 1 && times.length > 1) return false;
  if (
    times.some(({ role, labelled }) => (labelled || tokens.length === 1) && (role === 'report' || role === 'release'))
  )
    return false;
  const own = tokens.filter((token) => !isRemark(token));
  const sumsUp =
    times.some(({ role, labelled }) => labelled && role === 'block') &&
    !times.some(({ role, labelled }) => labelled && isTimeRole(role));
  if (sumsUp && loose && DAILY_TOTAL.test(tokens[0]?.text ?? '') && !times[1]?.token.before.includes('-')) return true;
  // A ride that reaches no other airport goes to or from the hotel.
  if (!flightNo && GROUND_TRANSFER.test(own[0]?.text ?? ''))
    return places.every(({ text }) => text === places[0]?.text);
  return (
    NOT_A_DUTY.test(textOf(own.length > 0 ? own : tokens)) &&
    !codes(own[0]?.text ?? '').type &&
    !/^(?:standby|reserve)$/.test(codes(own[1]?.text ?? '').type ?? '')
  );
}

/** How many days after the first row the second stands, if the two could be one duty at all. */
function daysApartOf(first: Parts, second: Parts, dates: SettledDate[]): number | undefined {
  if (first.row.tokens.length > MOST_TOKENS || (second.flightNo && !sharesNumber(first, second))) return undefined;
  const from = dates[first.row.tokens[0]?.day ?? -1]?.date;
  const to = dates[second.row.tokens[0]?.day ?? -1]?.date;
  if (!from || !to || to < from || second.times.length + second.places.length === 0) return undefined;
  const days = from === to ? 0 : (midnightOf(to) - midnightOf(from)) / DAY;
  return days <= 2 ? days : undefined;
}

/** A calendar may print a night flight in full on both of its days. */
const isReprint = (first: Parts, second: Parts) =>
  second.flightNo &&
  second.places[1] &&
  second.places[0]?.text !== second.places[1].text &&
  routeOf(first) === routeOf(second) &&
  clocksOf(first) === clocksOf(second) &&
  second.times.length > 1;

/** A line of nothing but the times above it, on another clock. */
const isOtherClock = (first: Parts, { row, times }: Parts) =>
  row.undated &&
  times.length === row.tokens.length &&
  times.length <= first.times.length &&
  times.every(
    ({ basis, token }) =>
      basis &&
      first.times.some(
        (time) =>
          time.basis !== basis &&
          (time.minutes - (token.time?.minutes ?? 0)) % 15 === 0 &&
          gapBetween(time.token, token) < 0,
      ),
  );

/** A trip sheet's release is followed by the layover's length, hotel and telephone number, which can look like a sector. */
function withoutLayover(row: Row): Row {
  const { tokens } = row;
  if (tokens[0]?.names !== 'release' || !tokens[1]?.time || tokens.some(({ names }) => names === 'report')) return row;
  const end = tokens.findIndex(({ time }, index) => index > 0 && !time);
  return end > 0 && HOTEL_WORDS.test(textOf(tokens)) ? { ...row, tokens: tokens.slice(0, end) } : row;
}

/** In a log of events, the label follows its time: "06:00 Check-in". */
function withLabelFirst(row: Row): Row {
  const { tokens } = row;
  const at = tokens.findIndex((token) => isTimeRole(token.names) && !isRemark(token));
  const label = at > 0 ? tokens[at] : undefined;
  const time = label ? tokens.findIndex((token) => token.kind === 'time') : -1;
  if (!label || time < 0 || time > at || countOf(tokens, isTime) > 1) return row;
  return { ...row, tokens: [...tokens.slice(0, time), label, ...tokens.slice(time, at), ...tokens.slice(at + 1)] };
}

/** An agenda prints a range of times above what happens then. */
const timesIt = ({ row: { tokens }, times }: Parts, second: Parts) =>
  times.length === 2 &&
  tokens.length === 2 &&
  times[1]?.token.before.includes('-') &&
  second.times.length === 0 &&
  second.row.tokens[0]?.day === tokens[0]?.day;

function joinedTokens(first: Parts, second: Parts): Token[] {
  // Where each half names one airport, the same one twice is a return to the origin.
  const mayRepeatWords = first.places.length > 1 || second.places.length > 1 || !first.flightNo;
  const isNew = (token: Token) =>
    !second.number.includes(token) &&
    !(mayRepeatWords && token.kind === 'word' && first.row.tokens.some(({ text }) => text === token.text));
  return [...first.row.tokens, ...second.row.tokens.filter(isNew)];
}

/** Reads each row's parts, joining the two halves of a duty that is printed on two rows. */
export function joinHalves(rows: Row[], dates: SettledDate[], codes: CodeBook): Parts[] {
  const joined: Parts[] = [];
  for (const row of rows) {
    const parts = partsOf(withoutLayover(withLabelFirst(row)), dates, codes);
    if (isAside(parts, codes)) continue;
    const first = joined.at(-1);
    const daysApart = first && daysApartOf(first, parts, dates);
    if (first && (daysApart === 1 ? isReprint(first, parts) : daysApart === 0 && isOtherClock(first, parts))) continue;
    if (first && daysApart !== undefined && finishes(first, parts, daysApart, codes))
      joined[joined.length - 1] = partsOf({ ...first.row, tokens: joinedTokens(first, parts) }, dates, codes);
    else if (first && timesIt(first, parts))
      joined[joined.length - 1] = partsOf({ ...first.row, tokens: [...row.tokens, ...first.row.tokens] }, dates, codes);
    else joined.push(parts);
  }
  return joined;
}

import type { CodeBook } from '../codes';
import type { SettledDate } from '../dates';
import { airportZone } from '../flightTime';
import type { Row } from '../shapes/shape';
import { countOf, isThreeLetters, opensCell, type Token } from '../tokens';
import { AIRCRAFT_TYPE, CABIN_CLASS, DUTY_WORDS, FLIGHT_WORDS, lookUp, NO_TICK, type Role } from '../vocabulary';
import { mayBeGluedReport } from './gluedReports';
import { isEnding, isRemark, isTimeRole, readTimes, type RowTime } from './rowTimes';

/** What a row is made of, before it is known what it means. */
export interface Parts {
  row: Row;
  /** The tokens of the flight number. */
  number: Token[];
  flightNo: string | undefined;
  /** The likeliest airports, origin first. */
  places: Token[];
  times: RowTime[];
  /** A range among the remarks of a row that has no other times. */
  remarkedTimes?: RowTime[];
}

const CARRIER = /^(?:[A-Z][A-Z\d]|\d[A-Z])$/;

/** The carrier printed before a number. Three letters could be an airport, so the route must be there without them. */
function carrierBefore(tokens: Token[], index: number, codes: CodeBook): Token | undefined {
  const before = tokens[index - 1];
  const number = tokens[index];
  if (!before || number?.kind !== 'number' || before.kind !== 'word') return undefined;
  if (opensCell(number) && number.role === 'ignored' && isTimeRole(before.role)) return undefined;
  const { known, deadhead } = codes(before.text);
  if (known || deadhead || (opensCell(number) && NO_TICK.test(before.text)) || FLIGHT_WORDS.test(before.text))
    return undefined;
  if (CARRIER.test(before.text))
    return opensCell(number) && number.role === 'flight' && isRemark(before) ? undefined : before;
  const inPlaceColumn = isTimeRole(before.role) || /[-/]/.test(before.before);
  return isThreeLetters(before) &&
    !inPlaceColumn &&
    !opensCell(number) &&
    tokens.findIndex(isThreeLetters) === index - 1 &&
    countOf(tokens, isThreeLetters) > 2 &&
    countOf(tokens, ({ text }) => text === before.text) === 1
    ? before
    : undefined;
}

/** How unlike a flight number a candidate is: it could also be a time, an aircraft type or a trip's id. */
function oddness({ kind, text, time }: Token, column: Role | undefined, hasCarrier: boolean, isFirst: boolean): number {
  const place = column === 'flight' ? -9 : column === 'words' ? (/^[A-Z]\d/.test(text) ? 6 : 4) : 0;
  if (hasCarrier) return place - 0.1;
  return place + (kind === 'flight' ? 0 : time ? 1.5 : 1) + (AIRCRAFT_TYPE.test(text) ? (isFirst ? 0.4 : 2) : 0);
}

/** Four bare digits count only if the row has times enough without them. */
function findFlightNumber(tokens: Token[], codes: CodeBook): Token[] {
  const spareDigits =
    tokens.some(({ kind, text }) => kind === 'time' && /\d\D\d\d/.test(text)) ||
    ((countOf(tokens, ({ time }) => time) > 2 || tokens.some(({ time, role }) => time && isTimeRole(role))) &&
      tokens.some((token) => isThreeLetters(token) && !codes(token.text).known));
  let number: Token[] = [];
  let least = Infinity;
  tokens.forEach((token, index) => {
    const { kind, role, text, time } = token;
    if ((kind !== 'flight' && kind !== 'number') || codes(text).known) return;
    const carrier = carrierBefore(tokens, index, codes);
    const column = carrier && role !== 'flight' && (role !== 'duty' || !isRemark(carrier)) ? carrier.role : role;
    if (column === 'ignored' || column === 'block' || (time && tokens[index - 1]?.kind === 'label')) return;
    if (kind === 'number' && !carrier && column !== 'flight' && (isTimeRole(column) || (time && !spareDigits))) return;
    const cost = oddness(token, column, carrier !== undefined, index === 0) + (mayBeGluedReport(token) ? 0.2 : 0);
    if (cost >= least) return;
    least = cost;
    number = carrier ? [carrier, token] : [token];
    const suffix = tokens[index + 1];
    if (
      suffix?.before === ' ' &&
      /^[A-Z]$/.test(suffix.printed) &&
      !CABIN_CLASS.test(suffix.text) &&
      suffix.role === role &&
      !codes(suffix.text).deadhead
    )
      number.push(suffix);
  });
  return number;
}

/** Many codes and words are also airports, so with more than two candidates the least likely go first. */
function findPlaces(tokens: Token[], numbered: boolean, codes: CodeBook): Token[] {
  let candidates = tokens.filter(
    (token) => isThreeLetters(token) && token.role !== 'ignored' && token.text !== 'FLT' && token.text !== 'OPR',
  );
  // Beside a code in capitals, "The" and "Rio" are words. Beside one under From or To, so is another column's code.
  if (
    candidates.some(({ text, printed }) => text !== printed) &&
    candidates.some(({ text, printed }) => text === printed)
  )
    candidates = candidates.filter(
      ({ printed, before, role }) =>
        !/^[A-Z][^A-Z]/.test(printed) || before.includes('-') || (numbered && isTimeRole(role)),
    );
  if (candidates.some(({ role }) => isTimeRole(role)))
    candidates = candidates.filter(({ role, text }) => role !== 'duty' || airportZone(text));
  if (candidates.length < 2) return (numbered && splitJoinedRoute(tokens)) || candidates;
  if (candidates.length === 2 && !isEnding(candidates[0]?.role) && !/dep|start/.test(candidates[1]?.role ?? ''))
    return candidates;
  const capitals = candidates.filter(({ text, printed }) => text === printed);
  if (capitals.length >= 2) candidates = capitals;
  // "NEW YORK (JFK)".
  const bracketed = candidates.filter(({ before }) => before.endsWith('('));
  if (bracketed.length >= 2) candidates = bracketed;
  const from = candidates.find(({ role }) => role === 'dep' || role === 'start');
  const to = candidates.find(({ role }) => role === 'arr' || role === 'end');
  if (from && to) return [from, to];
  if (from || to) candidates = candidates.filter((token) => !isRemark(token) || token.text === token.printed);
  const tests = [
    (token: Token) => !isRemark(token),

    (token: Token) =>
      [token, tokens[tokens.indexOf(token) + 1]].some((end) => end && isThreeLetters(end) && /[-/]/.test(end.before)),
    ({ text }: Token) => airportZone(text),
    ({ text }: Token) => !codes(text).known && !codes(text).deadhead && !FLIGHT_WORDS.test(text),
  ];
  for (const isLikely of tests) {
    const likely = candidates.length > 2 ? candidates.filter(isLikely) : candidates;
    if (likely.length >= 2) candidates = likely;
  }
  const others = candidates.filter((token) => token !== from && token !== to);
  return from ? [from, ...others] : to && others[0] && others[0].role !== to.role ? [others[0], to] : candidates;
}

/** "LHRJFK". */
function splitJoinedRoute(tokens: Token[]): Token[] | undefined {
  const route = tokens.find(
    ({ printed, kind, role }) =>
      printed.length === 6 &&
      kind === 'word' &&
      !isRemark({ role }) &&
      !lookUp(DUTY_WORDS, printed) &&
      airportZone(printed.slice(0, 3)) &&
      airportZone(printed.slice(3)),
  );
  return route && [route.text.slice(0, 3), route.text.slice(3)].map((text) => ({ ...route, text }));
}

export function partsOf(row: Row, dates: SettledDate[], codes: CodeBook): Parts {
  const number = findFlightNumber(row.tokens, codes);
  const rest = number.length > 0 ? row.tokens.filter((token) => !number.includes(token)) : row.tokens;
  const times = readTimes(rest, dates);
  const rangeEnd = times.length > 0 ? -1 : rest.findIndex(({ time }, index) => time && rest[index - 1]?.time);
  return {
    row,
    number,
    flightNo: number.length > 1 ? number.map(({ text }) => text).join('') : number[0]?.text,
    places: findPlaces(rest, number.length > 0 && times.length > 0, codes),
    times,
    remarkedTimes:
      rangeEnd > 0
        ? readTimes(
            rest.slice(rangeEnd - 1, rangeEnd + 1).map((token) => ({ ...token, role: undefined })),
            dates,
          )
        : undefined,
  };
}

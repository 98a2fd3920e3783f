import type { CodeBook } from '../codes';
import { airportZone } from '../flightTime';
import { countOf, isThreeLetters, isTime, opensCell, type Token } from '../tokens';
import { AIRCRAFT_TYPE, DAILY_TOTAL } from '../vocabulary';
import type { Row } from './shape';

interface Run {
  kind: 'sector' | 'ground' | 'labelled' | 'time';
  tokens: Token[];
}

/** No row is this long, so a longer run is junk and is cut. */
const LONGEST_RUN = 16;

const isNumber = (token: Token | undefined) => token?.kind === 'number' || token?.kind === 'flight';
const isAirport = (token: Token | undefined) => token !== undefined && isThreeLetters(token);

/** Where no time has a colon, four digits are a time unless they stand where this roster puts its flight numbers. */
function findCompactTimes(stream: Token[], codes: CodeBook): Token[] {
  if (countOf(stream, isTime) > countOf(stream, ({ kind, time }) => kind === 'number' && time)) return stream;
  const plain = stream.filter(({ kind }) => kind !== 'deadhead' && kind !== 'mark');
  const airportAt = (index: number, day: number) => isAirport(plain[index]) && plain[index]?.day === day;
  const sample = plain.findIndex(
    ({ kind, time, day }, index) =>
      kind === 'number' && !time && (airportAt(index + 1, day) || airportAt(index + 2, day)),
  );
  const reach = isAirport(plain[sample + 1]) ? 1 : 2;
  const numbers = new Set<Token>();
  let airports = 0;
  plain.forEach((token, index) => {
    const opensRoute =
      airports % 2 === 0 && airportAt(index + reach, token.day) && !isAirport(plain[index + reach - 1]);
    if (sample >= 0 && opensRoute && [1, 2, 3].some((ahead) => airportAt(index + reach + ahead, token.day)))
      numbers.add(token);
    airports =
      token.day === plain[index + 1]?.day ? airports + Number(isAirport(token) && !codes(token.text).known) : 0;
  });
  return stream.map((token) => (token.time && !numbers.has(token) ? { ...token, kind: 'time' } : token));
}

/** Indicators, aircraft types and the star of an extra day off say nothing about when a duty is. */
function isAside(token: Token, index: number, stream: Token[], codes: CodeBook): boolean {
  const [before, next] = [stream[index - 1], stream[index + 1]];
  const opensDay = before?.day !== token.day;
  if (token.kind === 'mark') return opensDay || token.text.length > 1 || codes(next?.text ?? '').type === 'off';
  if (token.kind === 'word' && token.text.length === 1)
    return codes(token.text).known && !(opensDay && codes(token.text).type) && !isTime(next);
  return isNumber(token) && !opensDay && AIRCRAFT_TYPE.test(token.text) && !leadsRoute(token, next, stream[index + 2]);
}

/** Flight 320 is followed by its route, and an Airbus 320 is not. */
function leadsRoute({ day }: Token, next: Token | undefined, afterNext: Token | undefined): boolean {
  if (next?.day !== day) return false;
  if (isTime(next)) return afterNext?.day === day && /^(?:word|mark|arrow)$/.test(afterNext.kind);
  return isAirport(next) || next.kind === 'mark' || (next.kind === 'deadhead' && !opensCell(next));
}

/** "DH" alone between two sectors could belong to either. Where it stands first in a duty shows the roster's habit. */
const deadheadsLead = (stream: Token[]) =>
  stream.some(
    ({ kind, day }, index) =>
      kind === 'deadhead' &&
      isNumber(stream[index + 1]) &&
      !stream.slice(Math.max(0, index - 3), index).some((token) => token.day === day && isAirport(token)),
  );

function accepts({ kind, tokens }: Run, token: Token, next: Token | undefined, codes: CodeBook): boolean {
  const times = countOf(tokens, isTime);
  const sameLine = !opensCell(token);
  switch (kind) {
    case 'sector': {
      const places = countOf(tokens, (one) => one.kind === 'word' && !codes(one.text).deadhead);
      if (isTime(token)) return times < 2;
      if (isNumber(token)) return times + places === 0 && !tokens.some(isNumber);
      if (token.kind === 'mark') return places < 2;
      if (token.kind === 'label') return times < 2 && (token.names === 'dep' || token.names === 'arr');
      if (token.kind === 'deadhead' || (places >= 2 && codes(token.text).deadhead))
        return times < 2 || !next || opensCell(next) || !isNumber(next);
      return places < 2 && (times < 2 || isThreeLetters(token));
    }
    case 'ground':
      if (token.kind === 'word')
        return (
          sameLine ||
          (times === 0 && token.text !== token.printed) ||
          (airportZone(token.text) !== undefined && !codes(token.text).known && !isAirport(next))
        );
      // A single time before a flight is that flight's report.
      return isTime(token) && (times === 1 || (times === 0 && !isNumber(next)));
    case 'labelled':
      return isTime(token)
        ? times === 0 || (sameLine && !isNumber(next))
        : token.kind === 'word' && (sameLine || (times === 0 && !codes(token.text).known));
    case 'time':
      return false;
  }
}

function kindStartedBy(token: Token, next: Token | undefined, codes: CodeBook): Run['kind'] {
  if (token.kind === 'label' || (DAILY_TOTAL.test(token.text) && isTime(next) && !codes(token.text).type))
    return 'labelled';
  if (isTime(token)) return 'time';
  if (codes(token.text).known) return 'ground';
  return token.kind !== 'word' ||
    codes(token.text).deadhead ||
    (isAirport(token) && isAirport(next) && token.text === token.printed)
    ? 'sector'
    : 'ground';
}

/** A narrow column wraps a long flight number: after its prefix, or before its last digits. */
function unwrapNumber({ tokens: [head, second] }: Run, tail: Token, codes: CodeBook): Token | undefined {
  if (!head || second || tail.kind !== 'number' || codes(head.text).known || head.kind === 'deadhead') return undefined;
  const text = head.text + tail.text;
  return /^(?:[A-Z]{2,3}|[A-Z]\d|\d[A-Z])\d{1,4}[A-Z]?$/.test(text)
    ? { ...head, kind: 'flight', text, printed: text }
    : undefined;
}

/** Cuts tokens that have no rows of their own into rows. Arrows let one run on into the next day. */
export function splitStream(source: Token[], codes: CodeBook): Row[] {
  const joinedDays = new Set<number>();
  source.forEach(({ kind, day }, index) => {
    if (kind === 'arrow' && source[index - 1]?.day !== day) joinedDays.add(day);
    else if (
      kind === 'arrow' &&
      !source.slice(index + 1, index + 3).some((next) => next.day === day && next.text.length > 1)
    )
      joinedDays.add(day + 1);
  });
  const stream = findCompactTimes(source, codes).filter(
    (token, index, all) => token.kind !== 'arrow' && !isAside(token, index, all, codes),
  );

  const leading = deadheadsLead(stream);
  const runs: Run[] = [];
  stream.forEach((token, index) => {
    const run = runs.at(-1);
    const next = stream[index + 1];
    // A sector that has left but not landed goes on in the next column, with an arrow or without.
    const inFlight = run?.kind === 'sector' && countOf(run.tokens, isTime) === 1 && !codes(token.text).known;
    const goesOn =
      run &&
      run.tokens.length < LONGEST_RUN &&
      (stream[index - 1]?.day === token.day || joinedDays.has(token.day) || inFlight);
    const number = goesOn && unwrapNumber(run, token, codes);
    const carriedIn = index === 0 && joinedDays.has(token.day) && isAirport(token) && !codes(token.text).known;
    if (number) runs.splice(-1, 1, { kind: 'sector', tokens: [number] });
    else if (goesOn && !(leading && token.kind === 'deadhead') && accepts(run, token, next, codes))
      run.tokens.push(token);
    else if (carriedIn) runs.push({ kind: 'sector', tokens: [...source.slice(0, 1), token] });
    else runs.push({ kind: kindStartedBy(token, next?.day === token.day ? next : undefined, codes), tokens: [token] });
  });

  const rows: Row[] = [];
  runs.forEach(({ kind, tokens }, index) => {
    const [first] = tokens;
    if (!first || (kind === 'labelled' && first.kind !== 'label')) return;
    if (kind !== 'time' || first.role === 'report' || first.role === 'release' || first.role === 'block')
      return void rows.push({ tokens });
    const [before, after] = [runs[index - 1], runs[index + 1]];
    const nextDay = after?.tokens[0]?.day;
    const leadsOn = nextDay === first.day || joinedDays.has(nextDay ?? -1);
    const followsDuty = before
      ? before.kind !== 'time' &&
        (before.tokens.at(-1)?.day === first.day || joinedDays.has(first.day) || !leadsOn) &&
        before.tokens.some(isTime)
      : joinedDays.has(first.day);
    const closes = followsDuty && !(after?.kind === 'sector' && leadsOn);
    rows.push({ tokens: [{ ...first, role: closes ? 'release' : 'report' }] });
  });
  return rows;
}

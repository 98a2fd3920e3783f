import { findAirport } from '../airports';
import type { CodeBook } from './codes';
import type { SettledDate } from './dates';
import type { Entry } from './entry';
import { groundTimes, readTimes, sectorTimes, type RowTime } from './rowTimes';
import type { DayToken, Row } from './shapes/shape';
import { isThreeLetters, printedText } from './tokens';
import { BASIS_NOTES, lookUp, NOT_A_DUTY } from './vocabulary';

type Reading = Omit<Entry, 'date' | 'text' | 'warnings'> & { warning?: string };

const CARRIER = /^(?:[A-Z][A-Z\d]|\d[A-Z])$/;

/** The one or two tokens of the flight number. Bare digits count only if the row has times enough without them. */
function findFlightNumber(tokens: DayToken[], codes: CodeBook): DayToken[] {
  const free = tokens.filter(({ role }) => !role || role === 'duty' || role === 'words');
  const whole = free.find(({ kind, text }) => kind === 'flight' && !codes.knows(text));
  if (whole) return [whole];
  const clockCount = tokens.filter(({ time }) => time).length;
  const hasColons = tokens.some(({ kind, text }) => kind === 'time' && text.includes(':'));
  const digits = free.find(
    ({ kind, text, time }, index) =>
      kind === 'number' &&
      !(CARRIER.test(text) && free[index + 1]?.kind === 'number') &&
      (!time || hasColons || clockCount > 2),
  );
  const before = digits && tokens[tokens.indexOf(digits) - 1];
  if (!digits || before?.kind === 'label') return [];
  return before && before.kind !== 'deadhead' && CARRIER.test(before.text) ? [before, digits] : [digits];
}

/** Many codes and words are also airports, so with more than two candidates the least likely go first. */
function findRoute(tokens: DayToken[], codes: CodeBook): (string | undefined)[] {
  let candidates = tokens.filter(isThreeLetters);
  const [from, to] = ['dep', 'arr'].map((end) => candidates.find(({ role }) => role === end)?.text);
  if (from && to) return [from, to];
  const tests = [
    ({ text }: DayToken) => findAirport(text),
    ({ text, printed }: DayToken) => text === printed,
    ({ text }: DayToken) => !codes.knows(text),
  ];
  for (const isLikely of tests) {
    const likely = candidates.filter(isLikely);
    if (likely.length >= 2) candidates = likely;
  }
  return candidates.map(({ text }) => text);
}

function readGround(tokens: DayToken[], times: RowTime[], codes: CodeBook, loose: boolean): Reading | undefined {
  const words = tokens.filter(({ kind }) => kind === 'word' || kind === 'flight');
  const isPlace = (token: DayToken) => isThreeLetters(token) && token.text === token.printed && findAirport(token.text);
  const [first] = words;
  const code = first && isPlace(first) ? (words.find(({ text }) => codes.knows(text)) ?? first) : first;
  if (!code)
    return loose || times.length === 0
      ? undefined
      : { type: 'training', ...groundTimes(times), error: 'The row has times but no duty code.' };

  const place = words.find((token) => token !== code && isPlace(token) && !codes.knows(token.text));
  const phrase = printedText(words.filter((token) => token === code || token.text !== place?.text));
  const { type, description } = codes.explain(code.text, phrase);
  const timed = times.length > 0;
  if (loose && !(type && code.printed === code.text && codes.knows(code.text)) && times.length < 2) return undefined;
  const spelledOut = type && code.printed !== code.text && words.length <= 3 && words.length > 1;
  return {
    type: type ?? (timed ? 'training' : 'reserve'),
    code: spelledOut ? undefined : code.text,
    label: description ?? (spelledOut ? phrase.charAt(0).toUpperCase() + phrase.slice(1) : undefined),
    unknownCode: !type && !(timed && description),
    from: place?.text,
    ...(type !== 'off' && groundTimes(times)),
  };
}

/** A report or release on a row of its own. A range runs from the report, or to the release. */
function readMarker(tokens: DayToken[], times: RowTime[]): Reading | undefined {
  const role = times[0]?.role;
  const from = tokens.find(isThreeLetters)?.text;
  if (role === 'report') return { type: 'marker', from, report: times[0] };
  return role === 'release' ? { type: 'marker', release: times.at(-1) } : undefined;
}

function readRow({ tokens, loose = false }: Row, dates: SettledDate[], codes: CodeBook): Reading | undefined {
  const text = tokens.map((token) => token.text).join(' ');
  if (NOT_A_DUTY.test(text) || (tokens.length <= 2 && lookUp(BASIS_NOTES, text))) return undefined;

  const number = findFlightNumber(tokens, codes);
  const flightNo = number.map((token) => token.text).join('') || undefined;
  const rest = tokens.filter((token) => !number.includes(token));
  const times = readTimes(rest, dates);
  const [from, to] = findRoute(rest, codes);
  const lead = tokens.find(({ kind }) => kind === 'word' || kind === 'flight' || kind === 'label' || kind === 'number');
  const hasCarrier = /^(?!\d\d).{2,3}\d{3}/.test(flightNo ?? '');
  const leadsWithCode = lead !== undefined && codes.knows(lead.text);
  const deadhead = tokens.some(({ kind }) => kind === 'deadhead');

  const flies =
    from && to
      ? number[0]?.kind === 'flight' ||
        (!leadsWithCode &&
          (flightNo || deadhead || (from !== to && times.length >= 2 && findAirport(from) && findAirport(to))))
      : !leadsWithCode &&
        (hasCarrier || lead?.text === 'FLIGHT' || (flightNo && (times.length > 2 || lead?.kind === 'number')));
  if (flies) {
    if (loose && (times.length === 0 || !from)) return undefined;
    const sector = {
      type: deadhead ? 'deadhead' : 'flight',
      flightNo,
      from,
      to,
      ...sectorTimes(times, from, to),
    } as const;
    if (!from || !to) return { ...sector, error: 'A flight needs two 3-letter airport codes.' };
    return sector.dep ? sector : { ...sector, error: 'The flight has no departure time.' };
  }
  const allTimes = readTimes(tokens, dates);
  if (lead?.kind === 'label' || (!lead && allTimes.length === 1)) return readMarker(tokens, allTimes);
  return readGround(tokens, allTimes, codes, loose);
}

/** The one grammar: whatever shape the rows came from, it says what each one means. */
export function toEntries(rows: Row[], dates: SettledDate[], codes: CodeBook): Entry[] {
  return rows.flatMap((row) => {
    const settled = dates[row.tokens[0]?.day ?? -1];
    const reading = settled && readRow(row, dates, codes);
    if (!reading) return [];
    const { warning, ...entry } = reading;
    const badTime = row.tokens.find(
      ({ kind, role, time }) =>
        kind === 'badTime' || (kind === 'number' && !time && role && role !== 'duty' && role !== 'words'),
    );
    const error = !settled.date
      ? 'That date does not exist.'
      : badTime
        ? `${badTime.printed} is not a time.`
        : entry.error;
    const warnings = [settled.warning, warning].filter((one) => one !== undefined);
    return { ...entry, date: settled.date, text: `${settled.text} ${printedText(row.tokens)}`, warnings, error };
  });
}

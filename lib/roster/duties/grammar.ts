import { addDays, datesIn, daysBetween, type DateKey } from '../../time';
import type { CodeBook } from '../codes';
import type { SettledDate } from '../dates';
import type { Entry } from '../entry';
import { airportZone, DAY_MINUTES } from '../flightTime';
import type { Layout } from '../shapes/shape';
import { countOf, isThreeLetters, opensCell, printedText, type Token } from '../tokens';
import { DUTY_SPAN, FLIGHT_WORDS, GROUND_TRANSFER, NO_TICK, TICK } from '../vocabulary';
import { nameColumns } from './contents';
import { readGround, type Reading } from './ground';
import { followsArrow, joinHalves } from './halves';
import type { Parts } from './parts';
import { groundTimes, isRemark, isTimeRole, pairTwins, sectorTimes } from './rowTimes';

/** What the file's plain sectors show, against which doubtful rows are judged. */
interface Habits {
  codes: CodeBook;
  stations: Set<string>;
  carriers: Set<string>;
}

const LONGEST_RANGE = 92;

const carrierOf = (flightNo: string) => (/^\d+[A-Z]?$/.test(flightNo) ? '' : flightNo.slice(0, 2));

function habitsOf(rows: Parts[], codes: CodeBook): Habits {
  const habits = { codes, stations: new Set<string>(), carriers: new Set<string>() };
  for (const {
    flightNo,
    places: [from, to],
  } of rows) {
    if (!flightNo || !from || !to || from.text === to.text || codes(from.text).known) continue;
    habits.stations.add(from.text).add(to.text);
    habits.carriers.add(carrierOf(flightNo));
  }
  return habits;
}

function isDeadhead({ row: { tokens }, places, number }: Parts, codes: CodeBook): boolean {
  return tokens.some((token, index) => {
    const { kind, role, text } = token;
    const next = tokens[index + 1];
    if (token.time || token === places[0] || token === places[1] || number.includes(token) || role === 'ignored')
      return false;
    if (kind === 'deadhead' || (role === 'deadhead' && TICK.test(text))) return true;
    if (text === '*' && next && !opensCell(next) && (next === places[0] || next === places[1])) return true;
    return (
      codes(text).deadhead &&
      (token.text === token.printed || opensCell(token)) &&
      (opensCell(token) || !isRemark(token))
    );
  });
}

function flies(
  { row: { tokens }, flightNo, number, places, times }: Parts,
  deadhead: boolean,
  { codes, stations, carriers }: Habits,
): boolean {
  const [from, to] = places.map(({ text }) => text);
  const usualCarrier = flightNo !== undefined && carriers.has(carrierOf(flightNo));
  const hasCode = tokens.some(
    (token) =>
      codes(token.text).known && !isRemark(token) && token.text.length > 1 && !(stations.has(token.text) && flightNo),
  );
  if (from && to) {
    if (
      flightNo &&
      from !== to &&
      (number.length > 1 || number[0]?.kind === 'flight' || (stations.has(from) && stations.has(to)))
    )
      return usualCarrier || !hasCode;
    if (hasCode) return deadhead && from !== to && !codes(from).known;
    if (from === to) return usualCarrier || (flightNo !== undefined && carriers.size === 0);
    if (flightNo || deadhead) return true;
    // A code can look like an airport, and is then followed by its place.
    const isRoute =
      airportZone(from) && airportZone(to) && (carriers.size === 0 || stations.has(from)) && places[2]?.text !== to;
    return Boolean(isRoute) && (times.length >= 2 || /[-/]/.test(places[1]?.before ?? ''));
  }
  if (hasCode) return false;
  const looksLikeFlight =
    flightNo !== undefined && !number.some(isRemark) && (usualCarrier || /^(?!\d\d).{2,3}\d{3}/.test(flightNo));
  return looksLikeFlight || deadhead || tokens.some((token) => FLIGHT_WORDS.test(token.text) && !isRemark(token));
}

function readSector(parts: Parts, deadhead: boolean, { carriers }: Habits): Reading | undefined {
  const { row, flightNo, places, times } = parts;
  const [from, to] = places.map(({ text }) => text);
  if (row.loose && Number(flightNo !== undefined) + Math.min(places.length, 2) + Math.min(times.length, 2) < 3)
    return undefined;
  if (row.loose && times.length === 0 && row.tokens.every(isRemark)) return undefined;
  const { report, dep, arr, release, block, warning } = sectorTimes(times, from, to);
  const byRoad = !flightNo && row.tokens.some(({ text }) => GROUND_TRANSFER.test(text));
  const tick = row.tokens.find(
    (token) =>
      opensCell(token) &&
      (token.role === 'deadhead'
        ? token.kind === 'word' && !NO_TICK.test(token.text) && !places.includes(token) && !parts.number.includes(token)
        : !token.role && TICK.test(token.text) && token !== places[0] && token !== places[1]),
  );
  const sector: Reading = {
    type: deadhead || byRoad ? 'deadhead' : 'flight',
    flightNo,
    from,
    to,
    report,
    dep,
    arr,
    release,
    block,
    warning,
  };

  if (byRoad) sector.warning = 'This is a ground transfer. It is kept as a deadhead.';
  else if (tick && !deadhead) sector.warning = `The mark ${tick.printed} may mean a deadhead.`;
  else if (!flightNo && !deadhead && carriers.size > 0) sector.warning ??= 'No flight number is given.';
  if (!from || !to) sector.error = 'A flight needs two 3-letter airport codes.';
  else if (places.length > 2 && places.slice(1, 3).every(({ before }) => /[-/]/.test(before)))
    sector.error = 'The row holds several flights without the times of each.';
  else if (!dep) sector.error = 'The flight has no departure time.';
  return sector;
}

/** Reports and releases on a row of their own. A range runs from the report, or to the release. */
function readMarkers(
  { row: { tokens }, times, places, number }: Parts,
  { codes, stations }: Habits,
): Reading[] | undefined {
  const [first] = times;
  if (
    !first ||
    (places.length > 1 && times.some(({ role }) => role !== 'report' && role !== 'release') && !first.labelled)
  )
    return undefined;
  if (
    tokens.some(
      (token) => codes(token.text).type && !isRemark(token) && tokens.indexOf(token) < tokens.indexOf(first.token),
    )
  )
    return undefined;
  const words = tokens.filter((token) => token.kind === 'word' && !isRemark(token) && !stations.has(token.text));
  const from = tokens.find((token) => isThreeLetters(token) && stations.has(token.text))?.text;
  if (
    words.length > 0 &&
    words.every(({ text }) => DUTY_SPAN.test(text)) &&
    words.some(({ text }) => !FLIGHT_WORDS.test(text)) &&
    !first.labelled
  )
    return [{ type: 'marker', from, ...groundTimes(times) }];

  const edges = times.filter(({ role }) => role === 'report' || role === 'release');
  const labelled = edges.filter((time) => time.labelled);
  if (
    edges.length === 0 ||
    (labelled.length === 0 &&
      (words.length > 0 || edges.length < times.length || (number.length > 0 && times.length > 1)))
  )
    return undefined;
  const own = pairTwins(labelled.length > 0 ? labelled : edges);
  const [report, release] = (['report', 'release'] as const).map((role) => own.find((time) => time.role === role));
  const rangeEnd = release && times[times.findIndex(({ token }) => token === release.token) + 1];
  const end =
    rangeEnd && !rangeEnd.labelled && rangeEnd.basis === release.basis && rangeEnd.token.before.includes('-')
      ? rangeEnd
      : release;
  // A release before a report ends one duty and opens the next.
  return report && release && labelled.length > 0 && own.indexOf(release) < own.indexOf(report)
    ? [
        { type: 'marker', release: end },
        { type: 'marker', from, report },
      ]
    : [{ type: 'marker', from, report, release: end }];
}

function readRow(parts: Parts, habits: Habits, lastStop: string | undefined): (Reading | undefined)[] {
  const deadhead = isDeadhead(parts, habits.codes);
  const isSector = flies(parts, deadhead, habits);
  const markers =
    isSector &&
    parts.places.length > 1 &&
    countOf(parts.times, ({ labelled }) => !labelled) + countOf(parts.times, ({ role }) => role === 'dep') > 0
      ? undefined
      : readMarkers(parts, habits);
  if (markers) return markers;
  const reading = isSector
    ? readSector(parts, deadhead, habits)
    : readGround(parts, habits.codes, habits.stations, lastStop);
  if (!followsArrow(parts)) return [reading];
  return reading?.type === 'off'
    ? []
    : [{ type: 'flight', ...reading, unknownCode: false, error: 'Only the end of this duty is printed.' }];
}

const isBadTime = ({ kind, role, time, before }: Token) =>
  kind === 'badTime'
    ? !isRemark({ role }) && role !== 'block'
    : kind === 'number' && !time && isTimeRole(role) && !before.includes('/');

/** Leave or a course may be one row for many days. */
function daysCovered({ type, report, release }: Reading, date: DateKey, until: DateKey | null | undefined): DateKey[] {
  if (type === 'marker' || type === 'flight' || type === 'deadhead') return [date];
  const last = until ?? (type === 'off' ? release?.date : undefined);
  if (!last || last <= date) return [date];
  const overnight =
    report &&
    release &&
    (type === 'off' ? release.minutes - report.minutes < DAY_MINUTES / 2 : release.minutes <= report.minutes);
  return datesIn({
    from: date,
    to: addDays(date, Math.min(daysBetween(date, last) - Number(Boolean(overnight)), LONGEST_RANGE)),
  });
}

/** The one grammar: whatever shape the rows came from, it says what each one means. */
export function toEntries({ rows, columns }: Layout, dates: SettledDate[], codes: CodeBook): Entry[] {
  const unheaded = (token: Token) =>
    token.role === 'deadhead' || (token.role === 'words' && !token.time) ? token : { ...token, role: undefined };
  const joined = joinHalves(
    columns === 'contents' ? rows.map((row) => ({ ...row, tokens: row.tokens.map(unheaded) })) : rows,
    dates,
    codes,
  );
  const named = columns ? nameColumns(joined, dates, codes) : joined;
  const habits = habitsOf(named, codes);
  const entries: Entry[] = [];
  let lastStop: string | undefined;
  for (const parts of named) {
    const { tokens, undated, until = -1 } = parts.row;
    const settled = dates[tokens[0]?.day ?? -1];
    for (const reading of readRow(parts, habits, lastStop)) {
      if (!reading || (!settled && !(reading.to && reading.arr))) continue;
      lastStop = reading.to ?? lastStop;
      const { type, code, label, unknownCode, flightNo, from, to, report, dep, arr, release, block, warning } = reading;
      const badTime =
        type !== 'off' &&
        type !== 'marker' &&
        tokens.find(
          (token) =>
            isBadTime(token) &&
            !parts.number.includes(token) &&
            !parts.times.some(({ role }) => role && role === token.role && token.kind === 'number'),
        );
      const dateError = settled?.date
        ? undefined
        : settled?.text
          ? 'That date does not exist.'
          : 'The row has no date that can be read.';
      const error = dateError ?? (badTime ? `${badTime.printed} is not a time.` : reading.error);
      const text = `${settled?.text ?? ''} ${printedText(tokens.filter(({ role }) => role !== 'ignored'))}`.trim();
      const warnings = [
        settled?.warning,
        warning,
        dates[until]?.date === null ? 'Its last day does not exist.' : undefined,
      ].filter((one) => one !== undefined);
      const days = settled?.date ? daysCovered(reading, settled.date, dates[until]?.date) : [null];
      for (const date of days) {
        const [start, end] = [report, release].map((clock) =>
          type === 'off' ? undefined : clock && date && days.length > 1 ? { ...clock, date } : clock,
        );
        entries.push({
          type,
          date,
          text,
          code,
          label,
          unknownCode,
          flightNo,
          from,
          to,
          report: start,
          dep,
          arr,
          release: end,
          block,
          undated,
          warnings,
          error,
        });
      }
    }
  }
  return entries;
}

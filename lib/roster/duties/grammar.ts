import { addDays, datesIn, daysBetween, type DateKey } from '../../time';
import type { CodeBook } from '../codes';
import type { SettledDate } from '../dates';
import type { Entry } from '../entry';
import { DAY_MINUTES } from '../flightTime';
import type { Layout, Row } from '../shapes/shape';
import { countOf, printedText, type Token } from '../tokens';
import { DUTY_SPAN } from '../vocabulary';
import { nameColumns } from './contents';
import { withGluedReports } from './gluedReports';
import { readGround } from './ground';
import { habitsOf, type Habits, type Reading } from './habits';
import { followsArrow, joinHalves } from './halves';
import { readMarkers } from './markers';
import { flagMissingDates, NO_DATE_ERROR } from './missingDates';
import type { Parts } from './parts';
import { isRemark, isTimeRole } from './rowTimes';
import { flies, isDeadhead, readSector } from './sector';
import { movedTo, withSpansFirst } from './spans';

const LONGEST_RANGE = 92;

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
  const reading = isSector ? readSector(parts, deadhead, habits) : readGround(parts, habits, lastStop);
  if (!followsArrow(parts)) return [reading];
  // Beside a flight number, an unknown word is a spoilt airport, and the row still belongs to its duty.
  const legible = parts.flightNo && reading?.unknownCode ? undefined : reading;
  return reading?.type === 'off'
    ? []
    : [{ type: 'flight', ...legible, unknownCode: false, error: 'Only the end of this duty is printed.' }];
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

function errorIn({ row, number, times }: Parts, { type, error }: Reading, settled: SettledDate | undefined) {
  if (!settled?.date) return settled?.text ? 'That date does not exist.' : NO_DATE_ERROR;
  // Stray digits beside a sound time do no harm.
  const standsAlone = (token: Token) =>
    (token.kind === 'badTime' && (token.role || !token.text.includes('.'))) ||
    !times.some(({ role }) => role === token.role);
  const badTime =
    type !== 'off' &&
    type !== 'marker' &&
    row.tokens.find((token) => isBadTime(token) && !number.includes(token) && standsAlone(token));
  return badTime ? `${badTime.printed} is not a time.` : error;
}

function entriesOf(parts: Parts, reading: Reading, dates: SettledDate[]): Entry[] {
  const { tokens, undated, until = -1 } = parts.row;
  const { type, code, label, unknownCode, flightNo, from, to, dep, arr, block, warning } = reading;
  const { report, release } = type === 'off' ? ({} as Reading) : reading;
  const settled = dates[tokens[0]?.day ?? -1];
  // Columns that are ignored may hold colleagues' names.
  const text = `${settled?.text ?? ''} ${printedText(tokens.filter(({ role }) => role !== 'ignored'))}`.trim();
  const lastDay = dates[until]?.date;
  const warnings = [settled?.warning, warning, lastDay === null ? 'Its last day does not exist.' : undefined].filter(
    (one) => one !== undefined,
  );
  const error = errorIn(parts, reading, settled);
  const entry = {
    type,
    date: settled?.date ?? null,
    text,
    code,
    label,
    unknownCode,
    flightNo,
    from,
    to,
    report,
    dep,
    arr,
    release,
    block,
    undated,
    warnings,
    error,
  };

  if (settled) {
    const days = settled.date ? daysCovered(reading, settled.date, lastDay) : [];
    return days.length > 1
      ? days.map((date) => ({ ...entry, date, report: movedTo(date, report), release: movedTo(date, release) }))
      : [entry];
  }
  // A report above the first date is on that day or the evening before, which the resolver settles.
  const eve = type === 'marker' && report && dates[0]?.date && addDays(dates[0].date, -1);
  return eve ? [{ ...entry, date: eve, report: movedTo(eve, report), error: undefined }] : to && arr ? [entry] : [];
}

/** A trip's id alone on a row is only the title of the duty that follows it. */
const isTitle = ({ type, to, report, dep, arr, release, unknownCode, code = '' }: Entry) =>
  !(report ?? dep ?? arr ?? release) &&
  (type === 'flight' || type === 'deadhead' ? !to : unknownCode && (DUTY_SPAN.test(code) || /\d{3}/.test(code)));

/** Words under a duty, such as "Day off" under "OFF" or "Line training" under a flight, only describe it. */
const describes = (entry: Entry, above: Entry) =>
  entry.undated &&
  !entry.report &&
  !entry.error &&
  entry.type !== 'marker' &&
  !entry.to &&
  (entry.type === above.type || (entry.type !== 'off' && !entry.code));

const withoutHeadings = (row: Row): Row => ({
  ...row,
  tokens: row.tokens.map((token) =>
    token.role === 'deadhead' || (token.role === 'words' && !token.time) ? token : { ...token, role: undefined },
  ),
});

/** The one grammar: whatever shape the rows came from, it says what each one means. */
export function toEntries({ rows, columns }: Layout, dates: SettledDate[], codes: CodeBook): Entry[] {
  const joined = joinHalves(withGluedReports(columns === 'contents' ? rows.map(withoutHeadings) : rows), dates, codes);
  const named = columns ? nameColumns(joined, dates, codes) : joined;
  const habits = habitsOf(named, codes);
  const entries: Entry[] = [];
  let lastStop: string | undefined;
  for (const parts of named) {
    for (const reading of readRow(parts, habits, lastStop)) {
      for (const entry of reading ? entriesOf(parts, reading, dates) : []) {
        const above = entries.at(-1)?.date === entry.date ? entries.at(-1) : undefined;
        if (above && (entry.dep ?? (entry.type === 'marker' && entry.report)) && isTitle(above)) entries.pop();
        if (!above || !describes(entry, above)) entries.push(entry);
        lastStop = entry.to ?? lastStop;
      }
    }
  }
  return flagMissingDates(withSpansFirst(entries, habits), dates);
}

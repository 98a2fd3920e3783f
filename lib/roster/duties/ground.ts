import type { GroundType } from '../../duty';
import { fold } from '../../text';
import type { CodeBook } from '../codes';
import type { Entry } from '../entry';
import { airportZone, minutesFrom } from '../flightTime';
import { countOf, isThreeLetters, opensCell, printedText, type Token } from '../tokens';
import { DUTY_WORDS, HOTEL_WORDS, lookUp } from '../vocabulary';
import type { Habits, Reading } from './habits';
import type { Parts } from './parts';
import { groundTimes, isRemark, isTimeRole } from './rowTimes';

const LONGEST_NAME = 6;
const LONGEST_WORKING_DAY = 14 * 60;

/** A row's words, cell by cell, with remarks last. */
function phrasesIn(tokens: Token[]): Token[][] {
  const phrases: Token[][] = [];
  let open: Token[] | undefined;
  for (const token of tokens) {
    if (
      token.kind !== 'word' &&
      token.kind !== 'flight' &&
      token.names !== 'ignored' &&
      (token.kind !== 'label' || tokens.some(({ time }) => time))
    )
      open = undefined;
    else if (open && !opensCell(token) && !/[:=]/.test(token.before) && token.role === open[0]?.role) open.push(token);
    else if (token.role !== 'deadhead' || token.text.length > 2) phrases.push((open = [token]));
  }
  return phrases.length < 2
    ? phrases
    : [false, true].flatMap((last) => phrases.filter((phrase) => phrase.every(isRemark) === last));
}

const wordsOf = (phrase: Token[]) => fold(printedText(phrase));
const isCapitals = (token: Token | undefined) => token?.text === token?.printed;

/** A code or a short name tells the type. In "Off site training" the first word is not a code. */
function typeNamedBy(phrase: Token[], codes: CodeBook): GroundType | undefined {
  const byCode = codes(phrase[0]?.text ?? '').type;
  if (byCode && (phrase.length === 1 || (isCapitals(phrase[0]) && (byCode !== 'off' || !isCapitals(phrase[1])))))
    return byCode;
  return (
    (phrase.length <= LONGEST_NAME ? lookUp(DUTY_WORDS, wordsOf(phrase)) : undefined) ??
    (isCapitals(phrase[0]) || phrase.length <= 2 ? byCode : undefined)
  );
}

/** Text between the days counts as a duty only if it is short and plainly names one. */
function isMereText({ row: { loose, trailing, tokens }, times }: Parts, named: boolean): boolean {
  if (times.length >= 2 || !(loose || trailing)) return false;
  const isFigure = tokens.some(
    ({ kind, time, text, before }) =>
      (kind === 'number' && !time) || /[=:]/.test(before) || /^(?:HOURS|HRS|TIME|DAYS)$/.test(text),
  );
  return Boolean(trailing) || !named || isFigure || tokens.length > LONGEST_NAME;
}

type Span = Pick<Entry, 'report' | 'release'>;

const isWorkingDay = ({ report, release }: Span) =>
  report &&
  release &&
  report.date === release.date &&
  !release.dayMark &&
  minutesFrom(report.minutes + 1, release.minutes) < LONGEST_WORKING_DAY;

function doubtAbout({ row }: Parts, type: GroundType | undefined, span: Span): string | undefined {
  const { report, release } = span;
  if (type === 'off') return isWorkingDay(span) ? 'It is read as a day off, but it has working hours.' : undefined;
  if (release && !report) return 'Its start time is missing.';
  return row.trailing || (row.loose && report && !release)
    ? 'This line has no date of its own, and may be only a note.'
    : undefined;
}

/** `lastStop` is where the crew member is: a day that names only that airport is a layover. */
export function readGround(parts: Parts, { codes, stations }: Habits, lastStop?: string): Reading | undefined {
  const { row, times, remarkedTimes } = parts;
  const isPlace = (token: Token) =>
    isThreeLetters(token) && isCapitals(token) && !codes(token.text).known && airportZone(token.text);
  const isStation = (token: Token) => isPlace(token) && (stations.has(token.text) || isTimeRole(token.role));
  const all = phrasesIn(row.tokens);
  const worded = all
    .filter((phrase) => !phrase.every(isStation))
    .map((phrase) => ({ phrase, type: typeNamedBy(phrase, codes) }));
  // "Holiday Inn" is not a holiday, but "Hotel standby" is a standby.
  const phrases = worded.filter(
    ({ phrase, type }) => (type && (type !== 'off' || phrase.length === 1)) || !HOTEL_WORDS.test(wordsOf(phrase)),
  );
  const timed = times.length > 0;
  const span = groundTimes(times);

  const name =
    phrases.find(({ phrase, type }) => !phrase.every(isRemark) && (type ?? codes(phrase[0]?.text ?? '').known)) ??
    phrases[0];
  const code = name
    ? name.phrase.find((token) => !isStation(token))
    : all[0]?.find(
        (token) => worded.length === 0 && !isRemark(token) && !isTimeRole(token.role) && token.text !== lastStop,
      );
  if (!code)
    return timed && !row.loose && worded.length === 0
      ? { type: 'training', ...span, error: 'The row has times but no duty code.' }
      : undefined;

  const { description, known, type: byCode } = codes(code.text);
  const stated = name?.type ?? (isCapitals(code) ? byCode : undefined);
  // Another cell may hint at the type, but a remark must not turn hours of work into a day off.
  const hinted = phrases.find(({ type }) => type)?.type;

  const type = stated ?? (hinted === 'off' && isWorkingDay(span) ? undefined : hinted);
  const isLodging = description !== undefined && HOTEL_WORDS.test(fold(description));
  if (!type && (isLodging || code.role === 'ignored' || (code.text.length === 1 && known && !timed))) return undefined;
  // A line of an untitled key.
  if (row.loose && !timed && description && row.tokens[1]?.before.includes('-')) return undefined;
  if (isMereText(parts, stated !== undefined && !isRemark(code))) return undefined;
  if (
    row.loose &&
    !stated &&
    /[A-Z]/.test(code.printed) &&
    countOf(row.tokens, ({ printed }) => /^[a-z]/.test(printed)) > 2
  )
    return {
      type: type ?? 'training',
      ...span,
      label: code.printed,
      error: 'This note has times, but no duty that can be read.',
    };

  const place = row.tokens.find(
    (token) =>
      token !== code &&
      token.role !== 'ignored' &&
      (isStation(token) || (stations.size === 0 && isPlace(token) && !isRemark(token))),
  );
  const words = printedText(name?.phrase.filter(({ text, kind }) => text !== place?.text && kind !== 'label') ?? []);
  const spelledOut = stated && !(isCapitals(code) && known) && words.includes(' ');
  // A reserve day's remark is usually when to telephone, not when to work.
  const remarked =
    remarkedTimes && (type === 'standby' || type === 'training') ? groundTimes(remarkedTimes) : undefined;
  return {
    type: type ?? (timed ? 'training' : 'reserve'),
    code: spelledOut ? undefined : code.text,
    label: description ?? (spelledOut ? words.charAt(0).toUpperCase() + words.slice(1) : undefined),
    unknownCode: !type && !(timed && description),
    from: place?.text,
    report: (remarked ?? span).report,
    release: (remarked ?? span).release,
    warning: remarked ? 'Its times were taken from a remark.' : doubtAbout(parts, type, span),
  };
}

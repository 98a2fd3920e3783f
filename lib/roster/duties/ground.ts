import { fold } from '../../text';
import type { CodeBook } from '../codes';
import type { Entry } from '../entry';
import { airportZone, minutesFrom } from '../flightTime';
import { isThreeLetters, opensCell, printedText, type Token } from '../tokens';
import { DUTY_WORDS, HOTEL_WORDS, lookUp } from '../vocabulary';
import type { Parts } from './parts';
import { groundTimes, isRemark, isTimeRole } from './rowTimes';

export type Reading = Omit<Entry, 'date' | 'text' | 'warnings'> & { warning?: string };

const LONGEST_NAME = 6;
const SHORTEST_DAY_OFF = 20 * 60;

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
    else if (open && !opensCell(token) && token.role === open[0]?.role) open.push(token);
    else if (token.role !== 'deadhead' || token.text.length > 2) phrases.push((open = [token]));
  }
  return phrases.length < 2
    ? phrases
    : [false, true].flatMap((last) => phrases.filter((phrase) => phrase.every(isRemark) === last));
}

/** `stations` are the airports that the roster flies to, and `lastStop` is where the crew member is. */
export function readGround(
  { row, times }: Parts,
  codes: CodeBook,
  stations: Set<string>,
  lastStop?: string,
): Reading | undefined {
  const isPlace = (token: Token) =>
    isThreeLetters(token) && token.text === token.printed && !codes(token.text).known && airportZone(token.text);
  const isStation = (token: Token) => isPlace(token) && (stations.has(token.text) || isTimeRole(token.role));
  const all = phrasesIn(row.tokens);
  const timed = times.length > 0;
  const phrases = all.filter(
    (phrase) =>
      !phrase.every(isStation) &&
      ((phrase.length === 1 && codes(phrase[0]?.text ?? '').type) ||
        !HOTEL_WORDS.test(fold(printedText(phrase))) ||
        /STAND|SBY/.test(fold(printedText(phrase)))),
  );
  const { report, release } = groundTimes(times);

  // A code or a short name tells the type. A remark may only hint at it, since remarks can mislead.
  const typeOf = (phrase: Token[]) =>
    phrase.length > LONGEST_NAME
      ? undefined
      : ((phrase[0]?.text === phrase[0]?.printed || phrase.length === 1
          ? codes(phrase[0]?.text ?? '').type
          : undefined) ??
        lookUp(DUTY_WORDS, fold(printedText(phrase))) ??
        codes(phrase[0]?.text ?? '').type);
  const name =
    phrases.find((phrase) => !phrase.every(isRemark) && (typeOf(phrase) ?? codes(phrase[0]?.text ?? '').known)) ??
    phrases[0] ??
    all.find(
      ([first]) => first && isPlace(first) && !isRemark(first) && first.text !== lastStop && !isTimeRole(first.role),
    );
  const code = name?.find((token) => !isStation(token)) ?? name?.[0];
  if (!name || !code)
    return row.loose || !timed || all.length > phrases.length + all.filter((phrase) => phrase.every(isStation)).length
      ? undefined
      : { type: 'training', report, release, error: 'The row has times but no duty code.' };

  const { description, known } = codes(code.text);
  if (description && HOTEL_WORDS.test(fold(description)) && !codes(code.text).type) return undefined;
  const stated = typeOf(name) ?? (code.text === code.printed ? codes(code.text).type : undefined);
  const hinted = stated ? undefined : phrases.map(typeOf).find(Boolean);
  const worksHours = report && release && minutesFrom(report.minutes + 1, release.minutes) < SHORTEST_DAY_OFF;
  const type = stated ?? (hinted === 'off' && worksHours ? undefined : hinted);
  if (!type && (code.role === 'ignored' || (code.text.length === 1 && known && !timed))) return undefined;
  if (
    row.loose &&
    times.length < 2 &&
    (!stated ||
      isRemark(code) ||
      row.tokens.length > LONGEST_NAME ||
      row.tokens.some(({ kind, time, before }) => (kind === 'number' && !time) || before.includes('=')))
  )
    return undefined;
  if (
    row.loose &&
    !stated &&
    row.tokens.filter(({ printed }) => /^[a-z]/.test(printed)).length > 2 &&
    /[A-Z]/.test(code.printed)
  )
    return { type: type ?? 'training', report, release, error: 'This note has times, but no duty that can be read.' };

  const place = all
    .flat()
    .find(
      (token) =>
        token !== code &&
        isPlace(token) &&
        token.role !== 'ignored' &&
        (isStation(token) || (stations.size === 0 && !isRemark(token))),
    );
  const words = printedText(name.filter((token) => token.text !== place?.text && token.kind !== 'label'));
  const spelledOut = stated && (code.printed !== code.text || !known) && words.includes(' ');
  return {
    type: type ?? (timed ? 'training' : 'reserve'),
    code: spelledOut ? undefined : code.text,
    label: description ?? (spelledOut ? words.charAt(0).toUpperCase() + words.slice(1) : undefined),
    unknownCode: !type && !(timed && description),
    from: place?.text,
    report,
    release,
    warning: release && !report && type !== 'off' ? 'Its start time is missing.' : undefined,
  };
}

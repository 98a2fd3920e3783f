import type { CodeBook } from '../codes';
import { isRemark } from '../duties/rowTimes';
import { airportZone } from '../flightTime';
import { countOf, isThreeLetters, isTime, looksLikeSector, type Token } from '../tokens';
import { AIRCRAFT_TYPE } from '../vocabulary';
import type { Row } from './shape';
import { splitStream } from './stream';

const isAirport = (token: Token | undefined) => token && isThreeLetters(token) && token.text === token.printed;

/** The longest run of airports with nothing between them. */
function routeIn(tokens: Token[]): Token[] {
  let [longest, run]: [Token[], Token[]] = [[], []];
  for (const token of tokens) {
    if (!isAirport(token) || token.before.includes('\t')) run = [];
    if (isAirport(token) && run.push(token) > longest.length) longest = run;
  }
  return longest;
}

/** "ZQ1 / ZQ2", "LHR-MAN-LHR" and "0700-0800 / 0900-1000": each cell lists its part of every sector. */
function splitLists(tokens: Token[]): Token[][] | undefined {
  const chain = routeIn(tokens);
  const isChained = chain.length > 2 && chain.slice(1).every(({ before }) => /[-/,]/.test(before));
  const route = isChained ? chain : tokens.filter(isAirport);
  const inPairs = isChained && route[1]?.text === route[2]?.text && !route[2]?.before.includes('-');
  const legs = inPairs ? route.length / 2 : route.length - 1;
  if (legs < 2) return undefined;
  const unnamed = tokens.filter(
    ({ time, role }, index) => time && !tokens[index - 1]?.names && !/report|release|block|flight/.test(role ?? ''),
  );
  const inRanges = unnamed.filter((time, index) => [time, unnamed[index + 1]].some((end) => end?.before.includes('-')));
  const times = [unnamed, inRanges].find(({ length }) => length === 2 * legs);
  const figures = tokens.filter(
    (token) => token.kind === 'flight' || (token.kind === 'number' && (token.role === 'flight' || !token.time)),
  );
  const numbers = [
    figures.filter(({ role }) => role === 'flight'),
    figures,
    figures.filter(({ text }) => !AIRCRAFT_TYPE.test(text)),
  ].find(({ length }) => length === legs);
  if (!times || !numbers) return undefined;
  // Three codes and two numbers could also be one sector with its trip and its hotel.
  const isOneCarrier = numbers.every(
    ({ kind, text }) => kind === 'flight' && numbers[0]?.text.startsWith(text.slice(0, 2)),
  );
  if (
    !isChained &&
    !(isOneCarrier && numbers[0]?.text !== numbers[1]?.text && route.every(({ text }) => airportZone(text)))
  )
    return undefined;

  const rows = numbers.map((): Token[] => []);
  let leg = 0;
  tokens.forEach((token, index) => {
    const [stop, time] = [route.indexOf(token), times.indexOf(token)];
    // A carrier or a deadhead mark goes with the number in its own item of the list.
    const opensItem = /[\t/,;+]/.test(token.before);
    const nextNumber = numbers.findIndex((number) => tokens.indexOf(number) >= index);
    if (stop >= 0) leg = inPairs ? Math.floor(stop / 2) : Math.max(stop - 1, 0);
    else if (time >= 0) leg = Math.floor(time / 2);
    else if (token.role === 'report' || token.names === 'report') leg = 0;
    else if (token.role === 'release' || token.names === 'release' || token.role === 'block') leg = legs - 1;
    else if (nextNumber >= 0 && (opensItem || numbers[nextNumber] === token)) leg = nextNumber;
    rows[leg]?.push(token);
    if (stop > 0 && !inPairs) rows[stop]?.push({ ...token, before: '\t' });
  });
  return rows;
}

const followsStop = ({ before }: Token) => before === '. ' || before === '; ';

/** A clause with no time of its own only adds to the one before it. */
function opensSentence(token: Token, index: number, tokens: Token[]): boolean {
  if (!followsStop(token) || isRemark(token)) return false;
  const next = tokens.find((other, at) => at >= index && (other.time ?? (at > index && followsStop(other))));
  if (!next || (next !== token && followsStop(next))) return false;
  return token.before === '; ' ? tokens.slice(0, index).some(isTime) : !token.time && isTime(tokens[index - 1]);
}

function splitRow(row: Row, codes: CodeBook): Row[] {
  const stop = row.tokens.findIndex(opensSentence);
  if (stop > 0)
    return [{ ...row, tokens: row.tokens.slice(0, stop) }].concat(
      splitRow({ ...row, tokens: row.tokens.slice(stop), loose: true, undated: true }, codes),
    );
  if (row.tokens.length < 9) return row.tokens.length > 0 ? [row] : [];
  if (countOf(row.tokens, (token) => !isRemark(token) && isAirport(token)) < 3) return [row];
  const tokens = row.tokens.filter((token) => !isRemark(token));
  const listed = splitLists(tokens);
  if (listed) return listed.map((own, leg) => ({ tokens: own, undated: row.undated || leg > 0, flows: true }));
  const isLong = countOf(tokens, isAirport) >= 4 && countOf(tokens, ({ time }) => time) >= 4;
  const parts = isLong ? splitStream(tokens, codes) : [];
  return countOf(parts, (part) => looksLikeSector(part.tokens)) > 1 ? parts : [row];
}

/** Some rosters print a whole day's flights on one line. */
export function splitLongRows(rows: Row[], codes: CodeBook): Row[] {
  const split: Row[] = [];
  for (const row of rows) split.push(...splitRow(row, codes));
  return split;
}

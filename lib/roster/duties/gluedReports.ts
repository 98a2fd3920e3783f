import { minutesFrom } from '../flightTime';
import type { Row } from '../shapes/shape';
import { meaningAt } from '../spellings';
import { isFlightNumber, isThreeLetters, type Token } from '../tokens';
import { isRemark, LONGEST_BRIEFING, SHORTEST_BRIEFING } from './rowTimes';

export const mayBeGluedReport = ({ kind, text }: Token): boolean =>
  kind === 'flight' && text[0] === 'R' && /^R(?:[01]\d|2[0-3])[0-5]\d[LZ]?$/.test(text);

const timeIn = ({ text }: Token) => meaningAt(text, 1)?.time;

/** It stands under Report, or beside a flight that has another number and leaves a briefing later. */
function actsAsReport(token: Token, sector: Token[]): boolean {
  const route = sector.findIndex(isThreeLetters);
  const number = sector.find((one, at) => one !== token && isFlightNumber(one) && (at < route || !one.time));
  const [report, dep] = [timeIn(token), sector.find((one) => one.time && one !== number)?.time];
  if (token.role === 'report') return true;
  if (!number || !report || !dep || isRemark(token)) return false;
  return minutesFrom(report.minutes + SHORTEST_BRIEFING, dep.minutes) <= LONGEST_BRIEFING;
}

const asReport = (token: Token): Token[] => [
  { ...token, kind: 'label', names: 'report', text: 'R', printed: 'R' },
  {
    ...token,
    kind: 'number',
    role: 'report',
    time: timeIn(token),
    text: token.text.slice(1),
    printed: token.text.slice(1),
    before: '',
  },
];

/** "R0600" could be a flight or a trip's id too, so it is a report only where most of its kind act as one. */
export function withGluedReports(rows: Row[]): Row[] {
  let lead = 0;
  rows.forEach(({ tokens }, index) => {
    const token = tokens.find(mayBeGluedReport);
    if (token) lead += actsAsReport(token, tokens.length > 1 ? tokens : (rows[index + 1]?.tokens ?? [])) ? 1 : -1;
  });
  if (lead <= 0) return rows;
  return rows.map((row) => ({
    ...row,
    tokens: row.tokens.flatMap((token) => (mayBeGluedReport(token) ? asReport(token) : token)),
  }));
}

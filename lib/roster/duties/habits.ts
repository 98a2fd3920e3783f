import { commonest } from '../../lists';
import type { CodeBook } from '../codes';
import type { Entry } from '../entry';
import { countOf, opensCell, type Token } from '../tokens';
import { NO_TICK, TICK } from '../vocabulary';
import type { Parts } from './parts';

/** What one row says. */
export type Reading = Omit<Entry, 'date' | 'text' | 'warnings'> & { warning?: string };

/** What the file's plain sectors show, against which doubtful rows are judged. */
export interface Habits {
  codes: CodeBook;
  stations: Set<string>;
  carriers: Set<string>;
  /** A mark that nearly every sector has, and which so marks no deadhead. */
  bullet: string | undefined;
  /** Most flight numbers have a lone letter after them, which is so a column and not a suffix. */
  hasLetterColumn: boolean;
}

export const carrierOf = (flightNo: string) => (/^\d+[A-Z]?$/.test(flightNo) ? '' : flightNo.slice(0, 2));

export const endsInLoneLetter = ({ number }: Parts): boolean => number.at(-1)?.kind === 'word';

/** A mark that nothing explains, standing where a deadhead's would. */
export function findTick({ row: { tokens }, number, places }: Parts, bullet?: string): Token | undefined {
  return tokens.find((token, index) => {
    const { role, kind, text } = token;
    if ((kind !== 'word' && kind !== 'mark') || (text === bullet && text !== '?')) return false;
    if (!opensCell(token)) return kind === 'mark' && tokens[index - 1] === number.at(-1);
    if (token === places[0] || token === places[1] || number.includes(token)) return false;
    if (role === 'deadhead') return !NO_TICK.test(text);
    return TICK.test(text) && (!role || (role !== 'ignored' && tokens[index + 1] === number[0]));
  });
}

export function habitsOf(rows: Parts[], codes: CodeBook): Habits {
  const [stations, carriers] = [new Set<string>(), new Set<string>()];
  const ticks: (string | undefined)[] = [];
  let lettered = 0;
  for (const parts of rows) {
    const [from, to] = parts.places;
    if (!parts.flightNo || !from || !to || from.text === to.text || codes(from.text).known || to.text === 'OFF')
      continue;
    stations.add(from.text).add(to.text);
    carriers.add(carrierOf(parts.flightNo));
    ticks.push(findTick(parts)?.text);
    if (endsInLoneLetter(parts)) lettered++;
  }
  const usual = commonest(ticks);
  const most = Math.max(1, ticks.length * 0.7);
  const isBullet = countOf(ticks, (tick) => tick === usual) > most;
  return { codes, stations, carriers, bullet: isBullet ? usual : undefined, hasLetterColumn: lettered > most };
}

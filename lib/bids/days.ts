import { distanceKm } from '../airports';
import { distinct } from '../lists';
import type { DateKey } from '../time';
import { RUNS_ON, type Cells } from './cells';
import type { LineKind } from './line';
import { splitEach } from './pieces';
import { markOf, namesAirport, type Mark } from './vocabulary';

/** What one day of a line holds. */
export interface Day {
  date: DateKey;
  shows: Exclude<Mark, 'deadhead'> | 'blank' | 'unknown';
  tokens: string[];
  /** In order, so the last is where the day ends. */
  airports: string[];
}

export interface DayContext {
  /** The codes that the package explains for itself. */
  legend: Map<string, Mark>;
  /** Ids that the line lists as its trips, whatever else they look like. */
  tripIds: Set<string>;
  stated?: LineKind;
}

export const isTripId = (token: string): boolean => /^\*?[A-Z]{0,3}\d[A-Z0-9]{0,6}$/.test(token);

/** Two airports of one line lie within this of each other, or the one that is also a day code is no airport. */
const NEAR_KM = 2500;

/** One letter doubled, dropped, changed or swapped. */
function isTypoOf(code: string, token: string): boolean {
  const shared = [...token].filter((letter) => code.includes(letter)).length;
  return Math.abs(code.length - token.length) < 2 && shared >= Math.max(2, token.length - 1);
}

const MEANING =
  '(?:(?:[A-Z]+ )?(DAY OFF)|(OFF\\b|FREE|REST DAY)|(FLYING|TRIP$)|(AIRPORT )?(?:[A-Z]+ CALL )?(?:RESERVE|STANDBY))';
const EXPLAINED = new RegExp(`(?:^|\\s)(\\S{1,4}) ?(?:=|IS |MEANS ) ?(?:A )?${MEANING}`, 'g');
const KEYED = new RegExp(`^([^\\s\\d]{1,2}):? ${MEANING}(?: DAY)?$`, 'g');

/** Reads "X = day off", "LCR is long call reserve", and "F flying" where that stands by itself. */
export function readLegend(texts: string[]): Map<string, Mark> {
  const entries = texts
    .flatMap((text) => text.split(/\t|[,;] /))
    .flatMap((text) => [...text.matchAll(KEYED), ...text.matchAll(EXPLAINED)]);
  return new Map(
    entries
      .filter(([, code]) => code !== 'DAY')
      .map(([, code = '', dayOff, off, trip, airport]) => [
        code,
        (dayOff ?? off) ? 'off' : trip ? 'trip' : airport ? 'open' : 'reserve',
      ]),
  );
}

/** Tells a line's airports from its codes. SBA is standby on one line and Santa Barbara on another. */
export function airportTest(groups: string[][], { legend, tripIds, stated }: DayContext): (token: string) => boolean {
  const tokens = distinct(splitEach(groups, (group) => group));
  const coded = (token: string) => legend.get(token) ?? markOf(token);
  const candidates = tokens.filter((token) => /^[A-Z]{3}$/.test(token) && !tripIds.has(token) && namesAirport(token));
  const plain = candidates.filter((token) => !coded(token));
  if (stated === 'reserve' && plain.length < 3) return () => false;

  // On a line of nothing but reserve, a mistyped code may happen to be an airport's.
  const reserve = tokens.filter((token) => /^\D{3}/.test(token) && coded(token) === 'reserve');
  const isCode = (token: string) =>
    (coded(token) ?? 'dash') !== 'dash' || reserve.some((code) => isTypoOf(code, token));
  const onCall = reserve.length > 0 && groups.every((group) => group.length === 0 || group.some(isCode));
  const sure = onCall ? plain.filter((token) => !isCode(token)) : plain;

  const inTrip = (token: string) =>
    groups.every((group, index) => {
      const flown = (other: string[] = []) => other.some((one) => sure.includes(one));
      const withTrip = group.some((one) => sure.includes(one) || tripIds.has(one) || (isTripId(one) && !coded(one)));
      return (
        !group.includes(token) ||
        withTrip ||
        (flown(groups[index - 1]) && (group.length > 1 || flown(groups[index + 1])))
      );
    });
  const doubtful = candidates.filter(
    (token) =>
      coded(token) &&
      coded(token) !== 'off' &&
      !legend.has(token) &&
      inTrip(token) &&
      sure.some((other) => (distanceKm(token, other) ?? Infinity) < NEAR_KM),
  );
  const airports = new Set([...sure, ...doubtful]);
  return (token) => airports.has(token);
}

export function readDays(cells: Cells, isAirport: (token: string) => boolean, { legend, tripIds }: DayContext): Day[] {
  return [...cells.keys()].sort().map((date): Day => {
    const printed = cells.get(date) ?? [];
    if (printed.length === 0) return { date, shows: 'blank', tokens: printed, airports: printed };
    const tokens = /^(DAY OFF|(OFF|REST|FREE) DAY)$/i.test(printed.join(' ')) ? ['OFF'] : printed;
    const airports = tokens.filter(isAirport);
    const marks = tokens.map((token) =>
      tripIds.has(token) ? undefined : (legend.get(token.toUpperCase()) ?? markOf(token.toUpperCase())),
    );
    const day = (shows: Day['shows']) => ({ date, shows, tokens, airports });
    if (airports.length > 0 || tokens.includes(RUNS_ON)) return day('trip');
    const duty = (['reserve', 'open', 'ground'] as const).find((mark) => marks.includes(mark));
    if (duty) return day(duty);
    if (marks.includes('trip') || tokens.some((token) => isTripId(token) || tripIds.has(token))) return day('trip');
    return day(marks.includes('off') ? 'off' : marks.every((mark) => mark === 'dash') ? 'dash' : 'unknown');
  });
}

import { addDays, type DateKey } from '../time';
import { isTripId, type Day } from './days';
import type { PatternEntry } from './line';
import { toClock, type Pairing } from './pairings';
import { markOf } from './vocabulary';

/** When a trip reports on its first day and is released on its last. */
export type TripTimes = Map<string, Pick<PatternEntry, 'report' | 'release'>>;

/** Reads notes such as "AF8=1305/2120". */
export function readTripTimes(text: string): TripTimes {
  const notes = [...text.matchAll(/(\w+)=(\d{4})\/(\d{4})/g)];
  return new Map(
    notes.map(([, id = '', report, release]) => [id, { report: toClock(report), release: toClock(release) }]),
  );
}

/**
 * The entries of each date that a pairing covers. A flight number can look like a pairing's id, so a pairing is taken
 * only if each of its days ends where the line says.
 */
export function joinPairings(days: Day[], pairings: Map<string, Pairing[]>): Map<DateKey, PatternEntry[]> {
  const joined = new Map<DateKey, PatternEntry[]>();
  if (pairings.size === 0) return joined;
  const byDate = new Map(days.map((day) => [day.date, day]));
  for (const { date: start, shows, tokens } of days) {
    if (shows !== 'trip' || joined.has(start)) continue;
    const agrees = ({ legs }: Pairing) =>
      legs.every(({ day, arr }, index) => {
        const printed = byDate.get(addDays(start, day - 1));
        return printed?.shows !== 'off' && (legs[index + 1]?.day === day || (printed?.airports.at(-1) ?? arr) === arr);
      });
    const { id, legs } = tokens.flatMap((token) => pairings.get(token) ?? []).find(agrees) ?? { id: '', legs: [] };
    let place: string | undefined;
    for (let number = 1; number <= (legs.at(-1)?.day ?? 0); number++) {
      const entry = { date: addDays(start, number - 1), dutyCode: id };
      const sectors = legs.flatMap(({ day, ...leg }) => (day === number ? { ...entry, ...leg } : []));
      place = sectors.at(-1)?.arr ?? place;
      joined.set(entry.date, sectors.length > 0 ? sectors : [{ ...entry, arr: place }]);
    }
  }
  return joined;
}

/** The sectors that a day prints for itself. Each flight number begins one, with whichever airports and times follow. */
function sectorsOf({ tokens, airports }: Day): Partial<PatternEntry>[] {
  if (airports.length === 0) return [];
  const groups: string[][] = [[]];
  for (const token of tokens) {
    const starts = isTripId(token) || markOf(token) === 'deadhead';
    if (starts && groups.at(-1)?.some((one) => airports.includes(one))) groups.push([]);
    groups.at(-1)?.push(token);
  }
  return groups.flatMap((group) => {
    const stops = group
      .filter((token) => airports.includes(token))
      .filter((stop, index, all) => stop !== all[index - 1]);
    if (stops.length < 2) return stops.map((arr) => ({ arr }));
    const times = group.filter((token) => token.includes(':'));
    const [depTime, arrTime] = stops.length === 2 && times.length === 2 ? times.map(toClock) : [];
    const flight = depTime && group.filter(isTripId).at(-1);
    const deadhead = group.some((token) => /^\*\d/.test(token) || markOf(token) === 'deadhead') || undefined;
    return stops.slice(1).map((arr, index) => ({
      dep: stops[index],
      arr,
      flightNo: flight?.replace('*', ''),
      depTime,
      arrTime,
      deadhead,
    }));
  });
}

/** The entries of a line's working days. */
export function toPattern(working: Day[], joined: Map<DateKey, PatternEntry[]>, times: TripTimes): PatternEntry[] {
  const pattern: PatternEntry[] = [];
  let trip: { id: string; last?: PatternEntry } | undefined;
  for (const day of working) {
    const { date, shows, tokens, airports } = day;
    const before = pattern.at(-1);
    const paired = joined.get(date);
    const inTrip = shows === 'trip' || shows === 'dash' || shows === 'blank';
    const codes = tokens.filter((token) => /^\*?\w+(\/\w)?\.?$/.test(token) && !airports.includes(token));
    const id = inTrip
      ? codes.find((token) => times.has(token) || isTripId(token))
      : codes.find((token) => /^\D/.test(token));
    const printed = sectorsOf(day);
    if (id || paired || !inTrip || before?.date !== addDays(date, -1))
      trip = id && id.replace('*', '') !== printed[0]?.flightNo ? { id } : undefined;

    // A flight over midnight is printed on both of its days.
    const sectors = printed.filter(
      ({ flightNo, dep, depTime = '', arrTime = '' }) =>
        !(arrTime < depTime && before?.flightNo === flightNo && before?.dep === dep),
    );
    if (sectors.length === 0) sectors.push({ arr: airports.at(-1) });
    const entries: PatternEntry[] =
      paired ?? sectors.map((sector) => ({ date, dutyCode: trip?.id ?? sector.flightNo ?? '', ...sector }));
    const [first, last, noted] = [entries[0], entries.at(-1), trip && times.get(trip.id)];
    if (trip && noted && first && last) {
      if (trip.last) delete trip.last.release;
      else first.report = noted.report;
      trip.last = Object.assign(last, { release: noted.release });
    }
    pattern.push(...entries);
  }
  return pattern;
}

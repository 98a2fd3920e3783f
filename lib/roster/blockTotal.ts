import { blockMinutes } from '../duty';
import { sumOf } from '../lists';
import { addDays, inSpan, MINUTE, placeTime, type DateSpan } from '../time';
import type { ReadDuty } from './entry';
import { airportZone } from './flightTime';

/** The printed total, and what the flights that it covers add up to. */
export interface BlockTotal {
  printed: number;
  read: number;
}

/** Crew systems differ in how they count trips that spill out of the period. These are the ways, commonest first. */
function* waysToAdd(duties: ReadDuty[], span: DateSpan, baseIata: string): Iterable<number> {
  yield blockMinutes(duties);
  const flights = duties.filter(({ type, arrAt }) => type === 'flight' && arrAt);
  // "1 Mar to 1 Apr" may include its last day.
  for (const to of [span.to, addDays(span.to, 1)]) yield* waysWithin(flights, { ...span, to }, baseIata);
}

function* waysWithin(flights: ReadDuty[], span: DateSpan, baseIata: string): Iterable<number> {
  const edgesIn = (zone = 'UTC') => [span.from, addDays(span.to, 1)].map((date) => placeTime(date, 0, zone).at);
  const leavesWithin = ({ depAt }: ReadDuty, [from = 0, to = 0]: number[]) => depAt && depAt >= from && depAt < to;
  for (const edges of [edgesIn(airportZone(baseIata)), edgesIn()]) {
    const [from = 0, to = 0] = edges;
    yield blockMinutes(flights.filter((flight) => leavesWithin(flight, edges)));
    yield (
      sumOf(flights, ({ depAt, arrAt }) => Math.max(0, Math.min(arrAt ?? 0, to) - Math.max(depAt ?? 0, from))) / MINUTE
    );
  }
  yield blockMinutes(flights.filter((flight) => leavesWithin(flight, edgesIn(airportZone(flight.depIata ?? '')))));
  yield blockMinutes(flights.filter(({ date }) => inSpan(date, span)));
}

/** `figures` may hold weekly totals or a year's as well as the period's. With no match, gives the nearest miss. */
export function compareBlockTotal(
  figures: number[],
  duties: ReadDuty[],
  span: DateSpan,
  baseIata: string,
): BlockTotal | undefined {
  if (figures.length === 0) return undefined;
  let nearest: BlockTotal | undefined;
  for (const read of waysToAdd(duties, span, baseIata)) {
    for (const printed of [...figures, sumOf(figures, (figure) => figure)]) {
      if (printed === read) return { printed, read };
      if (!nearest || Math.abs(printed - read) < Math.abs(nearest.printed - nearest.read)) nearest = { printed, read };
    }
  }
  return nearest;
}

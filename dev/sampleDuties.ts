import { findAirport } from '@/lib/airports';
import { bareDuty, type DutyFacts, type GroundType } from '@/lib/duty';
import { addDays, HOUR, MINUTE, placeTime, type DateKey } from '@/lib/time';

type Leg = [flightNo: string, from: string, to: string, blockMinutes: number];
type Day = { hour: number; legs: Leg[] } | { type: GroundType; hour?: number } | null;

export const BASE = 'LHR';

/** An invented fortnight, which repeats. Null is a day on a layover. */
const PATTERN: Day[] = [
  { type: 'off' },
  {
    hour: 7,
    legs: [
      ['ZQ430', BASE, 'AMS', 75],
      ['ZQ431', 'AMS', BASE, 80],
      ['ZQ726', BASE, 'GVA', 100],
      ['ZQ727', 'GVA', BASE, 105],
    ],
  },
  { hour: 12, legs: [['ZQ114', BASE, 'JFK', 475]] },
  { hour: 19, legs: [['ZQ115', 'JFK', BASE, 415]] },
  null,
  { type: 'off' },
  { type: 'off' },
  { type: 'standby', hour: 6 },
  { hour: 19, legs: [['ZQ42', BASE, 'SIN', 785]] },
  null,
  { hour: 22, legs: [['ZQ43', 'SIN', BASE, 845]] },
  null,
  { type: 'off' },
  { type: 'training', hour: 9 },
];

function dutiesOn(date: DateKey, day: Day | undefined): DutyFacts[] {
  if (!day) return [];
  const startAt = (hour: number, iata = BASE) => placeTime(date, hour * 60, findAirport(iata)?.zone ?? '').at;
  if ('type' in day) {
    const { type, hour } = day;
    return [
      {
        ...bareDuty(date, type),
        ...(hour && { depIata: BASE, reportAt: startAt(hour), releaseAt: startAt(hour + 8) }),
      },
    ];
  }
  const reportAt = startAt(day.hour, day.legs[0]?.[1]);
  let arrAt = reportAt;
  const sectors = day.legs.map(([flightNo, depIata, arrIata, minutes]) => {
    const depAt = arrAt + HOUR;
    arrAt = depAt + minutes * MINUTE;
    return { flightNo, depIata, arrIata, depAt, arrAt };
  });
  return sectors.map((sector) => ({
    ...bareDuty(date, 'flight'),
    ...sector,
    reportAt,
    releaseAt: arrAt + 30 * MINUTE,
  }));
}

/** Invented duties for a crew member based at Heathrow. */
export function sampleDuties(from: DateKey, days: number): DutyFacts[] {
  return Array.from({ length: days }, (_, index) =>
    dutiesOn(addDays(from, index), PATTERN[index % PATTERN.length]),
  ).flat();
}

import { blockMinutes, DUTY_TYPE_NAMES, showTime, toPeriods } from '@/lib/duty';
import { addDays, clockText, type DateKey, type Instant } from '@/lib/time';
import { BASE, sampleDuties } from './sampleDuties';
import { tablePdf } from './tablePdf';

/** The sample duties as a roster PDF. */
export function sampleRoster(from: DateKey, days = 28): Promise<Uint8Array> {
  const duties = sampleDuties(from, days);
  const local = (at: Instant | null, iata: string | null) =>
    at ? showTime(at, iata, { tz: 'local', baseIata: BASE, airportZones: {} }).clock : '';
  const rows = toPeriods(duties).flatMap((period) =>
    period.duties.map((duty) => [
      duty.date,
      duty.flightNo ?? DUTY_TYPE_NAMES[duty.type],
      duty.depIata ?? '',
      duty.arrIata ?? '',
      duty === period.first ? local(duty.reportAt, duty.depIata) : '',
      local(duty.depAt, duty.depIata),
      local(duty.arrAt, duty.arrIata),
      duty === period.last ? local(duty.releaseAt, duty.arrIata) : '',
    ]),
  );
  return tablePdf(
    [
      `Sample roster, ${from} to ${addDays(from, days - 1)}`,
      'All times local',
      `Total block hours: ${clockText(blockMinutes(duties))}`,
      '',
    ],
    [['Date', 'Duty', 'From', 'To', 'Report', 'Dep', 'Arr', 'Release'], ...rows],
  );
}
